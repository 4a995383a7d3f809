import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

interface Props {
  /** The provider's logo. With none that loads, Mendalong's own mark is drawn. */
  uri?: string;
  size: number;
}

/** Always beside a name in words, so screen readers pass over it. */
export function Logo({ uri, size }: Props): ReactElement {
  const { colors, hero, isDark } = useTheme();
  const [failedUri, setFailedUri] = useState<string>();
  if (uri && uri !== failedUri) {
    // A logo is drawn for white paper, and a dark one would vanish on a dark page.
    const backgroundColor = isDark ? colors.onHero : undefined;
    const style = { width: size, height: size, borderRadius: size * 0.25, backgroundColor };
    return (
      <Image
        source={{ uri }}
        accessibilityLabel=""
        contentFit="contain"
        style={style}
        onError={() => setFailedUri(uri)}
      />
    );
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={hero[1]} />
      <Path
        d="M22 68V52a13 13 0 0 1 26 0v10V40a13 13 0 0 1 26 0v11"
        fill="none"
        stroke={colors.onHero}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={74} cy={67} r={5.5} fill={colors.onHero} />
    </Svg>
  );
}

import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';

const HEIGHT = 120;
const RISE_MS = 1400;

/** A sun with a tick in it, over two hills. It comes up from behind them when `rises` is set. */
export function Sunrise({ rises }: { rises: boolean }): ReactElement {
  const { colors, tones } = useTheme();
  const { ink } = tones.accent;
  const [translateY] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!rises) return undefined;
    translateY.setValue(HEIGHT / 2);
    const rising = Animated.timing(translateY, {
      toValue: 0,
      duration: RISE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    rising.start();
    return () => translateY.setValue(0);
  }, [rises, translateY]);

  return (
    <Sky aria-hidden>
      <Animated.View style={{ transform: [{ translateY }] }}>
        <Svg width="100%" height={HEIGHT} viewBox="0 0 120 120">
          <Circle cx={60} cy={56} r={54} fill={ink} opacity={0.08} />
          <Circle cx={60} cy={56} r={42} fill={ink} opacity={0.14} />
          <Circle cx={60} cy={56} r={30} fill={ink} />
          <Path
            d="M47 57l9 9 17-19"
            fill="none"
            stroke={colors.onAccent}
            strokeWidth={6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox="0 0 360 120"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d="M0 78c70-22 120 22 200 18s110-34 160-26v50H0z" fill={ink} opacity={0.2} />
        <Path d="M0 108c80-4 130-20 200-14s110 18 160 10v17H0z" fill={colors.card} />
      </Svg>
    </Sky>
  );
}

const Sky = styled.View`
  overflow: hidden;
  background-color: ${({ theme }) => theme.tones.accent.tint};
`;

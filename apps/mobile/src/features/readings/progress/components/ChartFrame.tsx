import { useDeferredValue, useState, type ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { useTheme } from 'styled-components/native';
import { useFormat } from '#localization/useFormat.ts';

const USUAL_HEIGHT = 180;
const NARROWEST = 240;
/** Beyond this, the axis labels would leave no room for the drawing. */
const LARGEST_FONT_SCALE = 1.4;
// Text in a drawing does not inherit the system font.
const FONT_FAMILY = Platform.OS === 'ios' ? 'System' : 'sans-serif';

export interface Look {
  width: number;
  height: number;
  theme: CartesianChartTheme;
  formatYLabel: (value: number) => string;
}

interface Props {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  /** At the ordinary size of text. */
  height?: number;
  children: (look: Look) => ReactElement;
}

/** Gives a chart its size and the app's look. */
export function ChartFrame({ summary, height = USUAL_HEIGHT, children }: Props): ReactElement {
  const format = useFormat();
  const { colors, type, space } = useTheme();
  const textScale = Math.min(useWindowDimensions().fontScale, LARGEST_FONT_SCALE);
  const [width, setWidth] = useState(NARROWEST);
  // A screen shows its words at once, and React draws its charts between the next frames.
  const isDrawn = useDeferredValue(true, false);
  const size = { width, height: height * textScale };
  const theme = {
    background: 'transparent',
    plotBackground: colors.card,
    grid: colors.divider,
    axis: colors.divider,
    text: colors.text,
    mutedText: colors.secondary,
    typography: {
      fontFamily: FONT_FAMILY,
      axisLabelSize: type.caption.size * textScale,
    },
  };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      // The library leaves a margin of its own on every side.
      style={{ marginHorizontal: -space.sm, marginVertical: -space.xs }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || NARROWEST)}
    >
      <View aria-hidden style={{ height: size.height }}>
        {isDrawn && children({ ...size, theme, formatYLabel: format.number })}
      </View>
    </View>
  );
}

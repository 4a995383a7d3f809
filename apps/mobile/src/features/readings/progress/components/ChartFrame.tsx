import { useState, type ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { useTheme } from 'styled-components/native';
import { useFormat } from '#localization/useFormat.ts';

const HEIGHT = 180;
const NARROWEST = 240;
/** Beyond this, the axis labels would leave no room for the drawing. */
const LARGEST_FONT_SCALE = 1.4;
// Text in a drawing does not inherit the system font.
const FONT_FAMILY = Platform.OS === 'ios' ? 'System' : 'sans-serif';

interface Look {
  width: number;
  height: number;
  theme: CartesianChartTheme;
  formatYLabel: (value: number) => string;
}

interface Props {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  children: (look: Look) => ReactElement;
}

/** Gives a chart its size and the app's look. */
export function ChartFrame({ summary, children }: Props): ReactElement {
  const format = useFormat();
  const { colors, type } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(NARROWEST);
  const theme = {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.divider,
    axis: colors.divider,
    text: colors.text,
    mutedText: colors.secondary,
    typography: {
      fontFamily: FONT_FAMILY,
      axisLabelSize: type.caption.size * Math.min(fontScale, LARGEST_FONT_SCALE),
    },
  };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || NARROWEST)}
    >
      <View aria-hidden>
        {children({ width, height: HEIGHT, theme, formatYLabel: format.number })}
      </View>
    </View>
  );
}

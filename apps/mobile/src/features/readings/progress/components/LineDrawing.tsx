import { useState, type ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { LineChart, type LineChartProps } from 'react-native-chart-kit/v2';
import { useTheme } from 'styled-components/native';
import { useFormat } from '#localization/useFormat.ts';

const HEIGHT = 180;
const NARROWEST = 240;
/** Beyond this, the axis labels would leave no room for the line. */
const LARGEST_FONT_SCALE = 1.4;
// Text in a drawing does not inherit the system font.
const FONT_FAMILY = Platform.OS === 'ios' ? 'System' : 'sans-serif';

/** A place on the time axis, with the values that are drawn there. Null is a gap. */
export type ChartRow = Record<string, Date | string | number | null>;

interface Props extends Pick<
  LineChartProps<ChartRow>,
  'data' | 'xKey' | 'series' | 'yDomain' | 'referenceLines' | 'formatXLabel'
> {
  /** What a screen reader says in place of the drawing. */
  summary: string;
}

export function LineDrawing({ summary, ...chart }: Props): ReactElement {
  const format = useFormat();
  const { colors, type } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(NARROWEST);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || NARROWEST)}
    >
      <View aria-hidden>
        <LineChart
          {...chart}
          width={width}
          height={HEIGHT}
          formatYLabel={format.number}
          labelMinGap={16}
          showHorizontalGridLines
          legend={false}
          theme={{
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
          }}
        />
      </View>
    </View>
  );
}

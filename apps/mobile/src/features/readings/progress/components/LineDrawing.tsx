import type { ReactElement } from 'react';
import { LineChart, type LineChartProps } from 'react-native-chart-kit/v2';
import { ChartFrame } from './ChartFrame';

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
  return (
    <ChartFrame summary={summary}>
      {(look) => (
        <LineChart {...chart} {...look} labelMinGap={16} showHorizontalGridLines legend={false} />
      )}
    </ChartFrame>
  );
}

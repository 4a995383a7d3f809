import type { Bounds } from '@mendalong/shared/readings/axis';
import type { ReactElement } from 'react';
import { LineChart, type LineChartSeries } from 'react-native-chart-kit/v2';
import { useTheme } from 'styled-components/native';
import { numberAt, runsOf, type ChartRow } from '../chartRows';
import type { Measure } from '../measure';
import type { Guide } from '../useGuides';
import type { Look } from './ChartFrame';

const MOST_LARGE_DOTS = 14;

export interface DrawingProps {
  look: Look;
  measure: Measure;
  rows: ChartRow[];
  guides: Guide[];
  bounds: Bounds;
  labelOf: (date: string) => string;
}

export function LineDrawing(props: DrawingProps): ReactElement {
  const { look, measure, rows, guides, bounds, labelOf } = props;
  const { colors, tones } = useTheme();
  // The library joins all of a series or none of it, so each run is a series of its own.
  const runs = measure.lines.flatMap((_points, index) =>
    runsOf(measure, rows, index).map((run, position) => ({
      index,
      run,
      yKey: `run${index}_${position}`,
    }))
  );
  const data = rows.map((row): ChartRow => {
    const means = runs.map(({ index, run, yKey }): [string, number | null] => [
      yKey,
      run.includes(row) ? numberAt(row, `mean${index}`) : null,
    ]);
    return { ...Object.fromEntries(means), ...row };
  });
  const countOf = (key: string): number => data.filter((row) => numberAt(row, key) !== null).length;

  const ofGuides = guides.map(({ color, dashes }, index): LineChartSeries<ChartRow> => {
    const yKey = `guide${index}`;
    // A target that was set today has no length yet.
    const dot = countOf(yKey) === 1 && { stroke: color, strokeWidth: 1.5, fill: 'none', radius: 6 };
    return { yKey, color, strokeWidth: 1.5, strokeDasharray: dashes, strokeLinecap: 'butt', dot };
  });
  const radius = countOf('mean0') > MOST_LARGE_DOTS ? 2.5 : 4;
  const ofValues = measure.lines.flatMap((_points, index): LineChartSeries<ChartRow>[] => {
    const color = index === 0 ? tones.accent.ink : colors.secondary;
    const dot = { fill: color, strokeWidth: 0 };
    const extreme = { color, strokeOpacity: 0, dot: { ...dot, radius: 1.5 } };
    return [
      ...runs
        .filter((run) => run.index === index)
        .map(({ yKey }) => ({ yKey, color, strokeWidth: 2.5, dot: { ...dot, radius } })),
      { yKey: `low${index}`, ...extreme },
      { yKey: `high${index}`, ...extreme },
    ];
  });

  return (
    <LineChart
      {...look}
      data={data}
      xKey="date"
      series={[...ofGuides, ...ofValues].filter(({ yKey }) => countOf(yKey) > 0)}
      yDomain={bounds}
      formatXLabel={(date) => labelOf(String(date))}
      labelStrategy="skip"
      labelMinGap={16}
      connectNulls
      showHorizontalGridLines
      legend={false}
    />
  );
}

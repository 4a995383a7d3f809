import { evenPeriods, hasMean, periodDays } from '@mendalong/shared/rules/points';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LineChartReferenceLineConfig, LineChartSeries } from 'react-native-chart-kit/v2';
import { useTheme } from 'styled-components/native';
import { calendarDateOf, dateAtNoon } from '#localization/localDates.ts';
import { useFormat } from '#localization/useFormat.ts';
import type { Chart } from '../useCharts';
import { LineDrawing, type ChartRow } from './LineDrawing';

const MOST_PERIODS_WITH_LARGE_DOTS = 14;
/** How much of the axis is kept above a target, for its label. */
const LABEL_SHARE = 0.15;

export interface DateRange {
  first: string;
  last: string;
}

interface Props {
  chart: Chart;
  range: DateRange;
  /** What a screen reader says in place of the drawing. */
  summary: string;
}

export function TimeChart({ chart, range, summary }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors, tones } = useTheme();

  const rows = rowsOf(chart, range);
  const radius = rows.length > MOST_PERIODS_WITH_LARGE_DOTS ? 3 : 4.5;
  const series = chart.lines.flatMap((_points, index): LineChartSeries<ChartRow>[] => {
    const color = index === 0 ? tones.accent.ink : colors.secondary;
    const dot = { fill: color, strokeWidth: 0 };
    const extreme = { color, strokeOpacity: 0, dot: { ...dot, radius: 2 } };
    return [
      { yKey: `mean${index}`, color, strokeWidth: 2.5, dot: { ...dot, radius } },
      { yKey: `low${index}`, ...extreme },
      { yKey: `high${index}`, ...extreme },
    ];
  });
  const needsYear = periodDays(chart.lines.flat()) > 1;
  const formatDate = needsYear ? format.date : format.dayAndMonth;
  // The pathway's own name for a target may be too long for the drawing, so the card gives that.
  const targetLines = chart.targets?.map(({ value, since }): LineChartReferenceLineConfig => ({
    y: chart.toAxis(value),
    label:
      since && since > range.first
        ? t('progress.since', { label: t('progress.target'), date: formatDate(since) })
        : t('progress.target'),
    labelPlacement: 'above',
    color: colors.text,
    strokeDasharray: [5, 4],
  }));

  return (
    <LineDrawing
      summary={summary}
      data={rows}
      xKey="time"
      series={series.filter(({ yKey }) => rows.some((row) => row[yKey] !== null))}
      yDomain={{ ...chart.axis, ...boundsWithTargets(chart), nice: true }}
      referenceLines={targetLines}
      formatXLabel={(time) => formatDate(calendarDateOf(new Date(time)))}
    />
  );
}

/** The library fits the axis to the points alone, and leaves out a line that falls outside it. */
function boundsWithTargets({ lines, targets = [], axis, toAxis }: Chart): {
  min?: number;
  max?: number;
} {
  if (targets.length === 0) return {};
  const goals = targets.map(({ value }) => toAxis(value));
  const values = [
    ...goals,
    ...lines.flat().flatMap(({ low, high }) => [toAxis(low), toAxis(high)]),
  ];
  const lowest = Math.min(...values, axis.includeZero ? 0 : Infinity);
  const highest = Math.max(...values);
  const labelRoom = (highest - lowest) * LABEL_SHARE;
  return { min: lowest, max: Math.max(highest, ...goals.map((goal) => goal + labelRoom)) };
}

function rowsOf({ lines, toAxis }: Chart, { first, last }: DateRange): ChartRow[] {
  const rows = new Map<string, ChartRow>();
  for (const [index, points] of lines.entries()) {
    for (const { date, summary } of evenPeriods(points, first, last)) {
      const isOnLine = summary !== null && hasMean(summary);
      const hasSpread = summary !== null && (summary.low < summary.high || !isOnLine);
      rows.set(date, {
        ...rows.get(date),
        time: dateAtNoon(date),
        [`mean${index}`]: isOnLine ? toAxis(summary.mean) : null,
        [`low${index}`]: hasSpread ? toAxis(summary.low) : null,
        [`high${index}`]: hasSpread ? toAxis(summary.high) : null,
      });
    }
  }
  return [...rows.values()];
}

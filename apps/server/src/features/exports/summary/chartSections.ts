import type { ReadingField } from '@mendalong/shared/contracts/alertRules';
import { measurementTypeSchema } from '@mendalong/shared/contracts/measurements';
import type { Point, Progress } from '@mendalong/shared/contracts/progress';
import { isVitalSign, mainFieldOf } from '@mendalong/shared/rules/measurementLimits';
import { combine, combineUnfinished, isStillGrowing } from '@mendalong/shared/rules/points';
import { drawCharts, type Chart } from '../paper/charts';
import type { Paper } from '../paper/paper';
import type { Wording } from './wording';

interface Series extends Omit<Chart, 'figures'> {
  /** The last point is today's count so far. */
  isUnfinished?: boolean;
}

export function writeScores(paper: Paper, wording: Wording, { scores }: Progress): void {
  const charts = scores.map(({ title, points }) => ({
    title,
    lines: [points],
    includesZero: true,
  }));
  writeCharts(paper, wording, wording.words.charts.scores, charts);
}

export function writeReadings(paper: Paper, wording: Wording, { today, readings }: Progress): void {
  const charts = measurementTypeSchema.options
    .filter((type) => readings[mainFieldOf(type)])
    .map((type) => {
      const mainField = mainFieldOf(type);
      const fields: ReadingField[] =
        type === 'blood_pressure' ? [mainField, 'diastolic'] : [mainField];
      const unit = type === 'steps' ? wording.words.charts.perDay : wording.unit(mainField);
      return {
        title: `${wording.readings.type[type]} (${unit})`,
        lines: fields.map((field) => inReadersUnit(field, readings[field] ?? [], wording)),
        // A gain of 2 kg would vanish on an axis from zero.
        includesZero: !isVitalSign(type),
        isUnfinished: isStillGrowing(type, readings, today),
      };
    });
  writeCharts(paper, wording, wording.words.charts.readings, charts);
}

function writeCharts(paper: Paper, wording: Wording, title: string, charts: Series[]): void {
  drawCharts(paper, {
    title,
    whenEmpty: wording.words.none,
    footnote: charts.some(hasMeans) ? wording.words.charts.explained : undefined,
    format: wording,
    charts: charts.map((chart) => ({ ...chart, figures: figuresOf(chart, wording) })),
  });
}

function hasMeans({ lines }: Pick<Chart, 'lines'>): boolean {
  return lines.flat().some(({ count }) => count > 1);
}

function inReadersUnit(field: ReadingField, points: Point[], { shown }: Wording): Point[] {
  return points.map((point) => ({
    ...point,
    low: shown(field, point.low),
    high: shown(field, point.high),
    mean: shown(field, point.mean),
    last: shown(field, point.last),
  }));
}

/** Latest 128/82 · Range 118–168 / 72–101 · 14 entries */
function figuresOf({ lines, isUnfinished }: Series, { words, number }: Wording): string {
  const summarise = isUnfinished ? combineUnfinished : combine;
  const summaries = lines.flatMap((points) => summarise(points) ?? []);
  const count = summaries[0]?.count ?? 0;
  const latest = summaries.map(({ last }) => number(last)).join('/');
  const range = summaries.map(({ low, high }) => `${number(low)}–${number(high)}`).join(' / ');
  return [
    isUnfinished ? words.charts.soFar(latest) : words.charts.latest(latest),
    ...(count > 1 ? [words.charts.range(range)] : []),
    words.charts.count(count),
  ].join(' · ');
}

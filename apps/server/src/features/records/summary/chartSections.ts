import type { ReadingField } from '@mendalong/shared/contracts/alertRules';
import type { KeyMeasure } from '@mendalong/shared/contracts/keyMeasures';
import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { Point, Progress, ScoreLine } from '@mendalong/shared/contracts/progress';
import { axisOfReading, axisOfScale } from '@mendalong/shared/readings/axis';
import { fieldsOfType, isVitalSign, mainFieldOf } from '@mendalong/shared/readings/catalogue';
import { targetsOfType } from '@mendalong/shared/readings/chartTargets';
import { inUseFirst } from '@mendalong/shared/readings/readingsInUse';
import { unitOf } from '@mendalong/shared/readings/units';
import {
  combine,
  combineUnfinished,
  extremesOf,
  hasMean,
  isStillGrowing,
  type Summary,
} from '@mendalong/shared/rules/points';
import { isOfSameScore } from '@mendalong/shared/rules/scoreSeries';
import { describeDirection } from '@mendalong/shared/text/responseWords';
import { drawCharts, type Chart, type TargetLine } from '../paper/charts';
import type { Paper } from '../paper/paper';
import type { Wording } from './wording';

interface Series extends Omit<Chart, 'figures'> {
  /** The last point is today's count so far. */
  isUnfinished?: boolean;
  /** Each value is a day's total, however many entries made it. */
  isOfDays?: boolean;
  isHigherBetter?: boolean;
}

/** Left out if no key measure has a value. The later sections do not repeat these charts. */
export async function writeKeyMeasures(
  paper: Paper,
  wording: Wording,
  progress: Progress
): Promise<void> {
  const charts = progress.keyMeasures.flatMap((measure) => keyCharts(measure, progress, wording));
  if (charts.length > 0) {
    await writeCharts(paper, wording, wording.words.charts.keyMeasures, charts);
  }
}

export async function writeScores(
  paper: Paper,
  wording: Wording,
  progress: Progress
): Promise<void> {
  const { scores, earlierScores, keyMeasures } = progress;
  const isKey = (line: ScoreLine): boolean =>
    keyMeasures.some((measure) => measure.kind === 'score' && isOfSameScore(measure, line));
  const others = [...scores.filter((line) => !isKey(line)), ...earlierScores];
  // The section must not say "None" when its only charts are among the key measures.
  if (others.length === 0 && scores.length > 0) return;
  const charts = others.map((line) => scoreChart(line, progress, wording));
  await writeCharts(paper, wording, wording.words.charts.scores, charts);
}

export function scoreLineTitle(line: ScoreLine, { scores }: Progress, { words }: Wording): string {
  return scores.includes(line) ? line.title : words.charts.earlierScoring(line.title);
}

export async function writeReadings(
  paper: Paper,
  wording: Wording,
  progress: Progress
): Promise<void> {
  const { readings, typesInUse, keyMeasures } = progress;
  const logged = inUseFirst(typesInUse).filter((type) => readings[mainFieldOf(type)]);
  const others = logged.filter(
    (type) => !keyMeasures.some((measure) => measure.kind === 'reading' && measure.type === type)
  );
  if (others.length === 0 && logged.length > 0) return;
  const charts = others.map((type) => readingChart(type, progress, wording));
  await writeCharts(paper, wording, wording.words.charts.readings, charts);
}

/** One chart, or none if the measure has no value. */
function keyCharts(measure: KeyMeasure, progress: Progress, wording: Wording): Series[] {
  switch (measure.kind) {
    case 'reading':
      return progress.readings[mainFieldOf(measure.type)]
        ? [readingChart(measure.type, progress, wording)]
        : [];
    case 'score':
      return progress.scores
        .filter((line) => isOfSameScore(measure, line))
        .map((line) => scoreChart(line, progress, wording));
    case 'question':
      return progress.answers
        .filter(({ measureId, points }) => measureId === measure.id && points.length > 0)
        .map(({ unit, range, points }) => ({
          title: unit ? `${measure.name} (${unit})` : measure.name,
          lines: [points],
          axis: axisOfScale(range),
          isHigherBetter: measure.isHigherBetter,
        }));
  }
}

function scoreChart(line: ScoreLine, progress: Progress, wording: Wording): Series {
  return {
    title: scoreLineTitle(line, progress, wording),
    lines: [line.points],
    axis: axisOfScale(line.range),
    isHigherBetter: line.isHigherBetter,
  };
}

function readingChart(type: MeasurementType, progress: Progress, wording: Wording): Series {
  const { today, readings } = progress;
  return {
    title: `${wording.readings.type[type]} (${axisUnitOf(type, wording)})`,
    lines: fieldsOfType(type).map((field) => inReadersUnit(field, readings[field] ?? [], wording)),
    axis: axisOfReading(type, unitOf(mainFieldOf(type), wording.units)),
    isUnfinished: isStillGrowing(type, readings, today),
    isOfDays: !isVitalSign(type),
    targets: targetLinesOf(type, progress, wording),
  };
}

function axisUnitOf(type: MeasurementType, { unit, words }: Wording): string {
  if (type === 'steps') return words.charts.perDay;
  const name = unit(mainFieldOf(type));
  return isVitalSign(type) ? name : `${name} ${words.charts.perDay}`;
}

function targetLinesOf(type: MeasurementType, progress: Progress, wording: Wording): TargetLine[] {
  return targetsOfType(type, progress).map(({ label, field, value, since }) => {
    const named = `${label}: ${wording.withUnit(field, value)}`;
    return {
      value: wording.shown(field, value),
      since,
      label: since ? wording.words.charts.since(named, wording.date(since)) : named,
    };
  });
}

async function writeCharts(
  paper: Paper,
  wording: Wording,
  title: string,
  charts: Series[]
): Promise<void> {
  await drawCharts(paper, {
    title,
    whenEmpty: wording.words.none,
    footnote: footnoteFor(charts, wording),
    format: wording,
    charts: charts.map((chart) => ({ ...chart, figures: figuresOf(chart, wording) })),
  });
}

function footnoteFor(charts: Series[], { words }: Wording): string {
  const points = charts.flatMap(({ lines }) => lines.flat());
  return [
    ...(points.some(({ count }) => count > 1) ? [words.charts.explained] : []),
    ...(points.every(hasMean) ? [] : [words.charts.noMean]),
  ].join(' ');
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

/** Latest 72 · Range 58–104 · 14 entries */
function figuresOf(
  { lines, isUnfinished, isOfDays, isHigherBetter }: Series,
  wording: Wording
): string {
  const { words, number } = wording;
  const summarise = isUnfinished ? combineUnfinished : combine;
  const summaries = lines.flatMap((points) => summarise(points) ?? []);
  const [main, diastolic] = summaries;
  const latest = summaries.map(({ last }) => number(last)).join('/');
  return [
    isUnfinished ? words.charts.soFar(latest) : words.charts.latest(latest),
    ...(main && main.count > 1 ? spreadOf(main, diastolic, wording) : []),
    (isOfDays ? words.charts.days : words.charts.count)(main?.count ?? 0),
    describeDirection(isHigherBetter, wording.language),
  ]
    .filter(Boolean)
    .join(' · ');
}

function spreadOf(
  main: Summary,
  diastolic: Summary | undefined,
  { words, number }: Wording
): string[] {
  if (!diastolic) return [words.charts.range(`${number(main.low)}–${number(main.high)}`)];
  return extremesOf(main, diastolic).map(
    ({ name, values }) => `${words.charts.extremes[name]} ${values.map(number).join('/')}`
  );
}

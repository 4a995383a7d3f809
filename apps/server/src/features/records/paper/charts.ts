import type { Point } from '@mendalong/shared/contracts/progress';
import { boundsOf, type AxisRule } from '@mendalong/shared/readings/axis';
import { daysBetween } from '@mendalong/shared/rules/calendar';
import { hasMean, periodDays, unbrokenRuns } from '@mendalong/shared/rules/points';
import { timePointScoresOf } from '@mendalong/shared/rules/scoreSeries';
import type { Box, Paper, Section } from './paper';
import { caption, INKS, strong, type Paragraph } from './styles';

const GAP = 20;
const AXIS_WIDTH = 34;
const LABEL_HEIGHT = 12;
const PLOT = { above: 15, height: 70, below: 22, inset: 8 };
/** Up to this many points are each labelled with their value. */
const FEW_POINTS = 6;
const MANY_POINTS = 60;

export interface TargetLine {
  label: string;
  value: number;
  /** Null if it applied to every point. */
  since: string | null;
}

export interface Chart {
  title: string;
  /** What the picture shows, in words. */
  figures: string;
  /** Each is oldest first, with a point a day. Blood pressure has two. */
  lines: Point[][];
  axis: AxisRule;
  targets?: TargetLine[];
}

interface Format {
  date: (calendarDate: string) => string;
  number: (value: number) => string;
}

interface Charts extends Section {
  charts: Chart[];
  format: Format;
}

interface Scales {
  leftOf: (date: string) => number;
  topOf: (value: number) => number;
}

/** Two to a row. */
export async function drawCharts(paper: Paper, section: Charts): Promise<void> {
  const { charts, format } = section;
  if (charts.length === 0) return paper.emptySection(section);

  const width = (paper.width - GAP) / 2;
  for (let first = 0; first < charts.length; first += 2) {
    await paper.letOthersRun();
    const pair = charts.slice(first, first + 2);
    const wordsHeight = Math.max(...pair.map((chart) => paper.heightOf(wordsOf(chart), width)));
    const height = wordsHeight + PLOT.above + PLOT.height + PLOT.below;
    if (first === 0) paper.heading(section.title, height);
    else paper.makeRoomFor(height);

    const { top } = paper.rest();
    pair.forEach((chart, position) => {
      const left = paper.left + position * (width + GAP);
      paper.write(wordsOf(chart), { left, top, width });
      drawPlot(paper, chart, format, {
        left: left + AXIS_WIDTH,
        top: top + wordsHeight + PLOT.above,
        width: width - AXIS_WIDTH,
      });
    });
    paper.moveTo(top + height);
  }
  if (section.footnote) paper.note(section.footnote);
}

function wordsOf({ title, figures, targets = [] }: Chart): Paragraph[] {
  return [strong(title), caption(figures), ...targets.map(({ label }) => caption(`– – ${label}`))];
}

function drawPlot(paper: Paper, chart: Chart, format: Format, plot: Box): void {
  const scales = {
    topOf: drawValueAxis(paper, chart, format, plot),
    leftOf: drawTimeAxis(paper, chart, format, plot),
  };
  for (const target of chart.targets ?? []) drawTarget(paper, target, plot, scales);
  for (const points of chart.lines) {
    drawLine(paper, points, scales);
    if (points.length <= FEW_POINTS) labelPoints(paper, points.filter(hasMean), format, scales);
  }
}

function drawValueAxis(paper: Paper, chart: Chart, format: Format, plot: Box): Scales['topOf'] {
  const values = [
    ...chart.lines.flat().flatMap(({ low, high }) => [low, high]),
    ...(chart.targets ?? []).map(({ value }) => value),
  ];
  const { min: lowest, max: highest } = boundsOf(chart.axis, values);
  const topOf = (value: number): number =>
    plot.top + (PLOT.height * (highest - value)) / (highest - lowest);

  for (const tick of [lowest, (lowest + highest) / 2, highest]) {
    paper.rule({ ...plot, top: topOf(tick) });
    paper.write([caption(format.number(tick))], {
      left: plot.left - AXIS_WIDTH - GAP,
      top: topOf(tick) - 5,
      width: AXIS_WIDTH + GAP - 4,
      align: 'right',
    });
  }
  return topOf;
}

function drawTimeAxis(paper: Paper, chart: Chart, format: Format, plot: Box): Scales['leftOf'] {
  const [first = '', ...later] = [
    ...chart.lines.flat().map(({ date }) => date),
    ...(chart.targets ?? []).flatMap(({ since }) => since ?? []),
  ].sort();
  const last = later.at(-1) ?? first;
  const labels = { ...plot, top: plot.top + PLOT.height + 4 };

  if (first === last) {
    paper.write([caption(format.date(first))], { ...labels, align: 'center' });
    return () => plot.left + plot.width / 2;
  }
  paper.write([caption(format.date(first))], labels);
  paper.write([caption(format.date(last))], { ...labels, align: 'right' });
  const dayWidth = (plot.width - 2 * PLOT.inset) / daysBetween(first, last);
  return (date) => plot.left + PLOT.inset + dayWidth * daysBetween(first, date);
}

/** The line begins where the target did, so that earlier points are not held against it. */
function drawTarget({ pdf }: Paper, { value, since }: TargetLine, plot: Box, scales: Scales): void {
  const top = scales.topOf(value);
  pdf
    .moveTo(since ? scales.leftOf(since) : plot.left, top)
    .lineTo(plot.left + plot.width, top)
    .lineWidth(0.6)
    .dash(3, { space: 2 })
    .stroke(INKS.secondary)
    .undash();
}

function drawLine({ pdf, accent }: Paper, points: Point[], { leftOf, topOf }: Scales): void {
  const weight = points.length > MANY_POINTS ? 0.4 : 1;
  for (const { date, low, high } of points) {
    pdf.moveTo(leftOf(date), topOf(low)).lineTo(leftOf(date), topOf(high));
  }
  pdf.lineWidth(weight / 2).stroke(INKS.secondary);

  const means = points.filter(hasMean);
  if (means.length === 0) return;
  const isAtTimePoints = timePointScoresOf({ points }).length > 0;
  const runs = isAtTimePoints ? [means] : unbrokenRuns(means, periodDays(points));
  const strokes = runs.map((run) => {
    const corners = run.map(({ date, mean }) => `${leftOf(date)} ${topOf(mean)}`);
    return `M ${corners.join(' L ')}`;
  });
  pdf.path(strokes.join(' ')).lineJoin('round').lineWidth(weight).stroke(accent);

  for (const { date, mean } of means) pdf.circle(leftOf(date), topOf(mean), 1.5 * weight);
  pdf.fill(INKS.text);
}

function labelPoints(paper: Paper, points: Point[], format: Format, scales: Scales): void {
  for (const { date, mean } of points) {
    paper.write([caption(format.number(mean))], {
      left: scales.leftOf(date) - AXIS_WIDTH,
      top: scales.topOf(mean) - LABEL_HEIGHT,
      width: 2 * AXIS_WIDTH,
      align: 'center',
    });
  }
}

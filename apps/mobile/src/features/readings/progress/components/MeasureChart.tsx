import { boundsOf } from '@mendalong/shared/readings/axis';
import { periodDays } from '@mendalong/shared/rules/points';
import { datedValuesOf } from '@mendalong/shared/rules/trend';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '#localization/useFormat.ts';
import { rowsOf } from '../chartRows';
import { isAtTimePoints, type Measure } from '../measure';
import type { DateRange } from '../period';
import { useFigures } from '../useFigures';
import { useGuides } from '../useGuides';
import { BarDrawing } from './BarDrawing';
import { ChartFrame } from './ChartFrame';
import { LineDrawing } from './LineDrawing';

interface Props {
  /** With only its points in the range. */
  measure: Measure;
  range: DateRange;
  height: number;
}

export function MeasureChart({ measure, range, height }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const guides = useGuides(measure).filter(({ isDrawn }) => isDrawn);
  const figures = useFigures(measure);
  const { title, lines, timePoints, toAxis, describe } = measure;
  const latest = datedValuesOf(lines).at(-1);
  if (!latest) return null;

  const points = lines.flat();
  const rows = rowsOf(measure, range, guides);
  const bounds = boundsOf(measure.axis, [
    ...guides.map(({ level }) => level),
    ...points.flatMap(({ low, high }) => [toAxis(low), toAxis(high)]),
  ]);
  const formatDate = periodDays(points) > 1 ? format.date : format.withoutYear;
  const labelOf = (date: string): string =>
    timePoints.find((timePoint) => timePoint.date === date)?.name ?? formatDate(date);

  const summary = isAtTimePoints(measure)
    ? t('progress.timePointsSummary', {
        title,
        scores: timePoints.map(({ name, score }) => `${name}: ${describe([score])}`).join(', '),
      })
    : t('progress.summary', {
        title,
        from: format.date(range.first),
        to: format.date(range.last),
        lastLabel: t(measure.isUnfinished ? 'progress.figure.soFar' : 'progress.figure.last'),
        last: describe(latest.values),
        figures: figures.map(({ label, value }) => `${label.toLowerCase()} ${value}`).join(', '),
      });

  const Shape = measure.isOfDays ? BarDrawing : LineDrawing;
  return (
    <ChartFrame summary={summary} height={height}>
      {(look) => <Shape {...{ look, measure, rows, guides, bounds, labelOf }} />}
    </ChartFrame>
  );
}

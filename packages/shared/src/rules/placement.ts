import type { Assessment } from '../contracts/pathways';
import type { Placement } from '../contracts/responses';
import { hasTimePoints, timePointOn } from './timePoints';

export interface ResponseDates {
  date: string;
  /** Of the finished response to the same assessment that was made before this one. */
  previousDate: string | null;
  isUnfinished: boolean;
}

/** Undefined for an assessment that has no time points. */
export function placementOf(
  assessment: Pick<Assessment, 'timePoints'>,
  startDate: string,
  { date, previousDate, isUnfinished }: ResponseDates
): Placement | undefined {
  if (!hasTimePoints(assessment)) return undefined;
  const point = timePointOn(assessment, startDate, date);
  if (!point) return { timePoint: null, isRepeat: false };
  return {
    timePoint: { id: point.id, name: point.name },
    isRepeat: previousDate !== null && timePointOn(assessment, startDate, previousDate) === point,
    isUnfinished,
  };
}

/** The time point that a response counts for, if any. */
export function countedPointOf(placement?: Placement): Placement['timePoint'] {
  return placement && !placement.isRepeat && !placement.isUnfinished ? placement.timePoint : null;
}

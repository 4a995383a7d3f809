import type { Assessment, TimePoint } from '../contracts/pathways';
import type { Problem } from '../text/problems';
import { stageDayOn } from './stages';

export function hasTimePoints({ timePoints = [] }: Pick<Assessment, 'timePoints'>): boolean {
  return timePoints.length > 0;
}

/** The point whose window holds the date. An answer counts for that one alone, or for none. */
export function timePointOn(
  { timePoints = [] }: Pick<Assessment, 'timePoints'>,
  startDate: string,
  date: string
): TimePoint | undefined {
  const day = stageDayOn(startDate, date);
  return timePoints.find(({ opensDay, closesDay }) => opensDay <= day && day <= closesDay);
}

/** False for an assessment at time points or for any time, whose `dueDayOffset` and `repeat` mean nothing. */
export function hasDueDay(assessment: Pick<Assessment, 'timePoints' | 'isAnyTime'>): boolean {
  return !assessment.isAnyTime && !hasTimePoints(assessment);
}

/** What is wrong with the window of one of the points. */
export function windowProblem(points: TimePoint[], point: TimePoint): Problem | null {
  if (point.closesDay < point.opensDay) return 'windowBackwards';
  const opensInAnother = points.some(
    ({ id, opensDay, closesDay }) =>
      id !== point.id && opensDay <= point.opensDay && point.opensDay <= closesDay
  );
  return opensInAnother ? 'windowsOverlap' : null;
}

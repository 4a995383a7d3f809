import type { Assessment, TimePoint } from '../contracts/pathways';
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

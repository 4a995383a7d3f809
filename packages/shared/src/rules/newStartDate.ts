import type { PathwayDefinition } from '../contracts/pathways';
import { daysBetween } from './calendar';
import type { GivenItem } from './planPreview';
import { stageDayOn } from './stages';
import { hasTimePoints } from './timePoints';

/** The items that a new start date gives the patient again, even if they had them for the old one. */
export function idsToRepeat(
  { taskTemplates, assessments, contentItems }: PathwayDefinition,
  startDate: string,
  today: string
): string[] {
  const day = stageDayOn(startDate, today);
  // Preparation is repeated while any of its days are left. After the start, a task whose days have
  // begun is not: correcting the date by a day must not ask for a dressing to come off twice.
  const isPreparing = day < 1;
  const tasks = taskTemplates
    .filter(({ frequency }) => frequency === 'once')
    .filter(({ dayFrom, dayTo }) => (isPreparing ? dayTo : dayFrom) >= day);
  // An assessment waits until it is answered, so one from preparation has days left until the start.
  const oneOffAssessments = assessments
    .filter((assessment) => assessment.repeat === null && !hasTimePoints(assessment))
    .filter(({ dueDayOffset }) => isPreparing || dueDayOffset >= day);
  // Hidden until then: advice for the night before an operation, or the day after, is wrong now.
  const content = contentItems.filter(({ releaseDayOffset }) => releaseDayOffset > day);
  return [...tasks, ...oneOffAssessments, ...content].map(({ id }) => id);
}

/**
 * Whether an item still counts as given after the start date changes. Going back to an earlier start
 * date restores all that counted for it. A new date that is nearer to an earlier one than to the
 * current one, as when a typing slip is corrected, is treated as a change from that earlier date.
 */
export function countsAfter(
  { id, counts, formerStartDates }: GivenItem,
  { from, to }: { from: string; to: string },
  repeatedIds: string[]
): boolean {
  if (formerStartDates.includes(to)) return true;
  if (repeatedIds.includes(id)) return false;
  const daysFrom = (date: string): number => Math.abs(daysBetween(date, to));
  return counts || formerStartDates.some((former) => daysFrom(former) < daysFrom(from));
}

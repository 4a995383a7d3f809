import type { ContentItem, PathwayDefinition } from '../contracts/pathways';
import { isForPatient } from './patientOptions';
import { reachedDay, type Schedule } from './stages';

/** A pause releases nothing: the patient may not have had the operation that the content follows. */
export function contentReleasedBy(
  { stages, contentItems }: Pick<PathwayDefinition, 'stages' | 'contentItems'>,
  schedule: Schedule,
  date: string
): ContentItem[] {
  if (schedule.isPaused) return [];
  return contentItems.filter((item) => {
    const day = reachedDay(stages, schedule, item.stageId, date);
    return day !== null && item.releaseDayOffset <= day && isForPatient(item, schedule);
  });
}

import type { PathwayDefinition } from '../contracts/pathways';
import type { PatientPlan } from './planPreview';
import { stageDayOn } from './stages';

/** What the patient is to be given for a new start date, even if they had it for the old one. */
export interface WorkToRepeat {
  templateIds: string[];
  assessmentIds: string[];
  /** Hidden until then: advice for the night before an operation, or the day after, is wrong now. */
  contentItemIds: string[];
}

export function workToRepeat(
  { taskTemplates, assessments, contentItems }: PathwayDefinition,
  startDate: string,
  today: string
): WorkToRepeat {
  const day = stageDayOn(startDate, today);
  // Preparation is repeated while any of its days are left. After the start, a task whose days have
  // begun is not: correcting the date by a day must not ask for a dressing to come off twice.
  const isPreparing = day < 1;
  return {
    templateIds: taskTemplates
      .filter(({ frequency }) => frequency === 'once')
      .filter(({ dayFrom, dayTo }) => (isPreparing ? dayTo : dayFrom) >= day)
      .map(({ id }) => id),
    // An assessment waits until it is answered, so one from preparation has days left until the start.
    assessmentIds: assessments
      .filter(({ repeat, dueDayOffset }) => repeat === null && (isPreparing || dueDayOffset >= day))
      .map(({ id }) => id),
    contentItemIds: contentItems
      .filter(({ releaseDayOffset }) => releaseDayOffset > day)
      .map(({ id }) => id),
  };
}

/** A new date also ends a hold, or the patient would stay in a stage of the old plan. */
export function withNewStartDate(
  plan: PatientPlan,
  startDate: string,
  repeated: WorkToRepeat
): PatientPlan {
  return {
    schedule: { ...plan.schedule, startDate, hold: null },
    issuedOnceIds: plan.issuedOnceIds.filter((id) => !repeated.templateIds.includes(id)),
    answered: Object.fromEntries(
      Object.entries(plan.answered).filter(([id]) => !repeated.assessmentIds.includes(id))
    ),
    releasedIds: plan.releasedIds.filter((id) => !repeated.contentItemIds.includes(id)),
  };
}

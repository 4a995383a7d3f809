import { pendingAssessments } from '@mendalong/shared/rules/assessmentTurns';
import { addDays } from '@mendalong/shared/rules/calendar';
import { contentReleasedBy } from '@mendalong/shared/rules/contentRelease';
import { isForPatient } from '@mendalong/shared/rules/patientOptions';
import { planGaps } from '@mendalong/shared/rules/planGaps';
import { stageOn } from '@mendalong/shared/rules/stages';
import type { PathwayVersion } from '@mendalong/shared/rules/versions';
import type { Enrolment } from '#features/enrolments/enrolment';
import type { Standing } from '#features/enrolments/standings.repository';
import type { Release, TaskToIssue } from './issuedWork.repository';

/** Locked enrolments on one pathway, with their provider's date and the version to plan them with. */
export interface Cohort {
  pathway: PathwayVersion;
  today: string;
  timeZone: string;
  enrolments: Enrolment[];
}

/** Someone who is only invited moves through the stages, but is given nothing. */
export function joined({ enrolments }: Cohort): Enrolment[] {
  return enrolments.filter((enrolment) => enrolment.status === 'active');
}

/** The patients with no new task, and no assessment that came due since they were last heard from. */
export function askedNothing(cohort: Cohort, tasks: { enrolmentId: string }[]): Enrolment[] {
  const busyIds = new Set(tasks.map((task) => task.enrolmentId));
  return joined(cohort).filter(({ enrolmentId, schedule, quietSince }) => {
    if (busyIds.has(enrolmentId) || quietSince === null) return false;
    // An assessment that was due on the first silent day may have lapsed by today, so look at both.
    const turns = [addDays(quietSince, 1), cohort.today].flatMap((date) =>
      pendingAssessments(cohort.pathway, schedule, date, {})
    );
    return turns.every(({ dueDate }) => dueDate <= quietSince);
  });
}

/** What the dashboard keeps about each patient, once they have been given these tasks. */
export function standingsOf(
  { pathway, today, enrolments }: Cohort,
  tasks: TaskToIssue[]
): Standing[] {
  const calls = tasks.filter(({ needsCall }) => needsCall);
  return enrolments.map(({ enrolmentId, schedule }) => {
    const callIds = calls
      .filter((task) => task.enrolmentId === enrolmentId)
      .map(({ templateId }) => templateId);
    return {
      enrolmentId,
      stageId: stageOn(pathway.stages, schedule, today).id,
      hasPlanGaps: planGaps(pathway, schedule, today, callIds).length > 0,
    };
  });
}

export function releasesSoFar(cohort: Cohort): Release[] {
  return joined(cohort).flatMap(({ enrolmentId, schedule }) =>
    contentReleasedBy(cohort.pathway, schedule, cohort.today).map((item) => ({ enrolmentId, item }))
  );
}

export function newReleases(cohort: Cohort): Release[] {
  return joined(cohort).flatMap(({ enrolmentId, schedule, plannedThrough }) => {
    const earlier = contentReleasedBy(cohort.pathway, schedule, plannedThrough);
    return contentReleasedBy(cohort.pathway, schedule, cohort.today)
      .filter((item) => !earlier.includes(item))
      .map((item) => ({ enrolmentId, item }));
  });
}

/** Content that a patient's options leave out. It may have been released before they were changed. */
export function contentForOthers(cohort: Cohort): Release[] {
  return joined(cohort).flatMap(({ enrolmentId, schedule }) =>
    cohort.pathway.contentItems
      .filter((item) => !isForPatient(item, schedule))
      .map((item) => ({ enrolmentId, item }))
  );
}

import { pendingAssessments } from '@mendalong/shared/rules/assessmentTurns';
import { addDays } from '@mendalong/shared/rules/calendar';
import { contentReleasedBy } from '@mendalong/shared/rules/contentRelease';
import type { PathwayVersion } from '@mendalong/shared/rules/versions';
import type { Enrolment } from '#features/enrolments/enrolment';
import type { Release } from './issuedWork.repository';

/** Locked enrolments on one pathway, which therefore share a date, and the version to plan with. */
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

/** Those with none of these new tasks, and no assessment come due since they were last heard from. */
export function unasked(cohort: Cohort, tasks: { enrolmentId: string }[]): Enrolment[] {
  const busyIds = new Set(tasks.map((task) => task.enrolmentId));
  return joined(cohort).filter(({ enrolmentId, schedule, quietSince }) => {
    if (busyIds.has(enrolmentId) || quietSince === null) return false;
    // The turn with which a silence began may have lapsed by today.
    const turns = [addDays(quietSince, 1), cohort.today].flatMap((date) =>
      pendingAssessments(cohort.pathway, schedule, date, {})
    );
    return turns.every(({ dueDate }) => dueDate <= quietSince);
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

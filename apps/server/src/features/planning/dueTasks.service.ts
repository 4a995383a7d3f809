import { addDays, datesFromTo } from '@mendalong/shared/rules/calendar';
import { revisionOf } from '@mendalong/shared/rules/ownChanges';
import type { GivenTask } from '@mendalong/shared/rules/plannedTask';
import { restOfToday } from '@mendalong/shared/rules/restOfToday';
import { taskKindOf } from '@mendalong/shared/rules/taskNotes';
import { planTasks } from '@mendalong/shared/rules/taskPlan';
import type { PathwayVersion } from '@mendalong/shared/rules/versions';
import type { Zone } from '@mendalong/shared/rules/zone';
import { Injectable } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '#database/database';
import { idsOf, type Enrolment } from '#features/enrolments/enrolment';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { Clock } from '#services/clock';
import { zoneNamed } from '#services/zones';
import { joined, type Cohort } from './cohort';
import { IssuedWorkRepository, type TaskToIssue } from './issuedWork.repository';

/** Works out which tasks a cohort's patients are to be given. It writes nothing. */
@Injectable()
export class DueTasksService {
  constructor(
    private readonly clock: Clock,
    private readonly issuedWork: IssuedWorkRepository,
    private readonly versions: VersionsRepository
  ) {}

  /** For each day that has begun since a patient was last planned. */
  async ofNewDays(db: Queryable, cohort: Cohort): Promise<TaskToIssue[]> {
    const { pathway, today } = cohort;
    const zone = zoneNamed(cohort.timeZone);
    const given = await this.issuedWork.givenTasks(db, idsOf(cohort.enrolments));
    return joined(cohort).flatMap((enrolment) => {
      const dates = datesFromTo(addDays(enrolment.plannedThrough, 1), today);
      // A day that went by unplanned asks for no call any more.
      return plan(pathway, enrolment, dates, given, zone).filter(
        ({ needsCall, dueDate }) => !needsCall || dueDate === today
      );
    });
  }

  /** For the rest of today, after a join or a change of plan. */
  async afterChange(db: Queryable, cohort: Cohort): Promise<TaskToIssue[]> {
    const { pathway, today } = cohort;
    const zone = zoneNamed(cohort.timeZone);
    const given = await this.issuedWork.givenTasks(db, idsOf(cohort.enrolments));
    const issuedToday = await this.issuedWork.issuedOn(db, idsOf(cohort.enrolments), today);

    const tasks: TaskToIssue[] = [];
    for (const enrolment of joined(cohort)) {
      const issued = issuedToday.get(enrolment.enrolmentId) ?? [];
      let planned = plan(pathway, enrolment, [today], given, zone);
      for (const { templateId, versionId } of issued.filter(({ state }) => state === 'done')) {
        const earlier = await this.versions.get(db, versionId);
        const isOfTemplate = (task: TaskToIssue): boolean => task.templateId === templateId;
        if (!isRetimedMedicine(templateId, earlier, pathway) || !planned.some(isOfTemplate)) {
          continue;
        }
        planned = [
          ...planned.filter((task) => !isOfTemplate(task)),
          ...plan(earlier, enrolment, [today], given, zone).filter(isOfTemplate),
        ];
      }
      tasks.push(...restOfToday(planned, issued, this.clock.now().getTime()));
    }
    return tasks;
  }
}

function plan(
  pathway: PathwayVersion,
  { enrolmentId, schedule }: Enrolment,
  dates: string[],
  given: Map<string, GivenTask[]>,
  zone: Zone
): TaskToIssue[] {
  const wording = { versionId: pathway.versionId, revision: revisionOf(schedule) };
  return planTasks(pathway, schedule, dates, given.get(enrolmentId) ?? [], zone).map((task) => ({
    enrolmentId,
    ...wording,
    ...task,
  }));
}

/**
 * Once a dose has been taken, newly published times wait until tomorrow, or the day could hold a dose
 * too many. Its instructions wait with them, since the dose may have changed to fit the times.
 */
function isRetimedMedicine(
  templateId: string,
  earlier: PathwayVersion,
  latest: PathwayVersion
): boolean {
  const [before, after] = [earlier, latest].map(({ taskTemplates }) =>
    taskTemplates.find(({ id }) => id === templateId)
  );
  if (!before || !after || taskKindOf(after) !== 'medicine') return false;
  return !isDeepStrictEqual(before.times ?? [], after.times ?? []);
}

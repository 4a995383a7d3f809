import type { TaskKey } from '@mendalong/shared/contracts/taskKey';
import { idsOnCalendar } from '@mendalong/shared/rules/patientTemplates';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Enrolment } from '#features/enrolments/enrolment';

export interface CrossedMiss extends TaskKey {
  /** An earlier change of date withdrew it. Otherwise this one does. */
  isReturning: boolean;
}

// A task that the new date would have asked for on the same day is left as it is, and so is one that
// staff gave dates of its own.
const CROSSED = `
  enrolment_id = $1 and due_date >= least($2::date, $3::date) and due_date < greatest($2, $3)
  and due_date < $4 and template_id <> all($5)
  and (is_for_other_date or not is_withdrawn and not exists (
    select from task_templates
    where (version_id, id) = (task.version_id, task.template_id)
      and task.due_date - $3 + 1 between (document -> 'dayFrom')::integer and (document -> 'dayTo')::integer
  ))`;

/**
 * Past tasks that fall between the old start date and the new one. They were on the wrong side of
 * the operation: recovery before it had happened, or preparation after it.
 */
@Injectable()
export class CrossedTasksRepository {
  /** Oldest first. */
  misses(db: Queryable, enrolment: Enrolment, startDate: string): Promise<CrossedMiss[]> {
    return db.rows(
      `select template_id as "templateId", due_date as "dueDate", slot,
              is_for_other_date as "isReturning"
       from task_instances task where ${CROSSED} and state in ('due', 'missed')
       order by due_date`,
      parametersFor(enrolment, startDate)
    );
  }

  /** A finished task stays visible. It is flagged too, so that a later undo is not a miss. */
  async withdrawOrReturn(tx: Queryable, enrolment: Enrolment, startDate: string): Promise<void> {
    await tx.run(
      `update task_instances task
       set is_for_other_date = not is_for_other_date,
           is_withdrawn = not is_for_other_date,
           state = case state when 'missed' then 'due' when 'due' then 'missed' else state end
       where ${CROSSED}`,
      parametersFor(enrolment, startDate)
    );
  }
}

function parametersFor({ enrolmentId, schedule, today }: Enrolment, startDate: string): unknown[] {
  return [enrolmentId, schedule.startDate, startDate, today, idsOnCalendar(schedule)];
}

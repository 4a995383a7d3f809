import type { Units } from '@mendalong/shared/contracts/profile';
import type { TaskCounts } from '@mendalong/shared/rules/adherence';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { TASK_COUNTS, type DayCounts } from '#features/monitoring/adherence/adherence.repository';

export interface Reader {
  name: string;
  units: Units;
}

export interface TaskTally extends TaskCounts {
  title: string;
  firstDate: string;
  lastDate: string;
}

@Injectable()
export class SummaryRepository {
  reader(db: Queryable, userId: string): Promise<Reader> {
    return db.one('select name, units from users where id = $1', [userId]);
  }

  settledByDay(db: Queryable, enrolmentId: string): Promise<DayCounts[]> {
    return db.rows(
      `select due_date as date,
              ${TASK_COUNTS}
       from task_instances where enrolment_id = $1 group by due_date`,
      [enrolmentId]
    );
  }

  /** A task that was reworded has a row for each wording. */
  settledTasks(db: Queryable, enrolmentId: string): Promise<TaskTally[]> {
    return db.rows(
      `select title, min(due_date) as "firstDate", max(due_date) as "lastDate",
              ${TASK_COUNTS}
       from titled_tasks
       where enrolment_id = $1 and state <> 'due'
       group by template_id, title
       order by min(due_date), min(position)`,
      [enrolmentId]
    );
  }
}

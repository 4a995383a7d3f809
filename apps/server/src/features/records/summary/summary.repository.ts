import type { Units } from '@mendalong/shared/contracts/profile';
import type { TaskCounts } from '@mendalong/shared/rules/adherence';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

export interface Reader {
  name: string;
  units: Units;
}

export interface TaskTally extends TaskCounts {
  title: string;
  firstDate: string;
  lastDate: string;
}

export interface DayTally extends TaskCounts {
  date: string;
}

@Injectable()
export class SummaryRepository {
  reader(db: Queryable, userId: string): Promise<Reader> {
    return db.one('select name, units from users where id = $1', [userId]);
  }

  settledByDay(db: Queryable, enrolmentId: string): Promise<DayTally[]> {
    return db.rows(
      `select due_date as date,
              count(*) filter (where state = 'done') as done,
              count(*) filter (where state = 'skipped') as skipped,
              count(*) filter (where state = 'missed') as missed
       from task_instances where enrolment_id = $1 group by due_date`,
      [enrolmentId]
    );
  }

  /** A task that was reworded has a row for each wording. */
  settledTasks(db: Queryable, enrolmentId: string): Promise<TaskTally[]> {
    return db.rows(
      `select document ->> 'title' as title, min(due_date) as "firstDate", max(due_date) as "lastDate",
              count(*) filter (where state = 'done') as done,
              count(*) filter (where state = 'skipped') as skipped,
              count(*) filter (where state = 'missed') as missed
       from task_instances task
       join task_templates template on template.version_id = task.version_id and template.id = task.template_id
       where enrolment_id = $1 and state <> 'due'
       group by template_id, title
       order by min(due_date), min(position)`,
      [enrolmentId]
    );
  }
}

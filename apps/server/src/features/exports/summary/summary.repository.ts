import type { Alert } from '@mendalong/shared/contracts/alerts';
import type { Units } from '@mendalong/shared/contracts/profile';
import type { TaskCounts } from '@mendalong/shared/rules/adherence';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../../database/database';

/** A watch that measures all day can add hundreds of breaches to one alert. */
const MOST_BREACHES_LISTED = 5;

export interface Reader extends Units {
  name: string;
}

export interface TaskTally extends TaskCounts {
  title: string;
  firstDate: string;
  lastDate: string;
}

export interface DayTally extends TaskCounts {
  date: string;
}

export interface AlertOutline extends Omit<Alert, 'id' | 'calls'> {
  /** When the patient or a carer last answered its advice with "I have called". */
  calledAt: string | null;
  /** `breaches` holds only the latest few. */
  breachCount: number;
  lowest: number | null;
  highest: number | null;
  /** Each different `valueLabel` among all its breaches. */
  labels: string | null;
}

@Injectable()
export class SummaryRepository {
  reader(db: Queryable, userId: string): Promise<Reader> {
    return db.one(
      'select name, weight_unit as "weightUnit", glucose_unit as "glucoseUnit" from users where id = $1',
      [userId]
    );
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
      `select title, min(due_date) as "firstDate", max(due_date) as "lastDate",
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

  alerts(db: Queryable, enrolmentId: string): Promise<AlertOutline[]> {
    return db.rows(
      `select alert.rule, alert.subject, alert.state, alert.created_at as "createdAt",
              handler.name as "handledByName", alert.handled_at as "handledAt", alert.note, whole.*,
              (select max(dismissed_at) from advice_dismissals
               where enrolment_id = $1 and rule_id = alert.rule_id and has_called and entry_id in (
                 select coalesce(entry_id, id) from alert_breaches where alert_id = alert.id
               )) as "calledAt",
              (select coalesce(json_agg(latest), '[]') from (
                 select id, value, value_label as "valueLabel", occurred_at as "occurredAt",
                        entry_change as "entryChange"
                 from alert_breaches where alert_id = alert.id order by occurred_at desc limit $2
               ) latest) as breaches
       from alerts alert
       left join users handler on handler.id = alert.handled_by
       cross join lateral (
         select count(*) as "breachCount", min(value) as lowest, max(value) as highest,
                string_agg(distinct value_label, ' · ') as labels
         from alert_breaches where alert_id = alert.id
       ) whole
       where alert.enrolment_id = $1 order by alert.created_at, alert.id`,
      [enrolmentId, MOST_BREACHES_LISTED]
    );
  }
}

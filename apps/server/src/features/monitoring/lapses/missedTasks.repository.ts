import type { NoticedRun, TaskTurn } from '@mendalong/shared/rules/missedTasks';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { NOTICED_ON } from './noticedOn';

/** A patient whose tasks are to be judged from a date on. */
export interface TaskCheck {
  enrolmentId: string;
  since: string;
}

export interface StoredTurn extends TaskTurn {
  state: 'due' | 'done' | 'skipped' | 'missed';
  dueAt: string | null;
}

interface TaskHistory extends TaskCheck {
  /** In time order, from the last day before `since` on which the task was done. */
  turns: StoredTurn[];
  /** The rule's breaches that no late tick has marked, oldest first. */
  noticed: NoticedRun[];
}

@Injectable()
export class MissedTasksRepository {
  /** Leaves out a patient who has not skipped or missed the task since their date. */
  async histories(
    db: Queryable,
    checks: TaskCheck[],
    templateId: string,
    ruleId: string
  ): Promise<Map<string, TaskHistory>> {
    const histories = await db.rows<TaskHistory>(
      `select patient.*,
              array(
                select json_build_object('dueDate', due_date, 'slot', slot, 'state', state, 'dueAt', due_at)
                from task_instances
                where enrolment_id = enrolment.id and template_id = $2
                  and not (state = 'due' and is_withdrawn)
                  and due_date >= coalesce((
                    select due_date from task_instances
                    where enrolment_id = enrolment.id and template_id = $2 and state = 'done'
                      and due_date < patient.since
                    order by due_date desc limit 1
                  ), '-infinity')
                order by due_date, due_at, slot
              ) as turns,
              array(
                select json_build_object('turns', breach.task_turns, 'noticedOn', ${NOTICED_ON})
                from alerts alert
                join alert_breaches breach on breach.alert_id = alert.id
                where alert.enrolment_id = enrolment.id and alert.rule_id = $3
                  and breach.entry_change is null and breach.task_turns is not null
                order by breach.occurred_at
              ) as noticed
       from unnest($1::uuid[], $4::date[]) as patient ("enrolmentId", since)
       join enrolments enrolment on enrolment.id = patient."enrolmentId"
       join providers provider on provider.id = enrolment.provider_id
       where exists (
         select from task_instances
         where enrolment_id = patient."enrolmentId" and due_date >= patient.since and template_id = $2
           and state in ('skipped', 'missed')
       )`,
      [
        checks.map((check) => check.enrolmentId),
        templateId,
        ruleId,
        checks.map(({ since }) => since),
      ]
    );
    return new Map(histories.map((history) => [history.enrolmentId, history]));
  }

  /** Marks each breach that counted a task which is no longer skipped or missed. */
  async markOvertaken(tx: Queryable, enrolmentId: string): Promise<boolean> {
    const marked = await tx.run(
      `update alert_breaches breach set entry_change = 'edited'
       from alerts alert
       where alert.enrolment_id = $1 and breach.alert_id = alert.id and breach.entry_change is null
         and exists (
           select from jsonb_to_recordset(breach.task_turns) as turn ("dueDate" date, slot integer)
           join task_instances task
             on (task.enrolment_id, task.due_date, task.slot) = ($1, turn."dueDate", turn.slot)
           where task.template_id = (breach.rule #>> '{watch,templateId}')::uuid
             and task.state in ('done', 'due')
         )`,
      [enrolmentId]
    );
    return marked > 0;
  }

  /** One that an outage has left waiting is kept, since it goes further back. */
  async addRechecks(
    tx: Queryable,
    enrolmentIds: string[],
    since: string,
    dueAt: Date
  ): Promise<void> {
    if (enrolmentIds.length === 0) return;
    await tx.run(
      `insert into task_rechecks (enrolment_id, since, due_at)
       select unnest($1::uuid[]), $2, $3 on conflict do nothing`,
      [enrolmentIds, since, dueAt]
    );
  }

  /** Removes those that are due, and locks their enrolments. One that is skipped waits for the next run. */
  takeRechecks(tx: Queryable, now: Date, limit: number): Promise<TaskCheck[]> {
    return tx.rows(
      `delete from task_rechecks where enrolment_id = any(array(
         select enrolment.id from task_rechecks
         join enrolments enrolment on enrolment.id = enrolment_id
         where due_at <= $1 limit $2
         for no key update of enrolment skip locked
       ))
       returning enrolment_id as "enrolmentId", since`,
      [now, limit]
    );
  }
}

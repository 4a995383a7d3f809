import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { TaskCounts } from '@mendalong/shared/rules/adherence';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

/** Selects `TaskCounts` from `task_instances`. */
export const TASK_COUNTS = `
  count(*) filter (where state = 'done') as done,
  count(*) filter (where state = 'skipped') as skipped,
  count(*) filter (where state = 'missed') as missed`;

export interface DayCounts extends TaskCounts {
  date: string;
}

export interface Standing extends TaskCounts {
  enrolmentId: string;
  /** Rules whose alert is unresolved, or was resolved by staff too recently to be raised again. */
  quietRuleIds: string[];
  /** Adherence alerts that nobody has acknowledged. */
  openAlerts: { id: string; rule: AlertRule }[];
}

@Injectable()
export class AdherenceRepository {
  standings(
    db: Queryable,
    enrolmentIds: string[],
    { firstDate, quietSince }: { firstDate: string; quietSince: Date }
  ): Promise<Standing[]> {
    return db.rows(
      `select enrolment.id as "enrolmentId", counts.*,
              array(
                select rule_id from alerts
                where enrolment_id = enrolment.id and (state <> 'resolved' or handled_at > $3)
              ) as "quietRuleIds",
              array(
                select json_build_object('id', id, 'rule', rule) from alerts
                where enrolment_id = enrolment.id and state = 'open'
                  and rule #>> '{watch,kind}' = 'adherence'
              ) as "openAlerts"
       from unnest($1::uuid[]) as enrolment (id)
       cross join lateral (
         select ${TASK_COUNTS}
         from task_instances where enrolment_id = enrolment.id and due_date >= $2
       ) counts`,
      [enrolmentIds, firstDate, quietSince]
    );
  }

  /** The plan is paused, or was resumed since `firstDate` with nothing skipped or missed after that. */
  async isExcusedByPause(db: Queryable, enrolmentId: string, firstDate: string): Promise<boolean> {
    const { isExcused } = await db.one<{ isExcused: boolean }>(
      `select is_paused or exists (
         select from episode_events resumption
         where enrolment_id = $1 and event ->> 'kind' = 'resumed' and date >= $2 and not exists (
           select from task_instances
           where enrolment_id = $1 and due_date >= resumption.date and state in ('skipped', 'missed')
         )
       ) as "isExcused"
       from enrolments where id = $1`,
      [enrolmentId, firstDate]
    );
    return isExcused;
  }
}

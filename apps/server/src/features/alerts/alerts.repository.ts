import type { Alert } from '@mendalong/shared/contracts/alerts';
import type { Page } from '@mendalong/shared/contracts/paging';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';
import { PAGE_LIMIT, toPage } from '../../database/paging';

export interface AlertStanding {
  state: Alert['state'];
  breachCount: number;
}

@Injectable()
export class AlertsRepository {
  /** Unresolved alerts come first, the most severe at the top. */
  async page(db: Queryable, enrolmentId: string, offset: number): Promise<Page<Alert>> {
    const rows = await db.rows<Alert>(
      `select alert.id, alert.rule, alert.subject, alert.state, alert.created_at as "createdAt",
              handler.name as "handledByName", alert.handled_at as "handledAt", alert.note,
              (select json_agg(json_build_object(
                 'id', id, 'value', value, 'valueLabel', value_label, 'occurredAt', occurred_at,
                 'entryChange', entry_change
               ) order by occurred_at desc) from alert_breaches where alert_id = alert.id) as breaches,
              (select coalesce(json_agg(report order by began_at, user_id), '[]')
               from alert_call_reports where alert_id = alert.id) as calls
       from alerts alert
       left join users handler on handler.id = alert.handled_by
       where alert.enrolment_id = $1
       order by case when alert.state <> 'resolved'
                  then array_position(array['high', 'medium', 'low'], alert.severity) end,
                alert.created_at desc, alert.id
       limit $2 offset $3`,
      [enrolmentId, PAGE_LIMIT, offset]
    );
    return toPage(rows, offset);
  }

  standing(
    db: Queryable,
    enrolmentId: string,
    alertId: string
  ): Promise<AlertStanding | undefined> {
    return db.first(
      `select state, (select count(*) from alert_breaches where alert_id = $2) as "breachCount"
       from alerts where enrolment_id = $1 and id = $2`,
      [enrolmentId, alertId]
    );
  }

  async acknowledge(tx: Queryable, alertId: string, staffId: string, now: Date): Promise<void> {
    await tx.run(
      `update alerts
       set state = 'acknowledged', handled_by = $2, handled_at = $3,
           seen_through = (select max(occurred_at) from alert_breaches where alert_id = $1)
       where id = $1 and state = 'open'`,
      [alertId, staffId, now]
    );
  }

  async resolve(
    tx: Queryable,
    alertId: string,
    staffId: string,
    note: string,
    now: Date
  ): Promise<void> {
    await tx.run(
      `update alerts
       set state = 'resolved', handled_by = $2, note = $3, handled_at = $4,
           seen_through = (select max(occurred_at) from alert_breaches where alert_id = $1)
       where id = $1`,
      [alertId, staffId, note, now]
    );
  }
}

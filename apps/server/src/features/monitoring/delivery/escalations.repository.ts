import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class EscalationsRepository {
  async schedule(tx: Queryable, alertId: string, dueAt: Date): Promise<void> {
    await tx.run(
      `insert into alert_escalations (alert_id, due_at) values ($1, $2)
       on conflict (alert_id) do update set due_at = excluded.due_at`,
      [alertId, dueAt]
    );
  }

  /**
   * Removes every escalation that is due, and returns the alerts that are still open. It skips an alert
   * that a purge is deleting, or the two would wait for each other.
   */
  takeDue(tx: Queryable, now: Date): Promise<string[]> {
    return tx.ids(
      `with due as (
         delete from alert_escalations
         where alert_id in (
           select alert_id from alert_escalations escalation join alerts alert on alert.id = alert_id
           where due_at <= $1
           for update of escalation skip locked for key share of alert skip locked
         )
         returning alert_id
       )
       select alert.id from due join alerts alert on alert.id = due.alert_id
       where alert.state = 'open'`,
      [now]
    );
  }
}

import type { AlertEvent } from '@mendalong/shared/contracts/alertHistory';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

export interface StoredEvent {
  /** "I have called" is stored with the advice that it answers. */
  kind: Exclude<AlertEvent['kind'], 'called'>;
  staffId?: string | null;
  note?: string | null;
}

@Injectable()
export class AlertEventsRepository {
  async add(tx: Queryable, alertId: string, event: StoredEvent, now: Date): Promise<void> {
    await tx.run(
      `insert into alert_events (enrolment_id, alert_id, kind, user_id, note, occurred_at)
       select enrolment_id, id, $2, $3, $4, $5 from alerts where id = $1`,
      [alertId, event.kind, event.staffId, event.note, now]
    );
  }
}

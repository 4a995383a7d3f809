import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

interface Responder {
  userId: string;
  reason: 'assigned' | 'cover' | 'on_call' | 'stand_in';
}

@Injectable()
export class RespondersRepository {
  onDuty(db: Queryable, alertId: string, now: Date): Promise<Responder[]> {
    return db.rows(
      `select duty.user_id as "userId", duty.reason
       from alerts alert
       join enrolments enrolment on enrolment.id = alert.enrolment_id
       join staff_on_duty($2) duty using (assigned_staff_id)
       where alert.id = $1`,
      [alertId, now]
    );
  }

  /** Unacknowledged high alerts whose latest dispatch was not to whoever is on duty now. */
  alertsThatChangedHands(db: Queryable, providerId: string, now: Date): Promise<string[]> {
    return db.ids(
      `select alert.id
       from enrolments enrolment
       join alerts alert on alert.enrolment_id = enrolment.id
       where enrolment.provider_id = $1 and enrolment.has_alerts and enrolment.high_waiting_since is not null
         and alert.state = 'open' and alert.severity = 'high'
         -- On both sides, null means that the administrators stand in.
         and (
           select user_id from staff_on_duty($2)
           where assigned_staff_id = enrolment.assigned_staff_id and reason <> 'stand_in'
         ) is distinct from (
           select case when reason <> 'stand_in' then user_id end from dispatches
           where alert_id = alert.id and reason <> 'escalation'
           order by began_at desc limit 1
         )`,
      [providerId, now]
    );
  }

  /** Includes those who are away, because there is nobody else to escalate to. */
  adminIds(db: Queryable, alertId: string): Promise<string[]> {
    return db.ids(
      `select admin.id from alerts alert
       join enrolments enrolment on enrolment.id = alert.enrolment_id
       join users admin on admin.provider_id = enrolment.provider_id
       where alert.id = $1 and admin.role = 'admin' and admin.status = 'active'`,
      [alertId]
    );
  }
}

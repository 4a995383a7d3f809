import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';

interface Responder {
  userId: string;
  reason: 'assigned' | 'cover';
}

@Injectable()
export class RespondersRepository {
  /** The assigned member of staff or, while they are away, a cover who is not. */
  onDuty(db: Queryable, alertId: string): Promise<Responder | undefined> {
    return db.first(
      `select responder.id as "userId",
              case when assigned.is_away then 'cover' else 'assigned' end as reason
       from alerts alert
       join enrolments enrolment on enrolment.id = alert.enrolment_id
       join users assigned on assigned.id = enrolment.assigned_staff_id
       join users responder
         on responder.id = case when assigned.is_away then assigned.cover_id else assigned.id end
       where alert.id = $1 and responder.status = 'active' and not responder.is_away`,
      [alertId]
    );
  }

  unacknowledgedHighAlerts(db: Queryable, enrolmentId: string): Promise<{ id: string }[]> {
    return db.rows(
      `select id from alerts where enrolment_id = $1 and state = 'open' and severity = 'high'`,
      [enrolmentId]
    );
  }

  /** Away or not: there is nobody after them. */
  admins(db: Queryable, alertId: string): Promise<{ userId: string }[]> {
    return db.rows(
      `select admin.id as "userId" from alerts alert
       join enrolments enrolment on enrolment.id = alert.enrolment_id
       join users admin on admin.provider_id = enrolment.provider_id
       where alert.id = $1 and admin.role = 'admin' and admin.status = 'active'`,
      [alertId]
    );
  }
}

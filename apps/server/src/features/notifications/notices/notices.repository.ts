import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class NoticesRepository {
  async responderIds(db: Queryable, enrolmentId: string): Promise<string[]> {
    const responders = await db.rows<{ id: string }>(
      `select duty.user_id as id
       from enrolments enrolment join staff_on_duty duty using (assigned_staff_id)
       where enrolment.id = $1`,
      [enrolmentId]
    );
    return responders.map((responder) => responder.id);
  }
}

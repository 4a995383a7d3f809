import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class DischargeRepository {
  async hasUnresolvedHighAlert(db: Queryable, enrolmentId: string): Promise<boolean> {
    const alert = await db.first(
      `select id from alerts where enrolment_id = $1 and state <> 'resolved' and severity = 'high'`,
      [enrolmentId]
    );
    return alert !== undefined;
  }
}

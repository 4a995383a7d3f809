import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class DueFollowUpsRepository {
  /** Marks the follow-ups that have come due as announced, and returns their providers. */
  takeNewlyDue(tx: Queryable, now: Date): Promise<string[]> {
    return tx.ids(
      `with announced as (
         update contact_notes set is_follow_up_announced = true
         where (enrolment_id, id) in (
           select enrolment_id, id from contact_notes
           where follow_up_at <= $1 and followed_up_at is null and not is_follow_up_announced
           for no key update skip locked
         )
         returning enrolment_id
       )
       select distinct provider_id as id from enrolments where id in (table announced)`,
      [now]
    );
  }
}

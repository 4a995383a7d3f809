import type { Reach } from '@mendalong/shared/contracts/broadcasts';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class BroadcastsRepository {
  countSent(db: Queryable, authorId: string, clientId: string): Promise<Reach> {
    return db.one(
      `select count(*) as patients, count(*) filter (where enrolment.status = 'invited') as "notJoined"
       from updates join enrolments enrolment on enrolment.id = updates.enrolment_id
       where updates.client_id = $1 and updates.author_id = $2`,
      [clientId, authorId]
    );
  }
}

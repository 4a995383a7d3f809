import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';

@Injectable()
export class BroadcastsRepository {
  async countSent(db: Queryable, authorId: string, clientId: string): Promise<number> {
    const { count } = await db.one<{ count: number }>(
      'select count(*) from updates where client_id = $1 and author_id = $2',
      [clientId, authorId]
    );
    return count;
  }
}

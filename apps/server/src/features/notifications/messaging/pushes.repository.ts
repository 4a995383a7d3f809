import type { Push } from '@mendalong/shared/contracts/pushes';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class PushesRepository {
  /** A retry takes over the row that an interrupted attempt left. */
  async prepare(db: Queryable, { userId, title, body, target }: Omit<Push, 'id'>): Promise<string> {
    const { id } = await db.one<{ id: string }>(
      `insert into pushes (user_id, title, body, target) values ($1, $2, $3, $4)
       on conflict (user_id, title, body, target) where sent_at is null
       do update set target = excluded.target
       returning id`,
      [userId, title, body, target]
    );
    return id;
  }

  async discardUnsent(db: Queryable, pushId: string): Promise<void> {
    await db.run('delete from pushes where id = $1 and sent_at is null', [pushId]);
  }

  async withdraw(tx: Queryable, pushId: string): Promise<void> {
    await tx.run('delete from pushes where id = $1', [pushId]);
  }
}

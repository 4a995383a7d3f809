import type { Colleague } from '@mendalong/shared/contracts/colleagues';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class ColleaguesRepository {
  list(db: Queryable, providerId: string): Promise<Colleague[]> {
    return db.rows(
      `select id, name, is_away as "isAway" from users
       where provider_id = $1 and role in ('staff', 'admin') and status = 'active'
       order by name, id`,
      [providerId]
    );
  }

  /** The lock keeps them from being deactivated before the transaction has handed them work. */
  async lockActive(tx: Queryable, providerId: string, userId: string): Promise<boolean> {
    const colleague = await tx.first(
      `select id from users
       where provider_id = $1 and id = $2 and role in ('staff', 'admin') and status = 'active'
       for share`,
      [providerId, userId]
    );
    return colleague !== undefined;
  }
}

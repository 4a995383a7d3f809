import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class FamiliarNetworksRepository {
  usersAmong(db: Queryable, userIds: string[], networkHash: Buffer): Promise<string[]> {
    return db.ids(
      'select user_id as id from familiar_networks where user_id = any($1) and network_hash = $2',
      [userIds, networkHash]
    );
  }

  async remember(db: Queryable, userIds: string[], networkHash: Buffer, now: Date): Promise<void> {
    await db.run(
      `insert into familiar_networks (user_id, network_hash, signed_in_at)
       select unnest($1::uuid[]), $2, $3
       on conflict (user_id, network_hash) do update set signed_in_at = $3`,
      [userIds, networkHash, now]
    );
  }

  async deleteBefore(db: Queryable, instant: Date): Promise<void> {
    await db.run('delete from familiar_networks where signed_in_at < $1', [instant]);
  }
}

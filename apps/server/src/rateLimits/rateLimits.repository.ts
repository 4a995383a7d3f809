import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class RateLimitsRepository {
  /** `resetsAt` is used only if this use opens a new window. */
  count(
    db: Queryable,
    keyHash: Buffer,
    now: Date,
    resetsAt: Date
  ): Promise<{ uses: number; resetsAt: string }> {
    return db.one(
      `insert into rate_limits as earlier (key_hash, uses, resets_at) values ($1, 1, $3)
       on conflict (key_hash) do update
       set uses = case when earlier.resets_at > $2 then earlier.uses + 1 else 1 end,
           resets_at = case when earlier.resets_at > $2 then earlier.resets_at else $3 end
       returning uses, resets_at as "resetsAt"`,
      [keyHash, now, resetsAt]
    );
  }

  async giveBack(db: Queryable, keyHash: Buffer): Promise<void> {
    await db.run('update rate_limits set uses = uses - 1 where key_hash = $1 and uses > 0', [
      keyHash,
    ]);
  }

  async deleteLapsed(db: Queryable, now: Date): Promise<void> {
    await db.run('delete from rate_limits where resets_at <= $1', [now]);
  }
}

import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

interface LockTerms {
  limit: number;
  now: Date;
  locksLapseBefore: Date;
}

@Injectable()
export class AttemptsRepository {
  async take(db: Queryable, keyHash: Buffer, terms: LockTerms): Promise<number> {
    const counted = await db.first<{ attempts: number }>(
      `insert into sign_in_attempts as earlier (key_hash, attempts, last_attempt_at)
       values ($1, 1, $3)
       on conflict (key_hash) do update
       set attempts = case when earlier.attempts < $2 then earlier.attempts + 1 else 1 end,
           last_attempt_at = $3
       where earlier.attempts < $2 or earlier.last_attempt_at <= $4
       returning attempts`,
      [keyHash, terms.limit, terms.now, terms.locksLapseBefore]
    );
    return counted ? terms.limit - counted.attempts + 1 : 0;
  }

  async giveBack(db: Queryable, keyHash: Buffer): Promise<void> {
    await db.run('update sign_in_attempts set attempts = attempts - 1 where key_hash = $1', [
      keyHash,
    ]);
  }

  async clear(db: Queryable, keyHash: Buffer): Promise<void> {
    await db.run('delete from sign_in_attempts where key_hash = $1', [keyHash]);
  }

  async deleteBefore(db: Queryable, instant: Date): Promise<void> {
    await db.run('delete from sign_in_attempts where last_attempt_at < $1', [instant]);
  }
}

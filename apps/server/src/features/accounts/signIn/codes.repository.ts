import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

export interface StoredCode {
  addressHash: Buffer;
  purpose: string;
  codeHash: Buffer;
}

@Injectable()
export class CodesRepository {
  async replace(db: Queryable, code: StoredCode, expiresAt: Date): Promise<void> {
    await db.run(
      `insert into one_time_codes (address_hash, purpose, code_hash, expires_at) values ($1, $2, $3, $4)
       on conflict (address_hash, purpose) do update set code_hash = $3, expires_at = $4`,
      [code.addressHash, code.purpose, code.codeHash, expiresAt]
    );
  }

  isLive(db: Queryable, code: StoredCode, now: Date): Promise<boolean> {
    return db.exists(
      `select purpose from one_time_codes
       where address_hash = $1 and purpose = $2 and code_hash = $3 and expires_at > $4`,
      [code.addressHash, code.purpose, code.codeHash, now]
    );
  }

  async delete(db: Queryable, code: StoredCode): Promise<boolean> {
    const changed = await db.run(
      'delete from one_time_codes where address_hash = $1 and purpose = $2 and code_hash = $3',
      [code.addressHash, code.purpose, code.codeHash]
    );
    return changed === 1;
  }

  async deleteExpired(db: Queryable, now: Date): Promise<void> {
    await db.run('delete from one_time_codes where expires_at <= $1', [now]);
  }
}

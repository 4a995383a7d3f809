import type { Channel } from '@mendalong/shared/contracts/invites';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

export interface NewAddress {
  channel: Channel;
  address: string;
}

interface Guess {
  codeHash: Buffer;
  triesAllowed: number;
  now: Date;
}

@Injectable()
export class AddressChangesRepository {
  async begin(tx: Queryable, userId: string, change: NewAddress, expiresAt: Date): Promise<void> {
    await tx.run(
      `insert into address_changes (user_id, channel, address, expires_at) values ($1, $2, $3, $4)
       on conflict (user_id) do update
       set channel = $2, address = $3, expires_at = $4, code_hash = null, tries = 0`,
      [userId, change.channel, change.address, expiresAt]
    );
  }

  setCode(
    db: Queryable,
    userId: string,
    channel: Channel,
    codeHash: Buffer
  ): Promise<NewAddress | undefined> {
    return db.first(
      `update address_changes set code_hash = $3 where user_id = $1 and channel = $2
       returning channel, address`,
      [userId, channel, codeHash]
    );
  }

  /** Counts the try whatever its outcome, and returns the address only if the code is right. */
  tryCode(db: Queryable, userId: string, guess: Guess): Promise<NewAddress | undefined> {
    return db.first(
      `with tried as (
         update address_changes set tries = tries + 1
         where user_id = $1 and tries < $3 and expires_at > $4
         returning channel, address, code_hash
       )
       select channel, address from tried where code_hash = $2`,
      [userId, guess.codeHash, guess.triesAllowed, guess.now]
    );
  }

  async finish(tx: Queryable, userId: string): Promise<void> {
    await tx.run('delete from address_changes where user_id = $1', [userId]);
  }

  async deleteExpired(db: Queryable, now: Date): Promise<void> {
    await db.run('delete from address_changes where expires_at <= $1', [now]);
  }
}

import type { Channel } from '@mendalong/shared/contracts/invites';
import type { FailingChannels } from '@mendalong/shared/contracts/sending';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class SendFailuresRepository {
  /** True if this is the failure that makes the channel count as failing. */
  async add(db: Queryable, channel: Channel, addressDigest: Buffer, now: Date): Promise<boolean> {
    const changed = await db.first<{ isFailing: boolean }>(
      `insert into send_failures as failure (channel, first_address_digest, since) values ($1, $2, $3)
       on conflict (channel) do update set has_several_addresses = true
         where not failure.has_several_addresses and failure.first_address_digest <> $2
       returning has_several_addresses as "isFailing"`,
      [channel, addressDigest, now]
    );
    return changed?.isFailing ?? false;
  }

  /** True if the channel counted as failing. */
  async clear(db: Queryable, channel: Channel): Promise<boolean> {
    const cleared = await db.first<{ wasFailing: boolean }>(
      'delete from send_failures where channel = $1 returning has_several_addresses as "wasFailing"',
      [channel]
    );
    return cleared?.wasFailing ?? false;
  }

  failingChannels(db: Queryable): Promise<FailingChannels> {
    return db.rows(
      'select channel, since from send_failures where has_several_addresses order by channel'
    );
  }
}

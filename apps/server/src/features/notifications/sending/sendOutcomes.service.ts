import { channelSchema, type Channel } from '@mendalong/shared/contracts/invites';
import type { FailingChannels } from '@mendalong/shared/contracts/sending';
import { Inject, Injectable } from '@nestjs/common';
import { Counter, Registry } from 'prom-client';
import { hashSecret } from '#access/secrets';
import { Database } from '#database/database';
import { Clock } from '#services/clock';
import { Logger } from '#services/logger';
import { AddressRefused, SmsSender } from '#services/senders';
import { LiveService } from '../live/live.service';
import { SendFailuresRepository } from './sendFailures.repository';

const DIGEST_BYTES = 2;

/**
 * Keeps track of how sends end. A channel is failing once sends to two different addresses have failed
 * with no success in between, so one mistyped address is not enough, however often it is tried. A refusal
 * that blames the address does not count at all.
 */
@Injectable()
export class SendOutcomesService {
  private readonly sends: Counter<'channel' | 'outcome'>;

  constructor(
    registry: Registry,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly logger: Logger,
    private readonly failures: SendFailuresRepository,
    private readonly live: LiveService,
    @Inject(SmsSender) private readonly smsSender: SmsSender | null
  ) {
    this.sends = new Counter({
      name: 'mendalong_sends_total',
      help: 'Tries at sending a message, by channel and outcome.',
      labelNames: ['channel', 'outcome'],
      registers: [registry],
    });
    // Prometheus cannot see a rise in a count that it has never seen at zero.
    for (const channel of [...channelSchema.options, 'push']) {
      for (const outcome of ['sent', 'failed']) this.sends.inc({ channel, outcome }, 0);
    }
  }

  /** Settles as `sending` does. */
  async watchMessage(channel: Channel, address: string, sending: Promise<void>): Promise<void> {
    try {
      await this.count(channel, sending);
    } catch (error) {
      if (error instanceof AddressRefused) throw error;
      const digest = hashSecret(address).subarray(0, DIGEST_BYTES);
      await this.announce(this.failures.add(this.database, channel, digest, this.clock.now()));
      throw error;
    }
    await this.announce(this.failures.clear(this.database, channel));
  }

  /** Pushes travel through the database, so their failures are only counted. */
  watchPush(sending: Promise<void>): Promise<void> {
    return this.count('push', sending);
  }

  /** Once the gateway is taken out of the settings, no text can go to clear its failures. */
  async failingChannels(): Promise<FailingChannels> {
    const failing = await this.failures.failingChannels(this.database);
    return failing.filter(({ channel }) => channel !== 'sms' || this.smsSender !== null);
  }

  private async count(channel: Channel | 'push', sending: Promise<void>): Promise<void> {
    try {
      await sending;
    } catch (error) {
      this.sends.inc({ channel, outcome: 'failed' });
      throw error;
    }
    this.sends.inc({ channel, outcome: 'sent' });
  }

  /** It never throws, or a message that has gone would count as failed and be sent again. */
  private async announce(hasChanged: Promise<boolean>): Promise<void> {
    try {
      if (await hasChanged) await this.live.refreshAllStaff(this.database);
    } catch (error) {
      this.logger.error('Send outcome not stored', error);
    }
  }
}

import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { setTimeout } from 'node:timers/promises';
import { SetupProblem } from '#config/setupProblem';
import { Database, type Queryable } from '#database/database';
import { InvitesService } from '#features/people/invites/invites.service';
import { ProvidersRepository } from '#features/people/providers/providers.repository';
import { refuseFutureBirthDate } from '#features/people/users/birthDates';
import { UsersRepository } from '#features/people/users/users.repository';
import { Clock } from '#services/clock';
import { PlacesService } from '../places/places.service';
import { readProviderPhones } from '../settings/providerPhones';
import type { CommandOptions } from './commandOptions';

const DELIVERY_WAIT_MS = 2 * MINUTE_MS;
const POLL_MS = 100;

@Injectable()
export class NewProviderService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly invites: InvitesService,
    private readonly places: PlacesService,
    private readonly providers: ProvidersRepository,
    private readonly users: UsersRepository
  ) {}

  /** Resolves once the mail server has taken the first administrator's invite. */
  async createProvider(options: CommandOptions): Promise<void> {
    const now = this.clock.now();
    refuseFutureBirthDate(options.dateOfBirth, now);
    const provider = {
      ...options,
      ...readProviderPhones(options, options.country),
      timeZone: await this.places.readTimeZone(options.timeZone),
    };

    const adminId = await this.database.transaction(async (tx) => {
      await this.clearEarlierAttempt(tx, provider.name);
      const providerId = await this.providers.insert(tx, provider, now);
      const userId = await this.users.insertInvited(
        tx,
        { ...options, providerId, role: 'admin', name: options.adminName, phone: null },
        now
      );
      await this.invites.issue(tx, { userId, enrolmentId: null, channel: 'email' });
      return userId;
    });
    await this.requireDelivery(adminId);
  }

  /** A provider that nobody has joined holds nothing but an invite, so it can be made afresh. */
  private async clearEarlierAttempt(tx: Queryable, name: string): Promise<void> {
    const namesake = await this.providers.lockNamesake(tx, name);
    if (namesake?.isOpen) {
      throw new SetupProblem(
        `${name} already exists, and its administrator has joined. They can invite others from the app.`
      );
    }
    if (namesake) await this.providers.deleteUnopened(tx, namesake.id);
  }

  /** The invite is a job like any other, which this process or a running server may take. */
  private async requireDelivery(userId: string): Promise<void> {
    const deadline = this.clock.after(DELIVERY_WAIT_MS);
    while (this.clock.now() < deadline) {
      const invite = await this.invites.latest(this.database, { userId, enrolmentId: null });
      if (invite?.delivery === 'delivered') return;
      if (invite?.delivery !== 'sending') break;
      await setTimeout(POLL_MS);
    }
    throw new SetupProblem(
      'The mail server did not take the invite. Check --admin-email and MAIL_FROM, and run the command again.'
    );
  }
}

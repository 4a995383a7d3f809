import { isOnStaff } from '@mendalong/shared/rules/roles';
import { Injectable } from '@nestjs/common';
import type { Actor } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { ProvidersRepository } from '#features/people/providers/providers.repository';
import { RosterService } from '#features/staff/roster.service';
import { JobsRepository } from '#jobs/jobs.repository';
import { Clock } from '#services/clock';
import { Logger } from '#services/logger';
import { DeletionRepository } from './deletion.repository';
import { mentionPattern } from './mentions';
import { PurgeRepository } from './purge.repository';

/** Every table of a patient's data cascades from `enrolments` or `users`, so few are named here. */
@Injectable()
export class PurgeService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsRepository,
    private readonly logger: Logger,
    private readonly providers: ProvidersRepository,
    private readonly purges: PurgeRepository,
    private readonly requests: DeletionRepository,
    private readonly roster: RosterService
  ) {}

  /** One that fails holds no other back, and is tried again on the next run. */
  async purgeDue(): Promise<void> {
    for (const requestId of await this.requests.dueIds(this.database, this.clock.now())) {
      await this.database
        .longTransaction((tx) => this.purge(tx, requestId))
        .catch((error: unknown) => this.logger.error('Purge failed', error, { requestId }));
    }
  }

  private async purge(tx: Queryable, requestId: string): Promise<void> {
    const request = await this.requests.lockById(tx, requestId);
    // It was cancelled at the last moment.
    if (!request) return;
    const { user } = request;

    await this.purges.allowAnonymising(tx);
    await this.requests.markDone(tx, requestId, this.clock.now());
    if (isOnStaff(user.role)) await this.handOverLatecomers(tx, user);
    await this.purges.deleteCircleInvitesTo(tx, user.id);
    const enrolmentIds = await this.purges.deleteEnrolments(tx, user.id);
    await this.blankMentions(tx, user);
    await this.purges.deleteUser(tx, user.id);
    await this.jobs.removeNaming(tx, [user.id, ...enrolmentIds]);
  }

  /** A patient whom they enrolled in the very moment of leaving is still assigned to them. */
  private async handOverLatecomers(tx: Queryable, user: Actor): Promise<void> {
    await this.roster.lock(tx, user.providerId);
    const toId = await this.roster.defaultSuccessor(tx, user.providerId, user.id);
    await this.roster.handOver(tx, user, { fromId: user.id, toId });
  }

  private async blankMentions(tx: Queryable, user: Actor): Promise<void> {
    const { country } = await this.providers.get(tx, user.providerId);
    const pattern = mentionPattern(await this.purges.leaver(tx, user.id), country);
    await this.purges.blankMentions(tx, user.id, pattern);
  }
}

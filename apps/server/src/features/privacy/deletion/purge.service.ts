import { isOnStaff } from '@mendalong/shared/rules/roles';
import { Injectable } from '@nestjs/common';
import { hashSecret } from '#access/secrets';
import type { Actor } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { AttemptsRepository } from '#features/accounts/signIn/attempts.repository';
import { CircleRepository } from '#features/circle/circle.repository';
import { EnrolmentsRepository } from '#features/enrolments/enrolments.repository';
import { InvitesRepository } from '#features/people/invites/invites.repository';
import { ProvidersRepository } from '#features/people/providers/providers.repository';
import { UsersRepository } from '#features/people/users/users.repository';
import { RosterService } from '#features/staff/roster.service';
import { PhotoFilesService } from '#features/updates/photos/photoFiles.service';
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
    private readonly attempts: AttemptsRepository,
    private readonly circle: CircleRepository,
    private readonly enrolments: EnrolmentsRepository,
    private readonly invites: InvitesRepository,
    private readonly jobs: JobsRepository,
    private readonly logger: Logger,
    private readonly photoFiles: PhotoFilesService,
    private readonly providers: ProvidersRepository,
    private readonly purges: PurgeRepository,
    private readonly requests: DeletionRepository,
    private readonly roster: RosterService,
    private readonly users: UsersRepository
  ) {}

  /** One that fails holds no other back, and is tried again on the next run. */
  async purgeDue(): Promise<void> {
    for (const requestId of await this.requests.dueIds(this.database, this.clock.now())) {
      await this.database
        .longTransaction((tx) => this.purge(tx, requestId))
        .catch((error: unknown) => this.logger.error('Purge failed', error, { requestId }));
    }
    await this.photoFiles.removeLoose();
  }

  private async purge(tx: Queryable, requestId: string): Promise<void> {
    const request = await this.requests.lockById(tx, requestId);
    // It was cancelled at the last moment.
    if (!request) return;
    const { user } = request;

    await this.purges.allowAnonymising(tx);
    await this.requests.markDone(tx, requestId, this.clock.now());
    if (isOnStaff(user.role)) await this.handOverRemainingPatients(tx, user);
    await this.deleteCircleInvitesTo(tx, user.id);
    await this.photoFiles.loosenAllOf(tx, user.id);
    const enrolmentIds = await this.enrolments.deleteAllOf(tx, user.id);
    await this.blankMentions(tx, user);
    await this.deleteAccount(tx, user.id);
    await this.jobs.removeAbout(tx, [user.id, ...enrolmentIds]);
  }

  /** A patient whom they enrolled just as their account was closed may still be assigned to them. */
  private async handOverRemainingPatients(tx: Queryable, user: Actor): Promise<void> {
    await this.roster.lock(tx, user.providerId);
    const toId = await this.roster.defaultSuccessor(tx, user.providerId, user.id);
    await this.roster.handOver(tx, user, { fromId: user.id, toId });
  }

  private async deleteCircleInvitesTo(tx: Queryable, userId: string): Promise<void> {
    for (const { memberId } of await this.purges.lockPlacesOfferedTo(tx, userId)) {
      await this.invites.deleteForCarer(tx, memberId);
      await this.circle.delete(tx, memberId);
    }
  }

  private async blankMentions(tx: Queryable, user: Actor): Promise<void> {
    const country = await this.providers.country(tx, user.providerId);
    const pattern = mentionPattern(await this.purges.leaver(tx, user.id), country);
    await this.purges.blankMentions(tx, user.id, pattern);
  }

  /** Failed sign-ins are counted under a hash of the account's id or of an address. */
  private async deleteAccount(tx: Queryable, userId: string): Promise<void> {
    const { email, phone } = await this.users.get(tx, userId);
    await this.users.delete(tx, userId);
    for (const key of [userId, email, phone]) {
      if (key) await this.attempts.clear(tx, hashSecret(key));
    }
  }
}

import { isOnStaff } from '@mendalong/shared/rules/roles';
import { Injectable } from '@nestjs/common';
import { signInExpired } from '#access/access.reasons';
import { SessionsService } from '#access/sessions.service';
import type { Actor, Author } from '#access/signedInUser';
import type { Queryable } from '#database/database';
import { Refusal } from '#errors/refusal';
import { EnrolmentsRepository, type Episode } from '#features/enrolments/enrolments.repository';
import { HistoryRepository } from '#features/enrolments/history.repository';
import { PlanChangesRepository } from '#features/enrolments/planChanges.repository';
import { LiveService } from '#features/notifications/live/live.service';
import { NoticesService } from '#features/notifications/notices/notices.service';
import { UsersRepository } from '#features/people/users/users.repository';
import { PlanningService } from '#features/planning/planning.service';
import { RosterService } from '#features/staff/roster.service';
import type { Leaver, PendingRequest, Suspension } from './deletion.repository';

/** Closes an account, and pauses its plans or hands over its patients. `restore` undoes all of that. */
@Injectable()
export class SuspensionService {
  constructor(
    private readonly enrolments: EnrolmentsRepository,
    private readonly history: HistoryRepository,
    private readonly live: LiveService,
    private readonly notices: NoticesService,
    private readonly planChanges: PlanChangesRepository,
    private readonly planning: PlanningService,
    private readonly roster: RosterService,
    private readonly sessions: SessionsService,
    private readonly users: UsersRepository
  ) {}

  suspend(tx: Queryable, author: Author, user: Leaver): Promise<Suspension> {
    return isOnStaff(user.role)
      ? this.suspendStaff(tx, author, user)
      : this.suspendMember(tx, author, user);
  }

  restore(tx: Queryable, actor: Actor, request: PendingRequest): Promise<void> {
    return isOnStaff(request.user.role)
      ? this.restoreStaff(tx, actor, request)
      : this.restoreMember(tx, actor, request);
  }

  private async suspendStaff(tx: Queryable, author: Author, user: Leaver): Promise<Suspension> {
    await this.roster.lock(tx, user.providerId);
    await this.roster.requireAnotherAdmin(tx, user.providerId, user.id);
    await this.closeAccount(tx, user);
    const successorId = await this.roster.defaultSuccessor(tx, user.providerId, user.id);
    const enrolmentIds = await this.roster.handOverEverything(tx, author, {
      fromId: user.id,
      toId: successorId,
    });
    return { enrolmentIds, successorId };
  }

  /** Patients who have been assigned elsewhere since then stay where they are. */
  private async restoreStaff(
    tx: Queryable,
    actor: Actor,
    { user, enrolmentIds, successorId }: PendingRequest
  ): Promise<void> {
    await this.roster.lock(tx, user.providerId);
    await this.users.setStatus(tx, user.id, user.status);
    if (!successorId || user.status !== 'active') return;
    await this.roster.handOver(tx, actor, { fromId: successorId, toId: user.id, enrolmentIds });
  }

  /** A plan that staff had paused already is not noted, so that a cancellation leaves it paused. */
  private async suspendMember(tx: Queryable, author: Author, user: Leaver): Promise<Suspension> {
    const episodes = await this.enrolments.lockRunningEpisodes(tx, user.id);
    // Before closing the account, because its carers then stop being members.
    await this.refreshCarers(tx, user, episodes);
    await this.closeAccount(tx, user);

    const enrolmentIds = episodes
      .filter(({ status, isPaused }) => status === 'active' && !isPaused)
      .map((episode) => episode.enrolmentId);
    for (const enrolmentId of enrolmentIds) {
      const enrolment = await this.planning.lockUpToDate(tx, enrolmentId);
      await this.planChanges.pause(tx, enrolmentId);
      await this.history.record(tx, enrolment, author.id, { kind: 'paused', isForDeletion: true });
      await this.planning.replan(tx, enrolmentId);
    }
    for (const { enrolmentId } of episodes) {
      await this.notices.queueAboutPatient(tx, enrolmentId, 'patientLeaving');
    }
    return { enrolmentIds, successorId: null };
  }

  private async restoreMember(
    tx: Queryable,
    actor: Actor,
    { user, enrolmentIds }: PendingRequest
  ): Promise<void> {
    const episodes = await this.enrolments.lockRunningEpisodes(tx, user.id);
    await this.users.setStatus(tx, user.id, user.status);
    await this.refreshCarers(tx, user, episodes);

    for (const enrolmentId of enrolmentIds) {
      const enrolment = await this.planning.lockUpToDate(tx, enrolmentId);
      await this.planChanges.resume(tx, enrolmentId, enrolment.today);
      await this.history.record(tx, enrolment, actor.id, { kind: 'resumed' });
      await this.planning.replan(tx, enrolmentId);
    }
    for (const { enrolmentId } of episodes) {
      await this.notices.queueAboutPatient(tx, enrolmentId, 'patientStaying');
    }
  }

  private async refreshCarers(tx: Queryable, patient: Actor, episodes: Episode[]): Promise<void> {
    for (const { enrolmentId } of episodes) {
      await this.live.refreshOtherMembers(tx, enrolmentId, patient.id);
    }
  }

  private async closeAccount(tx: Queryable, user: Leaver): Promise<void> {
    // Another request, or a deactivation, may have closed the account since the guard checked it.
    const status = await this.users.lockStatus(tx, user.id);
    if (status !== user.status) throw new Refusal(signInExpired);
    await this.users.setStatus(tx, user.id, 'deleted');
    await this.sessions.endAll(tx, user.id);
  }
}

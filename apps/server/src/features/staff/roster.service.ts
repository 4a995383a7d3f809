import { Injectable } from '@nestjs/common';
import type { Author } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { LockUnavailable } from '#database/failures';
import { Refusal } from '#errors/refusal';
import {
  EnrolmentsRepository,
  type HandOver,
  type Reassignment,
} from '#features/enrolments/enrolments.repository';
import { HistoryRepository } from '#features/enrolments/history.repository';
import { AlertDeliveryService } from '#features/monitoring/delivery/alertDelivery.service';
import { LiveService } from '#features/notifications/live/live.service';
import { NoticesService } from '#features/notifications/notices/notices.service';
import { ColleaguesRepository } from '#features/people/colleagues/colleagues.repository';
import { OpeningHoursRepository } from '#features/people/providers/openingHours.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { JobsRepository } from '#jobs/jobs.repository';
import { Clock } from '#services/clock';
import { finishHandOverJob, type UnfinishedHandOver } from './roster.jobs';
import { lastAdmin } from './staff.reasons';

/** Whoever leaves, a provider keeps an administrator and every patient keeps a member of staff. */
@Injectable()
export class RosterService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly colleagues: ColleaguesRepository,
    private readonly delivery: AlertDeliveryService,
    private readonly enrolments: EnrolmentsRepository,
    private readonly history: HistoryRepository,
    private readonly jobs: JobsRepository,
    private readonly live: LiveService,
    private readonly notices: NoticesService,
    private readonly openingHours: OpeningHoursRepository,
    private readonly spaces: SpacesService
  ) {}

  /** Changes to one provider's staff take turns, so that two admins cannot remove each other. */
  lock(tx: Queryable, providerId: string): Promise<void> {
    return this.colleagues.lockRoster(tx, providerId);
  }

  activeAdminIds(db: Queryable, providerId: string): Promise<string[]> {
    return this.colleagues.activeAdminIds(db, providerId);
  }

  /** Returns that other administrator's id. */
  async requireAnotherAdmin(tx: Queryable, providerId: string, leaverId: string): Promise<string> {
    const adminId = (await this.activeAdminIds(tx, providerId)).find((id) => id !== leaverId);
    if (!adminId) throw new Refusal(lastAdmin);
    return adminId;
  }

  /** The leaver's cover, or else an administrator. */
  async defaultSuccessor(tx: Queryable, providerId: string, leaverId: string): Promise<string> {
    const coverId = await this.colleagues.activeCoverId(tx, leaverId);
    return coverId ?? this.requireAnotherAdmin(tx, providerId, leaverId);
  }

  /** Open high alerts go to whoever now answers for them, and the staff's open lists refresh. */
  async announceDutyChange(tx: Queryable, providerId: string): Promise<void> {
    await this.delivery.handOver(tx, providerId);
    await this.live.refreshStaff(tx, providerId);
  }

  /** For someone who leaves. Their successor takes their patients, and any place on call. */
  async handOverEverything(tx: Queryable, actor: Author, handOver: HandOver): Promise<string[]> {
    const wasOnCall = await this.openingHours.passOnCall(tx, handOver.fromId, handOver.toId);
    if (wasOnCall) await this.notices.queue(tx, handOver.toId, 'onCallBegun');
    return this.handOver(tx, actor, handOver);
  }

  /** Returns the enrolments that move. Any that are locked follow by a job. */
  async handOver(tx: Queryable, actor: Author, handOver: HandOver): Promise<string[]> {
    const { movedIds, lockedIds } = await this.moveUnlocked(tx, actor, handOver);
    if (lockedIds.length > 0) {
      await this.jobs.add(tx, finishHandOverJob, {
        ...handOver,
        enrolmentIds: lockedIds,
        actor: { id: actor.id, providerId: actor.providerId },
      });
    }
    const enrolmentIds = [...movedIds, ...lockedIds];
    if (enrolmentIds.length > 0) await this.notices.queue(tx, handOver.toId, 'patientsHandedOver');
    return enrolmentIds;
  }

  /** Fails while any patient is still locked, so that its job is tried again. */
  async finishHandOver({ actor, ...handOver }: UnfinishedHandOver): Promise<void> {
    const { lockedIds } = await this.database.transaction(async (tx) => {
      await this.lock(tx, actor.providerId);
      const toId = await this.selfOrSuccessor(tx, actor.providerId, handOver.toId);
      return this.moveUnlocked(tx, actor, { ...handOver, toId });
    });
    if (lockedIds.length > 0) throw new LockUnavailable('Some patients are still locked');
  }

  private async selfOrSuccessor(
    tx: Queryable,
    providerId: string,
    staffId: string
  ): Promise<string> {
    const isActive = await this.colleagues.lockActive(tx, providerId, staffId);
    return isActive ? staffId : this.defaultSuccessor(tx, providerId, staffId);
  }

  private async moveUnlocked(
    tx: Queryable,
    actor: Author,
    handOver: HandOver
  ): Promise<Reassignment> {
    const reassignment = await this.enrolments.handOver(tx, handOver);
    await this.history.recordHandOvers(tx, reassignment.movedIds, actor.id, this.clock.now());
    await this.announceDutyChange(tx, actor.providerId);
    await this.spaces.recordChangeToMany(tx, actor, reassignment.movedIds, 'assignment');
    return reassignment;
  }
}

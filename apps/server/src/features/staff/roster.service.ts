import { Injectable } from '@nestjs/common';
import type { Actor } from '../../access/signedInUser';
import type { Queryable } from '../../database/database';
import { Refusal } from '../../errors/refusal';
import { AlertDeliveryService } from '../alertDelivery/alertDelivery.service';
import { NoticesService } from '../notices/notices.service';
import { SpacesService } from '../spaces/spaces.service';
import { RosterRepository, type HandOver } from './roster.repository';
import { lastAdmin } from './staff.reasons';

/** Whoever leaves, a provider keeps an administrator and every patient keeps a member of staff. */
@Injectable()
export class RosterService {
  constructor(
    private readonly delivery: AlertDeliveryService,
    private readonly notices: NoticesService,
    private readonly roster: RosterRepository,
    private readonly spaces: SpacesService
  ) {}

  /** Changes to one provider's staff take turns, so that two admins cannot remove each other. */
  lock(tx: Queryable, providerId: string): Promise<void> {
    return this.roster.lock(tx, providerId);
  }

  activeAdminIds(db: Queryable, providerId: string): Promise<string[]> {
    return this.roster.activeAdminIds(db, providerId);
  }

  /** Returns that other administrator's id. */
  async requireAnotherAdmin(tx: Queryable, providerId: string, leaverId: string): Promise<string> {
    const adminId = (await this.activeAdminIds(tx, providerId)).find((id) => id !== leaverId);
    if (!adminId) throw new Refusal(lastAdmin);
    return adminId;
  }

  /** The leaver's cover, or else an administrator. */
  async defaultSuccessor(tx: Queryable, providerId: string, leaverId: string): Promise<string> {
    const coverId = await this.roster.activeCoverId(tx, leaverId);
    return coverId ?? this.requireAnotherAdmin(tx, providerId, leaverId);
  }

  /** Returns the enrolments that moved. */
  async handOver(tx: Queryable, actor: Actor, handOver: HandOver): Promise<string[]> {
    const enrolmentIds = await this.roster.reassign(tx, handOver);
    await this.delivery.handOver(tx, actor.providerId);
    await this.spaces.recordChangeToMany(tx, actor, enrolmentIds, 'assignment');
    if (enrolmentIds.length > 0) await this.notices.queue(tx, handOver.toId, 'patientsHandedOver');
    return enrolmentIds;
  }
}

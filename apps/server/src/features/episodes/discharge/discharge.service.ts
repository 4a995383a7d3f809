import type {
  DischargeReason,
  DischargeRequest,
  ReasonCorrection,
} from '@mendalong/shared/contracts/endings';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import type { Queryable } from '#database/database';
import { Refusal } from '#errors/refusal';
import { EndingsRepository } from '#features/enrolments/endings.repository';
import { EnrolmentsRepository } from '#features/enrolments/enrolments.repository';
import { HistoryRepository } from '#features/enrolments/history.repository';
import { AlertingRepository } from '#features/monitoring/alerting.repository';
import { InvitesRepository } from '#features/people/invites/invites.repository';
import { IssuedWorkRepository } from '#features/planning/issuedWork.repository';
import type { Space } from '#features/spaces/space';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';
import { PlanNoticesService } from '../planNotices/planNotices.service';
import {
  alreadyDischarged,
  highAlertBeforeDeath,
  highAlertUnresolved,
  notDischarged,
} from './discharge.reasons';

/** Ends episodes. A death belongs to the person, so it reaches each of theirs. */
@Injectable()
export class DischargeService {
  constructor(
    private readonly clock: Clock,
    private readonly alerts: AlertingRepository,
    private readonly endings: EndingsRepository,
    private readonly enrolments: EnrolmentsRepository,
    private readonly history: HistoryRepository,
    private readonly invites: InvitesRepository,
    private readonly issuedWork: IssuedWorkRepository,
    private readonly notices: PlanNoticesService,
    private readonly spaces: SpacesService
  ) {}

  /** No job archives the space: the `space_members` view closes it 90 days after this. */
  discharge(staff: SignedInUser, enrolmentId: string, { reason }: DischargeRequest): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'discharged', async (tx, space) => {
      if (space.status === 'discharged') throw new Refusal(alreadyDischarged);
      if (await this.alerts.hasUnresolvedHigh(tx, enrolmentId)) {
        throw new Refusal(highAlertUnresolved);
      }
      await this.end(tx, staff, space, reason);
      if (reason === 'died') await this.followDeath(tx, staff, space);
      else await this.notices.announce(tx, enrolmentId);
    });
  }

  correctReason(
    staff: SignedInUser,
    enrolmentId: string,
    { reason }: ReasonCorrection
  ): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'discharge', async (tx, space) => {
      if (space.status !== 'discharged') throw new Refusal(notDischarged);
      const endings = await this.endings.of(tx, space.patientId);
      const former = endings.find((ending) => ending.enrolmentId === enrolmentId)?.reason;
      if (former === reason) return;

      await this.setReason(tx, staff, space, reason);
      if (reason === 'died') await this.followDeath(tx, staff, space);
      if (former === 'died') await this.takeBackDeath(tx, staff, space);
    });
  }

  /** Ends the other running episodes. `MessagingService` holds back whatever is already queued. */
  private async followDeath(tx: Queryable, staff: SignedInUser, recordedIn: Space): Promise<void> {
    for (const { enrolmentId, status } of await this.endings.of(tx, recordedIn.patientId)) {
      if (enrolmentId !== recordedIn.enrolmentId) {
        const change = status === 'discharged' ? 'discharge' : 'discharged';
        const other = await this.spaces.lockForChange(tx, staff, enrolmentId, change);
        if (other.status !== 'discharged') await this.end(tx, staff, other, 'died');
      }
      if (await this.alerts.hasUnresolvedHigh(tx, enrolmentId)) {
        throw new Refusal(highAlertBeforeDeath);
      }
      await this.notices.dropCalls(tx, enrolmentId);
    }
  }

  /** The episodes stay ended, and the other ones are left with no reason. */
  private async takeBackDeath(
    tx: Queryable,
    staff: SignedInUser,
    correctedIn: Space
  ): Promise<void> {
    await this.announceIfUntold(tx, correctedIn.enrolmentId);
    for (const { enrolmentId, reason } of await this.endings.of(tx, correctedIn.patientId)) {
      if (reason !== 'died') continue;
      const other = await this.spaces.lockForChange(tx, staff, enrolmentId, 'discharge');
      await this.setReason(tx, staff, other, null);
      await this.announceIfUntold(tx, enrolmentId);
    }
  }

  /** A discharge for a death sent no notice, so the patient may think that they are still monitored. */
  private async announceIfUntold(tx: Queryable, enrolmentId: string): Promise<void> {
    const history = await this.history.of(tx, enrolmentId);
    const wasSilent = history.some(
      ({ event }) => event.kind === 'discharged' && event.reason === 'died'
    );
    if (wasSilent) await this.notices.announce(tx, enrolmentId);
  }

  private async end(
    tx: Queryable,
    staff: SignedInUser,
    space: Space,
    reason: DischargeReason | undefined
  ): Promise<void> {
    const { enrolmentId, today } = space;
    await this.issuedWork.withdrawTasks(tx, [enrolmentId], today);
    await this.invites.revokeAllInto(tx, enrolmentId);
    await this.enrolments.markDischarged(tx, enrolmentId, reason, this.clock.now());
    await this.history.record(tx, space, staff.id, { kind: 'discharged', reason });
  }

  private async setReason(
    tx: Queryable,
    staff: SignedInUser,
    space: Space,
    reason: DischargeReason | null
  ): Promise<void> {
    await this.endings.setReason(tx, space.enrolmentId, reason);
    await this.history.record(tx, space, staff.id, { kind: 'discharge_reason_changed', reason });
  }
}

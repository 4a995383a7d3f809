import type { DischargeRequest } from '@mendalong/shared/contracts/endings';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Refusal } from '#errors/refusal';
import { EnrolmentsRepository } from '#features/enrolments/enrolments.repository';
import { HistoryRepository } from '#features/enrolments/history.repository';
import { AlertingRepository } from '#features/monitoring/alerting.repository';
import { InvitesRepository } from '#features/people/invites/invites.repository';
import { IssuedWorkRepository } from '#features/planning/issuedWork.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';
import { PlanNoticesService } from '../planNotices/planNotices.service';
import { alreadyDischarged, highAlertUnresolved } from './discharge.reasons';

@Injectable()
export class DischargeService {
  constructor(
    private readonly clock: Clock,
    private readonly alerts: AlertingRepository,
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
      await this.issuedWork.withdrawTasks(tx, [enrolmentId], space.today);
      await this.invites.revokeAllInto(tx, enrolmentId);
      await this.enrolments.markDischarged(tx, enrolmentId, reason, this.clock.now());
      await this.history.record(tx, space, staff.id, { kind: 'discharged', reason });
      await this.notices.announce(tx, enrolmentId);
    });
  }
}

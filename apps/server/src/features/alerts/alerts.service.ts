import type {
  AcknowledgeAlertRequest,
  Alert,
  ResolveAlertRequest,
} from '@mendalong/shared/contracts/alerts';
import type { Page } from '@mendalong/shared/contracts/paging';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../../access/signedInUser';
import { Database, type Queryable } from '../../database/database';
import { notFound } from '../../errors/reasons';
import { Refusal } from '../../errors/refusal';
import { Clock } from '../../services/clock';
import { AlertingService } from '../alerting/alerting.service';
import { SpacesService } from '../spaces/spaces.service';
import { alreadyResolved, unseenBreach } from './alerts.reasons';
import { AlertsRepository } from './alerts.repository';

@Injectable()
export class AlertsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly alerting: AlertingService,
    private readonly alerts: AlertsRepository,
    private readonly spaces: SpacesService
  ) {}

  async list(staff: SignedInUser, enrolmentId: string, offset: number): Promise<Page<Alert>> {
    const space = await this.spaces.read(staff, enrolmentId, 'alerts');
    return this.alerts.page(this.database, space.enrolmentId, offset);
  }

  acknowledge(
    staff: SignedInUser,
    enrolmentId: string,
    alertId: string,
    { seenBreaches }: AcknowledgeAlertRequest
  ): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'acknowledgedAlert', async (tx) => {
      await this.requireUnresolvedAndSeen(tx, enrolmentId, alertId, seenBreaches);
      await this.alerts.acknowledge(tx, alertId, staff.id, this.clock.now());
      await this.alerting.noteHandled(tx, enrolmentId, alertId);
    });
  }

  resolve(
    staff: SignedInUser,
    enrolmentId: string,
    alertId: string,
    { note, seenBreaches }: ResolveAlertRequest
  ): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'resolvedAlert', async (tx) => {
      await this.requireUnresolvedAndSeen(tx, enrolmentId, alertId, seenBreaches);
      await this.alerts.resolve(tx, alertId, staff.id, note, this.clock.now());
      await this.alerting.noteHandled(tx, enrolmentId, alertId);
    });
  }

  private async requireUnresolvedAndSeen(
    tx: Queryable,
    enrolmentId: string,
    alertId: string,
    seenBreaches: number
  ): Promise<void> {
    const alert = await this.alerts.standing(tx, enrolmentId, alertId);
    if (!alert) throw new Refusal(notFound);
    if (alert.state === 'resolved') throw new Refusal(alreadyResolved);
    if (alert.breachCount !== seenBreaches) throw new Refusal(unseenBreach);
  }
}

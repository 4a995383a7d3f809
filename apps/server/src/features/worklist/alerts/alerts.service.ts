import type {
  AcknowledgeAlertRequest,
  Alert,
  AlertNoteRequest,
  ResolveAlertRequest,
} from '@mendalong/shared/contracts/alerts';
import type { Page } from '@mendalong/shared/contracts/paging';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { AlertingService } from '#features/monitoring/alerting.service';
import { SpacesService } from '#features/spaces/spaces.service';
import { alreadyResolved, unseenBreach } from './alerts.reasons';
import { AlertsRepository, type AlertStanding } from './alerts.repository';

/** A step that is sent again, after a lost reply, succeeds and adds nothing to the history. */
@Injectable()
export class AlertsService {
  constructor(
    private readonly database: Database,
    private readonly alerting: AlertingService,
    private readonly alerts: AlertsRepository,
    private readonly spaces: SpacesService
  ) {}

  async list(staff: SignedInUser, enrolmentId: string, offset: number): Promise<Page<Alert>> {
    const space = await this.spaces.read(staff, enrolmentId, 'alerts');
    return this.alerts.page(this.database, space, offset);
  }

  acknowledge(
    staff: SignedInUser,
    enrolmentId: string,
    alertId: string,
    { seenBreaches }: AcknowledgeAlertRequest
  ): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'acknowledgedAlert', async (tx) => {
      const alert = await this.requireAlert(tx, enrolmentId, alertId);
      requireUnresolvedAndSeen(alert, seenBreaches);
      if (hasAcknowledged(staff, alert)) return;
      await this.alerting.markHandled(tx, enrolmentId, alertId, {
        kind: 'acknowledged',
        staffId: staff.id,
      });
    });
  }

  resolve(
    staff: SignedInUser,
    enrolmentId: string,
    alertId: string,
    { note, seenBreaches }: ResolveAlertRequest
  ): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'resolvedAlert', async (tx) => {
      const alert = await this.requireAlert(tx, enrolmentId, alertId);
      if (alert.state === 'resolved' && hasWritten(staff, note, alert)) return;
      requireUnresolvedAndSeen(alert, seenBreaches);
      await this.alerting.markHandled(tx, enrolmentId, alertId, {
        kind: 'resolved',
        staffId: staff.id,
        note,
      });
    });
  }

  /** For a nurse who was still writing when the alert was closed. */
  addNote(
    staff: SignedInUser,
    enrolmentId: string,
    alertId: string,
    { note }: AlertNoteRequest
  ): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'alerts', async (tx) => {
      if (hasWritten(staff, note, await this.requireAlert(tx, enrolmentId, alertId))) return;
      await this.alerting.addNote(tx, alertId, staff.id, note);
    });
  }

  private async requireAlert(
    tx: Queryable,
    enrolmentId: string,
    alertId: string
  ): Promise<AlertStanding> {
    const alert = await this.alerts.standing(tx, enrolmentId, alertId);
    if (!alert) throw new Refusal(notFound);
    return alert;
  }
}

function requireUnresolvedAndSeen(alert: AlertStanding, seenBreaches: number): void {
  if (alert.state === 'resolved') throw new Refusal(alreadyResolved);
  if (alert.breachCount !== seenBreaches) throw new Refusal(unseenBreach);
}

/** Only since the last breach or reopening, because each of those needs a new acknowledgement. */
function hasAcknowledged(staff: SignedInUser, { events, hasUnseenBreach }: AlertStanding): boolean {
  if (hasUnseenBreach) return false;
  const sinceReopening = events.slice(events.findLastIndex(({ kind }) => kind === 'reopened') + 1);
  return sinceReopening.some(
    ({ kind, staffId }) => kind === 'acknowledged' && staffId === staff.id
  );
}

function hasWritten(staff: SignedInUser, words: string, { events }: AlertStanding): boolean {
  return events.some(({ staffId, note }) => staffId === staff.id && note === words);
}

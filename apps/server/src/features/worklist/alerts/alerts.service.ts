import {
  LATEST_BREACHES_LISTED,
  type AcknowledgeAlertRequest,
  type AcknowledgeAlertsRequest,
  type Alert,
  type AlertNoteRequest,
  type AlertsLeft,
  type ResolveAlertsRequest,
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

type SeenAlert = AlertStanding & AcknowledgeAlertRequest;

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
    request: AcknowledgeAlertsRequest
  ): Promise<AlertsLeft> {
    return this.spaces.change(staff, enrolmentId, 'acknowledgedAlert', async (tx) => {
      const listed = await this.requireListed(tx, enrolmentId, request);
      const fresh = requireUnresolvedAndSeen(listed).filter(
        (alert) => !hasAcknowledged(staff, alert)
      );
      await this.alerting.markHandled(tx, enrolmentId, idsOf(fresh), {
        kind: 'acknowledged',
        staffId: staff.id,
      });
      return { unresolvedIds: await this.alerts.unresolvedIds(tx, enrolmentId) };
    });
  }

  /** If some of the alerts were closed meanwhile, the note is added to those as well. */
  resolve(
    staff: SignedInUser,
    enrolmentId: string,
    request: ResolveAlertsRequest
  ): Promise<AlertsLeft> {
    const { note } = request;
    return this.spaces.change(staff, enrolmentId, 'resolvedAlert', async (tx) => {
      const listed = await this.requireListed(tx, enrolmentId, request);
      const remaining = listed.filter(
        (alert) => !(isResolved(alert) && hasWritten(staff, note, alert))
      );
      if (remaining.length > 0) await this.resolveWithNote(tx, staff, enrolmentId, remaining, note);
      return { unresolvedIds: await this.alerts.unresolvedIds(tx, enrolmentId) };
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
      await this.alerting.addNote(tx, [alertId], staff.id, note);
    });
  }

  private async resolveWithNote(
    tx: Queryable,
    { id: staffId }: SignedInUser,
    enrolmentId: string,
    alerts: SeenAlert[],
    note: string
  ): Promise<void> {
    const unresolvedIds = idsOf(requireUnresolvedAndSeen(alerts));
    await this.alerting.markHandled(tx, enrolmentId, unresolvedIds, {
      kind: 'resolved',
      staffId,
      note,
    });
    await this.alerting.addNote(tx, idsOf(alerts.filter(isResolved)), staffId, note);
  }

  /** An alert that is listed twice counts once. */
  private async requireListed(
    tx: Queryable,
    enrolmentId: string,
    { alerts }: AcknowledgeAlertsRequest
  ): Promise<SeenAlert[]> {
    const byId = new Map<string, SeenAlert>();
    for (const { alertId, ...seen } of alerts) {
      const alert = await this.requireAlert(tx, enrolmentId, alertId);
      byId.set(alert.id, { ...alert, ...seen });
    }
    return [...byId.values()];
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

function idsOf(alerts: AlertStanding[]): string[] {
  return alerts.map(({ id }) => id);
}

function isResolved({ state }: AlertStanding): boolean {
  return state === 'resolved';
}

/** Returns the unresolved ones. Refuses if there are none, or if one has a breach that was not seen. */
function requireUnresolvedAndSeen(alerts: SeenAlert[]): SeenAlert[] {
  const unresolved = alerts.filter((alert) => !isResolved(alert));
  if (unresolved.length === 0) throw new Refusal(alreadyResolved);
  if (!unresolved.every(isAsSeen)) throw new Refusal(unseenBreach);
  return unresolved;
}

function isAsSeen({ breachCount, seenBreaches, seenBreachCount }: SeenAlert): boolean {
  if (seenBreachCount !== undefined) return seenBreachCount === breachCount;
  return (
    Math.min(seenBreaches, LATEST_BREACHES_LISTED) === Math.min(breachCount, LATEST_BREACHES_LISTED)
  );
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

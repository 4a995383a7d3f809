import { hasAdvice } from '@mendalong/shared/rules/advice';
import type { Breach } from '@mendalong/shared/rules/breaches';
import { DAY_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { StandingsRepository } from '#features/enrolments/standings.repository';
import { LiveService } from '#features/notifications/live/live.service';
import { Clock } from '#services/clock';
import {
  AlertingRepository,
  type Cause,
  type CausedBreach,
  type Handling,
} from './alerting.repository';
import { AlertDeliveryService } from './delivery/alertDelivery.service';
import { ReadingBreachesRepository } from './readingBreaches.repository';

/** Adherence can cross its threshold with every tick. Reopening its alert avoids a new one each time. */
const REOPEN_WITHIN_MS = DAY_MS;

/** Turns breaches of rules into alerts. The caller holds the enrolment's lock. */
@Injectable()
export class AlertingService {
  constructor(
    private readonly clock: Clock,
    private readonly alerts: AlertingRepository,
    private readonly breaches: ReadingBreachesRepository,
    private readonly delivery: AlertDeliveryService,
    private readonly live: LiveService,
    private readonly standings: StandingsRepository
  ) {}

  raise(tx: Queryable, enrolmentId: string, breaches: Breach[], cause: Cause): Promise<void> {
    const caused = breaches.map((breach) => ({ ...breach, ...cause }));
    return this.raiseEach(tx, enrolmentId, caused);
  }

  /** For breaches with different causes. It queries once a rule, not once a breach. */
  async raiseEach(tx: Queryable, enrolmentId: string, breaches: CausedBreach[]): Promise<void> {
    if (breaches.length === 0) return;
    const byRule = new Map(breaches.map((breach) => [breach.rule.id, breach]));
    for (const [ruleId, breach] of byRule) {
      const alertId = await this.alertFor(tx, enrolmentId, breach);
      const ofRule = breaches.filter(({ rule }) => rule.id === ruleId);
      if (breach.isEntryRefused) await this.alerts.dropUnlistedRefused(tx, alertId);
      await this.alerts.attachBreaches(tx, alertId, ofRule);
    }
    await this.recount(tx, enrolmentId);
    // The author's phone refreshes too, because it may have used older rules or fewer readings.
    if (breaches.some(hasAdvice)) await this.live.refreshMembers(tx, [enrolmentId]);
  }

  /** As `raiseEach`, for entries that may have broken the same rule before. */
  async raiseOnce(tx: Queryable, enrolmentId: string, breaches: CausedBreach[]): Promise<void> {
    if (breaches.length === 0) return;
    const entryIds = breaches.map(({ entryId }) => entryId);
    const known = await this.breaches.known(tx, enrolmentId, entryIds);
    const knownKeys = new Set(known.map(({ ruleId, entryId }) => `${ruleId} ${entryId}`));
    const unknown = breaches.filter(({ rule, entryId }) => !knownKeys.has(`${rule.id} ${entryId}`));
    await this.raiseEach(tx, enrolmentId, unknown);
  }

  /** For entries that were past a cap. Their breaches alert like any other, but do not pile up. */
  raiseForRefused(tx: Queryable, enrolmentId: string, breaches: CausedBreach[]): Promise<void> {
    const marked = breaches.map((breach) => ({ ...breach, isEntryRefused: true }));
    return this.raiseOnce(tx, enrolmentId, marked);
  }

  /** The alerts share one instant, by which the timeline knows that this was one step. */
  async markHandled(
    tx: Queryable,
    enrolmentId: string,
    alertIds: string[],
    handling: Handling
  ): Promise<void> {
    const now = this.clock.now();
    for (const alertId of alertIds) {
      await this.alerts.markHandled(tx, alertId, handling, now);
      await this.alerts.addEvent(tx, alertId, handling, now);
    }
    await this.recount(tx, enrolmentId);
  }

  async addNote(tx: Queryable, alertIds: string[], staffId: string, note: string): Promise<void> {
    const now = this.clock.now();
    for (const alertId of alertIds) {
      await this.alerts.addEvent(tx, alertId, { kind: 'noted', staffId, note }, now);
    }
  }

  async closeAsRecovered(tx: Queryable, enrolmentId: string, alertId: string): Promise<void> {
    await this.alerts.closeUnhandled(tx, alertId);
    await this.alerts.addEvent(tx, alertId, { kind: 'recovered' }, this.clock.now());
    await this.recount(tx, enrolmentId);
  }

  /** Brings the dashboard's counts, and the screens that show them, in line with the alerts. */
  async recount(tx: Queryable, enrolmentId: string): Promise<void> {
    await this.standings.recountAlerts(tx, enrolmentId);
    await this.live.refreshStaffOf(tx, enrolmentId);
  }

  private async alertFor(tx: Queryable, enrolmentId: string, breach: Breach): Promise<string> {
    const isHigh = breach.rule.severity === 'high';
    const recoveredSince = this.clock.ago(REOPEN_WITHIN_MS);
    const current = await this.alerts.findCurrent(tx, enrolmentId, breach.rule, recoveredSince);
    if (!current) {
      const alertId = await this.alerts.open(tx, enrolmentId, breach, this.clock.now());
      if (isHigh) await this.delivery.begin(tx, alertId);
      return alertId;
    }

    const { id, state, severity } = current;
    if (isHigh && state === 'open' && severity === 'high') {
      await this.delivery.repeat(tx, id);
    } else if (isHigh || state === 'resolved') {
      // It was acknowledged, or had closed itself, or its rule has become high since it opened.
      await this.alerts.reopen(tx, id, breach.rule, this.clock.now());
      if (state !== 'open') {
        await this.alerts.addEvent(tx, id, { kind: 'reopened' }, this.clock.now());
      }
      if (isHigh) await this.delivery.begin(tx, id);
    }
    return id;
  }
}

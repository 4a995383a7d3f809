import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type {
  MeasurementType,
  OutOfRangeRecord,
  SavedMeasurement,
} from '@mendalong/shared/contracts/measurements';
import { isVitalSign, typeOfField } from '@mendalong/shared/readings/catalogue';
import { outOfRangeBreach } from '@mendalong/shared/rules/builtInLimits';
import { addDays } from '@mendalong/shared/rules/calendar';
import { standingRevisions, type Revision } from '@mendalong/shared/rules/measurementChanges';
import { rulesForPatient } from '@mendalong/shared/rules/patientRules';
import { readingBreaches } from '@mendalong/shared/rules/readingBreaches';
import { isPartOfRunningTotal } from '@mendalong/shared/rules/readings';
import { asksForRepeat, unrepeatedReadings } from '@mendalong/shared/rules/repeatReadings';
import { needsRun } from '@mendalong/shared/rules/runs';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { AlertingService } from '#features/monitoring/alerting.service';
import {
  ReadingBreachesRepository,
  type ChangedTotal,
} from '#features/monitoring/readingBreaches.repository';
import { withReadingAsCause } from '#features/monitoring/readingCause';
import { LiveService } from '#features/notifications/live/live.service';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';
import type { SyncContext } from '#features/spaces/syncedRecords';
import { MeasurementsRepository, type Stretch } from './measurements.repository';
import type { Settlement } from './settle';
import { UnrepeatedReadingsRepository } from './unrepeatedReadings.repository';

/** What measurements mean for alerts. The caller holds the enrolment's lock. */
@Injectable()
export class ReadingAlertsService {
  constructor(
    private readonly alerting: AlertingService,
    private readonly breaches: ReadingBreachesRepository,
    private readonly live: LiveService,
    private readonly measurements: MeasurementsRepository,
    private readonly unrepeated: UnrepeatedReadingsRepository,
    private readonly versions: VersionsRepository
  ) {}

  /** Judges entries that are new or edited, or that now count differently, once they are stored. */
  async judge({ tx, user, space }: SyncContext, settlement: Settlement): Promise<void> {
    const { toJudge, former } = settlement;
    if (toJudge.length === 0 && former.length === 0) return;
    const pathway = await this.versions.get(tx, space.versionId);
    const rules = rulesForPatient(pathway, space);

    const totals = changedTotals(settlement, rules, space.today);
    if (
      totals.length > 0 &&
      (await this.breaches.markTotalsChanged(tx, space.enrolmentId, totals))
    ) {
      await this.live.refreshStaff(tx, space.providerId);
    }

    // Each phone works out for itself whether a reading has still to be repeated.
    const changed = [...toJudge, ...former];
    if (changed.some(({ type }) => rulesOn(type, rules).some(needsRun))) {
      await this.live.refreshOtherMembers(tx, space.enrolmentId, user.id);
    }

    for (const type of new Set(changed.map((entry) => entry.type))) {
      await this.noteUnrepeated(tx, space, type, rulesOn(type, rules).filter(asksForRepeat));
    }

    const around = await this.entriesAround(tx, space, changed, rules);
    const breaches = readingBreaches(rules, {
      entries: standingRevisions([...around, ...toJudge]),
      changedIds: new Set(toJudge.map(({ id }) => id)),
      former,
      today: space.today,
    });
    await this.alerting.raiseOnce(
      tx,
      space.enrolmentId,
      breaches.map((breach) => ({ ...withReadingAsCause(breach, pathway), enteredBy: user.id }))
    );
  }

  /**
   * The alert stays as it is: only a member of staff can say that it needs nothing more. Returns the
   * entries whose breaches are now in doubt, since a rise may still be one from another reading.
   */
  async markCorrected(tx: Queryable, space: Space, corrections: Revision[]): Promise<Revision[]> {
    if (corrections.length === 0) return [];
    const entryIds = await this.breaches.markCorrected(tx, space.enrolmentId, corrections);
    await this.live.refreshStaff(tx, space.providerId);
    return this.measurements.withIds(tx, space.enrolmentId, entryIds);
  }

  reportOutOfRange({ tx, user, space }: SyncContext, records: OutOfRangeRecord[]): Promise<void> {
    const reports = new Map(records.map((record) => [record.id, record]));
    const breaches = [...reports.values()].map((report) => ({
      ...outOfRangeBreach(report),
      entryId: report.id,
      occurredAt: earlierOf(report.measuredAt, report.changedAt),
      enteredBy: user.id,
      enteredAt: report.changedAt,
    }));
    return this.alerting.raiseOnce(tx, space.enrolmentId, breaches);
  }

  /** A reading that waits for its repeat opens no alert. Staff are shown it, in case none comes. */
  private async noteUnrepeated(
    tx: Queryable,
    { enrolmentId, providerId, today }: Space,
    type: MeasurementType,
    rules: AlertRule[]
  ): Promise<void> {
    if (rules.length === 0) return;
    const longestRun = Math.max(...rules.map(({ inARow = 1 }) => inARow));
    const days = Math.max(...rules.map((rule) => daysLookedAround(rule, type) ?? 0));
    const todayOnly = { type, first: today, last: today };
    const latest = await this.measurements.widened(tx, enrolmentId, todayOnly, longestRun);
    const entries = await this.measurements.within(tx, enrolmentId, [
      { ...latest, first: addDays(latest.first, -days) },
    ]);

    const [waiting] = unrepeatedReadings(rules, standingRevisions(entries));
    const wasWaiting = await this.unrepeated.remove(tx, enrolmentId, type);
    if (waiting) await this.unrepeated.add(tx, enrolmentId, waiting);
    if (waiting || wasWaiting) await this.live.refreshStaff(tx, providerId);
  }

  /** The other entries that the rules need: the rest of a total or of a run, and both ends of a rise. */
  private async entriesAround(
    tx: Queryable,
    { enrolmentId }: Space,
    changed: SavedMeasurement[],
    rules: AlertRule[]
  ): Promise<Revision[]> {
    const stretches: Stretch[] = [];
    for (const span of spansOf(changed)) {
      const { type } = span;
      const watching = rulesOn(type, rules);
      const reaches = watching.flatMap((rule) => daysLookedAround(rule, type) ?? []);
      if (reaches.length === 0) continue;
      const days = Math.max(...reaches);

      // A run has no limit in days. Each of its readings may be a rise, with a baseline of its own.
      const others = Math.max(...watching.map(({ inARow = 1 }) => inARow - 1));
      const affected = { ...span, last: addDays(span.last, days) };
      const judged =
        others > 0 ? await this.measurements.widened(tx, enrolmentId, affected, others) : affected;
      stretches.push({ ...judged, first: addDays(judged.first, -days) });
    }
    return this.measurements.within(tx, enrolmentId, stretches);
  }
}

/** From the first to the last of the entries of each type. */
function spansOf(entries: SavedMeasurement[]): Stretch[] {
  const spans = new Map<MeasurementType, Stretch>();
  const oldestFirst = entries.toSorted((first, second) => first.date.localeCompare(second.date));
  for (const { type, date } of oldestFirst) {
    spans.set(type, { type, first: spans.get(type)?.first ?? date, last: date });
  }
  return [...spans.values()];
}

function rulesOn(type: MeasurementType, rules: AlertRule[]): AlertRule[] {
  return rules.filter(({ watch }) => 'field' in watch && typeOfField(watch.field) === type);
}

/** Null where the rule needs no other entry. */
function daysLookedAround(rule: AlertRule, type: MeasurementType): number | null {
  // A sleep may be replaced by one that counts on the date before or after its own.
  const margin = type === 'sleep' ? 1 : 0;
  if (rule.watch.kind === 'rise') return rule.watch.days + margin;
  return isVitalSign(type) && !needsRun(rule) ? null : margin;
}

/** The watched running totals that a correction has changed, or an entry after their day was over. */
function changedTotals(
  { altered, former, corrections }: Settlement,
  rules: AlertRule[],
  today: string
): ChangedTotal[] {
  const correctedIds = new Set(corrections.map(({ id }) => id));
  return [...altered, ...former]
    .filter((entry) => isPartOfRunningTotal(entry) && rulesOn(entry.type, rules).length > 0)
    .map(({ id, type, date }) => ({ type, date, isCorrected: correctedIds.has(id) }))
    .filter(({ date, isCorrected }) => isCorrected || date < today);
}

function earlierOf(first: string, second: string): string {
  return Date.parse(first) < Date.parse(second) ? first : second;
}

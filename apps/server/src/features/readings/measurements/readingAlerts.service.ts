import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { OutOfRangeRecord, SavedMeasurement } from '@mendalong/shared/contracts/measurements';
import { outOfRangeBreach } from '@mendalong/shared/rules/builtInLimits';
import { standingRevisions, type Revision } from '@mendalong/shared/rules/measurementChanges';
import { rulesForPatient } from '@mendalong/shared/rules/patientRules';
import { readingBreaches } from '@mendalong/shared/rules/readingBreaches';
import { isPartOfRunningTotal } from '@mendalong/shared/rules/readings';
import { asksForRepeat, unrepeatedReadings } from '@mendalong/shared/rules/repeatReadings';
import { needsRun } from '@mendalong/shared/rules/runs';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { CausedBreach } from '#features/monitoring/alerting.repository';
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
import { MeasurementsRepository } from './measurements.repository';
import { reachesAround, reachOfLatestRun, rulesOn } from './reaches';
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

    await this.noteUnrepeated(tx, space, changed, rules.filter(asksForRepeat));
    const reaches = reachesAround(changed, rules);
    const around = await this.measurements.within(tx, space.enrolmentId, reaches);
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
   * Judges entries that were past a cap, as if they stood in place of the stored ones with `formerIds`.
   * No later entry could complete their run, so one breach is enough.
   */
  async judgeRefused(
    { tx, user, space }: SyncContext,
    entries: Revision[],
    formerIds: Set<string>
  ): Promise<void> {
    const pathway = await this.versions.get(tx, space.versionId);
    const rules = rulesForPatient(pathway, space);
    const around = await this.measurements.within(
      tx,
      space.enrolmentId,
      reachesAround(entries, rules)
    );
    const judged = {
      entries: [...around.filter(({ id }) => !formerIds.has(id)), ...entries],
      changedIds: new Set(entries.map(({ id }) => id)),
      today: space.today,
    };
    const breaches = rules.flatMap((rule) =>
      readingBreaches([{ ...rule, inARow: 1 }], judged).map((breach) => ({ ...breach, rule }))
    );
    await this.alerting.raiseForRefused(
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
    return this.alerting.raiseOnce(tx, space.enrolmentId, reportedBreaches(records, user.id));
  }

  reportRefused({ tx, user, space }: SyncContext, records: OutOfRangeRecord[]): Promise<void> {
    return this.alerting.raiseForRefused(tx, space.enrolmentId, reportedBreaches(records, user.id));
  }

  /** A reading that waits for its repeat opens no alert. Staff are shown it, in case none comes. */
  private async noteUnrepeated(
    tx: Queryable,
    { enrolmentId, providerId, today }: Space,
    changed: SavedMeasurement[],
    rules: AlertRule[]
  ): Promise<void> {
    const types = [...new Set(changed.map(({ type }) => type))].filter(
      (type) => rulesOn(type, rules).length > 0
    );
    if (types.length === 0) return;

    const reaches = types.map((type) => reachOfLatestRun(type, rules, today));
    const entries = standingRevisions(await this.measurements.within(tx, enrolmentId, reaches));
    const waiting = types.flatMap((type) =>
      unrepeatedReadings(rulesOn(type, rules), entries).slice(0, 1)
    );
    const wasWaiting = await this.unrepeated.remove(tx, enrolmentId, types);
    for (const entry of waiting) await this.unrepeated.add(tx, enrolmentId, entry);
    if (waiting.length > 0 || wasWaiting) await this.live.refreshStaff(tx, providerId);
  }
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

function reportedBreaches(records: OutOfRangeRecord[], userId: string): CausedBreach[] {
  const reports = new Map(records.map((record) => [record.id, record]));
  return [...reports.values()].map((report) => ({
    ...outOfRangeBreach(report),
    entryId: report.id,
    occurredAt: earlierOf(report.measuredAt, report.changedAt),
    enteredBy: userId,
    enteredAt: report.changedAt,
  }));
}

function earlierOf(first: string, second: string): string {
  return Date.parse(first) < Date.parse(second) ? first : second;
}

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
import { timeMeasured } from '@mendalong/shared/rules/measurementLimits';
import { rulesForPatient } from '@mendalong/shared/rules/patientRules';
import { readingBreaches } from '@mendalong/shared/rules/readingBreaches';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { CausedBreach } from '#features/monitoring/alerting.repository';
import { AlertingService } from '#features/monitoring/alerting.service';
import { ReadingBreachesRepository } from '#features/monitoring/readingBreaches.repository';
import { LiveService } from '#features/notifications/live/live.service';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';
import type { SyncContext } from '#features/spaces/syncedRecords';
import { MeasurementsRepository, type Stretch } from './measurements.repository';

/** What measurements mean for alerts. The caller holds the enrolment's lock. */
@Injectable()
export class ReadingAlertsService {
  constructor(
    private readonly alerting: AlertingService,
    private readonly breaches: ReadingBreachesRepository,
    private readonly live: LiveService,
    private readonly measurements: MeasurementsRepository,
    private readonly versions: VersionsRepository
  ) {}

  /** Judges entries that are new or edited, or that now count differently, once they are stored. */
  async judge({ tx, user, space }: SyncContext, changed: Revision[]): Promise<void> {
    if (changed.length === 0) return;
    const rules = rulesForPatient(await this.versions.get(tx, space.versionId), space);
    const stretches = stretchesAround(changed, rules);
    const around = await this.measurements.within(tx, space.enrolmentId, stretches);

    const breaches = readingBreaches(rules, {
      entries: standingRevisions([...around, ...changed]),
      changedIds: new Set(changed.map(({ id }) => id)),
      today: space.today,
    });
    await this.raiseOnce(
      tx,
      space,
      breaches.map(({ entry, baseline, ...breach }) => ({
        ...breach,
        entryId: entry.id,
        baselineEntryId: baseline?.id,
        pressure: entry.value2 === null ? null : { systolic: entry.value, diastolic: entry.value2 },
        occurredAt: new Date(timeMeasured(entry)).toISOString(),
        enteredBy: user.id,
        enteredAt: laterOf(entry.changedAt, (baseline ?? entry).changedAt),
      }))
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
    return this.raiseOnce(tx, space, breaches);
  }

  private async raiseOnce(tx: Queryable, space: Space, breaches: CausedBreach[]): Promise<void> {
    if (breaches.length === 0) return;
    const entryIds = breaches.map(({ entryId }) => entryId);
    const known = await this.breaches.known(tx, space.enrolmentId, entryIds);
    const unknown = breaches.filter(
      (breach) =>
        !known.some(
          ({ ruleId, entryId }) => ruleId === breach.rule.id && entryId === breach.entryId
        )
    );
    await this.alerting.raiseEach(tx, space.enrolmentId, unknown);
  }
}

/** The other entries that the rules need: the rest of a day's total, and both ends of a rise. */
function stretchesAround(changed: SavedMeasurement[], rules: AlertRule[]): Stretch[] {
  const stretches = new Map<MeasurementType, Stretch>();
  const oldestFirst = changed.toSorted((first, second) => first.date.localeCompare(second.date));
  for (const { type, date } of oldestFirst) {
    const reaches = rules.flatMap((rule) => daysLookedAround(rule, type) ?? []);
    if (reaches.length === 0) continue;
    const days = Math.max(...reaches);
    const first = stretches.get(type)?.first ?? addDays(date, -days);
    stretches.set(type, { type, first, last: addDays(date, days) });
  }
  return [...stretches.values()];
}

/** Null where the rule needs no other entry of this type. */
function daysLookedAround({ watch }: AlertRule, type: MeasurementType): number | null {
  if (!('field' in watch) || typeOfField(watch.field) !== type) return null;
  // A sleep may be replaced by one that counts on the date before or after its own.
  const margin = type === 'sleep' ? 1 : 0;
  if (watch.kind === 'rise') return watch.days + margin;
  return isVitalSign(type) ? null : margin;
}

function earlierOf(first: string, second: string): string {
  return Date.parse(first) < Date.parse(second) ? first : second;
}

function laterOf(first: string, second: string): string {
  return Date.parse(first) > Date.parse(second) ? first : second;
}

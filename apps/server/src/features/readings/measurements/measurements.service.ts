import type {
  HistoryEntry,
  HistoryQuery,
  MeasurementRecord,
} from '@mendalong/shared/contracts/measurements';
import type { Page } from '@mendalong/shared/contracts/paging';
import { isVitalSign } from '@mendalong/shared/readings/catalogue';
import { DAY_MS, HOUR_MS } from '@mendalong/shared/rules/calendar';
import {
  isHealthStoreImport,
  isOfDeviceUser,
  isSameReading,
  standingRevisions,
  type Revision,
} from '@mendalong/shared/rules/measurementChanges';
import { timeMeasured } from '@mendalong/shared/rules/measurementLimits';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import type { Reason } from '#errors/refusal';
import { LiveService } from '#features/notifications/live/live.service';
import { ReadingTasksService } from '#features/planning/readingTasks.service';
import type { Space } from '#features/spaces/space';
import { SpacesService } from '#features/spaces/spaces.service';
import type { RefusedRecord, SyncContext } from '#features/spaces/syncedRecords';
import { Clock } from '#services/clock';
import { measuredInFuture, notThePatientsPhone } from './measurements.reasons';
import {
  MeasurementsRepository,
  type SignedRevision,
  type Withdrawal,
} from './measurements.repository';
import { ReadingAlertsService } from './readingAlerts.service';
import { neighbourhoods, settle, type Settlement } from './settle';

@Injectable()
export class MeasurementsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly alerts: ReadingAlertsService,
    private readonly live: LiveService,
    private readonly measurements: MeasurementsRepository,
    private readonly readingTasks: ReadingTasksService,
    private readonly spaces: SpacesService
  ) {}

  async history(
    user: SignedInUser,
    enrolmentId: string,
    query: HistoryQuery
  ): Promise<Page<HistoryEntry>> {
    const space = await this.spaces.read(user, enrolmentId, 'readings');
    return this.measurements.page(this.database, space.enrolmentId, query);
  }

  async save(context: SyncContext, records: MeasurementRecord[]): Promise<RefusedRecord[]> {
    const now = this.clock.now();
    const refused: RefusedRecord[] = [];
    const arrivals: Revision[] = [];
    for (const record of records) {
      const reason = whyRefused(record, context.space, now);
      if (reason) refused.push({ clientId: record.clientId, reason });
      else arrivals.push(measuredNoLaterThan(record, now, context.space.today));
    }

    await this.apply(context, await this.withWithdrawnDeleted(context, arrivals));
    return refused;
  }

  /** For records that were past a cap. One that would be refused anyway, or is stored already, is left out. */
  async judgeRefused(context: SyncContext, records: MeasurementRecord[]): Promise<void> {
    const { tx, space } = context;
    const now = this.clock.now();
    const sound = records.filter((record) => !record.isDeleted && !whyRefused(record, space, now));
    if (sound.length === 0) return;

    const ids = sound.map(({ id }) => id);
    const stored = await this.measurements.withIds(tx, space.enrolmentId, ids);
    const news = standingRevisions(sound).filter(
      (record) => !stored.some((kept) => kept.id === record.id && isSameReading(kept, record))
    );
    // Each goes by its client id, or a breach by an earlier form of the entry would hide its own.
    const unstored = news.map((record) => ({
      ...measuredNoLaterThan(record, now, space.today),
      id: record.clientId,
    }));
    await this.alerts.judgeRefused(context, unstored, new Set(news.map(({ id }) => id)));
  }

  /** Deletes the user's readings, which marks their alerts as any deletion does. */
  async withdraw(context: SyncContext, withdrawal: Withdrawal): Promise<void> {
    const { tx, space } = context;
    const readings = await this.measurements.fromDevice(tx, space.enrolmentId, withdrawal.deviceId);
    const deletions = readings
      .filter((reading) => isWithdrawn(reading, withdrawal))
      .map((reading) => ({ ...reading, isDeleted: true, changedAt: withdrawal.at }));
    await this.apply(context, deletions);
  }

  /** A reading may have been waiting on another phone when its user was withdrawn. */
  private async withWithdrawnDeleted(
    { tx, space }: SyncContext,
    arrivals: Revision[]
  ): Promise<Revision[]> {
    if (!arrivals.some(({ deviceUser }) => typeof deviceUser === 'number')) return arrivals;
    const withdrawals = await this.measurements.withdrawals(tx, space.enrolmentId);
    return arrivals.map((arrival) =>
      withdrawals.some((withdrawal) => isWithdrawn(arrival, withdrawal))
        ? { ...arrival, isDeleted: true }
        : arrival
    );
  }

  private async apply(context: SyncContext, arrivals: Revision[]): Promise<void> {
    const { tx, user, space } = context;
    const signed = arrivals.map((arrival) => ({ ...arrival, changedBy: user.id }));
    const settlement = await this.settlementOf(tx, space, signed);
    const taskDates = await this.measurements.put(tx, space.enrolmentId, settlement.rows);
    if (taskDates.length > 0) {
      await this.readingTasks.followReadings(tx, space, taskDates);
      await this.live.refreshOtherMembers(tx, space.enrolmentId, user.id);
    }

    const inDoubt = await this.alerts.markCorrected(tx, space, settlement.corrections);
    const toJudge = [...settlement.toJudge, ...inDoubt.filter(({ isDeleted }) => !isDeleted)];
    await this.alerts.judge(context, { ...settlement, toJudge });
  }

  private async settlementOf(
    tx: Queryable,
    { enrolmentId }: Space,
    arrivals: SignedRevision[]
  ): Promise<Settlement> {
    const ids = arrivals.map(({ id }) => id);
    const storedAround = (entries: Revision[]): Promise<SignedRevision[]> =>
      this.measurements.withNeighbours(tx, enrolmentId, ids, neighbourhoods(entries));

    const settlement = settle(await storedAround(arrivals), arrivals);
    if (settlement.elsewhere.length === 0) return settlement;
    // An entry that is moved to another date also changes what counts on the date that it left.
    return settle(await storedAround([...arrivals, ...settlement.elsewhere]), arrivals);
  }
}

function whyRefused(record: MeasurementRecord, space: Space, now: Date): Reason | null {
  if (isHealthStoreImport(record) && space.role !== 'patient') return notThePatientsPhone;
  return isFromTheFuture(record, now) ? measuredInFuture : null;
}

function isWithdrawn(reading: Revision, { deviceId, user, at }: Withdrawal): boolean {
  return isOfDeviceUser(reading, deviceId, user) && Date.parse(reading.changedAt) <= Date.parse(at);
}

/** A cuff's clock may run hours fast, and that must not keep its reading from the care team. */
function isFromTheFuture(record: MeasurementRecord, now: Date): boolean {
  const allowanceMs = isVitalSign(record.type) ? DAY_MS : HOUR_MS;
  return timeMeasured(record) > now.getTime() + allowanceMs;
}

function measuredNoLaterThan(record: MeasurementRecord, now: Date, today: string): Revision {
  const aheadMs = timeMeasured(record) - now.getTime();
  if (!isVitalSign(record.type) || aheadMs <= 0) return record;
  // If the clock is only a little fast, keep the phone's date: a traveller's differs from the
  // provider's.
  return { ...record, start: now.toISOString(), date: aheadMs < HOUR_MS ? record.date : today };
}

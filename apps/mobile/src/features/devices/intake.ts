import { MOST_REMEMBERED_RECORDS, type Device } from '@mendalong/shared/contracts/devices';
import type { Measurement, OutOfRangeReport } from '@mendalong/shared/contracts/measurements';
import { isOutOfRange } from '@mendalong/shared/rules/measurementLimits';
import { calendarDateOf } from '../../localization/localDates';
import type { Decoded, FailedMeasurement } from '../../services/bluetooth/reading';
import { sentRecordOf, trustedMoment, type SentRecord } from './sentRecord';
import type { DeviceWriter } from './useDeviceWriter';

/** What became of a record of the patient's that was news. */
export type Result =
  | { status: 'saved'; measurement: Measurement; clientId: string }
  | { status: 'reported'; report: OutOfRangeReport; clientId: string }
  | { status: 'refused'; report: OutOfRangeReport };

export interface Outcome {
  /** In the order that the device sent them. */
  results: Result[];
  /** Why the device's last packet held no measurement. */
  failure: FailedMeasurement | null;
  /** The last reading, where only the user can say whether it was taken just now. */
  undated: SentRecord | null;
  /** How many more were left out for their date. */
  misdatedCount: number;
  /** The records that were left out as somebody else's. */
  ofOthers: SentRecord[];
}

interface Setting {
  writer: DeviceWriter;
  /** The first day of the episode. */
  firstDate: string;
  now: () => number;
}

/** Decides what to keep of one transfer, and puts it in the outbox. */
export class Intake {
  private readonly records: SentRecord[] = [];
  private readonly results = new Map<string, Result>();
  private readonly knownIds: Set<string>;
  private failure: FailedMeasurement | null = null;

  constructor(
    private device: Device,
    private readonly setting: Setting
  ) {
    this.knownIds = new Set(device.lastRecordIds);
  }

  /** Keeps a record at once where it can, because some devices never send one twice. */
  async receive(decoded: Decoded): Promise<void> {
    const record = sentRecordOf(decoded, this.setting.now());
    this.failure = failureIn(decoded);
    if (!record) return;
    this.records.push(record);
    // A failed save must not cut the transfer short. `finish` tries it again, and reports it.
    await this.keepIfDated(record).catch(() => undefined);
  }

  /** Safe to repeat. */
  async finish(): Promise<Outcome> {
    for (const record of this.records) {
      await this.keepIfDated(record);
      if (this.isWaiting(record) && this.isNewMeterAlarm(record)) await this.keepAsOfNow(record);
    }

    const latest = this.waitingLatest();
    // An alarming result waits for no question.
    if (latest && (!latest.hasClock || isAlarming(latest))) await this.keepAsOfNow(latest);

    const undated = this.waitingLatest();
    await this.rememberAllBut(undated);
    return {
      results: [...this.results.values()],
      failure: this.failure,
      undated,
      misdatedCount: this.records.filter(
        (record) => record.hasClock && this.isWaiting(record) && record.id !== undated?.id
      ).length,
      ofOthers: this.records.filter((record) => !this.isPatients(record)),
    };
  }

  async chooseUser(userNumber: number): Promise<Outcome> {
    this.device = { ...this.device, userNumber };
    return this.finish();
  }

  async confirmTakenNow(record: SentRecord): Promise<Outcome> {
    await this.keepAsOfNow(record);
    return this.finish();
  }

  private isPatients(record: SentRecord): boolean {
    return record.user === this.device.userNumber;
  }

  private isWaiting(record: SentRecord): boolean {
    return this.isPatients(record) && !this.knownIds.has(record.id) && !this.results.has(record.id);
  }

  /** Its number shows that it was made since the last transfer, whatever the meter's clock says. */
  private isNewMeterAlarm({ meterSays, sequence }: SentRecord): boolean {
    const { lastSequence } = this.device;
    if (meterSays === null || sequence === null || lastSequence === null) return false;
    return sequence > lastSequence;
  }

  /** Devices send their oldest record first, so only the last can have been taken just now. */
  private waitingLatest(): SentRecord | null {
    const latest = this.records.filter((record) => this.isPatients(record)).at(-1);
    return latest && this.failure === null && this.isWaiting(latest) ? latest : null;
  }

  private async keepIfDated(record: SentRecord): Promise<void> {
    const moment = trustedMoment(record, this.setting.firstDate, this.setting.now());
    if (!moment || !this.isWaiting(record)) return;
    this.results.set(record.id, await this.write(record, moment));
  }

  private async keepAsOfNow(record: SentRecord): Promise<void> {
    this.results.set(record.id, await this.write(record, new Date(this.setting.now())));
  }

  private async write(record: SentRecord, moment: Date): Promise<Result> {
    const { writer } = this.setting;
    const { id, type, value, value2, meterSays } = record;
    const report = { id, type, value, value2, meterSays, measuredAt: moment.toISOString() };
    if (value === null) {
      return { status: 'reported', report, clientId: await writer.report(report) };
    }
    if (isAlarming(record)) return { status: 'refused', report };

    const measurement: Measurement = {
      id,
      type,
      value,
      value2,
      start: moment.toISOString(),
      end: null,
      date: calendarDateOf(moment),
      quality: null,
      source: 'device',
      deviceId: this.device.id,
    };
    return { status: 'saved', measurement, clientId: await writer.saveReading(measurement) };
  }

  private async rememberAllBut(undated: SentRecord | null): Promise<void> {
    const own = this.records.filter((record) => this.isPatients(record));
    if (own.length === 0) return;
    const settledIds = own.map(({ id }) => id).filter((id) => id !== undated?.id);
    await this.setting.writer.saveDevice({
      ...this.device,
      lastRecordIds: settledIds.slice(-MOST_REMEMBERED_RECORDS),
      lastSequence: own.at(-1)?.sequence ?? null,
    });
  }
}

function isAlarming({ type, value, value2 }: SentRecord): boolean {
  return value === null || isOutOfRange({ type, value, value2 });
}

function failureIn(decoded: Decoded): FailedMeasurement | null {
  if ('reading' in decoded || 'refused' in decoded || 'stamp' in decoded) return null;
  return decoded.problem;
}

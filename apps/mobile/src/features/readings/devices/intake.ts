import type { Measurement } from '@mendalong/shared/contracts/measurements';
import type { Decoded, FailedMeasurement } from '#services/bluetooth/reading.ts';
import type { Stores } from '#store/createStores.ts';
import type { HeldRecord } from '#store/deviceRecords.ts';
import type { DeviceWriter, Result } from './deviceWriter';
import type { Pairing } from './household';
import {
  claimsOn,
  isUndecided,
  mayBeThePatient,
  plainlyThePatients,
  sharersOf,
  sharingShownBy,
  undecidedIn,
  userShownBy,
  waitingAnywhere,
  waitingIn,
} from './ownership';
import { RecordKeeper } from './recordKeeper';
import {
  heldRecordOf,
  isTimedJustNow,
  sentRecordOf,
  trustedMoment,
  type SentRecord,
} from './sentRecord';

export interface Outcome {
  /** Oldest first. */
  results: Result[];
  /** Why the device's last packet held no measurement. */
  failure: FailedMeasurement | null;
  /** Whether the device sent any record at all. */
  hasSent: boolean;
  /** The one waiting record that was plainly measured just now. */
  freshId: string | undefined;
  /** How many records were left out for their date. */
  misdatedCount: number;
  /** How many the user said were not the patient's. */
  declinedCount: number;
  /** The records that were left out for their user number. */
  ofOthers: HeldRecord[];
  /** The records in `ofOthers` that are new, and that no other space will ask about. */
  ofNobody: HeldRecord[];
  /** The device's last record has been saved for another patient. */
  isLastTaken: boolean;
}

/** Takes in one transfer, and the user's answers about whose its records are. */
export class Intake {
  private readonly keeper: RecordKeeper;
  private readonly sent: SentRecord[] = [];
  /** The records of this transfer that the phone did not already hold. */
  private readonly arrivals: HeldRecord[] = [];
  private results: Result[] = [];
  private failure: FailedMeasurement | null = null;
  private misdatedCount = 0;
  private declinedCount = 0;

  constructor(
    private readonly opened: Pairing,
    private readonly stores: Stores,
    writer: DeviceWriter
  ) {
    this.keeper = new RecordKeeper(opened, stores, writer);
  }

  /** Puts a dated record on disk at once, because some devices never send one twice. */
  async receive(decoded: Decoded): Promise<void> {
    const record = sentRecordOf(decoded, this.stores.connection.getState().now());
    this.failure = failureIn(decoded);
    if (!record) return;
    this.sent.push(record);
    // A failed write must not cut the transfer short. `finish` tries it again, and reports it.
    if (this.momentOf(record)) await this.hold([record]).catch(() => undefined);
  }

  /** Saves what needs no question. Safe to repeat after a failure. */
  async finish(): Promise<Outcome> {
    this.keeper.releaseLongUnwanted(this.sent);
    const latest = this.latestOfEachUser();
    await this.hold(
      this.sent.filter(
        (record) => this.momentOf(record) || latest.includes(record) || this.isNewMeterAlarm(record)
      )
    );

    const { pairing, household, isRemoved } = this.keeper.current();
    if (isRemoved) return this.outcome();

    const waiting = waitingIn(pairing, household);
    const newRecords = waiting.filter((record) => this.arrivals.includes(record));
    const kept = plainlyThePatients(newRecords, this.freshIdAmong(newRecords), pairing, household);
    const misdatedIds = this.misdatedIds().filter((id) => !hasRecord(waiting, id));
    const lastSequence = this.nextStart(waiting.filter((record) => !kept.includes(record)));
    const hasMovedOn = lastSequence !== pairing.device.lastSequence;
    if (kept.length === 0 && misdatedIds.length === 0 && !hasMovedOn) return this.outcome();

    this.results = await this.keeper.settle({ ...pairing.device, lastSequence }, kept, misdatedIds);
    this.misdatedCount = misdatedIds.length;
    return this.outcome();
  }

  /** Saves these of the waiting records, and declines the rest. */
  async answer(keptIds: string[]): Promise<Outcome> {
    const { pairing, household } = this.keeper.current();
    const kept = waitingIn(pairing, household).filter(({ id }) => keptIds.includes(id));
    const userNumber = pairing.device.userNumber ?? userShownBy(kept);
    const device = { ...pairing.device, userNumber, lastSequence: this.nextStart([]) };

    // Other users' records are not declined, so that they are still there if the user is changed.
    const declined = waitingIn({ ...pairing, device }, household).filter(
      (record) => !kept.includes(record)
    );
    const freshId = this.freshIdAmong(kept);
    const keptFromMemory = kept.filter(({ id }) => id !== freshId);
    // Stored on the device, because the patient's own phone cannot see a carer's other spaces.
    const isShared =
      sharersOf(pairing, household).length > 0 || sharingShownBy(device, keptFromMemory, declined);

    const declinedIds = declined.map(({ id }) => id);
    this.results = await this.keeper.settle({ ...device, isShared }, kept, declinedIds);
    this.declinedCount = declined.length;
    return this.outcome();
  }

  async changeUser(userNumber: number, withdrawn: Measurement[]): Promise<Outcome> {
    await this.keeper.changeUser(userNumber, withdrawn);
    this.results = [];
    this.declinedCount = 0;
    return this.outcome();
  }

  private outcome(): Outcome {
    const { pairing, household } = this.keeper.current();
    const waiting = waitingIn(pairing, household);
    const ofOthers = undecidedIn(pairing, household).filter(
      (record) => hasRecord(this.sent, record.id) && !waiting.includes(record)
    );
    const asked = waitingAnywhere(household);
    const { keptForOtherPatients } = claimsOn(pairing, household);
    const last = this.sent.at(-1);
    return {
      results: this.results,
      failure: this.failure,
      hasSent: last !== undefined,
      freshId: this.freshIdAmong(waiting),
      misdatedCount: this.misdatedCount,
      declinedCount: this.declinedCount,
      ofOthers,
      ofNobody: ofOthers.filter(
        (record) => this.arrivals.includes(record) && !asked.includes(record)
      ),
      isLastTaken: last !== undefined && keptForOtherPatients.has(last.id),
    };
  }

  private async hold(records: SentRecord[]): Promise<void> {
    const { device } = this.opened;
    const held = records.map((record) => heldRecordOf(record, this.momentOf(record), device));
    this.arrivals.push(...(await this.keeper.hold(held)));
  }

  /** A record from before this episode may belong in another of the user's spaces. */
  private momentOf(record: SentRecord): Date | null {
    const spaces = this.stores.session.getState().profile?.spaces ?? [];
    const [earliest = this.opened.space.firstDate] = spaces.map((space) => space.firstDate).sort();
    return trustedMoment(record, earliest);
  }

  /** Devices send their oldest record first, so only a user's last can have been taken just now. */
  private latestOfEachUser(): SentRecord[] {
    if (this.failure !== null) return [];
    return [...new Map(this.sent.map((record) => [record.user, record])).values()];
  }

  private freshIdAmong(records: HeldRecord[]): string | undefined {
    const [fresh, ...others] = this.latestOfEachUser().filter(
      (record) => isTimedJustNow(record) && hasRecord(records, record.id)
    );
    return others.length === 0 ? fresh?.id : undefined;
  }

  /**
   * A meter's "high" or "low" whose sequence number shows that it is new, whatever its clock says.
   */
  private isNewMeterAlarm({ meterSays, sequence }: SentRecord): boolean {
    const { lastSequence } = this.opened.device;
    if (meterSays === null || sequence === null || lastSequence === null) return false;
    return sequence > lastSequence;
  }

  private misdatedIds(): string[] {
    const { pairing, household } = this.keeper.current();
    const claims = claimsOn(pairing, household);
    return this.sent
      .filter((record) => record.hasClock && !trustedMoment(record, pairing.space.firstDate))
      .filter(
        ({ id, user }) => isUndecided(claims, id) && mayBeThePatient(user, pairing, household)
      )
      .map(({ id }) => id);
  }

  /** The next transfer starts at the first unanswered record, so another phone can get it too. */
  private nextStart(unanswered: HeldRecord[]): number | null {
    const record = this.sent.find(({ id }) => hasRecord(unanswered, id)) ?? this.sent.at(-1);
    return record?.sequence ?? this.keeper.current().pairing.device.lastSequence;
  }
}

function hasRecord(records: { id: string }[], recordId: string): boolean {
  return records.some(({ id }) => id === recordId);
}

function failureIn(decoded: Decoded): FailedMeasurement | null {
  if ('reading' in decoded || 'refused' in decoded || 'stamp' in decoded) return null;
  return decoded.problem;
}

import type { Person } from '@mendalong/server/dev/people/client';
import type { TestServer } from '@mendalong/server/dev/testing/testServer';
import type { Enrolled } from '@mendalong/shared/contracts/enrolments';
import type { RecordKind, RecordOfKind } from '@mendalong/shared/contracts/sync';
import { createInstance, type TFunction } from 'i18next';
import { DeviceWriter } from '../../src/features/readings/devices/deviceWriter';
import { householdOf, type Pairing } from '../../src/features/readings/devices/household';
import { Intake, type Outcome } from '../../src/features/readings/devices/intake';
import { waitingIn } from '../../src/features/readings/devices/ownership';
import { decodeReading } from '../../src/services/bluetooth/decodeReading';
import { PROFILES } from '../../src/services/bluetooth/profiles';
import type { Stores } from '../../src/store/createStores';
import type { HeldRecord } from '../../src/store/deviceRecords';
import { downloadCopies } from '../../src/store/useOfflineCopies';
import { ownRecords } from '../../src/store/useOwnRecords';
import { newPhone, type Phone } from './phone';
import { attemptSending } from './stores';

/** A phone with no screens, that reads the one device of a space. It sends only in `sync`. */
export class DeviceReader {
  /** That of the latest transfer in each space. */
  private readonly intakes = new Map<string, Intake>();

  constructor(
    readonly phone: Phone,
    public stores: Stores,
    private readonly t: TFunction
  ) {}

  async sync(): Promise<void> {
    await attemptSending(this.stores);
    const spaces = this.stores.session.getState().profile?.spaces ?? [];
    await Promise.all(spaces.map(({ enrolmentId }) => downloadCopies(this.stores, enrolmentId)));
  }

  /** Only what is on disk is left. */
  async restart(): Promise<void> {
    this.intakes.clear();
    this.stores = await this.phone.openStores();
  }

  /** A transfer that has not ended. */
  async receive(patient: Enrolled, ...packets: Uint8Array[]): Promise<void> {
    this.intakes.delete(patient.enrolmentId);
    const { measurement } = PROFILES[this.pairing(patient).device.kind];
    for (const bytes of packets) {
      await this.intake(patient).receive(decodeReading(measurement, bytes));
    }
  }

  async transfer(patient: Enrolled, ...packets: Uint8Array[]): Promise<Outcome> {
    await this.receive(patient, ...packets);
    return this.intake(patient).finish();
  }

  /** Ticks the waiting records that have these values. */
  answer(patient: Enrolled, ...values: (number | null)[]): Promise<Outcome> {
    const ticked = this.waitingRecords(patient).filter(({ value }) => values.includes(value));
    return this.intake(patient).answer(ticked.map(({ id }) => id));
  }

  /** The values that the space would ask about. */
  waiting(patient: Enrolled): (number | null)[] {
    return this.waitingRecords(patient).map(({ value }) => value);
  }

  /** The values of the readings in the outbox. */
  saved(patient: Enrolled): number[] {
    return this.inOutbox(patient, 'measurement').map(({ value }) => value);
  }

  inOutbox<Kind extends RecordKind>({ enrolmentId }: Enrolled, kind: Kind): RecordOfKind<Kind>[] {
    return ownRecords(this.stores.outbox.getState().entries, kind, enrolmentId, 0);
  }

  pairing({ enrolmentId }: Enrolled): Pairing {
    const { pairings } = householdOf(this.stores);
    const pairing = pairings.find(({ space }) => space.enrolmentId === enrolmentId);
    if (!pairing) throw new Error('The space has no device');
    return pairing;
  }

  writer({ enrolmentId }: Enrolled): DeviceWriter {
    return new DeviceWriter(this.stores.outbox, enrolmentId, this.t, () => 'A reading');
  }

  intake(patient: Enrolled): Intake {
    const intake =
      this.intakes.get(patient.enrolmentId) ??
      new Intake(this.pairing(patient), this.stores, this.writer(patient));
    this.intakes.set(patient.enrolmentId, intake);
    return intake;
  }

  private waitingRecords(patient: Enrolled): HeldRecord[] {
    return waitingIn(this.pairing(patient), householdOf(this.stores));
  }
}

/** It holds its offline copies. */
export async function newDeviceReader(server: TestServer, user: Person): Promise<DeviceReader> {
  const phone = await newPhone(server, user);
  const t = await createInstance().init({ lng: 'en', resources: {} });
  const reader = new DeviceReader(phone, await phone.openStores(), t);
  await reader.sync();
  return reader;
}

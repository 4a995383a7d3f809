import type { Device } from '@mendalong/shared/contracts/devices';
import type { Measurement, OutOfRangeReport } from '@mendalong/shared/contracts/measurements';
import { isOutOfRange } from '@mendalong/shared/rules/measurementLimits';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useAmounts } from '#hooks/useAmounts.ts';
import type { HeldRecord } from '#store/deviceRecords.ts';
import { useSpace, useStores } from '#store/hooks.ts';
import type { Outbox, OutboxStore } from '#store/outbox.ts';
import { measurementOf } from './sentRecord';

type Addition = Parameters<Outbox['add']>[0];

/** What became of a record of the patient's. */
export type Result =
  | { status: 'saved'; measurement: Measurement; clientId: string }
  | { status: 'reported'; report: OutOfRangeReport; clientId: string }
  | { status: 'refused'; report: OutOfRangeReport };

export function useDeviceWriter(): DeviceWriter {
  const { t } = useTranslation();
  return new DeviceWriter(useStores().outbox, useSpace().enrolmentId, t, useAmounts().named);
}

/**
 * Puts a device in the outbox, in one write with any readings that go with the change. So a crash
 * never leaves a reading saved for one patient and still on offer to another.
 */
export class DeviceWriter {
  constructor(
    private readonly outbox: OutboxStore,
    private readonly enrolmentId: string,
    private readonly t: TFunction,
    private readonly named: (reading: Measurement | OutOfRangeReport) => string
  ) {}

  async save(device: Device): Promise<void> {
    await this.outbox.getState().add(this.deviceEntry(device));
  }

  async remove(device: Device): Promise<void> {
    await this.outbox.getState().add({
      title: this.t('devices.removed', { name: device.name }),
      draft: { kind: 'device', enrolmentId: this.enrolmentId, device, isRemoved: true },
    });
  }

  /** A number outside the limits is not written: the user decides whether to report it. */
  async saveRecords(device: Device, records: HeldRecord[]): Promise<Result[]> {
    const readings = records.map((record) => measurementOf(record, device) ?? record);
    const entries = readings
      .filter((reading) => 'meterSays' in reading || !isOutOfRange(reading))
      .map((reading) => this.readingEntry(reading));
    await this.outbox.getState().addAll([...entries, this.deviceEntry(device)]);
    return records.map((record) => this.resultOf(record, device));
  }

  /**
   * The server withdraws all of the former user's readings. Those that the phone knows of are also
   * deleted one by one, so that its own charts and advice drop them without a signal.
   */
  async changeUser(device: Device, userNumber: number, withdrawn: Measurement[]): Promise<void> {
    const change = this.deviceEntry({ ...device, userNumber }, device.userNumber ?? undefined);
    const deletions = withdrawn.map((reading) => this.deletionEntry(reading));
    await this.outbox.getState().addAll([change, ...deletions]);
  }

  private resultOf(report: HeldRecord, device: Device): Result {
    const written = this.outbox.getState().entries.map(({ record }) => record);
    const clientId = written.find((record) => 'id' in record && record.id === report.id)?.clientId;
    const measurement = measurementOf(report, device);
    if (clientId === undefined) return { status: 'refused', report };
    if (measurement === null) return { status: 'reported', report, clientId };
    return { status: 'saved', measurement, clientId };
  }

  private deviceEntry(device: Device, withdrawnUser?: number): Addition {
    const { enrolmentId } = this;
    return {
      title: this.t('devices.named', { name: device.name }),
      draft: { kind: 'device', enrolmentId, device, isRemoved: false, withdrawnUser },
    };
  }

  private readingEntry(reading: Measurement | OutOfRangeReport): Addition {
    const { enrolmentId } = this;
    const name = this.named(reading);
    if ('meterSays' in reading) {
      const title = this.t('entry.report', { reading: name });
      return { title, draft: { ...reading, kind: 'out_of_range', enrolmentId } };
    }
    return {
      title: name,
      draft: { ...reading, kind: 'measurement', enrolmentId, isDeleted: false },
    };
  }

  private deletionEntry(reading: Measurement): Addition {
    return {
      title: this.t('entry.deleted', { amount: this.named(reading) }),
      draft: { ...reading, kind: 'measurement', enrolmentId: this.enrolmentId, isDeleted: true },
    };
  }
}

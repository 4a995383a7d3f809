import type { Device } from '@mendalong/shared/contracts/devices';
import type { Measurement, OutOfRangeReport } from '@mendalong/shared/contracts/measurements';
import { useTranslation } from 'react-i18next';
import { useOutbox, useSpace } from '../../store/hooks';
import { useEntryWriter } from '../measurements/useEntryWriter';

/** Each resolves, with the outbox entry's client id, once it is on disk. */
export interface DeviceWriter {
  saveDevice: (device: Device) => Promise<string>;
  removeDevice: (device: Device) => Promise<string>;
  saveReading: (measurement: Measurement) => Promise<string>;
  report: (report: OutOfRangeReport) => Promise<string>;
}

export function useDeviceWriter(): DeviceWriter {
  const { t } = useTranslation();
  const { enrolmentId } = useSpace();
  const add = useOutbox((outbox) => outbox.add);
  const entries = useEntryWriter();

  const write = (title: string, device: Device, isRemoved: boolean): Promise<string> =>
    add({ title, draft: { kind: 'device', enrolmentId, device, isRemoved } });

  return {
    saveDevice: (device) => write(t('devices.named', { name: device.name }), device, false),
    removeDevice: (device) => write(t('devices.removed', { name: device.name }), device, true),
    saveReading: entries.saveQuietly,
    report: entries.report,
  };
}

import { READING_OF_DEVICE, type Device } from '@mendalong/shared/contracts/devices';
import type { Measurement } from '@mendalong/shared/contracts/measurements';
import { isOfDeviceUser } from '@mendalong/shared/rules/measurementChanges';
import { useEffect, useEffectEvent, useState } from 'react';
import { fetchWholeHistory } from '#services/api/measurements.ts';
import { progressQuery } from '#services/api/progress.ts';
import { useSpace, useStores } from '#store/hooks.ts';
import { useKeptData } from '#store/useServerData.ts';
import { useOwnChanges, withOwnChanges } from '../measurements/ownChanges';

interface ReadingsOfUser {
  /** Newest first. Undefined until the server has been tried. */
  readings: Measurement[] | undefined;
  /** The server could not be reached, and the phone has only the latest. */
  isPartial: boolean;
  refresh: () => Promise<void>;
}

/** What the patient's record holds from one user of a device. */
export function useReadingsOfUser(device: Device, user: number): ReadingsOfUser {
  const { api } = useStores();
  const { enrolmentId } = useSpace();
  const progress = useKeptData(progressQuery(enrolmentId));
  const changes = useOwnChanges(progress.askedAt);
  const [readings, setReadings] = useState<Measurement[]>();
  const [isPartial, setPartial] = useState(false);

  const refresh = (): Promise<void> =>
    fetchWholeHistory(api, enrolmentId, READING_OF_DEVICE[device.kind])
      .catch(() => null)
      .then((history) => {
        const entries = withOwnChanges(history ?? progress.data?.recent ?? [], changes);
        setReadings(entries.filter((entry) => isOfDeviceUser(entry, device.id, user)));
        setPartial(history === null);
      });

  const start = useEffectEvent(refresh);
  useEffect(() => void start(), []);

  return { readings, isPartial, refresh };
}

import type { Device } from '@mendalong/shared/contracts/devices';
import { useEffect, useEffectEvent, useState } from 'react';
import { faultOf, type BluetoothFault } from '#services/bluetooth/bluetooth.ts';
import { findDevice, type NearbyDevice } from '#services/bluetooth/nearbyDevices.ts';
import { transferReadings } from '#services/bluetooth/transfer.ts';
import { useConnection, useStores } from '#store/hooks.ts';
import type { IntakeState } from './useIntake';

interface Transfer {
  step: 'searching' | 'receiving' | 'over';
  /** Other devices of the same kind that were found while searching for this one. */
  similar: NearbyDevice[];
  fault: BluetoothFault | undefined;
}

/** Finds the device and takes its readings once, from when the component mounts. */
export function useTransfer(device: Device, intake: IntakeState): Transfer {
  const { bluetooth } = useStores().device;
  const now = useConnection((connection) => connection.now);
  const [step, setStep] = useState<Transfer['step']>('searching');
  const [similar, setSimilar] = useState<NearbyDevice[]>([]);
  const [fault, setFault] = useState<BluetoothFault>();

  function receiveFrom(bleId: string, signal: AbortSignal): Promise<void> {
    setSimilar([]);
    setStep('receiving');
    return transferReadings(bluetooth, {
      ...device,
      bleId,
      now,
      onDecoded: intake.receive,
      signal,
    });
  }

  const start = useEffectEvent((signal: AbortSignal) => {
    const onNearby = (found: NearbyDevice): void => setSimilar((before) => [...before, found]);
    findDevice(bluetooth, device, { onNearby, signal })
      .then((bleId) => receiveFrom(bleId, signal))
      .catch((error) => setFault(faultOf(error)))
      .finally(() => {
        setStep('over');
        intake.finish.run();
      });
  });

  useEffect(() => {
    const transfer = new AbortController();
    start(transfer.signal);
    return () => transfer.abort();
  }, []);

  return { step, similar, fault };
}

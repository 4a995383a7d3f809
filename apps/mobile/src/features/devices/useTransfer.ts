import type { Device } from '@mendalong/shared/contracts/devices';
import { useEffect, useEffectEvent, useState } from 'react';
import { faultOf, type BluetoothFault } from '../../services/bluetooth/bluetooth';
import { findDevice, type NearbyDevice } from '../../services/bluetooth/nearbyDevices';
import { transferReadings } from '../../services/bluetooth/transfer';
import { useConnection, useSpace, useStores } from '../../store/hooks';
import { useAction, type Action } from '../../store/useAction';
import { Intake, type Outcome } from './intake';
import type { SentRecord } from './sentRecord';
import { useDeviceWriter } from './useDeviceWriter';

export interface Transfer {
  step: 'searching' | 'receiving' | 'over';
  /** Devices of the same kind that turned up in its place. */
  strangers: NearbyDevice[];
  fault: BluetoothFault | undefined;
  /** There once the transfer is over, and what it brought is on disk. */
  outcome: Outcome | undefined;
  finish: Action;
  chooseUser: Action<[number]>;
  confirmTakenNow: Action<[SentRecord]>;
}

/** Finds the device and takes its readings once, from when the component mounts. */
export function useTransfer(device: Device): Transfer {
  const { bluetooth, haptics } = useStores().device;
  const { firstDate } = useSpace();
  const now = useConnection((connection) => connection.now);
  const writer = useDeviceWriter();
  const [intake] = useState(() => new Intake(device, { writer, firstDate, now }));
  const [step, setStep] = useState<Transfer['step']>('searching');
  const [strangers, setStrangers] = useState<NearbyDevice[]>([]);
  const [fault, setFault] = useState<BluetoothFault>();
  const [outcome, setOutcome] = useState<Outcome>();

  function show(latest: Outcome): void {
    setOutcome(latest);
    // Someone standing on a scale is not looking at the phone.
    if (latest.results.length > 0) haptics.tap();
  }

  const finish = useAction(() => intake.finish().then(show));
  const chooseUser = useAction((user: number) => intake.chooseUser(user).then(show));
  const confirmTakenNow = useAction((record: SentRecord) =>
    intake.confirmTakenNow(record).then(show)
  );

  function receiveFrom(bleId: string, signal: AbortSignal): Promise<void> {
    setStrangers([]);
    setStep('receiving');
    return transferReadings(bluetooth, {
      ...device,
      bleId,
      now,
      onDecoded: (decoded) => intake.receive(decoded),
      signal,
    });
  }

  const start = useEffectEvent((signal: AbortSignal) => {
    const onNearby = (found: NearbyDevice): void => setStrangers((before) => [...before, found]);
    findDevice(bluetooth, device, { onNearby, signal })
      .then((bleId) => receiveFrom(bleId, signal))
      .catch((error) => setFault(faultOf(error)))
      .finally(() => {
        setStep('over');
        finish.run();
      });
  });

  useEffect(() => {
    const transfer = new AbortController();
    start(transfer.signal);
    return () => transfer.abort();
  }, []);

  return { step, strangers, fault, outcome, finish, chooseUser, confirmTakenNow };
}

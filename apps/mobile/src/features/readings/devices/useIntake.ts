import type { Device } from '@mendalong/shared/contracts/devices';
import type { Measurement } from '@mendalong/shared/contracts/measurements';
import { useState } from 'react';
import type { Decoded } from '#services/bluetooth/reading.ts';
import type { HeldRecord } from '#store/deviceRecords.ts';
import { useSpace, useStores } from '#store/hooks.ts';
import { useAction, type Action } from '#store/useAction.ts';
import { useDeviceWriter } from './deviceWriter';
import { useHousehold } from './household';
import { Intake, type Outcome } from './intake';
import { waitingIn } from './ownership';

export interface IntakeState {
  /** The records to ask about, oldest first. */
  waiting: HeldRecord[];
  /** Undefined until an action has finished and its changes are on disk. */
  outcome: Outcome | undefined;
  receive: (decoded: Decoded) => Promise<void>;
  finish: Action;
  answer: Action<[keptIds: string[]]>;
  changeUser: (userNumber: number, withdrawn: Measurement[]) => Promise<void>;
}

export function useIntake(device: Device): IntakeState {
  const stores = useStores();
  const pairing = { space: useSpace(), device };
  const writer = useDeviceWriter();
  const [intake] = useState(() => new Intake(pairing, stores, writer));
  const [outcome, setOutcome] = useState<Outcome>();

  function show(latest: Outcome): void {
    setOutcome(latest);
    // Someone standing on a scale is not looking at the phone.
    if (latest.results.length > 0) stores.device.haptics.tap();
  }

  return {
    waiting: waitingIn(pairing, useHousehold()),
    outcome,
    receive: (decoded) => intake.receive(decoded),
    finish: useAction(() => intake.finish().then(show)),
    answer: useAction((keptIds: string[]) => intake.answer(keptIds).then(show)),
    changeUser: (userNumber, withdrawn) => intake.changeUser(userNumber, withdrawn).then(show),
  };
}

import type { Device } from '@mendalong/shared/contracts/devices';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { TransferAttempt } from '../components/TransferAttempt';
import { usePairedDevices } from '../usePairedDevices';

export function TakeReadingScreen({ route }: StaticScreenProps<{ device: Device }>): ReactElement {
  const [attempt, setAttempt] = useState(0);
  // Each attempt has to start from what the one before learned about the device.
  const latest = usePairedDevices().data?.find(
    ({ device }) => device.id === route.params.device.id
  );
  return (
    <TransferAttempt
      key={attempt}
      device={latest?.device ?? route.params.device}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
}

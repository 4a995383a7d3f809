import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DeviceGone } from '../components/DeviceGone';
import { TransferAttempt } from '../components/TransferAttempt';
import { usePairedDevice } from '../usePairedDevices';

type Props = StaticScreenProps<{ deviceId: string }>;

export function TakeReadingScreen({ route }: Props): ReactElement {
  const [attempt, setAttempt] = useState(0);
  const device = usePairedDevice(route.params.deviceId);
  if (!device) return <DeviceGone />;
  return <TransferAttempt key={attempt} device={device} onRetry={() => setAttempt(attempt + 1)} />;
}

import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { TransferAttempt } from '../components/TransferAttempt';
import { usePairedDevices } from '../usePairedDevices';

type Props = StaticScreenProps<{ deviceId: string }>;

export function TakeReadingScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState(0);
  const paired = usePairedDevices().data?.find(({ device }) => device.id === route.params.deviceId);

  if (!paired) {
    return (
      <Screen>
        <EmptyState icon="bluetooth" title={t('devices.gone')} body={t('devices.removeBody')} />
      </Screen>
    );
  }
  return (
    <TransferAttempt key={attempt} device={paired.device} onRetry={() => setAttempt(attempt + 1)} />
  );
}

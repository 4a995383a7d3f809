import type { Device } from '@mendalong/shared/contracts/devices';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { IntakeSummary } from '../components/IntakeSummary';
import { DeviceGone } from '../components/DeviceGone';
import { WhoseQuestion } from '../components/WhoseQuestion';
import { useIntake } from '../useIntake';
import { usePairedDevice } from '../usePairedDevices';

type Props = StaticScreenProps<{ deviceId: string }>;

/** Asks about the records that the phone holds. It needs neither the device nor a signal. */
export function WaitingReadingsScreen({ route }: Props): ReactElement {
  const device = usePairedDevice(route.params.deviceId);
  // A notice on this screen leads to the next device, and navigation reuses the screen for it.
  return device ? <WaitingReadings key={device.id} device={device} /> : <DeviceGone />;
}

function WaitingReadings({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { waiting, outcome, answer } = useIntake(device);

  if (!outcome && (waiting.length > 0 || answer.isBusy)) {
    return <WhoseQuestion device={device} records={waiting} answer={answer} />;
  }
  return (
    <Screen>
      {outcome ? (
        <IntakeSummary outcome={outcome} />
      ) : (
        <Notice tone="info" message={t('whose.noneWaiting')} />
      )}
      {!outcome?.results.length && (
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      )}
    </Screen>
  );
}

import type { Device } from '@mendalong/shared/contracts/devices';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '#components/ui/Screen.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import type { NearbyDevice } from '#services/bluetooth/nearbyDevices.ts';
import { contentId } from '#services/crypto/contentId.ts';
import { useConnection } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { DeviceSearch } from '../components/DeviceSearch';
import { ManualEntryButton } from '../components/ManualEntryButton';
import { useDeviceWriter } from '../deviceWriter';

export function AddDeviceScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useConnection((connection) => connection.now);
  const writer = useDeviceWriter();
  const showToast = useToast();
  const [attempt, setAttempt] = useState(0);

  const add = useAction(async ({ bleId, name, kind }: NearbyDevice) => {
    const device: Device = {
      // A device that is removed and added again gets its readings back.
      id: contentId('pairing', kind, bleId),
      name: name ?? t(`devices.kind.${kind}`),
      kind,
      bleId,
      otherBleIds: [],
      pairedAt: new Date(now()).toISOString(),
      userNumber: null,
      lastRecordIds: [],
      lastSequence: null,
    };
    await writer.save(device);
    showToast(t('devices.added', { name: device.name }));
    // The phone pairs on the first connection, in which a device may also empty its memory.
    navigation.dispatch(StackActions.replace('TakeReading', { deviceId: device.id }));
  });

  return (
    <Screen footer={<ManualEntryButton type="blood_pressure" />}>
      <DeviceSearch key={attempt} choose={add} onRetry={() => setAttempt(attempt + 1)} />
    </Screen>
  );
}

import { MOST_OTHER_BLE_IDS, type Device } from '@mendalong/shared/contracts/devices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import type { NearbyDevice } from '#services/bluetooth/nearbyDevices.ts';
import { useAction } from '#store/useAction.ts';
import { useDeviceWriter } from '../deviceWriter';
import { NearbyList } from './NearbyList';

interface Props {
  device: Device;
  nearby: NearbyDevice[];
  onChosen: () => void;
}

/** A device that was paired on another phone may have another id on this one. */
export function SimilarDevices({ device, nearby, onChosen }: Props): ReactElement {
  const { t } = useTranslation();
  const writer = useDeviceWriter();

  const recognise = useAction(async ({ bleId }: NearbyDevice) => {
    const otherBleIds = [...device.otherBleIds, bleId].slice(-MOST_OTHER_BLE_IDS);
    await writer.save({ ...device, otherBleIds });
    onChosen();
  });

  return (
    <Stack $gap="xs">
      <NearbyList label={t('transfer.isThisIt')} nearby={nearby} choose={recognise} />
      <Text variant="small" ink="secondary">
        {t('transfer.addedElsewhere', { name: device.name })}
      </Text>
    </Stack>
  );
}

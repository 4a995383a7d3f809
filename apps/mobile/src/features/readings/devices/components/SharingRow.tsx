import type { Device } from '@mendalong/shared/contracts/devices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { SwitchRow } from '#components/ui/SwitchRow.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useSpace } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useDeviceWriter } from '../deviceWriter';
import { useHousehold } from '../household';
import { sharersOf } from '../ownership';

/** The app cannot detect that a spouse uses the device with another phone, so it asks. */
export function SharingRow({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const writer = useDeviceWriter();
  const [sharer] = sharersOf({ space: useSpace(), device }, useHousehold());
  const setShared = useAction((isShared: boolean) => writer.save({ ...device, isShared }));

  if (sharer) {
    return (
      <Text variant="small" ink="secondary">
        {t('devices.alsoAddedFor', { name: sharer.space.patientName })}
      </Text>
    );
  }
  return (
    <>
      <SwitchRow
        title={t('devices.isShared')}
        caption={t('devices.isSharedCaption')}
        value={device.isShared === true}
        onChange={setShared.run}
      />
      <FailureNotice failure={setShared.failure} />
    </>
  );
}

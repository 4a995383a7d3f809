import type { Device } from '@mendalong/shared/contracts/devices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { IconButton } from '#components/ui/IconButton.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { useAction } from '#store/useAction.ts';
import { useDeviceWriter } from '../deviceWriter';

export function RemoveDeviceButton({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const writer = useDeviceWriter();
  const showToast = useToast();
  const [isAsking, setAsking] = useState(false);
  const { name } = device;

  const remove = useAction(async () => {
    await writer.remove(device);
    showToast(t('devices.removed', { name }));
  });

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('devices.removeNamed', { name })}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('devices.removeTitle', { name })}
          body={t('devices.removeBody')}
          confirmLabel={t('devices.remove')}
          action={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

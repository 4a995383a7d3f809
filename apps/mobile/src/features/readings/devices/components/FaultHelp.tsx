import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { Stack } from '#components/ui/layout.ts';
import { useAnnouncement } from '#components/ui/useAnnouncement.ts';
import type { BluetoothFault } from '#services/bluetooth/bluetooth.ts';
import { useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';

interface Props {
  fault: BluetoothFault;
  onRetry: () => void;
}

export function FaultHelp({ fault, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { system } = useStores().device;
  const openSettings = useAction(() => system.openSettings());
  const title = t(`bluetooth.${fault}.title`);
  const isDenied = fault === 'denied';
  const body =
    isDenied && Platform.OS === 'android'
      ? t('bluetooth.denied.bodyOnAndroid')
      : t(`bluetooth.${fault}.body`);
  useAnnouncement(title);

  return (
    <Stack>
      <EmptyState icon="bluetooth" tone="warning" title={title} body={body} />
      {isDenied && <ActionButton label={t('common.openSettings')} action={openSettings} />}
      {fault !== 'unsupported' && (
        <Button
          variant={isDenied ? 'tinted' : 'filled'}
          label={t('common.tryAgain')}
          onPress={onRetry}
        />
      )}
    </Stack>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useRunImport } from '../useHealthImport';

export function SettingsButton({ label }: { label: string }): ReactElement {
  const { healthStore } = useStores().device;
  const openSettings = useAction(() => healthStore.openSettings());
  return <ActionButton small label={label} action={openSettings} />;
}

/** An iPhone's Settings list a kind of reading only once the app has asked for it. */
export function AllowMoreButton(): ReactElement {
  const { t } = useTranslation();
  const { healthStore } = useStores().device;
  const runImport = useRunImport();
  const ask = useAction(async () => {
    await healthStore.askAccess();
    await runImport();
  });
  return <ActionButton small label={t('healthStore.allowMore')} action={ask} />;
}

export function ByHandButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      small
      variant="tinted"
      label={t('healthStore.byHand')}
      onPress={() => navigation.navigate('LogEntry', { type: 'steps' })}
    />
  );
}

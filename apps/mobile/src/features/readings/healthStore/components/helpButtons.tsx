import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';

export function SettingsButton({ label }: { label: string }): ReactElement {
  const { healthStore } = useStores().device;
  const openSettings = useAction(() => healthStore.openSettings());
  return <ActionButton small label={label} action={openSettings} />;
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

import type { ReportableSign } from '@mendalong/shared/contracts/measurements';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';

/** It replaces the screen, so that the device cannot send the reading that is being typed. */
export function ManualEntryButton({ type }: { type: ReportableSign }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="plain"
      icon="create-outline"
      label={t('devices.enterByHand')}
      onPress={() => navigation.dispatch(StackActions.replace('LogEntry', { type }))}
    />
  );
}

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';
import { useHoldInput } from './unsavedInput';

/** Asks before a screen is left with unsaved input. `useLeaving` gets a saved form past it. */
export function LeaveGuard({ when }: { when: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setHeldBack(data.action));
  useHoldInput(when);

  if (!heldBack) return null;
  const leave = (): void => {
    setHeldBack(null);
    navigation.dispatch(heldBack);
  };
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      body={t('common.discardBody')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      action={{ run: leave }}
      onClose={() => setHeldBack(null)}
    />
  );
}

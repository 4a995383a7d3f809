import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { ButtonRow } from '#components/ui/ButtonRow.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useReminderSetting } from '../useReminderSetting';

interface Props {
  /** On Today it can be put away. In the settings it stays for as long as it is true. */
  canDismiss?: boolean;
}

export function LateRemindersNotice({ canDismiss = false }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { device, reminders } = useStores();
  const mayBeLate = useStore(reminders, (state) => state.mayBeLate);
  const [setting, change] = useReminderSetting();
  const openSettings = useAction(() => device.reminders.openExactSettings());

  if (!mayBeLate || (canDismiss && setting.hasAcceptedLateness)) return null;
  return (
    <Notice tone="warning" message={t('reminders.mayBeLate')}>
      <ButtonRow>
        <ActionButton small label={t('reminders.allowExact')} action={openSettings} />
        {canDismiss && (
          <Button
            small
            variant="tinted"
            label={t('reminders.acceptLateness')}
            onPress={() => change({ hasAcceptedLateness: true })}
          />
        )}
      </ButtonRow>
    </Notice>
  );
}

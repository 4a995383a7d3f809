import { isOnStaff } from '@mendalong/shared/rules/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { useProfile, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';

export function NotificationsOffNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { device, notifications } = useStores();
  const areBlocked = useStore(notifications, (state) => state.areBlocked);
  const openSettings = useAction(() => device.system.openSettings());

  if (!areBlocked) return null;
  return (
    <Notice
      tone="warning"
      message={t(
        isOnStaff(user.role) ? 'notifications.offForStaff' : 'notifications.offForMembers'
      )}
    >
      <ActionButton small label={t('notifications.turnOn')} action={openSettings} />
    </Notice>
  );
}

import { isOnStaff } from '@mendalong/shared/rules/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Notice } from '../../../components/ui/Notice';
import { useProfile, useStores } from '../../../store/hooks';
import { useAction } from '../../../store/useAction';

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

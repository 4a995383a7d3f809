import { canMakeEntries } from '@mendalong/shared/rules/roles';
import type { ReactElement } from 'react';
import { Screen } from '#components/ui/Screen.tsx';
import { NotificationsOffNotice } from '#features/notifications/components/NotificationsOffNotice.tsx';
import { ReminderRows } from '#features/reminders/components/ReminderRows.tsx';
import { useProfile } from '#store/hooks.ts';
import { UpdateNoticeRows } from '../components/UpdateNoticeRows';

export function NotificationSettingsScreen(): ReactElement {
  const { spaces } = useProfile();
  return (
    <Screen>
      <NotificationsOffNotice />
      {spaces.some(canMakeEntries) && <ReminderRows />}
      <UpdateNoticeRows />
    </Screen>
  );
}

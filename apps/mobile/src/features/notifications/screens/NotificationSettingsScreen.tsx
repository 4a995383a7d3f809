import { canMakeEntries } from '@mendalong/shared/rules/roles';
import type { ReactElement } from 'react';
import { Screen } from '#components/ui/Screen.tsx';
import { useProfile } from '#store/hooks.ts';
import { NotificationsOffNotice } from '../components/NotificationsOffNotice';
import { UpdateNoticeRows } from '../components/UpdateNoticeRows';
import { LateRemindersNotice } from '../reminders/components/LateRemindersNotice';
import { ReminderRows } from '../reminders/components/ReminderRows';

export function NotificationSettingsScreen(): ReactElement {
  const { spaces } = useProfile();
  return (
    <Screen>
      <NotificationsOffNotice />
      <LateRemindersNotice />
      {spaces.some(canMakeEntries) && <ReminderRows />}
      <UpdateNoticeRows />
    </Screen>
  );
}

import { canMakeEntries } from '@mendalong/shared/rules/roles';
import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui/Screen';
import { useProfile } from '../../../store/hooks';
import { NotificationsOffNotice } from '../../notifications/components/NotificationsOffNotice';
import { ReminderRows } from '../../reminders/components/ReminderRows';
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

import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Reminders } from './reminders';

export const nativeReminders: Reminders = {
  limit: Platform.OS === 'ios' ? 64 : 50,

  pendingIds: () => notifee.getTriggerNotificationIds(),

  async set({ id, at, title, body, channel }, isExact) {
    const channelId = await notifee.createChannel({
      ...channel,
      importance: channel.id === 'timed' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
      sound: 'default',
    });
    // The time may have come while the earlier calls ran, and notifee throws on a past one.
    if (at <= Date.now()) return;
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: at,
        // Without the permission, notifee drops an exact alarm and reports no error.
        alarmManager: {
          type: isExact
            ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
            : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        },
      }
    );
  },

  // Never all at once: that call resolves before it has finished, and can erase a later reminder.
  cancel: (id) => notifee.cancelTriggerNotification(id),

  async canBeExact() {
    // iOS, and Android before 12, report the setting as enabled.
    const { android } = await notifee.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.DISABLED;
  },

  openExactSettings: () => notifee.openAlarmPermissionSettings(),
};

import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import type { Reminders } from './reminders';

export const nativeReminders: Reminders = {
  async schedule(instants, { title, body }) {
    await notifee.cancelTriggerNotifications();
    const channelId = await notifee.createChannel({
      id: 'reminders',
      name: title,
      sound: 'default',
    });

    for (const timestamp of instants) {
      // The time may have come while the earlier calls ran, and notifee throws on a past one.
      if (timestamp <= Date.now()) continue;
      await notifee.createTriggerNotification(
        {
          id: `reminder-${timestamp}`,
          title,
          body,
          android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          // It may come a little late, but an exact alarm is dropped without a special permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        }
      );
    }
  },

  cancelAll: () => notifee.cancelTriggerNotifications(),
};

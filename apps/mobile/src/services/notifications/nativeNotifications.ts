import { readJson } from '@mendalong/shared/contracts/live';
import { pushSchema } from '@mendalong/shared/contracts/pushes';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { Notifications, Tap } from './notifications';

/** Call it as the bundle loads: notifee needs its background handler before any screen exists. */
export function createNativeNotifications(): Notifications {
  let tapListener: ((tap: Tap) => void) | undefined;
  let lastTappedId: string | undefined;
  // iOS reports the tap that starts the app only as an event, which may come before any listener.
  let earlyTap: Tap | undefined;

  function reportTap({ id, data }: Notification): void {
    // The tap that starts the app can arrive both as an event and as the initial notification.
    if (id === lastTappedId) return;
    lastTappedId = id;
    const push = typeof data?.push === 'string' ? readJson(pushSchema, data.push) : undefined;
    if (tapListener) tapListener({ push });
    else earlyTap = { push };
  }

  function onEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) reportTap(detail.notification);
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(onEvent(event)));

  return {
    async askPermission() {
      await notifee.requestPermission();
    },

    async canShow(channel) {
      // On each phone, notifee reports the other phone's settings as allowing everything.
      const { authorizationStatus, ios } = await notifee.getNotificationSettings();
      return (
        authorizationStatus === AuthorizationStatus.AUTHORIZED &&
        ios.alert === IOSNotificationSetting.ENABLED &&
        !(await notifee.isChannelBlocked(channel.id))
      );
    },

    async show(push, channel) {
      const channelId = await notifee.createChannel({
        ...channel,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id: push.id,
        title: push.title,
        body: push.body,
        data: { push: JSON.stringify(push) },
        android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
        ios: { sound: 'default' },
      });
    },

    clear: () => notifee.cancelDisplayedNotifications(),

    onTap(listener) {
      tapListener = listener;
      if (earlyTap) listener(earlyTap);
      earlyTap = undefined;
      void notifee
        .getInitialNotification()
        .then((initial) => initial && reportTap(initial.notification));
      return () => {
        tapListener = undefined;
      };
    },
  };
}

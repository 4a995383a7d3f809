import { readJson } from '@mendalong/shared/contracts/live';
import { pushSchema } from '@mendalong/shared/contracts/pushes';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { LocalNotification, Notifications, Tap } from './notifications';

const URGENT_UNSENT: LocalNotification['id'] = 'urgentUnsent';
const ANDROID_BASICS = { smallIcon: 'ic_notification', pressAction: { id: 'default' } };

/** Call it as the bundle loads: notifee needs its background handler before any screen exists. */
export function createNativeNotifications(): Notifications {
  let tapListener: ((tap: Tap) => void) | undefined;
  let lastTapped: string | undefined;
  // iOS reports the tap that starts the app only as an event, which may come before any listener.
  let earlyTap: Tap | undefined;

  function reportTap({ id, data }: Notification): void {
    // The tap that starts the app can arrive both as an event and as the initial notification.
    const tapped = JSON.stringify([id, data?.shownAt]);
    if (tapped === lastTapped) return;
    lastTapped = tapped;
    const push = typeof data?.push === 'string' ? readJson(pushSchema, data.push) : undefined;
    const tap = id === URGENT_UNSENT ? { isOnUrgentUnsent: true } : { push };
    if (tapListener) tapListener(tap);
    else earlyTap = tap;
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
        android: { ...ANDROID_BASICS, channelId },
        ios: { sound: 'default' },
      });
    },

    async showLocal({ id, title, body, rings }, channel) {
      const channelId = await notifee.createChannel(
        rings
          ? { ...channel, importance: AndroidImportance.HIGH, sound: 'default' }
          : { ...channel, importance: AndroidImportance.DEFAULT, vibration: false }
      );
      await notifee.displayNotification({
        id,
        title,
        body,
        // The id is used again, so this tells a new tap from one that is reported twice.
        data: { shownAt: String(Date.now()) },
        android: {
          ...ANDROID_BASICS,
          channelId,
          style: { type: AndroidStyle.BIGTEXT, text: body },
        },
        ios: rings
          ? { sound: 'default' }
          : {
              interruptionLevel: 'passive',
              foregroundPresentationOptions: { banner: false, sound: false, list: true },
            },
      });
    },

    removeLocal: (id) => notifee.cancelDisplayedNotification(id),

    async clear() {
      for (const { id } of await notifee.getDisplayedNotifications()) {
        if (id && id !== URGENT_UNSENT) await notifee.cancelDisplayedNotification(id);
      }
    },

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

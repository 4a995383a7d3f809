import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createNativeNotifications } from './nativeNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const channel = { id: 'alerts', name: 'Alerts' };
const push = {
  id: randomUUID(),
  userId: randomUUID(),
  title: 'High alert',
  body: 'A patient needs your attention.',
  target: { screen: 'patient', enrolmentId: randomUUID() },
};

const { AUTHORIZED, DENIED, PROVISIONAL } = AuthorizationStatus;

it.each([
  ['everything is allowed', true, AUTHORIZED, 1, false],
  ['permission was refused', false, DENIED, 1, false],
  ['iOS delivers quietly', false, PROVISIONAL, 1, false],
  ['banners are off', false, AUTHORIZED, 0, false],
  ['the channel is blocked', false, AUTHORIZED, 1, true],
])('when %s, answers %s to whether it can show', async (_when, can, status, alert, isBlocked) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: status,
    ios: { alert },
  });
  notifee.isChannelBlocked.mockResolvedValue(isBlocked);

  expect(await createNativeNotifications().canShow(channel)).toBe(can);
});

async function shownNotification() {
  await createNativeNotifications().show(push, channel);
  return notifee.displayNotification.mock.lastCall[0];
}

async function tapsAfterStartingWith(initial) {
  const taps = [];
  notifee.getInitialNotification.mockResolvedValue(initial);
  createNativeNotifications().onTap((tap) => taps.push(tap));
  await setImmediate();
  return taps;
}

it('reports the tap that started the app once, with its push', async () => {
  const notification = await shownNotification();
  const taps = await tapsAfterStartingWith({ notification });

  notifee.onForegroundEvent.mock.lastCall[0]({ type: EventType.PRESS, detail: { notification } });

  expect(taps).toEqual([{ push }]);
});

it('holds a tap that arrives before the app is listening', async () => {
  const notification = await shownNotification();
  const notifications = createNativeNotifications();
  const listener = jest.fn();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.onForegroundEvent.mock.lastCall[0]({ type: EventType.PRESS, detail: { notification } });

  notifications.onTap(listener);

  expect(listener.mock.calls).toEqual([[{ push }]]);
});

it('reports a tap made while the app was in the background', async () => {
  const notification = await shownNotification();
  const taps = await tapsAfterStartingWith(null);

  await notifee.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.PRESS,
    detail: { notification },
  });

  expect(taps).toEqual([{ push }]);
});

describe('the notification of an urgent entry', () => {
  async function shownLocally(rings) {
    const local = { id: 'urgentUnsent', title: 'Not sent', body: 'Call.', rings };
    await createNativeNotifications().showLocal(local, { id: 'attention', name: 'Attention' });
    return notifee.displayNotification.mock.lastCall[0];
  }

  it.each([
    [true, 'default'],
    [false, undefined],
  ])('with rings set to %s, has the sound %s on both phones', async (rings, sound) => {
    const { ios } = await shownLocally(rings);

    expect([ios.sound, notifee.createChannel.mock.lastCall[0].sound]).toEqual([sound, sound]);
  });

  it.each([true, false])('is valid to notifee with rings set to %s', async (rings) => {
    const { default: validate } = jest.requireActual(
      '@notifee/react-native/dist/validators/validateNotification'
    );
    const notification = await shownLocally(rings);

    expect(() => validate(notification)).not.toThrow();
  });

  it('can be tapped again once it has been shown again', async () => {
    const first = await shownLocally(true);
    const second = { ...first, data: { shownAt: 'later' } };
    const taps = await tapsAfterStartingWith({ notification: first });

    const [onEvent] = notifee.onForegroundEvent.mock.lastCall;
    onEvent({ type: EventType.PRESS, detail: { notification: second } });

    expect(taps).toEqual([{ isOnUrgentUnsent: true }, { isOnUrgentUnsent: true }]);
  });

  it('stays when the others are cleared', async () => {
    notifee.getDisplayedNotifications.mockResolvedValue([{ id: 'urgentUnsent' }, { id: 'due-1' }]);

    await createNativeNotifications().clear();

    expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['due-1']]);
  });
});

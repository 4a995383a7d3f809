import notifee, { AlarmType, AndroidNotificationSetting } from '@notifee/react-native';
import { Platform } from 'react-native';
import { nativeReminders } from './nativeReminders';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const dose = {
  id: 'due-1',
  at: Date.now() + 86_400_000,
  title: 'It is time',
  body: 'Open Mendalong to see what is due now.',
  channel: { id: 'timed', name: 'Reminders at set times' },
};

const triggers = () => notifee.createTriggerNotification.mock.calls.map(([, trigger]) => trigger);

it('knows how many reminders this phone keeps', () => {
  expect(nativeReminders.limit).toBe({ ios: 64, android: 50 }[Platform.OS]);
});

it('sets an exact alarm that rings on a dozing phone', async () => {
  await nativeReminders.set(dose, true);

  expect(triggers()).toMatchObject([
    { timestamp: dose.at, alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE } },
  ]);
});

it('sets an inexact alarm where notifee would drop an exact one', async () => {
  await nativeReminders.set(dose, false);

  expect(triggers()).toMatchObject([
    { alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  ]);
});

it('hands notifee what it validates as a notification and a trigger', async () => {
  const validators = '@notifee/react-native/dist/validators';
  const { default: validateNotification } = jest.requireActual(
    `${validators}/validateNotification`
  );
  const { default: validateTrigger } = jest.requireActual(`${validators}/validateTrigger`);

  await nativeReminders.set(dose, true);

  const [notification, trigger] = notifee.createTriggerNotification.mock.calls[0];
  expect(validateNotification(notification)).toMatchObject({ id: dose.id });
  expect(validateTrigger(trigger)).toMatchObject({ timestamp: dose.at });
});

it('passes over a time that has gone by, on which notifee would throw', async () => {
  await nativeReminders.set({ ...dose, at: Date.now() - 1 }, true);

  expect(triggers()).toEqual([]);
});

it('cancels by id', async () => {
  await nativeReminders.cancel(dose.id);

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(dose.id);
});

it.each([
  ['ENABLED', true],
  ['DISABLED', false],
])('reads an alarm setting of %s', async (setting, canBeExact) => {
  const alarm = AndroidNotificationSetting[setting];
  notifee.getNotificationSettings.mockResolvedValueOnce({ android: { alarm } });

  expect(await nativeReminders.canBeExact()).toBe(canBeExact);
});

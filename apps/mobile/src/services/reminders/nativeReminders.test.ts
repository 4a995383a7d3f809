import notifee from '@notifee/react-native';
import { nativeReminders } from './nativeReminders';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const wording = { title: 'Daily reminder', body: 'See what is left for today.' };
const tomorrow = Date.now() + 86_400_000;

beforeEach(() => jest.clearAllMocks());

it('passes over a time that has gone by, and schedules the rest', async () => {
  await nativeReminders.schedule([Date.now() - 1, tomorrow], wording);

  const triggers = notifee.createTriggerNotification.mock.calls.map(([, trigger]) => trigger);
  expect(triggers).toMatchObject([{ timestamp: tomorrow }]);
});

it('cancels the earlier reminders when there are none to replace them', async () => {
  await nativeReminders.schedule([], wording);

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalled();
});

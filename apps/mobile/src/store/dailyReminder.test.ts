import { setImmediate } from 'node:timers/promises';
import { StandInReminders } from '#dev/standIns/reminders.ts';
import { createDailyReminderStore } from './dailyReminder';

const NINE = '2027-03-02T14:00:00.000Z';
const wording = { title: 'Daily reminder', body: 'See what is left for today.' };
let reminders, store;

beforeEach(() => {
  reminders = new StandInReminders();
  store = createDailyReminderStore({ reminders });
  store.setState({ userId: 'margaret' });
});

const scheduleNine = () => store.getState().schedule([Date.parse(NINE)], wording);

it('leaves no reminder when a sign-out overtakes the scheduling', async () => {
  scheduleNine();

  await store.getState().clear();
  await setImmediate();

  expect(reminders.pending).toEqual([]);
});

it('tries again after the phone has refused', async () => {
  jest.spyOn(reminders, 'schedule').mockRejectedValueOnce(new Error('Not allowed'));
  scheduleNine();
  await setImmediate();

  scheduleNine();
  await setImmediate();

  expect(reminders.pending).toEqual([NINE]);
});

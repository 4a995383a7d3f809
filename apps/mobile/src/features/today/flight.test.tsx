/** @jest-environment ./dev/testing/tokyoEnvironment.ts */
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, pickTime, press } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let phone;

const nextReminder = () => phone.device.reminders.titled('Daily reminder')[0];

function landInLondon() {
  phone.leaveApp();
  flyTo('Europe/London');
}

// It is 20:30 on 4 March in Tokyo, and 11:30 in London.
describe('After a flight from Tokyo to London, with the app still running,', () => {
  beforeEach(async () => {
    flyTo('Asia/Tokyo');
    await server.setClock('2026-03-04T11:30:00Z');
    const patient = await (await openClinic(server)).patient({ startDate: '2026-03-02' });
    phone = await openApp(server, patient);
    await screen.findByText(/^Good evening/);
    await waitFor(() => expect(nextReminder()).toBe('2026-03-05T00:00:00.000Z'));
  });

  it('Today greets by London’s time', async () => {
    landInLondon();

    phone.returnToApp();

    expect(await screen.findByText(/^Good morning/)).toBeOnTheScreen();
  });

  it('a time of sleep reads as it was picked', async () => {
    landInLondon();
    phone.returnToApp();
    await press('Progress');
    await press('Log an entry');
    await choose('Sleep');

    await pickTime('Wake time', '06:45');

    expect(await screen.findByLabelText(/^Wake time, 6:45\sAM$/)).toBeOnTheScreen();
  });

  it('the daily reminder moves to 09:00 in London', async () => {
    landInLondon();

    phone.returnToApp();

    await waitFor(() => expect(nextReminder()).toBe('2026-03-05T09:00:00.000Z'));
  });
});

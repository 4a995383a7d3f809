import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { setOpeningHours } from '@mendalong/server/dev/testing/openingHours';
import { screen } from '@testing-library/react-native';
import { choose, press } from '#dev/testing/actions.ts';
import { openApp, openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let nurse, admin, onCall;

beforeEach(async () => {
  const clinic = await openClinic(server);
  nurse = clinic.nurse;
  admin = await clinic.addStaff({ role: 'admin', name: 'Samuel Adeyemi' });
  onCall = await clinic.addStaff({ name: 'Priya Raman' });
  await setOpeningHours(admin, { onCallId: onCall.id });
});

describe('Out of hours duty', () => {
  it('is shown to a nurse beside where her alerts go by day', async () => {
    await openAppAt(server, nurse, ['Dashboard', 'Availability']);

    expect(
      await screen.findByText(
        /go to you\. Out of hours they go to Priya Raman\. The clinic is open/
      )
    ).toBeOnTheScreen();
  });

  it('is shown as the administrators’ while the colleague on call is away', async () => {
    await onCall.put('/availability', { isAway: true, coverId: null });

    await openAppAt(server, nurse, ['Dashboard', 'Availability']);

    expect(await screen.findByText(/Out of hours they go to the administrators/)).toBeOnTheScreen();
  });

  it('is shown to the colleague on call during the day too', async () => {
    await openAppAt(server, onCall, ['Dashboard', 'Availability']);

    expect(await screen.findByText(/You are on call out of hours/)).toBeOnTheScreen();
    expect(screen.getByText(/go to you, day and night/)).toBeOnTheScreen();
  });

  it('is announced on the dashboard of the colleague on call', async () => {
    await server.travelTo('2027-03-01T23:00:00Z');

    await openApp(server, onCall);

    expect(await screen.findByText(/You are on call now/)).toBeOnTheScreen();
  });

  it('is handed on by whoever deactivates that colleague', async () => {
    await openAppAt(server, admin, ['Clinic', 'StaffList']);
    await press(/Priya Raman/);
    await press('Deactivate');
    await screen.findByText(/Priya Raman is on call out of hours/);
    await choose('Samuel Adeyemi');

    await press('Deactivate the account');

    await screen.findByText('Priya Raman is deactivated');
    expect((await admin.get('/provider/opening-hours')).body.onCallId).toBe(admin.id);
  });
});

import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { NIGHT_PHONE, setOpeningHours } from '@mendalong/server/dev/testing/openingHours';
import { screen } from '@testing-library/react-native';
import { choose, press } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

// The clinic closes at 17:00 in New York. Tests begin on a Monday at 10:00.
const EVENING = '2027-03-01T23:00:00Z';

const server = serverForTests();
let phone;

beforeEach(async () => {
  const clinic = await openClinic(server);
  await setOpeningHours(await clinic.addStaff({ role: 'admin' }));
  phone = await openApp(server, await clinic.patient());
  await phone.untilStored('/plan');
  await phone.setReception('none');
});

function returnInTheEvening() {
  phone.setClock(EVENING);
  phone.returnToApp();
}

async function reportPain() {
  await press(/Pain check/);
  await choose('9');
  await press('Submit');
}

describe('Out of hours, with no signal', () => {
  it('Get help leads with the usual number by day, and shows the other', async () => {
    await press('Get help');

    expect(await screen.findByText(/The clinic is open now/)).toBeOnTheScreen();
    expect(screen.getByText('Call (202) 555-0100')).toBeOnTheScreen();
    expect(screen.getByText('Out of hours: (202) 555-0177')).toBeOnTheScreen();
  });

  it('Get help leads with the other number in the evening', async () => {
    returnInTheEvening();

    await press('Get help');

    expect(await screen.findByText(/It is out of hours now/)).toBeOnTheScreen();
    expect(screen.getByText('Call (202) 555-0177')).toBeOnTheScreen();
    expect(screen.getByText('In opening hours: (202) 555-0100')).toBeOnTheScreen();
  });

  it('advice that was left open across closing time dials the other number', async () => {
    await reportPain();
    await screen.findByText('Call the care team');
    phone.setClock(EVENING);

    await press('Call the care team');

    expect(phone.device.system.openedUrls).toEqual([`tel:${NIGHT_PHONE}`]);
  });

  it('advice says to call even at night', async () => {
    returnInTheEvening();

    await reportPain();

    expect(await screen.findByText(/Call even at night/)).toBeOnTheScreen();
  });

  it('the warning on an unsent entry dials the other number after signing in has expired', async () => {
    await reportPain();
    await screen.findByText('Call the care team');
    phone.kill();
    await (await phone.openStores()).session.getState().expire();
    phone.setClock(EVENING);
    phone.launch();

    await press('Call the care team');

    expect(phone.device.system.openedUrls).toEqual([`tel:${NIGHT_PHONE}`]);
  });
});

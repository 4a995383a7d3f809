import { openClinic } from '@mendalong/server/dev/testing/clinic';
import {
  mondayToFriday,
  NIGHT_PHONE,
  setOpeningHours,
} from '@mendalong/server/dev/testing/openingHours';
import { fireEvent, screen } from '@testing-library/react-native';
import { press, select, type } from '#dev/testing/actions.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let admin, colleague;

beforeEach(async () => {
  const clinic = await openClinic(server);
  admin = await clinic.addStaff({ role: 'admin' });
  colleague = await clinic.addStaff({ name: 'Priya Raman' });
});

async function open(row) {
  await openAppAt(server, admin, ['Clinic', 'Provider']);
  await press(row);
}

const saved = async () => (await admin.get('/provider/opening-hours')).body;

describe('Out of hours settings', () => {
  it('save a usual week, a colleague and a number', async () => {
    await open(/Opening hours/);
    await press('Add Monday to Friday, 8 to 5');
    await select('Colleague on call', 'Priya Raman');
    await type('Number for other times (optional)', '202 555 0177');

    await press('Save');

    await screen.findByText(/^Mon to Fri, 8:00\sAM to 5:00\sPM$/);
    await screen.findByText('Saved');
    expect(await saved()).toEqual({
      spans: mondayToFriday('08:00', '17:00'),
      onCallId: colleague.id,
      outOfHoursPhone: NIGHT_PHONE,
    });
  });

  it('name the day on which hours overlap, and save nothing', async () => {
    await setOpeningHours(admin);
    await open(/Opening hours/);
    await press('Add other hours');
    fireEvent.press(screen.getAllByRole('checkbox', { name: 'Wed' })[1]);

    await press('Save');

    expect(await screen.findByText(/^Wed: These hours overlap/)).toBeOnTheScreen();
    expect((await saved()).spans).toHaveLength(5);
  });

  it('warn that a colleague on call does nothing without hours', async () => {
    await open(/Opening hours/);

    await select('Colleague on call', 'Priya Raman');

    expect(await screen.findByText(/used only once you add hours/)).toBeOnTheScreen();
  });

  it('show the words that patients read beside the hours', async () => {
    await setOpeningHours(admin);

    await open(/Opening hours/);

    expect(await screen.findByText('Monday to Friday, 8 am to 6 pm')).toBeOnTheScreen();
  });

  it('are shown where those words are changed', async () => {
    await setOpeningHours(admin);

    await open('Name, phones and hours');

    expect(await screen.findByText(/Your opening hours are Mon to Fri/)).toBeOnTheScreen();
  });
});

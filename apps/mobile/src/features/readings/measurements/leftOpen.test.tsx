import { log, revise } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { choose, pickTime, press, type } from '#dev/testing/actions.ts';
import { expectHistory, openLogEntry } from '#dev/testing/logEntry.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let patient;

beforeEach(async () => {
  patient = await (await openClinic(server)).patient();
});

describe('Log Entry, left open overnight,', () => {
  it('files a reading under the day on which it is saved', async () => {
    const phone = await openLogEntry(server, patient, 'Heart rate');
    await type(/^Heart rate/, '72');
    await phone.returnNextDay(server);

    await press('Save entry');

    await expectHistory(patient, [{ value: 72, date: '2027-03-02' }]);
  });

  it('offers the night that has just ended, and keeps its rating', async () => {
    const phone = await openLogEntry(server, patient, 'Sleep');
    await choose('4');
    await phone.returnNextDay(server);
    await screen.findByText('Mar 2, 2027');
    await pickTime('Bedtime', '22:00');
    await pickTime('Wake time', '07:00');

    await press('Save entry');

    await expectHistory(patient, [{ value: 9, quality: 4, date: '2027-03-02' }]);
  });
});

describe('an entry that is being edited', () => {
  let entry, phone;
  beforeEach(async () => {
    const start = '2027-02-28T12:00:00Z';
    [entry] = await log(patient, { type: 'blood_pressure', value: 128, value2: 82, start });
    phone = await openLogEntry(server, patient, 'Blood pressure');
    await press(/^128/);
    await screen.findByText('Save changes');
    await type(/systolic/i, '132');
  });

  it('keeps a correction that another phone makes meanwhile', async () => {
    await revise(patient, entry, { value2: 88 });
    phone.returnToApp();
    await screen.findByDisplayValue('88');

    await press('Save changes');

    await expectHistory(patient, [{ value: 132, value2: 88 }]);
  });

  it('says that another phone has deleted it, and keeps what was typed', async () => {
    await revise(patient, entry, { isDeleted: true });

    phone.returnToApp();

    expect(await screen.findByText(/^This entry has been deleted/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('132')).toBeOnTheScreen();
  });
});

import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { pickTime, press, type } from '#dev/testing/actions.ts';
import { expectHistory, openLogEntry } from '#dev/testing/logEntry.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let patient;

beforeEach(async () => {
  patient = await (await openClinic(server)).patient();
  await openLogEntry(server, patient, 'Sleep');
});

async function saveNight(bedtime, wakeTime) {
  await pickTime('Bedtime', bedtime);
  await pickTime('Wake time', wakeTime);
  await press('Save entry');
}

it('takes a bedtime of 00:30 with no change of date', async () => {
  await saveNight('00:30', '06:00');

  await expectHistory(patient, [{ value: 5.5, date: '2027-03-01' }]);
});

it('saves no second night when Save is pressed again', async () => {
  await saveNight('23:00', '05:00');
  await screen.findByText('6 h');

  await press('Save entry');

  expect(await screen.findByText('Please choose a time.')).toBeOnTheScreen();
  await expectHistory(patient, [{ value: 6 }]);
});

it('asks for a time when only its date was picked', async () => {
  await pickTime('Bedtime', '23:00');
  await press('Wake time, Mar 1, 2027');
  await type('YYYY-MM-DD', '2027-03-01');

  await press('Save entry');

  expect(await screen.findByText('Please choose a time.')).toBeOnTheScreen();
});

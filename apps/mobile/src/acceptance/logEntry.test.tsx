import { historyOf } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { gone, press, type } from '../../dev/testing/actions';
import { openLogEntry } from '../../dev/testing/logEntry';
import { serverForTests } from '../../dev/testing/serverForTests';

const server = serverForTests();

it('Offline sync: 6,000 steps logged in airplane mode are one measurement after reconnecting', async () => {
  const patient = await (await openClinic(server)).patient();
  const phone = await openLogEntry(server, patient, 'Steps');
  await phone.setReception('none');
  await type('Number of steps', '6,000');
  await press('Save entry');
  await screen.findByText('Not sent yet');

  await phone.setReception('good');
  await gone('Not sent yet');

  expect(await historyOf(patient, patient)).toMatchObject([
    { type: 'steps', value: 6000, date: '2027-03-01' },
  ]);
});

it('Sleep validation: a wake time before the bedtime is blocked with an error', async () => {
  const patient = await (await openClinic(server)).patient();
  await openLogEntry(server, patient, 'Sleep');

  await press('Wake time, Mar 1, 2027');
  await type('YYYY-MM-DD', '2027-02-28');
  await press('Save entry');

  expect(await screen.findByText(/^Wake time must be after bedtime/)).toBeOnTheScreen();
  expect(screen.getByText('No entries yet.')).toBeOnTheScreen();
});

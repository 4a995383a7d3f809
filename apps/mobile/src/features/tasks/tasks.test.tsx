import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, press, tick, type } from '../../../dev/testing/actions';
import { openApp } from '../../../dev/testing/phone';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();
let patient, phone;

beforeEach(async () => {
  patient = await (await openClinic(server)).patient();
  phone = await openApp(server, patient);
});

it('sends the note with a done task', async () => {
  await press('Ankle pumps');
  await type(/^Note/, 'Easier today');
  await press('Done');

  await waitFor(async () => expect((await patient.task('Ankle pumps')).note).toBe('Easier today'));
});

it('skips a task with its reason', async () => {
  await press('Ankle pumps');
  await press('Skip');
  await choose('Too tired');
  await press('Skip this task');

  await waitFor(async () =>
    expect(await patient.task('Ankle pumps')).toMatchObject({ state: 'skipped', note: 'Too tired' })
  );
});

it('will not skip a task without a reason', async () => {
  await press('Ankle pumps');
  await press('Skip');
  await press('Skip this task');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

it('answers a tick with a light tap', async () => {
  await tick('Ankle pumps');

  await waitFor(() => expect(phone.device.haptics.taps).toBe(1));
});

it('undoes a mistaken tick', async () => {
  await tick('Ankle pumps');
  await waitFor(async () => expect((await patient.task('Ankle pumps')).state).toBe('done'));

  await tick('Ankle pumps');

  await waitFor(async () => expect((await patient.task('Ankle pumps')).state).toBe('due'));
});

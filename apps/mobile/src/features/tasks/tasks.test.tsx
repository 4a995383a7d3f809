import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, gone, press, tick, type } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let clinic, patient, phone;

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
  phone = await openApp(server, patient);
});

const NOTE = 'My calf is hot';

const expectTask = (fields) =>
  waitFor(async () => expect(await patient.task('Ankle pumps')).toMatchObject(fields));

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

it('still shows a note after an untick and a tick with no signal', async () => {
  await patient.complete('Ankle pumps', NOTE);
  phone.returnToApp();
  await press('Done today');
  await phone.setReception('none');
  await gone('Completed', { after: () => tick('Ankle pumps') });

  await tick('Ankle pumps');

  await press('Completed');
  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});

describe('with a note typed', () => {
  beforeEach(async () => {
    await press('Ankle pumps');
    await type(/^Note/, NOTE);
  });

  async function carerDoesIt() {
    const carer = await clinic.carer(patient, { canCompleteTasks: true });
    await carer.complete('Ankle pumps', 'We did ten');
    phone.returnToApp();
    await screen.findByText('Completed by Grace Okafor');
  }

  it('takes it as the reason for a skip', async () => {
    await press('Skip');
    await press('Skip this task');

    await expectTask({ state: 'skipped', note: NOTE });
  });

  it('adds a one-tap reason to it', async () => {
    await press('Skip');
    await choose('Too tired');
    await press('Skip this task');

    await expectTask({ state: 'skipped', note: 'Too tired. My calf is hot' });
  });

  it('keeps what was added to it in the skip sheet when that is closed', async () => {
    await press('Skip');
    await type('Reason', 'My calf is hot and red');

    await press('Close');

    expect(screen.getByLabelText(/^Note/)).toHaveDisplayValue('My calf is hot and red');
  });

  it('stops offering Done once a carer has done the task', async () => {
    await carerDoesIt();

    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });

  it('closes the skip sheet, and keeps the words, once a carer has done the task', async () => {
    await press('Skip');

    await carerDoesIt();

    expect(screen.queryByText('Skip this task')).toBeNull();
    expect(screen.getByLabelText(/^Note/)).toHaveDisplayValue(NOTE);
  });

  it('sends it beside the note of the carer who did the task, which stays in her name', async () => {
    await carerDoesIt();

    await press('Send note');

    await expectTask({
      completedBy: { name: 'Grace Okafor' },
      notes: [{ words: 'We did ten' }, { words: NOTE }],
    });
  });

  it('ticks the new day’s task, with the note, after a night', async () => {
    await phone.returnNextDay(server);
    await screen.findByText(/^A new day has begun/);

    await press('Done');

    await expectTask({ dueDate: '2027-03-02', state: 'done', note: NOTE });
  });

  it('still sends it once the task has left the plan', async () => {
    await clinic.nurse.pause(patient);
    phone.returnToApp();
    await screen.findByText('This task is not in today’s plan.');

    await press('Send note');

    await waitFor(async () =>
      expect(await clinic.nurse.notesOf(patient)).toMatchObject([{ words: NOTE }])
    );
  });
});

import { planOf } from '@mendalong/server/dev/people/tailoring';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { extraTablet, tabletChange, tabletPathway } from '@mendalong/server/dev/testing/tailoring';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { choose, pickDate, press, select, type } from '#dev/testing/actions.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { recordOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const targets = [{ id: randomUUID(), label: 'Dry weight', field: 'weight', defaultValue: null }];

async function openPlan(arrange?) {
  const clinic = await openClinic(server, { pathway: { ...tabletPathway, targets } });
  const colleague = await clinic.addStaff({ name: 'Priya Nair' });
  const patient = await clinic.patient();
  await arrange?.(colleague, patient);
  const phone = await openAppAt(server, clinic.nurse, recordOf(patient, 'PatientPlan'));
  return { colleague, patient, phone, stored: () => planOf(colleague, patient) };
}

async function reviewNewDose() {
  await press(/Water tablet/);
  await press('Change dose or times');
  await type('Dose or instructions', 'Two tablets.');
  await press('Review change');
  await screen.findByText('Before');
}

async function confirm() {
  await press('Confirm change');
  await screen.findByText('The plan has changed');
}

it('adds three days of another medicine', async () => {
  const { stored } = await openPlan();
  await press('Add a task');
  await type('Title', 'Extra tablet');
  await choose('3 days');
  await press('Review change');

  await confirm();

  expect((await stored()).tasks[1]).toMatchObject({
    title: 'Extra tablet',
    kind: 'medicine',
    firstDate: '2027-03-01',
    lastDate: '2027-03-03',
  });
});

it('adds a task that is done as needed', async () => {
  const { stored } = await openPlan();
  await press('Add a task');
  await type('Title', 'Pain tablet');
  await choose('As needed');
  await type(/^Least hours between uses/, '4');
  await choose('3 days');
  await press('Review change');

  await confirm();

  expect((await stored()).tasks[1]).toMatchObject({ limits: { leastGapMinutes: 240 } });
});

it('adds a task that takes a reading', async () => {
  const { stored } = await openPlan();
  await press('Add a task');
  await type('Title', 'Check for fever');
  await choose(/reading/i);
  await select('Which reading', 'Temperature');
  await choose('3 days');
  await press('Review change');

  await confirm();

  expect((await stored()).tasks[1]).toMatchObject({ kind: 'reading', reading: 'temperature' });
});

it('gives a task a new last day', async () => {
  const { stored } = await openPlan();
  await press(/Water tablet/);
  await press('Change first or last day');
  await pickDate('Last day', '2027-03-10');
  await press('Review change');

  await confirm();

  expect((await stored()).tasks[0].lastDate).toBe('2027-03-10');
});

it('asks how long a new task lasts', async () => {
  await openPlan();
  await press('Add a task');
  await type('Title', 'Extra tablet');

  await press('Review change');

  expect(await screen.findByText('Please choose a date.')).toBeOnTheScreen();
});

it('keeps a dose that was refused for a colleague’s change, and saves it on the next try', async () => {
  const { colleague, patient, stored } = await openPlan();
  await reviewNewDose();
  await colleague.decide(patient, tabletChange('stop_task', { from: '2027-03-05' }));
  await press('Confirm change');
  await screen.findByText(/Someone has just changed this patient’s plan/);
  await screen.findByText('Mar 1 to Mar 4 · 4 days');

  await confirm();

  expect((await stored()).tasks[0].instructions).toBe('Two tablets.');
});

it('makes one change of a second try after a lost reply', async () => {
  const { phone, stored } = await openPlan();
  await reviewNewDose();
  phone.signal.set('oneWay');
  await press('Confirm change');
  await screen.findByText(/We cannot reach the server/);
  phone.signal.set('good');

  await confirm();

  expect((await stored()).revision).toBe(1);
});

it('takes a colleague’s hold back', async () => {
  const { stored } = await openPlan((colleague, patient) =>
    colleague.decide(patient, tabletChange('stop_task', { until: '2027-03-03' }))
  );
  await press(/Water tablet/);
  await press(/^Take back/);

  await confirm();

  expect((await stored()).tasks[0].standing).toBe('running');
});

it('stops a task for good', async () => {
  const { stored } = await openPlan();
  await press(/Water tablet/);
  await press('Stop the task');
  await press('Review change');

  await confirm();

  expect((await stored()).tasks[0].standing).toBe('stopped');
});

it('warns that stopping one step of a taper leaves the next', async () => {
  const nextStep = extraTablet({ title: 'Water tablet', from: '2027-06-01', until: '2027-06-07' });
  await openPlan((colleague, patient) => colleague.decide(patient, nextStep));
  const [firstStep] = await screen.findAllByRole('button', { name: /Water tablet/ });
  fireEvent.press(firstStep);

  await press('Stop the task');

  expect(await screen.findByText(/another task of this name/)).toBeOnTheScreen();
});

it('stores a target that was typed in pounds in kilograms', async () => {
  const { stored } = await openPlan();
  await press(/Dry weight/);
  await type('Dry weight (lb)', '154');
  await press('Review change');

  await confirm();

  expect((await stored()).targets[0].ownValue).toBeCloseTo(69.85, 2);
});

it('offers no change after discharge', async () => {
  await openPlan((colleague, patient) => colleague.discharge(patient));

  await screen.findByText('This plan can no longer be changed.');

  expect(screen.queryByRole('button', { name: /Add a task|Water tablet|Dry weight/ })).toBeNull();
});

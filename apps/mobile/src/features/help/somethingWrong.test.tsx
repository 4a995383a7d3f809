import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { anyTimeCheck, pathwayAsking } from '@mendalong/server/dev/testing/questionnaires';
import { painRule } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { choose, press } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let clinic, patient;

beforeEach(async () => {
  clinic = await openClinic(server, { pathway: pathwayAsking(anyTimeCheck) });
  patient = await clinic.patient();
});

async function openOffline() {
  const phone = await openApp(server, patient);
  await phone.untilStored('/plan');
  await phone.setReception('none');
  return phone;
}

async function openQuestions() {
  await press(/Something’s wrong/);
  await press('Answer the questions');
}

it('advises on a second report of the day, with no signal', async () => {
  await openOffline();
  await openQuestions();
  await choose('2');
  await press('Submit');
  await press('Back to Today');

  await openQuestions();
  await choose('9');
  await press('Submit');

  expect(await screen.findByText(painRule.advice)).toBeOnTheScreen();
});

it('does not offer the answers that were begun two hours ago', async () => {
  const phone = await openOffline();
  await openQuestions();
  await choose('2');
  await phone.untilStored('startedAssessments');
  phone.setClock('2027-03-01T17:00:00Z');
  phone.relaunch();

  await openQuestions();

  expect(await screen.findByRole('radio', { name: '2' })).not.toBeChecked();
});

it('offers words and photos only once the answers are saved, beside their advice', async () => {
  await openOffline();
  await openQuestions();
  await choose('9');
  expect(screen.queryByText('Add words or photos')).toBeNull();

  await press('Submit');

  await screen.findByText(painRule.advice);
  await press(/Add words or photos/);
  expect(await screen.findByLabelText('Your message')).toBeOnTheScreen();
});

it('gives the numbers and a way to write to a carer who may not complete tasks', async () => {
  await openApp(server, await clinic.carer(patient, { canCompleteTasks: false }));
  await screen.findByText('Ankle pumps');

  await press(/Something’s wrong/);

  expect(await screen.findAllByRole('button', { name: /^Call / })).toHaveLength(2);
  expect(screen.queryByText('Answer the questions')).toBeNull();
  expect(screen.getByText('Write to my care team')).toBeOnTheScreen();
});

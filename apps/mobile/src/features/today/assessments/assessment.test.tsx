import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { painCheck, painQuestion, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { NONE_OF_THESE_ID } from '@mendalong/shared/contracts/questions';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { choose, doubleTap, press, tick, type } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const options = [
  { id: randomUUID(), label: 'Stairs', points: 20 },
  { id: randomUUID(), label: 'Sleeping', points: 30 },
];

const questionId = randomUUID();

function clinicThatAsks(fields) {
  const question = { id: questionId, text: 'Which?', required: true, weight: 1, ...fields };
  const pathway = {
    ...testPathway,
    assessments: [{ ...painCheck, questions: [question] }],
    alertRules: [],
  };
  return openClinic(server, { pathway });
}

async function openQuestion(fields) {
  const clinic = await clinicThatAsks(fields);
  await openApp(server, await clinic.patient());
  await press('Pain check');
}

async function answerPain(level) {
  await press('Pain check');
  await choose(level);
  await press('Submit');
}

it('gives the advice of a broken rule, and says that it is not a diagnosis', async () => {
  const clinic = await openClinic(server);
  await openApp(server, await clinic.patient());

  await answerPain('9');

  expect(await screen.findByText('Contact your care team today.')).toBeOnTheScreen();
  expect(screen.getByText(/not a diagnosis/)).toBeOnTheScreen();
});

it('adds, with no signal, that the care team has not received the answer', async () => {
  const clinic = await openClinic(server);
  const phone = await openApp(server, await clinic.patient());
  await screen.findByText('Pain check');
  await phone.setReception('none');

  await answerPain('9');

  expect(await screen.findByText(/has not received this yet/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call the care team' })).toBeOnTheScreen();
});

it('takes an answered assessment off Today', async () => {
  const clinic = await openClinic(server);
  await openApp(server, await clinic.patient());

  await answerPain('2');
  await press('Back to Today');

  await screen.findByText('Ankle pumps');
  expect(screen.queryByText('Pain check')).toBeNull();
});

it('shows the range of possible scores beside the patient’s', async () => {
  await openQuestion({ type: 'single', options });

  await choose('Stairs');
  await press('Submit');

  expect(await screen.findByText('on a scale of 20 to 30')).toBeOnTheScreen();
});

it('will not move on from a required question', async () => {
  await openQuestion({ type: 'single', options });

  await press('Submit');

  expect(await screen.findByText('Please answer this question to go on.')).toBeOnTheScreen();
});

it('does not skip the last question when Next is tapped twice', async () => {
  const signs = {
    id: questionId,
    type: 'multi',
    text: 'Which?',
    required: false,
    weight: 0,
    options,
  };
  const assessments = [{ ...painCheck, questions: [painQuestion, signs] }];
  const clinic = await openClinic(server, { pathway: { ...testPathway, assessments } });
  await openApp(server, await clinic.patient());
  await press('Pain check');
  await choose('2');

  await doubleTap('Next', 'Submit');

  expect(screen.getByRole('button', { name: 'Submit' })).not.toBeBusy();
});

it('keeps the result in view when Submit is tapped twice', async () => {
  await openQuestion({ type: 'single', options });
  await choose('Stairs');

  await doubleTap('Submit', 'Back to Today');

  expect(screen.getByText('on a scale of 20 to 30')).toBeOnTheScreen();
});

it('opens no other tab when "Back to Today" is tapped twice', async () => {
  await openQuestion({ type: 'single', options });
  await choose('Stairs');
  await press('Submit');

  await doubleTap('Back to Today', 'Library');

  expect(screen.queryByLabelText('Search the library')).toBeNull();
});

it('scores a single choice by its points', async () => {
  await openQuestion({ type: 'single', options });

  await choose('Sleeping');
  await press('Submit');

  expect(await screen.findByText('30')).toBeOnTheScreen();
});

it('adds up the points of several choices', async () => {
  await openQuestion({ type: 'multi', options });

  await tick('Stairs');
  await tick('Sleeping');
  await press('Submit');

  expect(await screen.findByText('50')).toBeOnTheScreen();
});

it('takes "None of these" as the answer to a required question, in place of an earlier tick', async () => {
  await openQuestion({ type: 'multi', options });
  await tick('Stairs');

  await tick('None of these');
  await press('Submit');

  expect(await screen.findByText('0')).toBeOnTheScreen();
});

it('offers "None of these" in the patient’s language', async () => {
  const clinic = await clinicThatAsks({ type: 'multi', options });
  await openApp(server, await clinic.patient({ language: 'es' }));

  await press('Pain check');

  expect(await screen.findByText('Ninguna de estas opciones')).toBeOnTheScreen();
});

it.each([
  ['None of these', [NONE_OF_THESE_ID]],
  ['Not answered', []],
])('shows staff "%s" for the answer %j', async (words, answer) => {
  const clinic = await clinicThatAsks({ type: 'multi', options, required: false, weight: 0 });
  const patient = await clinic.patient();
  await patient.answer('Pain check', { [questionId]: answer });
  await openApp(server, clinic.nurse);

  await press(/Margaret Okafor/);
  await press('Answers');

  expect(await screen.findByText(words)).toBeOnTheScreen();
});

it('reads a number typed with a decimal comma', async () => {
  await openQuestion({ type: 'number', unit: '°C', min: 30, max: 45 });

  await type('Your answer (°C)', '37,5');
  await press('Submit');

  expect(await screen.findByText('37.5')).toBeOnTheScreen();
});

import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { addAuthor } from '@mendalong/server/dev/testing/publishing';
import { painCheck, painQuestion } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { choose, press, tick, type } from '#dev/testing/actions.ts';
import { openFirstWeek, openPathway, saveToDraft } from '#dev/testing/pathwayEditor.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const checkWith = (title, fields) => ({
  ...painCheck,
  id: randomUUID(),
  title,
  questions: [{ ...painQuestion, id: randomUUID(), ...fields }],
});
const linkTo = ({ id, questions }) => ({ assessmentId: id, questionId: questions[0].id });

const weekly = checkWith('Weekly check');
const reworded = checkWith('Last check', { text: 'How sore are you?' });
const outOf100 = checkWith('Long check', { type: 'number', unit: '', min: 0, max: 100 });
const keyPain = {
  id: randomUUID(),
  kind: 'question',
  name: 'Pain',
  questions: [painCheck, weekly].map(linkTo),
};
const keyWeight = { id: randomUUID(), kind: 'reading', type: 'weight' };

let author;

beforeEach(async () => {
  author = await addAuthor(await openClinic(server));
});

async function choosePain() {
  await author.edit({ assessments: [painCheck, weekly, reworded] });
  await openPathway(server, author, /Key measures/, 'Add a key measure', /^Question/);
  await choose('How bad is your pain?');
}

it('links a question in every assessment that asks it in the same words', async () => {
  await choosePain();
  await type('Short name', 'Pain');

  expect((await saveToDraft(author)).keyMeasures).toEqual([{ ...keyPain, id: expect.any(String) }]);
});

it('links a question in other words once it is ticked', async () => {
  await choosePain();
  await type('Short name', 'Pain');
  await press(/The same question in other words/);
  await tick(/Last check/);

  const { keyMeasures } = await saveToDraft(author);

  expect(keyMeasures[0].questions).toEqual([painCheck, weekly, reworded].map(linkTo));
});

it('does not offer to link a question on another scale', async () => {
  await author.edit({ assessments: [painCheck, weekly, outOf100], keyMeasures: [keyPain] });

  await openPathway(server, author, /Key measures/, /^Pain/);

  expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
});

it('refuses a reading that is a key measure already', async () => {
  await author.edit({ keyMeasures: [keyWeight] });
  await openPathway(server, author, /Key measures/, 'Add a key measure');
  await choose('A reading');
  await press(/^Reading/);
  await choose('Weight');

  await press('Save to draft');

  expect(await screen.findByText('Another key measure already shows this.')).toBeVisible();
});

it('adds an assessment’s total', async () => {
  await openPathway(server, author, /Key measures/, 'Add a key measure');
  await choose('A score');
  await press(/^Score/);
  await choose('Pain check');

  expect((await saveToDraft(author)).keyMeasures).toMatchObject([
    { kind: 'score', assessmentId: painCheck.id },
  ]);
});

it('keeps the other questions on saving, after an assessment was removed', async () => {
  await author.edit({ keyMeasures: [keyPain] });
  await openPathway(server, author, /Key measures/, /^Pain/);

  expect((await saveToDraft(author)).keyMeasures[0].questions).toEqual([linkTo(painCheck)]);
});

it('warns that a key measure relies on a question before it is removed', async () => {
  await author.edit({ assessments: [painCheck, weekly], keyMeasures: [keyPain] });

  await openFirstWeek(server, author, /Pain check/, /How bad is your pain/, 'Remove this question');

  expect(await screen.findByText('Key measure · Pain')).toBeVisible();
});

it('lists a new key measure in the review', async () => {
  await author.edit({ keyMeasures: [keyWeight] });

  await openPathway(server, author, /^Review/);

  expect(await screen.findByText('Key measure · added')).toBeVisible();
});

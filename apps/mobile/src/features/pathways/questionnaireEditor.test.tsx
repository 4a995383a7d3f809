import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { addAuthor } from '@mendalong/server/dev/testing/publishing';
import { painCheck, painQuestion } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { choose, press, select, type } from '#dev/testing/actions.ts';
import { openFirstWeek, openPathway, saveToDraft } from '#dev/testing/pathwayEditor.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const atNight = { ...painQuestion, id: randomUUID(), text: 'And at night?' };
const comfort = {
  id: randomUUID(),
  name: 'Comfort',
  memberIds: [painQuestion.id],
  method: 'mean',
  transform: { times: -10, plus: 100 },
};

let author;

beforeEach(async () => {
  author = await addAuthor(await openClinic(server));
});

it('reads a new condition back as a sentence', async () => {
  await openFirstWeek(server, author, /Pain check/, 'Add a question');
  await type('What do you want to ask?', 'Where does it hurt?');
  await choose('Free text');
  await press(/Ask only if/);
  await select('Earlier question', painQuestion.text);
  await type('Number', '7');

  await saveToDraft(author);

  expect(
    await screen.findByText(`Asked only if the answer to “${painQuestion.text}” is at least 7.`)
  ).toBeVisible();
});

it('says what relies on a question before it is removed', async () => {
  await author.edit({ assessments: [{ ...painCheck, scales: [comfort] }] });
  await openFirstWeek(server, author, /Pain check/, /How bad/);

  await press('Remove this question');

  expect(await screen.findByText('Comfort')).toBeVisible();
});

it('saves a scale for a run of questions, with a pasted table', async () => {
  await author.edit({ assessments: [{ ...painCheck, questions: [painQuestion, atNight] }] });
  await openFirstWeek(server, author, /Pain check/, 'Add a scale');
  await type('Name', 'Pain');
  await choose('A conversion table');
  await select('From question', /^1\. /);
  await select('To question', /^2\. /);
  await choose('Sum');
  await press(/Paste/);
  await type(
    'Copied table',
    Array.from({ length: 21 }, (_unused, sum) => `${sum} ${sum + 30}`).join('\n')
  );
  await press('Fill in the scores');

  const { assessments } = await saveToDraft(author);

  expect(assessments[0].scales[0].conversion.at(-1)).toEqual({ raw: 20, score: 50 });
});

it('saves a rule that watches a scale', async () => {
  await author.edit({ assessments: [{ ...painCheck, scales: [comfort] }], alertRules: [] });
  await openPathway(server, author, /Alert rules/, 'Add a rule');
  await select('What to watch', 'An assessment’s score');
  await select('Assessment', 'Pain check');
  await select('Score', 'Comfort');
  await choose('Below');
  await type(/Threshold/, '40');

  await saveToDraft(author);

  expect(await screen.findByText('The score for “Pain check: Comfort” is below 40')).toBeVisible();
});

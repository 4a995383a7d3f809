import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { addAuthor } from '@mendalong/server/dev/testing/publishing';
import { painCheck, painRule, taskTemplate } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { choose, pickTime, press, tick, type } from '#dev/testing/actions.ts';
import { openFirstWeek, openPathway, saveToDraft } from '#dev/testing/pathwayEditor.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const stoma = { id: randomUUID(), label: 'Has a stoma' };
const onlyFor = { match: 'any', optionIds: [stoma.id] };

let author;

beforeEach(async () => {
  author = await addAuthor(await openClinic(server));
});

it('reads a schedule back as it is entered', async () => {
  await openFirstWeek(server, author, /Ankle pumps/, 'Add a time');
  await pickTime('Time 1', '09:00');
  await press('Repeat every…');
  await choose('6 h');
  await type(/How many times/, '2');

  await press('Add these times');

  expect(
    await screen.findByText(/^Every day at 9:00\sAM and 3:00\sPM, days 1 to 7$/)
  ).toBeVisible();
});

it('names a time that was not chosen under the list of times', async () => {
  await openFirstWeek(server, author, /Ankle pumps/, 'Add a time');

  await press('Save to draft');

  expect(await screen.findByText('Please choose a time.')).toBeVisible();
});

it('saves a task that counts from the procedure', async () => {
  await openFirstWeek(server, author, /Ankle pumps/);
  await choose('Once');
  await tick('Count from the procedure’s time');
  await type('Time 1: Hours', '5');

  const { taskTemplates } = await saveToDraft(author);

  expect(taskTemplates[1].offsets).toEqual([{ slot: 0, minutes: -300 }]);
});

it('adds an option', async () => {
  await openPathway(server, author, /Options and targets/, 'Add an option');
  await type('What staff answer yes or no to', 'Left eye');

  expect((await saveToDraft(author)).options).toMatchObject([{ label: 'Left eye' }]);
});

it('keeps a rule to the patients without an option', async () => {
  await author.edit({ options: [stoma], alertRules: [{ ...painRule, advice: '' }] });
  await openPathway(server, author, /Alert rules/, /your pain/, /Only for some patients/);
  await tick('Has a stoma');
  await choose('None of these');

  const { alertRules } = await saveToDraft(author);

  expect(alertRules[0].onlyFor).toEqual({ match: 'none', optionIds: [stoma.id] });
});

it('gives an assessment to everyone again when its last option is unticked', async () => {
  await author.edit({ options: [stoma], assessments: [{ ...painCheck, onlyFor }] });
  await openFirstWeek(server, author, /Pain check/, /Pain check/, /Only for some patients/);
  await tick('Has a stoma');
  await screen.findByText('Now for everyone');

  expect((await saveToDraft(author)).assessments[0].onlyFor).toBeUndefined();
});

it('keeps who a task is for while that field stays folded', async () => {
  await author.edit({
    options: [stoma],
    taskTemplates: [taskTemplate('Change the bag', { onlyFor })],
  });
  await openFirstWeek(server, author, /Only with: Has a stoma/);
  await type('Title', 'Empty the bag');

  expect((await saveToDraft(author)).taskTemplates[0].onlyFor).toEqual(onlyFor);
});

it('saves an assessment’s words for when no rule is broken', async () => {
  await openFirstWeek(server, author, /^Pain check/, /^Pain check/);

  await type(/^When no rule is broken/, 'You are in the green zone.');

  expect((await saveToDraft(author)).assessments).toMatchObject([
    { reassurance: 'You are in the green zone.' },
  ]);
});

import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { addAuthor } from '@mendalong/server/dev/testing/publishing';
import {
  chestPain,
  fever,
  symptomCheck,
  symptomPathway,
  symptomRule,
  tiredness,
} from '@mendalong/server/dev/testing/symptoms';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { choose, select, tick, type } from '#dev/testing/actions.ts';
import { openPathway, saveToDraft } from '#dev/testing/pathwayEditor.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

let author;

beforeEach(async () => {
  author = await addAuthor(await openClinic(server, { pathway: symptomPathway(symptomRule) }));
});

it('saves a rule with the choices that alert, and what the patient should do', async () => {
  await openPathway(server, author, /Alert rules/, 'Add a rule');
  await select('Assessment', 'Symptom check');
  await select('Question', 'Do you have any of these?');
  await tick('Chest pain');
  await type('Advice for the patient (optional)', 'Call for an ambulance.');
  await choose('Call the emergency number');

  const { alertRules } = await saveToDraft(author);

  expect(alertRules[1]).toMatchObject({ optionIds: [chestPain.id], action: 'emergency' });
});

it('replaces a built-in limit with a rule that begins as its copy', async () => {
  await openPathway(server, author, /Alert rules/, /below 41 bpm/);
  await type('Threshold (bpm)', '45');

  await saveToDraft(author);

  expect(await screen.findByText(/below 45 bpm/)).toBeVisible();
  expect(screen.queryByText(/below 41 bpm/)).toBeNull();
});

it('names, before publishing, a new choice on which no rule alerts', async () => {
  const fainting = { id: randomUUID(), label: 'Fainting', points: 1 };
  await author.edit({ assessments: [symptomCheck(tiredness, fever, chestPain, fainting)] });

  await openPathway(server, author, /Review and publish/);

  expect(await screen.findByText(/No rule alerts on the new choice “Fainting”/)).toBeVisible();
});

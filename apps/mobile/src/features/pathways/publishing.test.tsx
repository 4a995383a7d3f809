import { libraryOf } from '@mendalong/server/dev/people/reading';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { addAuthor } from '@mendalong/server/dev/testing/publishing';
import {
  painCheck,
  painQuestion,
  painRule,
  taskTemplate,
  testPathway,
} from '@mendalong/server/dev/testing/testPathway';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { choose, gone, press, tick, type } from '#dev/testing/actions.ts';
import { openPathway, saveToDraft } from '#dev/testing/pathwayEditor.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

let clinic, author;

beforeEach(async () => {
  clinic = await openClinic(server);
  author = await addAuthor(clinic);
});

describe('Publishing a pathway', () => {
  it('that was written on the phone gives a patient its first task', async () => {
    await openAppAt(server, author.admin, ['Clinic', 'Pathways']);
    await press('New pathway');
    await type('Name', 'Hip replacement');
    await press('Create draft');
    await press('Add a stage');
    await type('Name of the stage', 'Preparing');
    await type('First day', '3');
    await choose('Days to go');
    await saveToDraft(author);
    await press('Add a task');
    await type('Title', 'Arrange a lift');
    await type('Last day', '1');
    await saveToDraft(author);
    await press('Done');
    await press('Review and publish');

    await press('Publish');

    await screen.findByText('Hip replacement is published');
    const {
      body: [hip],
    } = await clinic.nurse.get('/pathways');
    const patient = await clinic.patient({ pathwayId: hip.id, stageDay: -2 });
    expect((await patient.today()).tasks).toMatchObject([{ title: 'Arrange a lift' }]);
  });

  it('first says what changes, and for how many patients', async () => {
    await clinic.patient();
    await author.edit({ alertRules: [] });

    await openPathway(server, author, 'Review and publish');

    expect(await screen.findByText(/changes the plan of 1 patient/)).toBeVisible();
    expect(screen.getByText('Pain check · High alert · removed')).toBeVisible();
  });

  it('first says what a changed rule was until now', async () => {
    await author.edit({ alertRules: [{ ...painRule, severity: 'low' }] });

    await openPathway(server, author, 'Review and publish');

    expect(await screen.findByText(/^Until now: .* is above 7 .* High alert$/)).toBeVisible();
  });

  it('says which day is too large for a phone, and by how much', async () => {
    const taskTemplates = Array.from({ length: 60 }, () =>
      taskTemplate('Walk', { instructions: 'x'.repeat(2000) })
    );
    await author.edit({ taskTemplates, assessments: [], alertRules: [] });

    await openPathway(server, author, 'Review and publish');

    expect(await screen.findByText(/Over the limit by: 5 KB \(Day 1\)$/)).toBeVisible();
  });

  it('waits while a rule is about a removed question, and says so', async () => {
    await author.edit({
      assessments: [{ ...painCheck, questions: [{ ...painQuestion, id: randomUUID() }] }],
    });

    await openPathway(server, author, 'Review and publish');

    expect(
      await screen.findByText('The question that this rule watches has been removed.')
    ).toBeVisible();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  it('from a sample takes the word of a clinical review', async () => {
    await openAppAt(server, author.admin, ['Clinic', 'Pathways']);
    await press('New pathway');
    await choose(/Heart failure at home/);
    await press('Create draft');
    await press('Review and publish');

    await tick(/Our clinicians have reviewed this sample/);
    await press('Publish');

    expect(await screen.findByText('Heart failure at home is published')).toBeVisible();
  });
});

describe('A rewritten article that is ticked as a small correction', () => {
  const rewrite = (body) =>
    author.edit({ contentItems: [{ ...testPathway.contentItems[0], body }] });
  let phone;

  beforeEach(async () => {
    await rewrite('Keep your dressing dry.');
    phone = await openPathway(server, author, 'Review and publish');
    await tick(/Only a small correction/);
  });

  it('is published in the same edition', async () => {
    await press('Publish');

    await screen.findByText('Knee replacement is published');
    expect(await libraryOf(await clinic.patient())).toMatchObject([{ edition: 1 }]);
  });

  it('loses its tick if a colleague has edited the draft meanwhile', async () => {
    // With a signal, the screen might fetch the colleague's edit before the press.
    await phone.setReception('none');
    await rewrite('Wash it daily.');
    phone.signal.set('good');

    await press('Publish');

    await screen.findByText(/has changed since you opened it/);
    expect(screen.getByRole('checkbox', { name: /Only a small correction/ })).not.toBeChecked();
  });
});

it('makes one copy when Duplicate is tried again after a lost reply', async () => {
  const phone = await openPathway(server, author, 'Duplicate');
  const drafts = async () => (await author.admin.get('/pathways/drafts')).body;
  phone.signal.lostRequest = `POST ${author.path}/duplicate`;
  await press('Create draft');
  await screen.findByText(/^We cannot reach the server/);
  await waitFor(async () => expect(await drafts()).toHaveLength(2));
  phone.signal.lostRequest = undefined;

  await gone('Create draft', { after: () => press('Create draft') });

  expect(await drafts()).toHaveLength(2);
});

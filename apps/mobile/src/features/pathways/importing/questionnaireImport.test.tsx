import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { addAuthor } from '@mendalong/server/dev/testing/publishing';
import { screen } from '@testing-library/react-native';
import { Blob } from 'node:buffer';
import { choose, press, tick, type } from '#dev/testing/actions.ts';
import { openFirstWeek, saveToDraft } from '#dev/testing/pathwayEditor.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const answerOption = ['Never', 'Often'].map((valueString, valueDecimal) => ({
  valueString,
  extension: [{ url: 'http://hl7.org/fhir/StructureDefinition/ordinalValue', valueDecimal }],
}));
const inSpanish = {
  extension: [
    {
      url: 'http://hl7.org/fhir/StructureDefinition/translation',
      extension: [
        { url: 'lang', valueCode: 'es' },
        { url: 'content', valueString: '¿Le despertó la preocupación?' },
      ],
    },
  ],
};
const nights = {
  resourceType: 'Questionnaire',
  title: 'Your nights',
  item: [
    {
      type: 'group',
      text: 'In the last week:',
      item: [
        { type: 'choice', text: 'Did pain wake you?', answerOption },
        { type: 'choice', text: 'Did worry wake you?', _text: inSpanish, answerOption },
        { type: 'date', text: 'Since when?' },
      ],
    },
  ],
};

let clinic, author, phone;

beforeEach(async () => {
  clinic = await openClinic(server);
  author = await addAuthor(clinic);
  phone = await openFirstWeek(server, author);
});

async function importFile(content) {
  phone.device.documents.nextFile = new Blob([JSON.stringify(content)]);
  await press('Import a FHIR questionnaire');
}

describe('Questionnaire import', () => {
  it('lists what is left out, before anything is saved', async () => {
    await importFile(nights);

    expect(await screen.findByText('• Since when?')).toBeVisible();
    expect(screen.getByText('Its answer is not a choice, a number or text.')).toBeVisible();
    expect((await author.draft()).definition.assessments).toHaveLength(1);
  });

  it('reaches the patient with the words of its group, once published', async () => {
    await importFile(nights);
    await press('Confirm this total');
    await saveToDraft(author);
    phone.kill();
    await author.publish();

    await openApp(server, await clinic.patient());
    await press(/Your nights/);

    expect(await screen.findByText('In the last week:')).toBeVisible();
    expect(screen.getByText('Did pain wake you?')).toBeVisible();
  });

  it('shows the range of the total as questions are ticked', async () => {
    await importFile(nights);
    await screen.findByText('2 questions count. The total runs from 0 to 2.');

    await tick(/Did pain wake you/);

    expect(screen.getByText('1 question counts. The total runs from 0 to 1.')).toBeVisible();
  });

  it('scores only the questions that were confirmed', async () => {
    await importFile(nights);
    await tick(/Did pain wake you/);
    await press('Confirm this total');

    const { assessments } = await saveToDraft(author);

    expect(assessments[1].questions).toMatchObject([{ weight: 0 }, { weight: 1 }]);
  });

  it('scores nothing once no total is chosen', async () => {
    await importFile(nights);
    await choose(/No total/);
    await press('Continue with no total');

    const { assessments } = await saveToDraft(author);

    expect(assessments[1].questions).toMatchObject([{ weight: 0 }, { weight: 0 }]);
  });

  it('saves the file’s translations with the questions', async () => {
    await importFile(nights);
    await press('Confirm this total');

    const { translations } = await saveToDraft(author);

    expect(translations).toMatchObject([
      { original: 'Did worry wake you?', text: '¿Le despertó la preocupación?' },
    ]);
  });

  it('asks which questionnaire to take from a file with several', async () => {
    await importFile([
      nights,
      { ...nights, title: 'Your days', item: [{ type: 'text', text: 'How was today?' }] },
    ]);

    await press('Your days');

    expect(await screen.findByText('1. How was today?')).toBeVisible();
  });

  it('says so when the file is not a questionnaire', async () => {
    await importFile({ resourceType: 'Patient' });

    expect(await screen.findByText(/^This file is not a questionnaire.* Patient$/)).toBeVisible();
  });

  it('fills a conversion table from one paste', async () => {
    await press(/Pain check/);
    await press(/Conversion table/);
    await press('Paste the whole table');
    await type('Copied table', '100 95 90 85 80 75 70 65,125 40 20 0');
    await press('Fill in the scores');

    const { assessments } = await saveToDraft(author);

    expect(assessments[0].conversion[7]).toEqual({ raw: 7, score: 65.125 });
  });
});

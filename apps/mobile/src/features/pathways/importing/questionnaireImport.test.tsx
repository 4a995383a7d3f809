import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { addAuthor } from '@mendalong/server/dev/testing/publishing';
import { screen } from '@testing-library/react-native';
import { Blob } from 'node:buffer';
import { press, type } from '#dev/testing/actions.ts';
import { openFirstWeek, saveToDraft } from '#dev/testing/pathwayEditor.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const answerOption = ['Never', 'Often'].map((valueString, valueDecimal) => ({
  valueString,
  extension: [{ url: 'http://hl7.org/fhir/StructureDefinition/ordinalValue', valueDecimal }],
}));
const nights = {
  resourceType: 'Questionnaire',
  title: 'Your nights',
  item: [
    {
      type: 'group',
      text: 'In the last week:',
      item: [
        { type: 'choice', text: 'Did pain wake you?', answerOption },
        { type: 'text', text: 'Anything else?' },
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

    expect(await screen.findByText('• Anything else?')).toBeVisible();
    expect(screen.getByText('Its answer is free text.')).toBeVisible();
    expect((await author.draft()).definition.assessments).toHaveLength(1);
  });

  it('reaches the patient with the words of its group, once published', async () => {
    await importFile(nights);
    await press('Continue with 1 question');
    await saveToDraft(author);
    phone.kill();
    await author.publish();

    await openApp(server, await clinic.patient());
    await press(/Your nights/);

    expect(await screen.findByText('In the last week:')).toBeVisible();
    expect(screen.getByText('Did pain wake you?')).toBeVisible();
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

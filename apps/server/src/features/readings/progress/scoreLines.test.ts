import { beforeEach, describe, expect, it } from 'vitest';
import { summaryOf } from '#dev/people/exports';
import { progressOf } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { addAuthor } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, painCheck, painQuestion } from '#dev/testing/testPathway';

const server = serverForTests();

let clinic, patient;

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
  await patient.answer('Pain check', pain(6));
  await clinic.daysLater(1);
});

async function publish(title, question) {
  const author = await addAuthor(clinic);
  await author.editAndPublish({
    assessments: [{ ...painCheck, title, questions: [{ ...painQuestion, ...question }] }],
  });
}

it('keeps one line, under the new title, when an assessment is only reworded', async () => {
  await publish('Daily pain', { text: 'How sore are you?' });

  await patient.answer('Daily pain', pain(2));

  expect(await progressOf(patient)).toMatchObject({
    scores: [{ title: 'Daily pain', points: [{ last: 6 }, { last: 2 }] }],
    earlierScores: [],
  });
});

describe('after a change of scoring', () => {
  beforeEach(async () => {
    await publish('Pain check', { weight: 10 });
    await patient.answer('Pain check', pain(2));
  });

  it('starts a new line', async () => {
    expect(await progressOf(patient)).toMatchObject({
      scores: [{ points: [{ last: 20 }] }],
      earlierScores: [{ points: [{ last: 6 }] }],
    });
  });

  it('draws each line on its own chart in the summary', async () => {
    const text = (await pagesOf(await summaryOf(clinic.nurse, patient))).join(' ');

    expect(text).toContain('Pain check Latest 20 · 1 entry');
    expect(text).toContain('(before the scoring was changed) Latest 6 · 1 entry');
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { summaryOf } from '#dev/people/exports';
import { PathwayAuthor } from '#dev/people/pathwayAuthor';
import { log, progressOf } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { serverForTests } from '#dev/testing/serverForTests';
import {
  gettingStronger,
  pain,
  painCheck,
  painQuestion,
  painRule,
  taskTemplate,
  testPathway,
} from '#dev/testing/testPathway';

const server = serverForTests();
const laterCheck = {
  ...painCheck,
  id: randomUUID(),
  stageId: gettingStronger.id,
  title: 'Later check',
  dueDayOffset: 8,
  repeat: { every: 'day', lastDay: 21 },
};
const laterRule = {
  ...painRule,
  id: randomUUID(),
  watch: { ...painRule.watch, assessmentId: laterCheck.id },
  threshold: 5,
  advice: '',
};
const keyPain = {
  id: randomUUID(),
  kind: 'question',
  name: 'Pain',
  questions: [painCheck, laterCheck].map(({ id }) => ({
    assessmentId: id,
    questionId: painQuestion.id,
  })),
};
const keyWeight = { id: randomUUID(), kind: 'reading', type: 'weight' };
const unmarked = {
  ...testPathway,
  assessments: [painCheck, laterCheck],
  alertRules: [painRule, laterRule],
};

async function joinedPatient(pathway = { ...unmarked, keyMeasures: [keyPain] }) {
  const clinic = await openClinic(server, { pathway });
  const author = new PathwayAuthor(await clinic.addStaff({ role: 'admin' }), clinic.pathwayId);
  return { clinic, author, patient: await clinic.patient() };
}

describe('a key question', () => {
  it('is one line across the check-ins of two stages', async () => {
    const { clinic, patient } = await joinedPatient();
    await patient.answer('Pain check', pain(6));
    await clinic.daysLater(7);

    await patient.answer('Later check', pain(0));

    expect((await progressOf(patient)).answers).toMatchObject([
      {
        measureId: keyPain.id,
        unit: '',
        range: { min: 0, max: 10 },
        points: [
          { date: '2027-03-01', last: 6 },
          { date: '2027-03-08', last: 0 },
        ],
      },
    ]);
  });

  it('counts answers from before it was marked', async () => {
    const { author, patient } = await joinedPatient(unmarked);
    await patient.answer('Pain check', pain(6));

    await author.editAndPublish({ keyMeasures: [keyPain] });

    expect((await progressOf(patient)).answers).toMatchObject([{ points: [{ last: 6 }] }]);
  });

  it('leaves out answers that were given on an earlier scale', async () => {
    const { author, patient } = await joinedPatient();
    await patient.answer('Pain check', pain(6));
    const questions = [{ ...painQuestion, type: 'number', unit: '', min: 0, max: 100 }];

    await author.editAndPublish({
      assessments: unmarked.assessments.map((each) => ({ ...each, questions })),
    });

    expect((await progressOf(patient)).answers).toEqual([
      { measureId: keyPain.id, unit: '', range: { min: 0, max: 100 }, points: [] },
    ]);
  });

  it('is named in the reader’s language', async () => {
    const translations = [{ key: `${keyPain.id}/name`, original: 'Pain', text: 'Dolor' }];
    const { patient } = await joinedPatient({ ...unmarked, keyMeasures: [keyPain], translations });
    await server.sql(`update users set language = 'es'`);

    expect((await progressOf(patient)).keyMeasures).toMatchObject([{ name: 'Dolor' }]);
  });
});

it('leaves out a reading that only other patients are asked for, until there is one', async () => {
  const option = { id: randomUUID(), label: 'Has scales' };
  const onlyFor = { match: 'any', optionIds: [option.id] };
  const { patient } = await joinedPatient({
    ...testPathway,
    options: [option],
    taskTemplates: [
      taskTemplate('Weigh yourself', { kind: 'reading', reading: 'weight', onlyFor }),
    ],
    keyMeasures: [keyWeight],
  });
  expect((await progressOf(patient)).keyMeasures).toEqual([]);

  await log(patient, { type: 'weight', value: 70 });

  expect((await progressOf(patient)).keyMeasures).toEqual([keyWeight]);
});

describe('the summary', () => {
  it('charts a key question on its own scale, on the first page', async () => {
    const { clinic, patient } = await joinedPatient();
    await patient.answer('Pain check', pain(3));

    const [firstPage] = pagesOf(await summaryOf(clinic.nurse, patient));

    expect(firstPage).toMatch(/Key measures\s+Pain\s+Latest 3 · 1 entry\s+0\s+5\s+10/);
  });

  it('has no section of readings when the only one is a key measure', async () => {
    const { clinic, patient } = await joinedPatient({ ...unmarked, keyMeasures: [keyWeight] });
    await log(patient, { type: 'weight', value: 70 });

    const text = pagesOf(await summaryOf(clinic.nurse, patient)).join(' ');

    expect(text.match(/Weight \(|Readings/g)).toEqual(['Weight (']);
  });
});

describe('limits', () => {
  const on = { kind: 'measure', measureId: keyPain.id };

  it('are those of the patient’s own stage', async () => {
    const { patient } = await joinedPatient();

    expect((await progressOf(patient)).limits).toEqual([{ on, operator: 'gt', threshold: 7 }]);
  });

  it('reach only staff where the rule gives no advice', async () => {
    const { clinic, patient } = await joinedPatient();
    await clinic.daysLater(7);

    const { body } = await clinic.nurse.get('/progress', { enrolmentId: patient.enrolmentId });

    expect(body.limits).toEqual([{ on, operator: 'gt', threshold: 5 }]);
    expect((await progressOf(patient)).limits).toEqual([]);
  });
});

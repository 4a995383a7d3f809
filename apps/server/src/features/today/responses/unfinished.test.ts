import { beforeEach, describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { fhirBundleOf } from '#dev/people/exports';
import { openClinic } from '#dev/testing/clinic';
import { kneeAnswers, kneeSurvey, surveyPathway } from '#dev/testing/scoredSurvey';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';

const server = serverForTests();
const [painLevel] = kneeSurvey.questions;

let clinic, patient;

const askedTitles = async () => (await patient.today()).assessments.map(({ title }) => title);

async function send(title, answers, circumstances) {
  await patient.sync({ ...(await patient.answerRecord(title, answers)), ...circumstances });
}

describe('at a time point', () => {
  beforeEach(async () => {
    clinic = await openClinic(server, { pathway: surveyPathway });
    patient = await clinic.patient();
  });

  const sendEarly = () => send('Knee survey', { [painLevel.id]: 9 }, { isUnfinished: true });

  it('asks again after a response that was sent early', async () => {
    await sendEarly();

    expect(await askedTitles()).toEqual(['Knee survey']);
  });

  it('asks again after a response whose faults left no score', async () => {
    await send('Knee survey', { [painLevel.id]: 3.5 });

    expect(await askedTitles()).toEqual(['Knee survey']);
  });

  it('does not ask again where a fault left another scale with its score', async () => {
    await send('Knee survey', { ...kneeAnswers(2), [painLevel.id]: 3.5 });

    expect(await askedTitles()).toEqual([]);
  });

  it('still asks after the start date is corrected', async () => {
    await sendEarly();

    await bodyOf(clinic.nurse.changeStartDate(patient, '2027-02-28'));

    expect(await askedTitles()).toEqual(['Knee survey']);
  });

  it('charts the finished response that follows, alone', async () => {
    await sendEarly();
    await server.advance({ minutes: 5 });
    await send('Knee survey', kneeAnswers(2));

    const { scores } = await bodyOf(patient.get('/progress', { enrolmentId: patient.enrolmentId }));

    expect(scores[0].points).toMatchObject([{ timePoint: 'First days', mean: 80 }]);
  });

  it('exports the early response as stopped', async () => {
    await sendEarly();

    const { entry } = await fhirBundleOf(clinic.nurse, patient);

    expect(entry.map(({ resource }) => resource)).toContainEqual(
      expect.objectContaining({ resourceType: 'QuestionnaireResponse', status: 'stopped' })
    );
  });
});

describe('a daily check', () => {
  beforeEach(async () => {
    clinic = await openClinic(server);
    patient = await clinic.patient();
  });

  it('is closed by a response that was sent early', async () => {
    await send('Pain check', pain(9), { isUnfinished: true });

    expect(await askedTitles()).toEqual([]);
  });

  it('cannot have been answered after it was sent', async () => {
    await send('Pain check', pain(9), { answeredAt: '2027-03-05T15:00:00.000Z' });

    const [{ submittedAt }] = await clinic.nurse.responsesOf(patient);
    expect(submittedAt).toMatch(/^2027-03-01/);
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { firstWeek, pain, painCheck, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();

const checkIn = { ...painCheck, repeat: { every: 'day', lastDay: 90 } };
const threeDays = {
  id: randomUUID(),
  watch: { kind: 'unanswered', assessmentId: checkIn.id },
  operator: 'gte',
  threshold: 3,
  severity: 'medium',
  advice: '',
};

/** They join on Monday 1 March. */
async function watchedPatient({ assessment = checkIn, alertRules = [threeDays], ...options } = {}) {
  const pathway = { ...testPathway, taskTemplates: [], assessments: [assessment], alertRules };
  const clinic = await openClinic(server, { pathway });
  const patient = await clinic.patient(options);
  const counts = async () =>
    (await clinic.nurse.alertsOf(patient)).flatMap(({ breaches }) =>
      breaches.map(({ value }) => value)
    );
  return { clinic, patient, counts };
}

describe('a rule about 3 days unanswered', () => {
  it('no longer lets a patient who answers nothing for 48 days look healthy', async () => {
    const { clinic, patient } = await watchedPatient();

    await clinic.daysLater(48);

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([
      { state: 'open', subject: 'Pain check', breaches: [{ value: 48 }] },
    ]);
  });

  it('breaches as the third day ends, and then every third day', async () => {
    const { clinic, counts } = await watchedPatient();

    for (let day = 0; day < 7; day++) await clinic.daysLater(1);

    expect(await counts()).toEqual([6, 3]);
  });

  it('counts from the first turn after the last response', async () => {
    const { clinic, patient, counts } = await watchedPatient();
    await clinic.daysLater(2);
    await patient.answer('Pain check', pain(1));

    await clinic.daysLater(4);

    expect(await counts()).toEqual([3]);
  });

  it('leaves out the days before joining', async () => {
    const { clinic, counts } = await watchedPatient({ stageDay: 20 });

    await clinic.daysLater(3);

    expect(await counts()).toEqual([3]);
  });

  it('leaves out a pause, and keeps the days before it', async () => {
    const { clinic, patient, counts } = await watchedPatient();
    await clinic.daysLater(2);
    await clinic.nurse.pause(patient);
    await clinic.daysLater(5);
    await clinic.nurse.resume(patient);

    await clinic.daysLater(1);

    expect(await counts()).toEqual([3]);
  });

  it('keeps its count across a stage move', async () => {
    const { clinic, patient, counts } = await watchedPatient();
    await clinic.daysLater(2);
    await clinic.nurse.moveStage(patient, firstWeek.id);

    await clinic.daysLater(1);

    expect(await counts()).toEqual([3]);
  });

  it('counts no day that only an earlier start date would have asked on', async () => {
    const { clinic, patient, counts } = await watchedPatient({ stageDay: -20 });
    await clinic.daysLater(10);
    await clinic.nurse.changeStartDate(patient, '2027-03-01');

    await clinic.daysLater(3);

    expect(await counts()).toEqual([3]);
  });

  it('counts no day from before a publish brought the assessment forward', async () => {
    const { clinic, counts } = await watchedPatient({
      assessment: { ...checkIn, dueDayOffset: 30 },
    });
    await clinic.daysLater(10);
    await (await addAuthor(clinic)).editAndPublish({ assessments: [checkIn] });

    await clinic.daysLater(3);

    expect(await counts()).toEqual([3]);
  });

  it('counts a silence that is still going when the rule is published', async () => {
    const { clinic, counts } = await watchedPatient({ alertRules: [] });
    await clinic.daysLater(10);
    await (await addAuthor(clinic)).editAndPublish({ alertRules: [threeDays] });

    await clinic.daysLater(1);

    expect(await counts()).toEqual([11]);
  });

  it('raises nothing about an assessment that is no longer asked', async () => {
    const { clinic, counts } = await watchedPatient({ assessment: painCheck, alertRules: [] });
    await clinic.daysLater(20);
    await (await addAuthor(clinic)).editAndPublish({ alertRules: [threeDays] });

    await clinic.daysLater(1);

    expect(await counts()).toEqual([]);
  });
});

import { expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, painCheck, painRule, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();
const WORDS = 'You are in the green zone.';
const assessments = [{ ...painCheck, reassurance: WORDS }];

async function join(alertRules = [painRule]) {
  // With no tasks, no alert about adherence gets in the way.
  const pathway = { ...testPathway, taskTemplates: [], assessments, alertRules };
  const clinic = await openClinic(server, { pathway });
  return { clinic, patient: await clinic.patient() };
}

it('gives the words after answers that break no rule', async () => {
  const { patient } = await join();

  await patient.answer('Pain check', pain(2));

  expect((await patient.today()).allClear).toEqual({ words: WORDS });
});

it('does not carry the words over to the next day', async () => {
  const { clinic, patient } = await join();
  await patient.answer('Pain check', pain(2));

  await clinic.daysLater(1);

  expect((await patient.today()).allClear).toEqual({ words: null });
});

it('gives none while an earlier day’s alert is unresolved', async () => {
  const { clinic, patient } = await join();
  await patient.answer('Pain check', pain(9));
  await clinic.daysLater(1);

  await patient.answer('Pain check', pain(2));

  expect((await patient.today()).allClear).toBeNull();
});

it('gives none on the day on which an alert is resolved', async () => {
  const { clinic, patient } = await join();
  await patient.answer('Pain check', pain(9));
  await clinic.daysLater(1);
  const [alert] = await clinic.nurse.alertsOf(patient);
  await clinic.nurse.resolve(patient, alert);

  await patient.answer('Pain check', pain(2));

  expect((await patient.today()).allClear).toBeNull();
});

it('gives none after the first breach of a rule that alerts on the second', async () => {
  const { patient } = await join([{ ...painRule, inARow: 2 }]);

  await patient.answer('Pain check', pain(9));

  expect((await patient.today()).allClear).toBeNull();
});

it('tells a carer nothing', async () => {
  const { clinic, patient } = await join();
  const carer = await clinic.carer(patient);

  await patient.answer('Pain check', pain(2));

  expect((await carer.today()).allClear).toBeNull();
});

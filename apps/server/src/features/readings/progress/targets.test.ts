import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { summaryOf } from '#dev/people/exports';
import { PathwayAuthor } from '#dev/people/pathwayAuthor';
import { log, progressOf } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { fastHeartRule, pathwayWatching } from '#dev/testing/readingRules';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
const stepGoal = { id: randomUUID(), label: 'Step goal', field: 'steps', defaultValue: 3000 };
const dryWeight = { id: randomUUID(), label: 'Dry weight', field: 'weight', defaultValue: null };

async function joinedPatient() {
  const pathway = { ...pathwayWatching(fastHeartRule), targets: [stepGoal, dryWeight] };
  const clinic = await openClinic(server, { pathway });
  return { clinic, patient: await clinic.patient() };
}

it('names the kinds of reading that the patient’s plan uses', async () => {
  const { patient } = await joinedPatient();

  expect((await progressOf(patient)).typesInUse).toEqual(['steps', 'weight', 'heart_rate']);
});

it('gives a default target, and none that nobody has set', async () => {
  const { patient } = await joinedPatient();

  expect((await progressOf(patient)).targets).toEqual([
    { label: 'Step goal', field: 'steps', value: 3000, since: null },
  ]);
});

it('dates a target by the day on which staff set it', async () => {
  const { clinic, patient } = await joinedPatient();
  await clinic.daysLater(2);

  await clinic.nurse.decide(patient, { action: 'set_target', field: 'steps', value: 5000 });

  expect((await progressOf(patient)).targets).toMatchObject([{ value: 5000, since: '2027-03-03' }]);
});

it('dates a changed default by the day on which it was published', async () => {
  const { clinic, patient } = await joinedPatient();
  const author = new PathwayAuthor(await clinic.addStaff({ role: 'admin' }), clinic.pathwayId);
  await server.sql(`update pathway_versions set published_at = '2027-02-01'`);

  await author.editAndPublish({ targets: [{ ...stepGoal, defaultValue: 4000 }] });

  expect((await progressOf(patient)).targets).toMatchObject([{ value: 4000, since: '2027-03-01' }]);
});

it('says in the summary since when a target has applied', async () => {
  const { clinic, patient } = await joinedPatient();
  await log(patient, { type: 'steps', value: 3200 });
  await clinic.daysLater(2);
  await clinic.nurse.decide(patient, { action: 'set_target', field: 'steps', value: 5000 });

  const text = pagesOf(await summaryOf(clinic.nurse, patient)).join(' ');

  expect(text).toContain('Step goal: 5,000 steps, since Mar 3, 2027');
});

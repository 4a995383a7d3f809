import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { allAnswered, stoma, tailoredPathway } from '#dev/testing/tailoredPathway';

const server = serverForTests();

let clinic;

const enrol = async (fields) => clinic.nurse.post('/enrolments', await clinic.enrolRequest(fields));

beforeEach(async () => {
  clinic = await openClinic(server, { pathway: tailoredPathway });
});

it('says what the pathway asks on enrolling', async () => {
  const { body } = await clinic.nurse.get('/pathways');

  expect(body).toMatchObject([
    { options: [stoma], targets: [{ label: 'Dry weight' }], countsFromProcedure: true },
  ]);
});

it('stores the options and targets as the first changes', async () => {
  const patient = await clinic.invite(allAnswered);

  expect(await clinic.nurse.changesOf(patient)).toMatchObject([
    { answers: [{ label: 'Has a stoma', answer: false }] },
    { subject: 'Dry weight', decision: { value: 71 } },
  ]);
});

it('gives the tasks of an option from the first day', async () => {
  const patient = await clinic.patient({ options: { [stoma.id]: true } });

  expect((await patient.today()).tasks.map(({ title }) => title)).toContain('Change the bag');
});

it('stores no change if every option is unanswered', async () => {
  const patient = await clinic.invite({ options: { [stoma.id]: null } });

  expect(await clinic.nurse.changesOf(patient)).toEqual([]);
});

it('refuses an option that the pathway does not have', async () => {
  const { body } = await enrol({ options: { [randomUUID()]: true } });

  expect(body.fields).toMatchObject([{ path: 'options' }]);
});

it('enrols nobody with an impossible target', async () => {
  const { body } = await enrol({ targets: { weight: 710 } });

  expect(body.fields).toMatchObject([{ path: 'targets.weight' }]);
  expect(await clinic.nurse.dashboard()).toEqual([]);
});

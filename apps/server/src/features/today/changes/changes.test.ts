import { beforeEach, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { allAnswered, holdWaterTablet, stoma, tailoredPathway } from '#dev/testing/tailoredPathway';

const server = serverForTests();

let clinic, nurse, patient;

const answer = (has) => ({ action: 'answer_options', answers: { [stoma.id]: has } });
const subjectsFor = async (member) => (await member.today()).changes.map(({ subject }) => subject);

beforeEach(async () => {
  clinic = await openClinic(server, { pathway: tailoredPathway });
  nurse = clinic.nurse;
  patient = await clinic.patient(allAnswered);
});

it('does not show what was decided before the patient joined', async () => {
  expect(await subjectsFor(patient)).toEqual([]);
});

it('shows a change on Today', async () => {
  await nurse.decide(patient, holdWaterTablet);

  expect((await patient.today()).changes).toMatchObject([
    { revision: 3, date: '2027-03-01', decision: holdWaterTablet, subject: 'Water tablet' },
  ]);
});

it('keeps a change that was made after the one confirmed', async () => {
  await nurse.decide(patient, holdWaterTablet);
  await nurse.decide(patient, { action: 'set_target', field: 'weight', value: 70 });

  await patient.confirmChanges(3);

  expect(await subjectsFor(patient)).toEqual(['Dry weight']);
});

it('does not let a revision from the future confirm a later change', async () => {
  await patient.confirmChanges(99);

  await nurse.decide(patient, holdWaterTablet);

  expect(await subjectsFor(patient)).toEqual(['Water tablet']);
});

it('still shows a carer what the patient has confirmed', async () => {
  const carer = await clinic.carer(patient);
  await nurse.decide(patient, holdWaterTablet);

  await patient.confirmChanges(3);

  expect(await subjectsFor(carer)).toEqual(['Water tablet']);
});

it('does not show a carer a change from before they joined', async () => {
  await nurse.decide(patient, holdWaterTablet);

  expect(await subjectsFor(await clinic.carer(patient))).toEqual([]);
});

it('lists a carer’s confirmation, which does not count as the patient’s', async () => {
  const carer = await clinic.carer(patient, { canCompleteTasks: false });
  await nurse.decide(patient, holdWaterTablet);

  await carer.confirmChanges(3);

  expect((await nurse.changesOf(patient)).at(-1)).toMatchObject({
    madeByName: 'Nora Lindqvist',
    confirmations: [{ role: 'carer', name: carer.name }],
    isUnconfirmed: true,
  });
});

it('records one confirmation when it comes from two phones', async () => {
  await nurse.decide(patient, holdWaterTablet);

  await patient.confirmChanges(3);
  await patient.confirmChanges(3);

  expect((await nurse.changesOf(patient)).at(-1).confirmations).toMatchObject([
    { role: 'patient' },
  ]);
});

it('tells staff that the latest change is unconfirmed', async () => {
  await nurse.decide(patient, holdWaterTablet);

  expect((await nurse.detailOf(patient)).unconfirmedChangeAt).toMatch(/^2027-03-01/);
});

it('says what an option starts, and never which option it was', async () => {
  await nurse.decide(patient, answer(true));

  const { changes } = await patient.today();

  expect(changes).toMatchObject([{ starts: ['Change the bag'], stops: [] }]);
  expect(JSON.stringify(changes)).not.toMatch(new RegExp(`stoma|${stoma.id}`));
});

it('asks nobody to confirm an answer that starts and stops nothing', async () => {
  await nurse.decide(patient, answer(null));

  expect(await subjectsFor(patient)).toEqual([]);
  expect((await nurse.detailOf(patient)).unconfirmedChangeAt).toBeNull();
});

it('logs a confirmation as what it is', async () => {
  await nurse.decide(patient, holdWaterTablet);

  await patient.confirmChanges(3);

  expect(await server.sql('select deed from audit_log order by id desc limit 1')).toEqual([
    { deed: 'confirmedChanges' },
  ]);
});

import { beforeEach, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { allAnswered, tailoredPathway } from '#dev/testing/tailoredPathway';
import { gettingReady } from '#dev/testing/testPathway';

const server = serverForTests();

const TODAY = '2027-03-01';

let nurse, patient;

async function preview(startTime) {
  const path = `/enrolments/${patient.enrolmentId}/start-date/preview`;
  return (await nurse.get(path, { startDate: TODAY, startTime })).body;
}

// It is 10:00. The procedure is at 18:00, so the last drink is at 13:00.
beforeEach(async () => {
  const clinic = await openClinic(server, { pathway: tailoredPathway });
  nurse = clinic.nurse;
  patient = await clinic.patient(allAnswered);
});

it('moves a task with the procedure’s time', async () => {
  await nurse.changeStartDate(patient, TODAY, '19:30');

  const { dueAt } = await patient.task('Last drink');

  expect(new Date(dueAt)).toEqual(new Date('2027-03-01T14:30-05:00'));
});

it('asks for nothing again that is settled', async () => {
  await patient.complete('Last drink');

  await nurse.changeStartDate(patient, TODAY, '19:30');

  expect(await patient.task('Last drink')).toMatchObject({ state: 'done' });
});

it('keeps a hold', async () => {
  await nurse.moveStage(patient, gettingReady.id);

  await nurse.changeStartDate(patient, TODAY, '19:30');

  expect(await nurse.detailOf(patient)).toMatchObject({ isHeld: true, startTime: '19:30' });
});

it('records a new time as an event of its own', async () => {
  await nurse.changeStartDate(patient, TODAY, '19:30');

  expect((await nurse.historyOf(patient)).at(-1).event).toEqual({
    kind: 'start_time_changed',
    fromTime: '18:00',
    toTime: '19:30',
  });
});

it('records nothing when the same time is sent again', async () => {
  const before = await nurse.historyOf(patient);

  await nurse.changeStartDate(patient, TODAY, '18:00');

  expect(await nurse.historyOf(patient)).toEqual(before);
});

it('removes the time when it is left out', async () => {
  await nurse.changeStartDate(patient, '2027-03-08');

  expect((await patient.today()).startTime).toBeNull();
});

it('tells the patient', async () => {
  await nurse.changeStartDate(patient, TODAY, '19:30');

  expect(JSON.stringify(await server.messagesTo(patient.email))).toContain('has changed the plan');
});

it('previews what moves', async () => {
  expect(await preview('19:30')).toMatchObject({
    moves: [
      { title: 'Last drink', from: '2027-03-01T18:00:00.000Z', to: '2027-03-01T19:30:00.000Z' },
    ],
    leftInPast: [],
  });
});

it('previews what would be left in the past', async () => {
  expect(await preview('12:00')).toMatchObject({ moves: [], leftInPast: ['Last drink'] });
});

it('does not say that a settled task moves', async () => {
  await patient.complete('Last drink');

  expect(await preview('19:30')).toMatchObject({ moves: [] });
});

import { describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, painCheck, painQuestion, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();

async function withTask() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  return { clinic, patient, task: await patient.task('Ankle pumps') };
}

it('makes one response, alert and push of a record sent three times at once', async () => {
  const { clinic, patient } = await withTask();
  const record = await patient.responseRecord(await patient.assessment('Pain check'), pain(9));

  await Promise.all([patient.sync(record), patient.sync(record), patient.sync(record)]);

  expect(await clinic.nurse.responsesOf(patient)).toHaveLength(1);
  expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ breaches: [{ value: 9 }] }]);
  expect(await server.messagesTo(clinic.nurse.id)).toHaveLength(1);
});

it.each([
  ['is malformed', { state: 'finished' }],
  ['holds a NUL character', { note: 'a\0b' }],
  ['skips with no reason', { state: 'skipped' }],
  ['is for a day before the patient joined', { dueDate: '2027-02-27' }],
  ['is for a day that has not begun', { dueDate: '2027-03-02' }],
])('refuses a record that %s, and saves its neighbour', async (_fault, fields) => {
  const { patient, task } = await withTask();

  const results = await patient.sync(
    await patient.taskRecord(task, fields),
    await patient.taskRecord(task)
  );

  expect(results).toMatchObject([
    { status: 'refused', reason: expect.any(String) },
    { status: 'saved' },
  ]);
});

it('refuses a record for another patient as if they did not exist', async () => {
  const { clinic, patient, task } = await withTask();
  const stranger = await clinic.patient();

  expect(await stranger.sync(await patient.taskRecord(task))).toMatchObject([
    { code: 'not_found' },
  ]);
});

it('stores a response that leaves a scored question out, with no score', async () => {
  const { clinic, patient } = await withTask();

  await patient.answer('Pain check', {});

  expect(await clinic.nurse.responsesOf(patient)).toMatchObject([{ score: null }]);
});

it('raises the alert of a response with decimals where a whole number was asked for', async () => {
  const whole = { ...painQuestion, type: 'number', unit: '', min: 0, max: 20, isWhole: true };
  const assessments = [{ ...painCheck, questions: [whole] }];
  const clinic = await openClinic(server, { pathway: { ...testPathway, assessments } });
  const patient = await clinic.patient();

  await patient.answer('Pain check', pain(8.5));

  expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ breaches: [{ value: 8.5 }] }]);
});

describe('a tick made at 23:50 and synced at 00:20', () => {
  async function afterLateTick() {
    const { clinic, patient, task } = await withTask();
    const tick = await patient.taskRecord(task, { changedAt: '2027-03-01T23:50:00-05:00' });
    await server.travelTo('2027-03-02T00:20:00-05:00');
    await clinic.signNurseIn();
    await patient.sync(tick);
    return { clinic, patient };
  }

  it('is credited to its own day', async () => {
    const { clinic, patient } = await afterLateTick();

    const tasks = await clinic.nurse.tasksOf(patient);

    expect(tasks.filter(({ title }) => title === 'Ankle pumps')).toMatchObject([
      { dueDate: '2027-03-02', state: 'due' },
      { dueDate: '2027-03-01', state: 'done' },
    ]);
  });

  it('counts towards adherence in place of the miss', async () => {
    const { patient } = await afterLateTick();

    expect((await patient.today()).adherencePct).toBe(50);
  });
});

describe('the latest change', () => {
  it('wins even when it arrives first', async () => {
    const { patient, task } = await withTask();
    await patient.sync(
      await patient.taskRecord(task, { state: 'due', changedAt: '2027-03-01T14:00:00Z' })
    );

    await patient.sync(
      await patient.taskRecord(task, { state: 'done', changedAt: '2027-03-01T13:00:00Z' })
    );

    expect((await patient.task('Ankle pumps')).state).toBe('due');
  });

  it('is dated by the server’s clock when the phone’s is a year slow', async () => {
    const { patient, task } = await withTask();
    const anHourAgo = await patient.taskRecord(task, { changedAt: '2026-03-01T14:00:00Z' });

    await patient.post('/sync', { sentAt: '2026-03-01T15:00:00Z', records: [anHourAgo] });

    expect((await patient.task('Ankle pumps')).completedAt).toMatch(/^2027-03-01T14:00/);
  });

  it('wins although the phone’s clock was put forward after the change before it was sent', async () => {
    const { patient, task } = await withTask();
    await patient.sync(await patient.taskRecord(task, { changedAt: '2027-03-01T14:00:00Z' }));
    const undo = await patient.taskRecord(task, {
      state: 'due',
      changedAt: '2027-03-01T14:05:00Z',
    });

    await patient.post('/sync', { sentAt: '2027-03-01T16:00:00Z', records: [undo] });

    expect((await patient.task('Ankle pumps')).state).toBe('due');
  });

  it('never counts as later than its arrival', async () => {
    const { patient, task } = await withTask();
    await patient.sync(await patient.taskRecord(task, { changedAt: '2030-01-01T00:00:00Z' }));

    await patient.skip('Ankle pumps');

    expect((await patient.task('Ankle pumps')).state).toBe('skipped');
  });
});

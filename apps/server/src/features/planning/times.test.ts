import { describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor, oneTaskPathway } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { taskTemplate } from '#dev/testing/testPathway';

const server = serverForTests();

const timesAt = (...times) => times.map((at, slot) => ({ slot, at }));
const tablets = taskTemplate('Tablets', { kind: 'medicine', times: timesAt('08:00', '16:00') });

// Every test begins at 10:00 on 1 March, in New York.
const onSecond = (time) => `2027-03-02T${time}:00-05:00`;
const iso = (instant) => new Date(instant).toISOString();
const dosesIn = ({ tasks }) => tasks.map(({ slot, dueAt, state }) => [slot, iso(dueAt), state]);

async function patientOn(template) {
  const pathway = { ...oneTaskPathway, taskTemplates: [template] };
  const clinic = await openClinic(server, { pathway });
  return { clinic, patient: await clinic.patient() };
}

async function patientOnSecondDayAt(time) {
  const { clinic, patient } = await patientOn(tablets);
  await server.travelTo(onSecond(time));
  await clinic.signNurseIn();
  return { clinic, patient };
}

function retime(clinic, patient, times) {
  const span = { from: '2027-03-02', until: null };
  return clinic.nurse.decide(patient, {
    action: 'amend_task',
    templateId: tablets.id,
    times,
    ...span,
  });
}

async function publish(clinic, fields) {
  const author = await addAuthor(clinic);
  await author.editAndPublish({ taskTemplates: [{ ...tablets, ...fields }] });
}

describe('a task with times', () => {
  it('has an instance for each, in the provider’s zone', async () => {
    const { patient } = await patientOnSecondDayAt('07:00');

    expect(dosesIn(await patient.today())).toEqual([
      [0, '2027-03-02T13:00:00.000Z', 'due'],
      [1, '2027-03-02T21:00:00.000Z', 'due'],
    ]);
  });

  it('is ticked one time at a time', async () => {
    const { patient } = await patientOnSecondDayAt('16:05');
    const [, afternoon] = (await patient.today()).tasks;

    await patient.sync(await patient.taskRecord(afternoon));

    expect((await patient.today()).tasks.map(({ state }) => state)).toEqual(['due', 'done']);
  });

  it('takes a tick with no slot for slot 0', async () => {
    const { patient } = await patientOnSecondDayAt('08:05');
    const tick = await patient.taskRecord(await patient.task('Tablets'));

    await patient.sync({ ...tick, slot: undefined, revision: undefined });

    expect((await patient.today()).tasks.map(({ state }) => state)).toEqual(['done', 'due']);
  });

  it('counts each time towards adherence', async () => {
    const { clinic, patient } = await patientOnSecondDayAt('08:05');

    await patient.complete('Tablets');

    // The first day's 16:00 was missed.
    expect((await clinic.nurse.detailOf(patient)).adherencePct).toBe(50);
  });

  it('leaves out a time that had passed when the patient joined', async () => {
    const { patient } = await patientOn(tablets);

    expect(dosesIn(await patient.today())).toEqual([[1, '2027-03-01T21:00:00.000Z', 'due']]);
  });

  it('refuses a slot that the task never had', async () => {
    const { clinic, patient } = await patientOnSecondDayAt('08:05');
    await publish(clinic, { instructions: 'With food.' });

    const tick = await patient.taskRecord(await patient.task('Tablets'), { slot: 7 });

    expect(await patient.sync(tick)).toMatchObject([{ code: 'task_not_in_plan' }]);
  });

  it('keeps a time that has passed through an unrelated change', async () => {
    const { clinic, patient } = await patientOnSecondDayAt('09:00');

    await publish(clinic, { instructions: 'With food.' });

    expect((await patient.today()).tasks).toHaveLength(2);
  });
});

describe('new times for one patient', () => {
  it('move a dose that is ahead, and leave one that is ticked', async () => {
    const { clinic, patient } = await patientOnSecondDayAt('15:00');
    await patient.complete('Tablets');

    await retime(clinic, patient, timesAt('09:00', '17:50'));

    expect(dosesIn(await patient.today())).toEqual([
      [0, iso(onSecond('08:00')), 'done'],
      [1, iso(onSecond('17:50')), 'due'],
    ]);
  });

  it('do not issue a dose that they move into the past', async () => {
    const { clinic, patient } = await patientOnSecondDayAt('15:00');

    await retime(clinic, patient, timesAt('08:00', '14:00'));

    expect((await patient.today()).tasks.map(({ slot }) => slot)).toEqual([0]);
  });

  it('apply to a dose whose tick is undone', async () => {
    const { clinic, patient } = await patientOnSecondDayAt('07:30');
    await patient.complete('Tablets');
    await retime(clinic, patient, timesAt('09:00', '16:00'));

    await patient.undo('Tablets');

    expect(dosesIn(await patient.today())[0]).toEqual([0, iso(onSecond('09:00')), 'due']);
  });
});

describe('newly published times of a medicine', () => {
  const onceADay = { times: [{ slot: 2, at: '12:00' }], instructions: 'Take two.' };

  it('begin at once if no dose was ticked today', async () => {
    const { clinic, patient } = await patientOnSecondDayAt('07:00');

    await publish(clinic, onceADay);

    expect(dosesIn(await patient.today())).toEqual([[2, iso(onSecond('12:00')), 'due']]);
  });

  it('wait, with their instructions, if one was', async () => {
    const { clinic, patient } = await patientOnSecondDayAt('08:05');
    await patient.complete('Tablets');

    await publish(clinic, onceADay);

    expect((await patient.today()).tasks).toMatchObject([
      { slot: 0, state: 'done' },
      { slot: 1, state: 'due', instructions: 'Take your time.' },
    ]);
  });

  it('begin tomorrow', async () => {
    const { clinic, patient } = await patientOnSecondDayAt('08:05');
    await patient.complete('Tablets');

    await publish(clinic, onceADay);

    const [tomorrow] = (await patient.plan()).days;
    expect(tomorrow.tasks).toMatchObject([{ slot: 2, instructions: 'Take two.' }]);
  });

  it('wait if a dose that was taken with no signal arrives after them', async () => {
    const { clinic, patient } = await patientOnSecondDayAt('08:05');
    const tick = await patient.taskRecord(await patient.task('Tablets'));
    await publish(clinic, onceADay);
    await patient.today();

    await patient.sync(tick);

    expect((await patient.today()).tasks.map(({ slot }) => slot)).toEqual([0, 1]);
  });
});

describe.each([
  ['forward', '2027-03-13', ['06:30', '07:30', '12:00'], '2027-03-14'],
  ['back', '2027-11-06', ['05:30', '07:30', '13:00'], '2027-11-07'],
])('on the day that the clocks go %s', (_way, dayBefore, utcTimes, day) => {
  const drops = taskTemplate('Drops', { times: timesAt('01:30', '02:30', '08:00') });
  const expected = utcTimes.map((time, slot) => [slot, `${day}T${time}:00.000Z`, 'due']);

  it('each time is issued once', async () => {
    await server.travelTo(`${dayBefore}T15:00:00Z`);
    const { patient } = await patientOn(drops);

    await server.travelTo(`${day}T15:00:00Z`);

    expect(dosesIn(await patient.today())).toEqual(expected);
  });

  it('a phone with no signal holds the same times', async () => {
    await server.travelTo(`${dayBefore}T15:00:00Z`);
    const { patient } = await patientOn(drops);

    expect(dosesIn((await patient.plan()).days[0])).toEqual(expected);
  });
});

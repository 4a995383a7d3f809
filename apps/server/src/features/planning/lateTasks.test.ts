import { describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor, ice, oneTaskPathway, pumps, storedTasks } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { gettingStronger } from '#dev/testing/testPathway';
import { titlesOf } from '#dev/testing/titles';

const server = serverForTests();

// Every test begins at 10:00 on 1 March, in New York.
const travelTo = (time) => server.travelTo(`2027-03-01T${time}:00-05:00`);

async function firstDayOnceOver() {
  await server.advance({ days: 1 });
  const tasks = await storedTasks(server);
  return tasks
    .filter(({ date }) => date === '2027-03-01')
    .map(({ title, state }) => [title, state]);
}

async function patientWhoJoinsAt(time, options = {}) {
  await travelTo(time);
  const clinic = await openClinic(server);
  return { clinic, patient: await clinic.patient(options) };
}

const BOTH_MISSED = [
  ['Ankle pumps', 'missed'],
  ['Take your medicine', 'missed'],
];

it('counts the misses of a patient who joins just before midday', async () => {
  await patientWhoJoinsAt('11:55');

  expect(await firstDayOnceOver()).toEqual(BOTH_MISSED);
});

describe('a patient who joins after midday', () => {
  it('keeps what they did that day, and misses nothing', async () => {
    const { patient } = await patientWhoJoinsAt('12:05');

    await patient.complete('Ankle pumps');

    expect(await firstDayOnceOver()).toEqual([['Ankle pumps', 'done']]);
  });

  it('misses nothing by an undo that arrives the next day', async () => {
    const { patient } = await patientWhoJoinsAt('16:40');
    await patient.complete('Ankle pumps');
    const undo = await patient.taskRecord(await patient.task('Ankle pumps'), { state: 'due' });
    await server.advance({ days: 1 });

    await patient.sync(undo);

    expect(await firstDayOnceOver()).toEqual([]);
  });

  it('is given an unfinished one-off task again the next day', async () => {
    const { patient } = await patientWhoJoinsAt('16:40', { stageDay: -2 });

    await server.advance({ days: 1 });

    expect(titlesOf((await patient.today()).tasks)).toEqual(['Pack your bag']);
  });

  it('has an unfinished one-off task named to staff, if no day is left for it', async () => {
    const { clinic, patient } = await patientWhoJoinsAt('16:40', { stageDay: 0 });

    await clinic.daysLater(1);

    expect(titlesOf((await clinic.nurse.detailOf(patient)).passedOverTasks)).toEqual([
      'Pack your bag',
    ]);
  });
});

describe('a plan that is resumed on the day of its pause', () => {
  async function pauseBetween(start, end) {
    const { clinic, patient } = await patientWhoJoinsAt('10:30');
    await travelTo(start);
    await clinic.nurse.pause(patient);
    await travelTo(end);
    await clinic.nurse.resume(patient);
  }

  it.each(['11:00', '12:05'])('misses nothing after a pause from %s to 21:00', async (start) => {
    await pauseBetween(start, '21:00');

    expect(await firstDayOnceOver()).toEqual([]);
  });

  it('misses its tasks as usual if the pause ended before midday', async () => {
    await pauseBetween('11:00', '11:30');

    expect(await firstDayOnceOver()).toEqual(BOTH_MISSED);
  });
});

it('after a move in the afternoon, misses only the task that was there all day', async () => {
  const { clinic, patient } = await patientWhoJoinsAt('10:30');
  await travelTo('16:40');

  await clinic.nurse.moveStage(patient, gettingStronger.id);

  expect(await firstDayOnceOver()).toEqual([['Take your medicine', 'missed']]);
});

it('after a publication in the afternoon, misses only the task that was there all day', async () => {
  const clinic = await openClinic(server, { pathway: oneTaskPathway });
  await clinic.patient();
  await travelTo('16:40');

  await (await addAuthor(clinic)).editAndPublish({ taskTemplates: [pumps, ice] });
  await storedTasks(server);

  expect(await firstDayOnceOver()).toEqual([['Ankle pumps', 'missed']]);
});

import { describe, expect, it } from 'vitest';
import { redeem } from '#dev/people/invitee';
import { libraryOf } from '#dev/people/reading';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { contentItem, taskTemplate, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();

const oneDailyTask = { ...testPathway, taskTemplates: [taskTemplate('Ankle pumps')] };
const storedTasks = () =>
  server.sql('select due_date as date, state from task_instances order by due_date');

describe('the midnight job', () => {
  it('marks yesterday’s due task missed, and issues today’s', async () => {
    await (await openClinic(server, { pathway: oneDailyTask })).patient();

    await server.travelTo('2027-03-02T00:00:30-05:00');

    expect(await storedTasks()).toEqual([
      { date: '2027-03-01', state: 'missed' },
      { date: '2027-03-02', state: 'due' },
    ]);
  });

  it('catches up on every day of an outage', async () => {
    await (await openClinic(server, { pathway: oneDailyTask })).patient();

    await server.advance({ days: 3 });

    expect((await storedTasks()).map((task) => task.state)).toEqual([
      'missed',
      'missed',
      'missed',
      'due',
    ]);
  });

  it('does not end a day early when the clocks go back', async () => {
    await server.setClock('2026-10-31T16:00:00Z');
    const patient = await (await openClinic(server, { pathway: oneDailyTask })).patient();
    await patient.complete('Ankle pumps');

    await server.travelTo('2026-11-01T04:00:00Z');
    await server.travelTo('2026-11-02T04:00:00Z');

    expect(await patient.today()).toMatchObject({
      date: '2026-11-01',
      adherencePct: 100,
      tasks: [{ state: 'due' }],
    });
  });
});

it('begins the new day for a patient who asks before the job has run', async () => {
  const patient = await (await openClinic(server, { pathway: oneDailyTask })).patient();

  await server.setClock('2027-03-02T00:00:05-05:00');

  expect((await patient.today()).tasks).toMatchObject([{ dueDate: '2027-03-02' }]);
});

describe('when it is 5 March in Tokyo and in UTC, and still 4 March in New York', () => {
  async function traveller() {
    await server.setClock('2026-03-05T03:30:00Z');
    const contentItems = [3, 4].map((day) => contentItem(`Day ${day}`, { releaseDayOffset: day }));
    const clinic = await openClinic(server, { pathway: { ...oneDailyTask, contentItems } });
    return clinic.patient({ startDate: '2026-03-02' });
  }

  it('gives the provider’s stage day and its tasks', async () => {
    const patient = await traveller();

    expect(await patient.today()).toMatchObject({
      stageDay: 3,
      tasks: [{ dueDate: '2026-03-04' }],
    });
  });

  it('keeps the next day’s content hidden', async () => {
    expect(await libraryOf(await traveller())).toMatchObject([{ title: 'Day 3' }]);
  });
});

it('counts nothing as missed before the patient joins', async () => {
  const invitation = await (await openClinic(server, { pathway: oneDailyTask })).invite();
  await server.setClock('2027-03-04T15:00:00Z');

  await redeem(server.url, invitation);

  expect(await storedTasks()).toEqual([{ date: '2027-03-04', state: 'due' }]);
});

it('issues a one-off task on one day only', async () => {
  const patient = await (await openClinic(server)).patient({ stageDay: -2 });

  await server.advance({ days: 1 });

  expect((await patient.today()).tasks).toEqual([]);
});

it('shows staff a one-off task that a late join passed over', async () => {
  const clinic = await openClinic(server);

  const patient = await clinic.patient({ stageDay: 2 });

  expect((await clinic.nurse.detailOf(patient)).passedOverTasks).toMatchObject([
    { title: 'Pack your bag' },
  ]);
});

describe('the plan for the days ahead', () => {
  it('holds the 7 days after today', async () => {
    const patient = await (await openClinic(server)).patient();

    expect((await patient.plan()).days.map((day) => day.stageDay)).toEqual([2, 3, 4, 5, 6, 7, 8]);
  });

  it('is what Today turns out to be', async () => {
    const patient = await (await openClinic(server)).patient({ stageDay: 7 });
    const [tomorrow] = (await patient.plan()).days;

    await server.advance({ days: 1 });

    expect(await patient.today()).toMatchObject(tomorrow);
  });
});

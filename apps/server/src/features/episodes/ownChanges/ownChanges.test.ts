import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { planOf } from '#dev/people/tailoring';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import {
  extraTablet,
  tabletChange,
  tabletPathway,
  timesAt,
  TODAY,
  waterTablet,
} from '#dev/testing/tailoring';
import { gettingStronger, taskTemplate, testPathway } from '#dev/testing/testPathway';
import { titlesOf } from '#dev/testing/titles';

const server = serverForTests();

async function onTablets(pathway = tabletPathway) {
  const clinic = await openClinic(server, { pathway });
  const patient = await clinic.patient();
  const decide = (decision) => clinic.nurse.decide(patient, decision);
  const send = (request) =>
    clinic.nurse.post(`/enrolments/${patient.enrolmentId}/plan/changes`, request);
  const undoLatest = async () =>
    decide({ action: 'undo', changeId: (await clinic.nurse.changesOf(patient)).at(-1).id });
  const tasksToday = async () => (await patient.today()).tasks;
  const datesOf = async (title) =>
    [await patient.today(), ...(await patient.plan()).days]
      .filter(({ tasks }) => titlesOf(tasks).includes(title))
      .map(({ date }) => date.slice(-2))
      .filter((day, index, days) => days.indexOf(day) === index);
  return { clinic, patient, decide, send, undoLatest, tasksToday, datesOf };
}

describe('a change to one patient’s tasks', () => {
  it('adds three days of another medicine', async () => {
    const { decide, datesOf } = await onTablets();

    await decide(extraTablet());

    expect(await datesOf('Extra tablet')).toEqual(['01', '02', '03']);
  });

  it('leaves other patients alone', async () => {
    const { clinic, decide } = await onTablets();
    const other = await clinic.patient();

    await decide(tabletChange('stop_task'));

    expect((await other.today()).tasks).toHaveLength(2);
  });

  it('holds a task between two dates', async () => {
    const { decide, datesOf } = await onTablets();

    await decide(tabletChange('stop_task', { from: '2027-03-02', until: '2027-03-06' }));

    expect(await datesOf('Water tablet')).toEqual(['01', '07', '08']);
  });

  it('counts no held day as missed', async () => {
    const { clinic, patient, decide } = await onTablets();
    await decide(tabletChange('stop_task', { until: '2027-03-02' }));

    await clinic.daysLater(2);

    expect(await clinic.nurse.tasksOf(patient)).toMatchObject([{ state: 'due' }, { state: 'due' }]);
  });

  it('returns to the usual dose after the last date of a change', async () => {
    const { clinic, decide, tasksToday } = await onTablets();
    await decide(tabletChange('amend_task', { instructions: 'Two tablets.', until: TODAY }));

    await clinic.daysLater(1);

    expect((await tasksToday())[0].instructions).toBe('One tablet.');
  });

  it('gives a task a new first and last day', async () => {
    const { decide, datesOf } = await onTablets();

    await decide(tabletChange('redate_task', { from: '2027-03-03', until: '2027-03-04' }));

    expect(await datesOf('Water tablet')).toEqual(['03', '04']);
  });

  it('can be taken back', async () => {
    const { decide, undoLatest, tasksToday } = await onTablets();
    await decide(tabletChange('stop_task'));

    await undoLatest();

    expect(await tasksToday()).toHaveLength(2);
  });

  it('applies once an invited patient joins', async () => {
    const clinic = await openClinic(server, { pathway: tabletPathway });
    const invitation = await clinic.invite();

    await clinic.nurse.decide(invitation, extraTablet());

    expect(titlesOf((await planOf(clinic.nurse, invitation)).tasks)).toContain('Extra tablet');
  });
});

describe('a request for a change', () => {
  it('makes one change when it is sent again after a lost reply', async () => {
    const { clinic, patient, send } = await onTablets();
    const request = { clientId: randomUUID(), seenRevision: 0, decision: extraTablet() };
    await send(request);

    const reply = await send(request);

    expect([reply.status, (await planOf(clinic.nurse, patient)).revision]).toEqual([204, 1]);
  });

  it('is refused after a change that the nurse has not seen', async () => {
    const { decide, send } = await onTablets();
    await decide(tabletChange('stop_task'));

    const reply = await send({ seenRevision: 0, decision: extraTablet() });

    expect(reply.body.code).toBe('plan_changed_meanwhile');
  });

  it('is refused after discharge', async () => {
    const { clinic, patient, decide } = await onTablets();
    await clinic.nurse.discharge(patient);

    expect((await decide(extraTablet())).body.code).toBe('episode_ended');
  });

  it.each([
    ['a first day in the past', extraTablet({ from: '2027-02-28' }), 'from'],
    ['a last day before the first', extraTablet({ from: '2027-03-04' }), 'until'],
    ['an unknown task', tabletChange('stop_task', { templateId: randomUUID() }), 'templateId'],
    ['a time twice', tabletChange('amend_task', { times: timesAt('12:00', '12:00') }), 'times'],
    ['a change of nothing', tabletChange('amend_task'), 'instructions'],
  ])('names the field at fault in %s', async (_fault, decision, path) => {
    const { decide } = await onTablets();

    expect((await decide(decision)).body.fields).toMatchObject([{ path }]);
  });

  it('cannot give a new task the id of one of the pathway’s', async () => {
    const { send } = await onTablets();

    const reply = await send({ clientId: waterTablet.id, decision: extraTablet() });

    expect(reply.body.fields).toMatchObject([{ path: 'clientId' }]);
  });
});

describe('a patient’s own changes', () => {
  const standingTasks = [
    { title: 'Water tablet', instructions: 'Two tablets.' },
    { title: 'Water tablet', instructions: 'Two tablets.' },
    { title: 'Extra tablet' },
  ];

  async function tailored() {
    const ward = await onTablets();
    await ward.decide(tabletChange('amend_task', { instructions: 'Two tablets.' }));
    await ward.decide(extraTablet());
    return ward;
  }

  it('survive a stage move', async () => {
    const { clinic, patient, tasksToday } = await tailored();

    await clinic.nurse.moveStage(patient, gettingStronger.id);

    expect(await tasksToday()).toMatchObject(standingTasks);
  });

  it('survive a pause', async () => {
    const { clinic, patient, tasksToday } = await tailored();
    await clinic.nurse.pause(patient);
    await clinic.daysLater(1);

    await clinic.nurse.resume(patient);

    expect(await tasksToday()).toMatchObject(standingTasks);
  });

  it('survive a new start date', async () => {
    const { clinic, patient, tasksToday } = await tailored();

    await clinic.nurse.changeStartDate(patient, '2027-02-20');

    expect(await tasksToday()).toMatchObject(standingTasks);
  });

  it('keep their calendar dates when the start date moves', async () => {
    const { clinic, patient, datesOf } = await tailored();

    await clinic.nurse.changeStartDate(patient, '2027-03-05');

    expect(await datesOf('Extra tablet')).toEqual(['01', '02', '03']);
  });

  it('do not ask again for a one-off that is done when the start date moves', async () => {
    const { clinic, patient, decide, datesOf } = await onTablets();
    await decide(extraTablet({ frequency: 'once', until: '2027-03-07' }));
    await patient.complete('Extra tablet');

    await clinic.nurse.changeStartDate(patient, '2027-03-05');

    expect(await datesOf('Extra tablet')).toEqual(['01']);
  });
});

describe('the record', () => {
  it('keeps the dose that was taken before a change', async () => {
    const { patient, decide, tasksToday } = await onTablets();
    await patient.complete('Water tablet');

    await decide(tabletChange('amend_task', { instructions: 'Two tablets.' }));

    expect(await tasksToday()).toMatchObject([
      { state: 'done', instructions: 'One tablet.' },
      { state: 'due', instructions: 'Two tablets.' },
    ]);
  });

  it('keeps yesterday’s wording when a change is taken back', async () => {
    const { clinic, patient, decide, undoLatest } = await onTablets();
    await decide(tabletChange('amend_task', { instructions: 'Two tablets.' }));
    await clinic.daysLater(1);

    await undoLatest();

    expect((await clinic.nurse.tasksOf(patient)).map((task) => task.instructions)).toEqual([
      'One tablet.',
      'One tablet.',
      'Two tablets.',
      'Two tablets.',
    ]);
  });

  it('keeps a task of the patient’s own that was done and then taken back', async () => {
    const { patient, decide, undoLatest } = await onTablets();
    await decide(extraTablet());
    await patient.complete('Extra tablet');

    await undoLatest();

    expect(await patient.task('Extra tablet')).toMatchObject({ state: 'done' });
  });

  it('keeps the dose that a phone with no signal showed', async () => {
    const { patient, decide } = await onTablets();
    const shown = await patient.task('Water tablet');
    await decide(tabletChange('amend_task', { instructions: 'Two tablets.' }));

    await patient.sync(await patient.taskRecord(shown));

    expect(await patient.task('Water tablet')).toMatchObject({
      state: 'done',
      instructions: 'One tablet.',
    });
  });

  it('keeps a tick that a phone with no signal made days after a stop', async () => {
    const { clinic, patient, decide } = await onTablets();
    const { days } = await patient.plan();
    const [shown] = days.find(({ date }) => date === '2027-03-03').tasks;
    await decide(tabletChange('stop_task'));
    await clinic.daysLater(2);

    await patient.sync(await patient.taskRecord(shown));

    expect(await clinic.nurse.tasksOf(patient)).toMatchObject([
      { dueDate: '2027-03-03', state: 'done' },
    ]);
  });
});

describe('the plan that staff read', () => {
  const standings = ({ tasks }) => tasks.map(({ title, standing }) => [title, standing]);

  it('puts running tasks first', async () => {
    const { clinic, patient } = await onTablets(testPathway);

    expect(standings(await planOf(clinic.nurse, patient))).toEqual([
      ['Ankle pumps', 'running'],
      ['Take your medicine', 'running'],
      ['Walk outside', 'coming'],
      ['Pack your bag', 'finished'],
    ]);
  });

  it('dates the tasks of a held stage from the move', async () => {
    const { clinic, patient } = await onTablets(testPathway);
    await clinic.nurse.moveStage(patient, gettingStronger.id);

    expect((await planOf(clinic.nurse, patient)).tasks).toMatchObject([
      { title: 'Take your medicine', firstDate: TODAY, lastDate: '2027-03-10' },
      { title: 'Walk outside', firstDate: TODAY, lastDate: '2027-03-14' },
      { standing: 'other_stage', firstDate: null },
      { standing: 'other_stage', firstDate: null },
    ]);
  });

  it.each([
    ['stopped', null],
    ['on_hold', '2027-03-04'],
  ])('calls a task %s where its stop ends on %s', async (standing, until) => {
    const { clinic, patient, decide } = await onTablets();

    await decide(tabletChange('stop_task', { until }));

    expect((await planOf(clinic.nurse, patient)).tasks).toMatchObject([
      { standing, changes: [{ decision: { action: 'stop_task', until } }] },
    ]);
  });

  it('leaves out a change that is over', async () => {
    const { clinic, patient, decide } = await onTablets();
    await decide(tabletChange('stop_task', { until: TODAY }));

    await clinic.daysLater(1);

    expect((await planOf(clinic.nurse, patient)).tasks[0].changes).toEqual([]);
  });

  it('calls a one-off task finished the day after it was done', async () => {
    const taskTemplates = [taskTemplate('Book a ride', { frequency: 'once' })];
    const { clinic, patient } = await onTablets({ ...tabletPathway, taskTemplates });
    await patient.complete('Book a ride');

    await clinic.daysLater(1);

    expect(standings(await planOf(clinic.nurse, patient))).toEqual([['Book a ride', 'finished']]);
  });

  it('cannot be changed after discharge', async () => {
    const { clinic, patient } = await onTablets();

    await clinic.nurse.discharge(patient);

    expect((await planOf(clinic.nurse, patient)).canChange).toBe(false);
  });
});

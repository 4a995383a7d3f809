import { daysAhead } from '@mendalong/shared/rules/daysAhead';
import { beforeEach, describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { aspirinAt, march, pathwayOf, timesAt } from '#dev/testing/doses';
import { addAuthor } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
const aspirin = aspirinAt('08:00', '20:00');

let clinic, patient, heldDays;
beforeEach(async () => {
  clinic = await openClinic(server, { pathway: pathwayOf(aspirin) });
  patient = await clinic.patient();
  heldDays = (await patient.plan()).days;
});

const publish = async (fields) =>
  (await addAuthor(clinic)).editAndPublish({ taskTemplates: [{ ...aspirin, ...fields }] });

function decide(action, fields) {
  const change = { action, templateId: aspirin.id, from: '2027-03-02', until: null };
  return clinic.nurse.decide(patient, { ...change, ...fields });
}

describe('Tuesday’s 08:00 dose, ticked on a phone that missed Monday’s change,', () => {
  async function tickAsHeld(fields) {
    await server.travelTo(march(2, '08:05'));
    await patient.sync(await patient.taskRecord(heldDays[0].tasks[0], fields));
  }

  async function dosesToday() {
    const { tasks } = await patient.today();
    return tasks.map((task) => [task.state, new Date(task.dueAt).toISOString(), task.instructions]);
  }

  it('keeps the dose that was shown, and not the one published since', async () => {
    await publish({ instructions: 'Two tablets.' });

    await tickAsHeld();

    expect(await dosesToday()).toEqual([
      ['done', march(2, '08:00'), 'One tablet.'],
      ['due', march(2, '20:00'), 'Two tablets.'],
    ]);
  });

  it('keeps the dose that release 0.1.0 showed', async () => {
    await publish({ instructions: 'Two tablets.' });

    await tickAsHeld({ revision: undefined, slot: undefined });

    expect((await dosesToday())[0]).toEqual(['done', march(2, '08:00'), 'One tablet.']);
  });

  it('keeps the time that was shown, and not the one that staff gave since', async () => {
    await decide('amend_task', { times: timesAt('11:00', '20:00') });

    await tickAsHeld();

    expect((await dosesToday())[0]).toEqual(['done', march(2, '08:00'), 'One tablet.']);
  });

  it('holds back a published move to one double dose until Wednesday', async () => {
    await publish({ instructions: 'Two tablets.', times: [{ slot: 1, at: '09:00' }] });

    await tickAsHeld();

    expect(await dosesToday()).toEqual([
      ['done', march(2, '08:00'), 'One tablet.'],
      ['due', march(2, '20:00'), 'One tablet.'],
    ]);
  });

  it('takes the new dose once it is undone', async () => {
    await decide('amend_task', { instructions: 'Half a tablet.' });
    await tickAsHeld();

    await patient.undo('Aspirin');

    expect((await dosesToday())[0]).toEqual(['due', march(2, '08:00'), 'Half a tablet.']);
  });
});

describe('days that a phone holds from before its Today', () => {
  const shownDays = async (days = heldDays) => daysAhead(await patient.today(), days);
  const datesToCallOn = (days) =>
    days.filter(({ tasks }) => tasks.some((task) => task.needsCall)).map(({ date }) => date);

  it('ask for a call on the days for which a medicine has been held', async () => {
    await decide('stop_task', { from: '2027-03-03', until: '2027-03-04' });

    expect(datesToCallOn(await shownDays())).toEqual(['2027-03-03', '2027-03-04']);
  });

  it('ask for a call in place of a dose that has been changed', async () => {
    await decide('amend_task', { instructions: 'Half a tablet.', from: '2027-03-08' });

    expect(datesToCallOn(await shownDays())).toEqual(['2027-03-08']);
  });

  it('ask for none once they have been fetched again', async () => {
    await decide('amend_task', { instructions: 'Half a tablet.' });

    expect(datesToCallOn(await shownDays((await patient.plan()).days))).toEqual([]);
  });

  it('offer nothing during a pause', async () => {
    await clinic.nurse.pause(patient);

    expect((await shownDays()).flatMap(({ tasks }) => tasks)).toEqual([]);
  });
});

it('tells a phone how long before the procedure a dose is', async () => {
  const offsets = [{ slot: 0, minutes: -300 }];

  await publish({ frequency: 'once', times: undefined, offsets, dayFrom: 0, dayTo: 1 });

  expect(await patient.task('Aspirin')).toMatchObject({ minutesFromProcedure: -300 });
});

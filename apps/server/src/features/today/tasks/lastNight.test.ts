import { beforeEach, describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { aspirinAt, march, pathwayOf, timesAt } from '#dev/testing/doses';
import { addAuthor } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
const aspirin = aspirinAt('11:00', '16:59', '23:30');

let clinic;
let patient;
beforeEach(async () => {
  clinic = await openClinic(server, { pathway: pathwayOf(aspirin) });
  patient = await clinic.patient();
});

async function travelTo(instant) {
  await server.travelTo(instant);
  await clinic.signNurseIn();
}

const lastNight = async (member = patient) => (await member.today()).lastNight;
const instantOf = (text) => new Date(text).toISOString();
const stopFrom = (from) => ({ action: 'stop_task', templateId: aspirin.id, from, until: null });

describe('on Tuesday at 00:20', () => {
  beforeEach(() => travelTo(march(2, '00:20')));

  it('sends Monday’s times from 17:00 on, as missed', async () => {
    expect(await lastNight()).toMatchObject([{ dueDate: '2027-03-01', slot: 2, state: 'missed' }]);
  });

  it('counts a tick as Monday’s dose, taken at 00:20', async () => {
    await patient.sync(await patient.taskRecord((await lastNight())[0]));

    const [dose] = await lastNight();
    expect(dose).toMatchObject({ dueDate: '2027-03-01', state: 'done' });
    expect(instantOf(dose.completedAt)).toContain('2027-03-02T05:20');
  });

  it('leaves all of Tuesday’s doses due after that tick', async () => {
    await patient.sync(await patient.taskRecord((await lastNight())[0]));

    expect((await patient.today()).tasks.map(({ state }) => state)).toEqual(['due', 'due', 'due']);
  });

  it('leaves out a medicine that staff have just stopped', async () => {
    await clinic.nurse.decide(patient, stopFrom('2027-03-02'));

    expect(await lastNight()).toEqual([]);
  });

  it('leaves out a medicine that was just removed from the pathway', async () => {
    await (await addAuthor(clinic)).editAndPublish({ taskTemplates: [aspirinAt('09:00')] });

    expect(await lastNight()).toEqual([]);
  });

  it('sends nothing during a pause', async () => {
    await clinic.nurse.pause(patient);

    expect(await lastNight()).toEqual([]);
  });

  it('keeps the patient’s note from a carer', async () => {
    const carer = await clinic.carer(patient);
    await patient.sync(await patient.noteRecord((await lastNight())[0], 'It upsets my stomach'));

    expect(await lastNight(carer)).toMatchObject([{ note: '', notes: [] }]);
  });
});

it('sends nothing from 04:00', async () => {
  await travelTo(march(2, '04:00'));

  expect(await lastNight()).toEqual([]);
});

it('sends a dose that was added after midday, without counting it as missed', async () => {
  await travelTo(march(1, '18:00'));
  const latecomer = await clinic.patient();

  await travelTo(march(2, '00:20'));

  expect(await lastNight(latecomer)).toMatchObject([{ slot: 2, state: 'due' }]);
});

it('leaves out a late addition whose time staff took away again', async () => {
  await travelTo(march(1, '18:00'));
  const latecomer = await clinic.patient();
  const change = { ...stopFrom('2027-03-01'), action: 'amend_task', times: timesAt('11:00') };
  await clinic.nurse.decide(latecomer, change);

  await travelTo(march(2, '00:20'));

  expect(await lastNight(latecomer)).toEqual([]);
});

it('tells a phone which medicines are stopped by each day that it holds', async () => {
  await clinic.nurse.decide(patient, stopFrom('2027-03-03'));

  const [tuesday, wednesday] = (await patient.plan()).days;

  expect(tuesday.nightBefore.stoppedTemplateIds).toEqual([]);
  expect(wednesday.nightBefore.stoppedTemplateIds).toEqual([aspirin.id]);
});

it('ends the night at 04:00 by the new time when the clocks go forward', async () => {
  await travelTo(march(13, '10:00'));

  const [sunday] = (await patient.plan()).days;

  expect(sunday.nightBefore).toMatchObject({
    from: '2027-03-13T22:00:00.000Z',
    until: '2027-03-14T08:00:00.000Z',
  });
});

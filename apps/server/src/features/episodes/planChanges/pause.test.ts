import { beforeEach, describe, expect, it } from 'vitest';
import { LiveClient } from '#dev/people/liveClient';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { gettingStronger, taskTemplate, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();

async function pausedPatient() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await patient.complete('Ankle pumps');
  await clinic.nurse.pause(patient);
  return { clinic, patient };
}

it('never counts a pause against adherence', async () => {
  const { patient } = await pausedPatient();

  await server.advance({ days: 3 });

  expect(await patient.today()).toMatchObject({ isPaused: true, tasks: [], adherencePct: 100 });
});

describe('a pause after two days that were done and one that was missed', () => {
  const pathway = { ...testPathway, taskTemplates: [taskTemplate('Walk', { dayTo: 60 })] };
  let clinic;
  let patient;

  beforeEach(async () => {
    clinic = await openClinic(server, { pathway });
    patient = await clinic.patient();
    await patient.complete('Walk');
    await server.advance({ days: 1 });
    await patient.complete('Walk');
    await clinic.daysLater(2);
    await clinic.nurse.pause(patient);
  });

  /** From the next midnight, the missed day is all that the last 14 days hold. */
  async function resumeInTheAfternoon() {
    await server.travelTo('2027-03-15T16:40:00-04:00');
    await clinic.signNurseIn();
    await clinic.nurse.resume(patient);
  }

  it('leaves no adherence once the last 14 days hold no task', async () => {
    await clinic.daysLater(13);

    expect((await patient.today()).adherencePct).toBeNull();
  });

  it('raises no alert as the good days leave the last 14', async () => {
    await clinic.daysLater(12);

    expect(await clinic.nurse.alertsOf(patient)).toEqual([]);
  });

  it('raises no alert on the morning after it is resumed', async () => {
    await resumeInTheAfternoon();

    await clinic.daysLater(1);

    expect(await clinic.nurse.alertsOf(patient)).toEqual([]);
  });

  it('raises no alert for the first tick after it', async () => {
    await resumeInTheAfternoon();
    await clinic.daysLater(1);

    await patient.complete('Walk');

    expect(await clinic.nurse.alertsOf(patient)).toEqual([]);
  });

  it('excuses no miss that follows it', async () => {
    await resumeInTheAfternoon();

    await clinic.daysLater(2);

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ state: 'open' }]);
  });
});

it('gives the day’s tasks back on resuming, with the days of the pause counted', async () => {
  const { clinic, patient } = await pausedPatient();
  await clinic.daysLater(3);

  await clinic.nurse.resume(patient);

  expect(await patient.today()).toMatchObject({
    stageDay: 4,
    tasks: [{ state: 'due' }, { state: 'due' }],
  });
});

it('does not take a pause for silence', async () => {
  const { clinic, patient } = await pausedPatient();
  await clinic.daysLater(3);

  await clinic.nurse.resume(patient);

  expect(await clinic.nurse.dashboard({ tile: 'silent' })).toEqual([]);
});

it('e-mails a patient with no phone number that the plan is paused', async () => {
  const { patient } = await pausedPatient();

  expect((await server.messagesTo(patient.email)).at(-1).title).toBe(
    'The plan in Mendalong is paused'
  );
});

it.each([
  ['a new start date', (nurse, patient) => nurse.changeStartDate(patient, '2027-03-15')],
  ['a stage move', (nurse, patient) => nurse.moveStage(patient, gettingStronger.id)],
])('does not say "paused" again for %s', async (_change, makeChange) => {
  const { clinic, patient } = await pausedPatient();
  const sentBefore = await server.messages();

  await makeChange(clinic.nurse, patient);

  expect(await server.messages()).toEqual(sentBefore);
});

it('signals a new start date to a paused patient’s open app', async () => {
  const { clinic, patient } = await pausedPatient();
  const phone = await LiveClient.connect(patient);

  await clinic.nurse.changeStartDate(patient, '2027-03-15');

  expect(await phone.frame('changed')).toEqual({ kind: 'changed' });
});

it('never says "paused" in a notice that gets through only after resuming', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await server.setChannelsDown(['email']);
  await clinic.nurse.pause(patient);
  await clinic.nurse.resume(patient);

  await server.setChannelsDown([]);
  await server.advance({ minutes: 1 });

  expect((await server.messagesTo(patient.email)).slice(1)).toMatchObject([
    { title: 'The plan in Mendalong has changed' },
    { title: 'The plan in Mendalong has changed' },
  ]);
});

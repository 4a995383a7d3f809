import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { log } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { taskTemplate, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();

const aspirin = taskTemplate('Aspirin', {
  kind: 'medicine',
  dayTo: 60,
  times: [
    { slot: 0, at: '11:00' },
    { slot: 1, at: '20:00' },
  ],
});

function ruleOn(task, threshold, fields = {}) {
  const watch = { kind: 'task', templateId: task.id };
  return {
    id: randomUUID(),
    watch,
    operator: 'gte',
    threshold,
    severity: 'medium',
    advice: '',
    ...fields,
  };
}

/** They join on Monday 1 March at 10:00. */
async function patientUnder(rules, task = aspirin) {
  const pathway = { ...testPathway, taskTemplates: [task], assessments: [], alertRules: rules };
  const clinic = await openClinic(server, { pathway });
  const patient = await clinic.patient();
  const alerts = async () => {
    await clinic.signNurseIn();
    const all = await clinic.nurse.alertsOf(patient);
    return all.filter(({ rule }) => rule.watch.kind === 'task');
  };
  const settle = async (dose, state) =>
    patient.sync(
      await patient.taskRecord(dose, { state, note: state === 'skipped' ? 'Sick' : '' })
    );
  return { clinic, patient, alerts, settle, doses: (await patient.today()).tasks };
}

const hoursLater = (hours) => server.advance({ minutes: hours * 60 });

describe('a rule about a task that is not done', () => {
  it('alerts as the second skip in a row arrives, and names the task', async () => {
    const { alerts, settle, doses } = await patientUnder([ruleOn(aspirin, 2)]);

    for (const dose of doses) await settle(dose, 'skipped');

    expect(await alerts()).toMatchObject([{ subject: 'Aspirin', breaches: [{ value: 2 }] }]);
  });

  it('starts counting again after a dose that was taken', async () => {
    const { clinic, patient, alerts, settle, doses } = await patientUnder([ruleOn(aspirin, 2)]);
    await settle(doses[0], 'skipped');
    await settle(doses[1], 'done');
    await clinic.daysLater(1);

    await settle((await patient.today()).tasks[0], 'skipped');

    expect(await alerts()).toEqual([]);
  });

  it('no longer lets a patient who skips 80 doses look healthy', async () => {
    const { patient, alerts } = await patientUnder([ruleOn(aspirin, 80)]);
    const skip = (dose) => patient.taskRecord(dose, { state: 'skipped', note: 'Sick' });

    for (let day = 1; day <= 40; day++) {
      if (day > 1) await server.advance({ days: 1 });
      await patient.sync(...(await Promise.all((await patient.today()).tasks.map(skip))));
    }

    expect(await alerts()).toMatchObject([{ state: 'open', breaches: [{ value: 80 }] }]);
  }, 60_000);

  it('waits while the evening dose can still be ticked as last night’s', async () => {
    const { alerts } = await patientUnder([ruleOn(aspirin, 2)]);

    await hoursLater(17.9);

    expect(await alerts()).toEqual([]);
  });

  it('alerts just after 04:00 if it was not', async () => {
    const { alerts } = await patientUnder([ruleOn(aspirin, 2)]);
    await hoursLater(14.1);

    await hoursLater(4);

    expect(await alerts()).toMatchObject([{ breaches: [{ value: 2 }] }]);
  });

  it('raises nothing if it was ticked in the night', async () => {
    const { alerts, settle, doses } = await patientUnder([ruleOn(aspirin, 2)]);
    await hoursLater(15);
    await settle(doses[1], 'done');

    await hoursLater(4);

    expect(await alerts()).toEqual([]);
  });

  it('alerts at midnight on a morning miss, though the evening dose was taken', async () => {
    const { alerts, settle, doses } = await patientUnder([ruleOn(aspirin, 1)]);
    await settle(doses[1], 'done');

    await hoursLater(14.1);

    expect(await alerts()).toMatchObject([{ breaches: [{ value: 1 }] }]);
  });

  it('marks the breach when a late tick undoes the run, and closes nothing', async () => {
    const { clinic, alerts, settle, doses } = await patientUnder([ruleOn(aspirin, 2)]);
    await clinic.daysLater(1);

    await settle(doses[0], 'done');

    expect(await alerts()).toMatchObject([
      { state: 'open', breaches: [{ entryChange: 'edited' }] },
    ]);
  });

  it('marks it too when a late reading completes the task', async () => {
    const weigh = taskTemplate('Weigh yourself', { kind: 'reading', reading: 'weight' });
    const { clinic, patient, alerts } = await patientUnder([ruleOn(weigh, 1)], weigh);
    await clinic.daysLater(1);

    await log(patient, { type: 'weight', value: 70, start: '2027-03-01T16:00:00Z' });

    expect(await alerts()).toMatchObject([{ breaches: [{ entryChange: 'edited' }] }]);
  });

  it('breaches again every third day, and not every morning', async () => {
    const { clinic, alerts } = await patientUnder([ruleOn(aspirin, 2)]);

    for (let day = 0; day < 5; day++) await clinic.daysLater(1);

    expect(await alerts()).toMatchObject([{ breaches: [{ value: 8 }, { value: 2 }] }]);
  });

  it('carries a run across a pause, whose tasks neither count nor break it', async () => {
    const { clinic, patient, alerts, settle } = await patientUnder([ruleOn(aspirin, 3)]);
    await clinic.daysLater(1);
    await clinic.nurse.pause(patient);
    await clinic.daysLater(2);
    await clinic.nurse.resume(patient);

    await settle((await patient.today()).tasks[0], 'skipped');

    expect(await alerts()).toMatchObject([{ breaches: [{ value: 3 }] }]);
  });

  it('raises nothing, when it is published, about a run that has ended', async () => {
    const course = { ...aspirin, dayTo: 2 };
    const { clinic, alerts } = await patientUnder([], course);
    await clinic.daysLater(5);
    await (await addAuthor(clinic)).editAndPublish({ alertRules: [ruleOn(course, 2)] });

    await clinic.daysLater(1);

    expect(await alerts()).toEqual([]);
  });

  it('puts its advice on Today', async () => {
    const rule = ruleOn(aspirin, 2, {
      advice: 'Call us about your tablets.',
      action: 'call_today',
    });
    const { clinic, patient } = await patientUnder([rule]);

    await clinic.daysLater(1);

    expect((await patient.today()).advice).toMatchObject([{ rule: { id: rule.id }, value: 2 }]);
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { log, revise } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { taskTemplate, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();

const WEIGH = 'Weigh yourself';
// It is 10:00 at the clinic.
const weigh = taskTemplate(WEIGH, {
  kind: 'reading',
  reading: 'weight',
  times: [
    { slot: 0, at: '11:00' },
    { slot: 1, at: '20:00' },
  ],
});
const weight = { type: 'weight', value: 70 };

let clinic, patient;
beforeEach(async () => {
  clinic = await openClinic(server, { pathway: { ...testPathway, taskTemplates: [weigh] } });
  patient = await clinic.patient();
});

async function statesOn(date = '2027-03-01') {
  const tasks = await clinic.nurse.tasksOf(patient);
  return tasks.filter(({ dueDate }) => dueDate === date).map(({ state }) => state);
}

describe('a reading', () => {
  it('completes the nearest task, which shows its value and who made it', async () => {
    const carer = await clinic.carer(patient, { canCompleteTasks: true });

    await log(carer, weight);

    expect((await patient.today()).tasks).toMatchObject([
      { state: 'done', measurement: { value: 70 }, completedBy: { id: carer.id } },
      { state: 'due', measurement: null },
    ]);
  });

  it('of another type completes nothing', async () => {
    await log(patient, { type: 'heart_rate', value: 70 });

    expect(await statesOn()).toEqual(['due', 'due']);
  });

  it('completes no second task when it is sent again or edited', async () => {
    const [record] = await log(patient, weight);

    await patient.sync(record);
    await revise(patient, record, { value: 71 });

    expect((await patient.today()).tasks).toMatchObject([
      { measurement: { value: 71 } },
      { state: 'due' },
    ]);
  });

  it('completes one task when both the scale and the health store bring it', async () => {
    await log(patient, { ...weight, source: 'device' });
    await log(patient, { ...weight, source: 'health_store' });

    expect(await statesOn()).toEqual(['done', 'due']);
  });

  it('passes over a task that was skipped', async () => {
    await patient.skip(WEIGH);

    await log(patient, weight);

    expect(await statesOn()).toEqual(['skipped', 'done']);
  });

  it('that arrives late completes a missed task, and adherence follows', async () => {
    await clinic.daysLater(1);

    await log(patient, { ...weight, start: '2027-03-02T01:10:00Z' });

    expect(await statesOn()).toEqual(['missed', 'done']);
    expect((await patient.today()).adherencePct).toBe(50);
  });

  it('frees its task when it is deleted', async () => {
    const [record] = await log(patient, weight);

    await revise(patient, record, { isDeleted: true });

    expect(await statesOn()).toEqual(['due', 'due']);
    expect((await patient.today()).adherencePct).toBeNull();
  });

  it('that is moved to another date leaves its task missed, and completes one there', async () => {
    const [record] = await log(patient, weight);
    await clinic.daysLater(1);

    await revise(patient, record, { start: '2027-03-02T14:00:00Z', date: '2027-03-02' });

    expect(await statesOn()).toEqual(['missed', 'missed']);
    expect(await statesOn('2027-03-02')).toEqual(['done', 'due']);
  });

  it('completes a task that staff add later that day', async () => {
    await log(patient, { type: 'heart_rate', value: 70 });

    await clinic.nurse.decide(patient, {
      action: 'add_task',
      title: 'Take your pulse',
      instructions: '',
      kind: 'reading',
      reading: 'heart_rate',
      frequency: 'daily',
      from: '2027-03-01',
      until: null,
    });

    expect(await patient.task('Take your pulse')).toMatchObject({ state: 'done' });
    expect((await patient.today()).adherencePct).toBe(100);
  });

  it('made east of the clinic, before its midnight, completes the next day’s task', async () => {
    await log(patient, { ...weight, date: '2027-03-02' });

    await clinic.daysLater(1);

    expect(await statesOn('2027-03-02')).toEqual(['done', 'due']);
  });

  it('keeps its task done through an undo, since the reading still stands', async () => {
    await log(patient, weight);

    await patient.undo(WEIGH);

    expect(await statesOn()).toEqual(['done', 'due']);
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { resultsOf } from '#dev/people/results';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor, pumps } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { testPathway } from '#dev/testing/testPathway';

const server = serverForTests();

let clinic;
let patient;
let secondTask;

const adherence = async () => (await resultsOf(clinic.nurse, clinic.pathwayId)).adherencePct;
const changeTo = (startDate) => bodyOf(clinic.nurse.changeStartDate(patient, startDate));

// One task a day, from 1 to 5 March. It is now the 5th: one was done, three were missed, and one is due.
beforeEach(async () => {
  const taskTemplates = [{ ...pumps, dayFrom: 1, dayTo: 5 }];
  clinic = await openClinic(server, { pathway: { ...testPathway, taskTemplates } });
  patient = await clinic.patient({ stageDay: 1 });
  await patient.complete('Ankle pumps');
  await clinic.daysLater(1);
  secondTask = await patient.task('Ankle pumps');
  await clinic.daysLater(3);
});

describe('Programme results for adherence', () => {
  it('cover tasks that ended more than a fortnight ago', async () => {
    await clinic.daysLater(20);

    expect(await adherence()).toEqual({ value: 20, of: 1 });
  });

  it('count a skipped task as not done', async () => {
    await patient.skip('Ankle pumps');

    expect(await adherence()).toEqual({ value: 20, of: 1 });
  });

  it('count a tick that arrives more than a fortnight late', async () => {
    const tick = await patient.taskRecord(secondTask);
    await clinic.daysLater(20);

    await patient.sync(tick);

    expect(await adherence()).toEqual({ value: 40, of: 1 });
  });

  it('count a tick once when it is sent twice', async () => {
    await patient.complete('Ankle pumps');
    await patient.complete('Ankle pumps');

    expect(await adherence()).toEqual({ value: 40, of: 1 });
  });

  it('take back a tick that is undone', async () => {
    await patient.complete('Ankle pumps');

    await patient.undo('Ankle pumps');

    expect(await adherence()).toEqual({ value: 25, of: 1 });
  });

  it('drop the misses that a postponement withdraws', async () => {
    await changeTo('2027-03-22');

    expect(await adherence()).toEqual({ value: 100, of: 1 });
  });

  it('count those misses again when the old date returns', async () => {
    await changeTo('2027-03-22');

    await changeTo('2027-03-01');

    expect(await adherence()).toEqual({ value: 25, of: 1 });
  });

  it('count no task that a publish withdrew', async () => {
    await (await addAuthor(clinic)).editAndPublish({ taskTemplates: [] });

    await clinic.daysLater(1);

    expect(await adherence()).toEqual({ value: 25, of: 1 });
  });

  it('stop at a discharge', async () => {
    await clinic.nurse.discharge(patient);

    await clinic.daysLater(20);

    expect(await adherence()).toEqual({ value: 25, of: 1 });
  });

  it('leave out someone whose only tick was undone', async () => {
    const newcomer = await clinic.patient({ stageDay: 1 });
    await newcomer.complete('Ankle pumps');

    await newcomer.undo('Ankle pumps');

    expect(await adherence()).toEqual({ value: 25, of: 1 });
  });
});

import { toStored } from '@mendalong/shared/readings/units';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { log, revise } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { fastHeartRule, pathwayWatching } from '#dev/testing/readingRules';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, painRule } from '#dev/testing/testPathway';

const server = serverForTests();

const pounds = (count) => toStored(count, 'lb');
const dryWeight = {
  id: randomUUID(),
  label: 'Dry weight',
  field: 'weight',
  defaultValue: pounds(160),
};

function rule(watch, operator, threshold, fields = {}) {
  return { ...fastHeartRule, id: randomUUID(), watch, operator, threshold, ...fields };
}

/** They join on Monday 1 March at 10:00. */
async function patientUnder(...rules) {
  const pathway = { ...pathwayWatching(...rules), targets: [dryWeight] };
  const clinic = await openClinic(server, { pathway });
  const patient = await clinic.patient();
  const alerts = () => clinic.nurse.alertsOf(patient);
  const values = async () =>
    (await alerts()).flatMap(({ breaches }) => breaches.map(({ value }) => value));
  return { clinic, patient, alerts, values };
}

describe('a rule on 4 lb from the dry weight', () => {
  const fromTarget = (direction) =>
    rule({ kind: 'target', field: 'weight', direction }, 'gte', pounds(4));

  it.each([
    ['up', 164],
    ['down', 156],
  ])('alerts %s at exactly %d lb, and keeps the target', async (direction, weight) => {
    const { patient, alerts } = await patientUnder(fromTarget(direction));

    await log(patient, { type: 'weight', value: pounds(weight) });

    expect(await alerts()).toMatchObject([
      {
        subject: 'Dry weight',
        breaches: [{ value: expect.closeTo(pounds(4)), target: pounds(160) }],
      },
    ]);
  });

  it('goes by the target that staff set for the patient', async () => {
    const { clinic, patient, alerts } = await patientUnder(fromTarget('up'));
    await clinic.nurse.decide(patient, {
      action: 'set_target',
      field: 'weight',
      value: pounds(160.1),
    });

    await log(patient, { type: 'weight', value: pounds(164) });

    expect(await alerts()).toEqual([]);
  });
});

describe('a rule on a pulse above 120 twice in a row', () => {
  const twice = { ...fastHeartRule, inARow: 2 };
  const pulse = (value, day) => ({ type: 'heart_rate', value, start: `2027-02-${day}T15:00:00Z` });

  it('raises nothing for one reading', async () => {
    const { patient, values } = await patientUnder(twice);

    await log(patient, pulse(125, 20));

    expect(await values()).toEqual([]);
  });

  it('opens with both readings, however long the patient took to measure again', async () => {
    const { patient, values } = await patientUnder(twice);
    await log(patient, pulse(125, 10));

    await log(patient, pulse(126, 25));

    expect(await values()).toEqual([126, 125]);
  });

  it('goes by the time measured when a reading arrives late', async () => {
    const { patient, values } = await patientUnder(twice);
    await log(patient, pulse(126, 22), pulse(80, 23));

    await log(patient, pulse(125, 20));

    expect(await values()).toEqual([126, 125]);
  });

  it('opens when the good reading between two bad ones is deleted', async () => {
    const { patient, values } = await patientUnder(twice);
    const [, good] = await log(patient, pulse(125, 10), pulse(80, 15), pulse(126, 20));

    await revise(patient, good, { isDeleted: true });

    expect(await values()).toEqual([126, 125]);
  });

  it('attaches a third reading once, beside the first two', async () => {
    const { patient, values } = await patientUnder(twice);
    await log(patient, pulse(125, 20), pulse(126, 21));

    await log(patient, pulse(127, 22));

    expect(await values()).toEqual([127, 126, 125]);
  });

  it('leaves the built-in limit to alert on one dangerous reading', async () => {
    const { patient, alerts } = await patientUnder(twice);

    await log(patient, pulse(150, 20));

    expect(await alerts()).toMatchObject([{ rule: { threshold: 130 } }]);
  });
});

describe('a rule on pain above 7 twice in a row', () => {
  async function afterAnswering(...levels) {
    const watched = await patientUnder({ ...painRule, inARow: 2 });
    for (const level of levels) {
      await watched.patient.answer('Pain check', pain(level));
      await watched.clinic.daysLater(1);
    }
    return watched;
  }

  it('opens with the two responses of the run', async () => {
    const { values } = await afterAnswering(10, 2, 8, 9);

    expect(await values()).toEqual([9, 8]);
  });

  it('tells the phone how far the run has come', async () => {
    const { patient } = await afterAnswering(2, 8);

    expect((await patient.today()).responseRuns).toEqual({ [painRule.id]: 1 });
  });
});

describe('a rule on a day’s total', () => {
  const tooMuch = rule({ kind: 'reading', field: 'fluid_out' }, 'gt', 1200);
  const tooLittle = rule({ kind: 'reading', field: 'fluid_in' }, 'lt', 1000);
  const output = (value) => ({ type: 'fluid_out', value });
  const drink = (value, fields = {}) => ({ type: 'fluid_in', value, ...fields });

  it('alerts as stoma output passes 1,200 mL, once for a batch', async () => {
    const { patient, values } = await patientUnder(tooMuch);
    await log(patient, output(500), output(700));

    await log(patient, output(50), output(50));

    expect(await values()).toEqual([1300]);
  });

  it('marks the breach when another of that day’s entries is corrected', async () => {
    const { patient, alerts } = await patientUnder(tooMuch);
    const [mistake] = await log(patient, output(1100));
    await log(patient, output(200));

    await revise(patient, mistake, { value: 110 });

    expect(await alerts()).toMatchObject([{ breaches: [{ value: 1300, entryChange: 'edited' }] }]);
  });

  it('counts one day once in a run', async () => {
    const { patient, values } = await patientUnder({ ...tooMuch, inARow: 2 });
    await log(patient, output(1300));

    await log(patient, output(100));

    expect(await values()).toEqual([]);
  });

  it('does not call it too little while the day lasts', async () => {
    const { patient, values } = await patientUnder(tooLittle);

    await log(patient, drink(300));

    expect(await values()).toEqual([]);
  });

  it('calls it too little at midnight', async () => {
    const { clinic, patient, values } = await patientUnder(tooLittle);
    await log(patient, drink(300), drink(400));

    await clinic.daysLater(1);

    expect(await values()).toEqual([700]);
  });

  it('opens at the second midnight where it needs two days in a row', async () => {
    const { clinic, patient, values } = await patientUnder({ ...tooLittle, inARow: 2 });
    await log(patient, drink(300));
    await clinic.daysLater(1);
    await log(patient, drink(400));

    await clinic.daysLater(1);

    expect(await values()).toEqual([400, 300]);
  });

  it('marks midnight’s breach when the rest of the day arrives late', async () => {
    const { clinic, patient, alerts } = await patientUnder(tooLittle);
    await log(patient, drink(300));
    await clinic.daysLater(1);

    await log(patient, drink(900, { start: '2027-03-01T22:00:00Z' }));

    expect(await alerts()).toMatchObject([{ breaches: [{ value: 300, entryChange: 'edited' }] }]);
  });
});

it('does not take the steps that were imported in the morning for the whole day’s', async () => {
  const fewSteps = rule({ kind: 'reading', field: 'steps' }, 'lt', 1000);
  const { clinic, patient, values } = await patientUnder(fewSteps);
  await log(patient, { type: 'steps', value: 300, source: 'health_store' });

  await clinic.daysLater(1);

  expect(await values()).toEqual([]);
});

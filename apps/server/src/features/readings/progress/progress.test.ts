import { progressSchema } from '@mendalong/shared/contracts/progress';
import { describe, expect, it } from 'vitest';
import { log, progressOf, revise } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';

const server = serverForTests();

async function joinedPatient() {
  return (await openClinic(server)).patient();
}

it('has no points, rather than zeros, for a patient who has just joined', async () => {
  const progress = await progressOf(await joinedPatient());

  expect(progress).toEqual({
    today: '2027-03-01',
    completion: [],
    scores: [],
    earlierScores: [],
    readings: {},
    recent: [],
    deleted: [],
    typesInUse: [],
    targets: [],
    keyMeasures: [],
    answers: [],
    limits: [],
  });
});

it('gives the share of a day’s tasks that were done', async () => {
  const patient = await joinedPatient();

  await patient.complete('Ankle pumps');

  expect((await progressOf(patient)).completion).toMatchObject([{ date: '2027-03-01', mean: 50 }]);
});

it('groups the shares of days that are long past', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await patient.complete('Ankle pumps');

  await clinic.daysLater(134);

  const { body } = await clinic.nurse.get('/progress', { enrolmentId: patient.enrolmentId });
  expect(body.completion[0]).toMatchObject({
    date: '2027-03-01',
    days: 2,
    count: 2,
    high: 50,
    mean: 25,
    last: 0,
  });
});

it('gives each assessment’s scores under its title', async () => {
  const patient = await joinedPatient();

  await patient.answer('Pain check', pain(4));

  expect((await progressOf(patient)).scores).toMatchObject([
    { title: 'Pain check', points: [{ mean: 4 }] },
  ]);
});

it('sums up a day’s pressures, systolic and diastolic apart', async () => {
  const patient = await joinedPatient();

  await log(
    patient,
    { type: 'blood_pressure', value: 120, value2: 80 },
    { type: 'blood_pressure', value: 160, value2: 100, start: '2027-03-01T12:00:00Z' }
  );

  expect(progressSchema.parse(await progressOf(patient)).readings).toMatchObject({
    systolic: [{ count: 2, low: 120, mean: 140, high: 160, last: 120 }],
    diastolic: [{ count: 2, low: 80, mean: 90, high: 100, last: 80 }],
  });
});

it('keeps the other number of the lowest and the highest pressure', async () => {
  const patient = await joinedPatient();

  await log(
    patient,
    { type: 'blood_pressure', value: 150, value2: 70 },
    { type: 'blood_pressure', value: 118, value2: 95 }
  );

  expect((await progressOf(patient)).readings).toMatchObject({
    systolic: [{ low: 118, lowWith: 95, high: 150, highWith: 70 }],
    diastolic: [{ high: 95, highWith: 118 }],
  });
});

it('takes the latest pressure from one reading, when two have the same time', async () => {
  const patient = await joinedPatient();

  await log(
    patient,
    { type: 'blood_pressure', value: 150, value2: 70 },
    { type: 'blood_pressure', value: 118, value2: 95 }
  );

  expect((await progressOf(patient)).readings).toMatchObject({
    systolic: [{ last: 150 }],
    diastolic: [{ last: 70 }],
  });
});

describe('a day’s pulses from a health store', () => {
  const pulse = (value, standsFor) => ({
    type: 'heart_rate',
    source: 'health_store',
    value,
    standsFor,
  });

  async function pointOf(...entries) {
    const patient = await joinedPatient();
    await log(patient, ...entries);
    return (await progressOf(patient)).readings.heart_rate[0];
  }

  it('have the mean of all the samples that they stand for', async () => {
    const point = await pointOf(
      pulse(60),
      pulse(120),
      pulse(64, { count: 50, mean: 64 }),
      pulse(65)
    );

    expect(point).toMatchObject({ count: 4, samples: 53, low: 60, high: 120, mean: 65 });
  });

  it('have no mean when they may be only extremes', async () => {
    expect(await pointOf(pulse(60), pulse(113))).toMatchObject({ samples: 0 });
  });

  it('have their own mean when a person took each', async () => {
    const point = await pointOf(pulse(60, { count: 1 }), pulse(70, { count: 1 }));

    expect(point).not.toHaveProperty('samples');
    expect(point.mean).toBe(65);
  });

  it('keep their mean when a cuff measures the same pulse at that time', async () => {
    const fromCuff = { type: 'heart_rate', source: 'device', value: 70 };

    expect(await pointOf(pulse(70, { count: 9, mean: 60 }), fromCuff)).toMatchObject({ mean: 61 });
  });
});

describe('Steps counted twice', () => {
  const imported = { type: 'steps', value: 4200, source: 'health_store' };
  const stepsOf = async (patient) =>
    (await progressOf(patient)).readings.steps.map(({ mean }) => mean);

  it('takes a later import of the day in place of the earlier one', async () => {
    const patient = await joinedPatient();
    await log(patient, imported);

    await log(patient, { ...imported, value: 6000 });

    expect(await stepsOf(patient)).toEqual([6000]);
  });

  it('takes the latest entry by hand, and never adds the health store’s', async () => {
    const patient = await joinedPatient();
    await log(patient, { type: 'steps', value: 3000 });
    await log(patient, { type: 'steps', value: 3500 });

    await log(patient, imported);

    expect(await stepsOf(patient)).toEqual([3500]);
  });

  it('goes back to the health store’s once the entry by hand is deleted', async () => {
    const patient = await joinedPatient();
    const [byHand] = await log(patient, { type: 'steps', value: 3000 }, imported);

    await revise(patient, byHand, { isDeleted: true });

    expect(await stepsOf(patient)).toEqual([4200]);
  });
});

it('counts one account of a night, on the waking day', async () => {
  const patient = await joinedPatient();
  const night = {
    type: 'sleep',
    start: '2027-02-28T23:00:00-05:00',
    end: '2027-03-01T06:30:00-05:00',
  };

  await log(patient, { ...night, value: 7.5 }, { ...night, value: 7, source: 'health_store' });

  expect((await progressOf(patient)).readings.sleep).toMatchObject([
    { date: '2027-03-01', mean: 7.5 },
  ]);
});

describe('two years of heart rates, four a day', () => {
  async function heartRatePoints() {
    const patient = await joinedPatient();
    await server.sql(
      `insert into measurements (enrolment_id, id, type, value, started_at, date, source, changed_at)
       select $1, gen_random_uuid(), 'heart_rate', case step when 2000 then 190 when 2500 then 31 else 70 end,
              at, at::date, 'device', at
       from generate_series(0, 2919) as step,
            lateral (select timestamptz '2027-03-01 12:00Z' - step * interval '6 hours' as at) moment`,
      [patient.enrolmentId]
    );
    return (await progressOf(patient)).readings.heart_rate;
  }

  it('come as at most 131 points', async () => {
    expect((await heartRatePoints()).length).toBeLessThanOrEqual(131);
  });

  it('keep their one highest and one lowest value', async () => {
    const points = await heartRatePoints();

    expect(Math.max(...points.map(({ high }) => high))).toBe(190);
    expect(Math.min(...points.map(({ low }) => low))).toBe(31);
  });
});

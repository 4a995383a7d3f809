import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { historyOf, log, revise } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { fastHeartRule, pathwayWatching, weightGainRule } from '#dev/testing/readingRules';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

/** A patient who joins on Monday 1 March. */
async function watchedBy(rule) {
  const clinic = await openClinic(server, { pathway: pathwayWatching(rule) });
  const patient = await clinic.patient();
  return { clinic, patient, alerts: () => clinic.nurse.alertsOf(patient) };
}

function weight(value, date) {
  return { type: 'weight', value, start: `${date}T12:00:00Z` };
}

it('Weight gain rule: more than 2 kg within 3 days opens an alert with the gain', async () => {
  const { patient, alerts } = await watchedBy(weightGainRule);
  await log(patient, weight(70, '2027-02-26'));

  await log(patient, weight(72.3, '2027-03-01'));

  expect(await alerts()).toMatchObject([{ state: 'open', breaches: [{ value: 2.3 }] }]);
});

it('Weight gain rule: weights from a week apart raise nothing by arriving together', async () => {
  const { patient, alerts } = await watchedBy(weightGainRule);

  await log(patient, weight(70, '2027-02-22'), weight(73, '2027-03-01'));

  expect(await alerts()).toEqual([]);
});

it('Weight gain rule: a gain that arrives a week late is dated when it was measured', async () => {
  const { patient, alerts } = await watchedBy(weightGainRule);

  await log(patient, weight(70, '2027-02-20'), weight(73, '2027-02-22'));

  expect(await alerts()).toMatchObject([
    { breaches: [{ occurredAt: expect.stringMatching(/^2027-02-22/) }] },
  ]);
});

it('Weight gain rule: a backdated weight shows that one already stored was a gain', async () => {
  const { patient, alerts } = await watchedBy(weightGainRule);
  await log(patient, weight(73, '2027-03-01'));

  await log(patient, weight(70, '2027-02-27'));

  expect(await alerts()).toMatchObject([{ breaches: [{ value: 3 }] }]);
});

it('Weight gain rule: a backdated weight does not report a known gain again', async () => {
  const { patient, alerts } = await watchedBy(weightGainRule);
  await log(patient, weight(70, '2027-02-28'), weight(73, '2027-03-01'));

  await log(patient, weight(69.8, '2027-02-27'));

  expect(await alerts()).toMatchObject([{ breaches: [{ value: 3 }] }]);
});

it('Weight gain rule: correcting the weight that the gain was counted from marks the alert', async () => {
  const { patient, alerts } = await watchedBy(weightGainRule);
  const [slip] = await log(patient, weight(17, '2027-02-28'), weight(71, '2027-03-01'));

  await revise(patient, slip, { value: 71 });

  expect(await alerts()).toMatchObject([{ state: 'open', breaches: [{ entryChange: 'edited' }] }]);
});

it.each([{ value: 71 }, { isDeleted: true }])(
  'Weight gain rule: a gain that is left once a slip has become %o is reported',
  async (correction) => {
    const { patient, alerts } = await watchedBy(weightGainRule);
    await log(patient, weight(70, '2027-02-27'));
    const [slip] = await log(patient, weight(17, '2027-02-28'), weight(73, '2027-03-01'));

    await revise(patient, slip, correction);

    const [{ breaches }] = await alerts();
    expect(breaches).toContainEqual(expect.objectContaining({ value: 3, entryChange: null }));
  }
);

describe('a reading that has raised an alert', () => {
  async function afterFastPulse() {
    const watched = await watchedBy(fastHeartRule);
    const [pulse] = await log(watched.patient, {
      type: 'heart_rate',
      value: 140,
      source: 'device',
    });
    return { ...watched, pulse };
  }

  it('breaches nothing more when the device sends it again', async () => {
    const { patient, alerts, pulse } = await afterFastPulse();

    await revise(patient, pulse);

    expect(await alerts()).toMatchObject([{ breaches: [{ value: 140, entryChange: null }] }]);
  });

  it('marks the alert when it is edited, and leaves it open', async () => {
    const { patient, alerts, pulse } = await afterFastPulse();

    await revise(patient, pulse, { value: 80, source: 'manual' });

    expect(await alerts()).toMatchObject([
      { state: 'open', breaches: [{ value: 140, entryChange: 'edited' }] },
    ]);
  });

  it('marks the alert when it is deleted, and leaves it open', async () => {
    const { patient, alerts, pulse } = await afterFastPulse();

    await revise(patient, pulse, { isDeleted: true });

    expect(await alerts()).toMatchObject([
      { state: 'open', breaches: [{ entryChange: 'deleted' }] },
    ]);
  });

  it('is judged again when it is edited to another high value', async () => {
    const { patient, alerts, pulse } = await afterFastPulse();

    await revise(patient, pulse, { value: 170, source: 'manual' });

    const [{ breaches }] = await alerts();
    expect(breaches).toContainEqual(expect.objectContaining({ value: 170, entryChange: null }));
  });
});

describe('a report of a reading outside the limits', () => {
  async function report(patient, fields) {
    const change = await patient.newChange();
    return patient.sync({
      ...change,
      kind: 'out_of_range',
      id: randomUUID(),
      measuredAt: change.changedAt,
      ...fields,
    });
  }

  it('opens a high alert with the value, though no rule watches it', async () => {
    const { patient, alerts } = await watchedBy(weightGainRule);

    await report(patient, { type: 'blood_pressure', value: 270, value2: 150 });

    expect(await alerts()).toMatchObject([
      { rule: { severity: 'high' }, breaches: [{ value: 270, valueLabel: '270/150 mmHg' }] },
    ]);
  });

  it('stores no measurement', async () => {
    const { patient } = await watchedBy(weightGainRule);

    await report(patient, { type: 'heart_rate', value: 260 });

    expect(await historyOf(patient, patient)).toEqual([]);
  });

  it('alerts once for a meter’s own "low", however often the meter sends it', async () => {
    const { patient, alerts } = await watchedBy(weightGainRule);
    const low = { id: randomUUID(), type: 'glucose', meterSays: 'low' };

    await report(patient, low);
    await report(patient, low);

    expect(await alerts()).toMatchObject([{ breaches: [{ value: null, valueLabel: 'low' }] }]);
  });
});

describe('an imported step total is judged as too few', () => {
  const watch = { kind: 'reading', field: 'steps' };
  const fewStepsRule = { ...fastHeartRule, watch, operator: 'lt', threshold: 1000 };

  it('when it comes again after its day', async () => {
    const { clinic, patient, alerts } = await watchedBy(fewStepsRule);
    const [total] = await log(patient, { type: 'steps', value: 300, source: 'health_store' });
    await clinic.daysLater(1);

    await revise(patient, total);

    expect(await alerts()).toMatchObject([{ breaches: [{ value: 300 }] }]);
  });

  it.each([
    ['deleted', { isDeleted: true }],
    ['moved to another day', { start: '2027-02-27T05:00:00Z', date: '2027-02-27' }],
  ])('when the typed total that stood in its place is %s', async (_change, correction) => {
    const { patient, alerts } = await watchedBy(fewStepsRule);
    const yesterday = { type: 'steps', start: '2027-02-28T05:00:00Z' };
    const [typed] = await log(
      patient,
      { ...yesterday, value: 6000 },
      { ...yesterday, value: 300, source: 'health_store' }
    );

    await revise(patient, typed, correction);

    expect(await alerts()).toMatchObject([{ breaches: [{ value: 300 }] }]);
  });
});

describe('a built-in limit', () => {
  it('opens a high alert for a reading that the pathway does not watch', async () => {
    const { patient, alerts } = await watchedBy(weightGainRule);

    await log(patient, { type: 'heart_rate', value: 28 });

    expect(await alerts()).toMatchObject([{ rule: { severity: 'high', threshold: 41 } }]);
  });

  it('is left out of Today, which an app that lacks its kind of reading could not read', async () => {
    const { patient } = await watchedBy(weightGainRule);

    const { rules } = await patient.today();

    expect(rules).toMatchObject([{ id: weightGainRule.id }]);
  });
});

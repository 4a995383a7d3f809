import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { historyOf, log, revise } from '../../../dev/people/readings';
import { openClinic } from '../../../dev/testing/clinic';
import {
  fastHeartRule,
  noWeightRule,
  pathwayWatching,
  weightGainRule,
} from '../../../dev/testing/readingRules';
import { serverForTests } from '../../../dev/testing/serverForTests';
import { firstWeek } from '../../../dev/testing/testPathway';

const server = serverForTests();

/** A patient who joins on Monday 1 March. */
async function watchedBy(rule) {
  const clinic = await openClinic(server, { pathway: pathwayWatching(rule) });
  const patient = await clinic.patient();
  return {
    clinic,
    patient,
    alerts: () => clinic.nurse.alertsOf(patient),
    setThreshold: (threshold) =>
      clinic.nurse.put(`/enrolments/${patient.enrolmentId}/thresholds/${rule.id}`, { threshold }),
  };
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

describe('a rule about 3 days with no reading', () => {
  it('waits until the third day is over', async () => {
    const { clinic, alerts } = await watchedBy(noWeightRule);

    await clinic.daysLater(3);

    expect(await alerts()).toEqual([]);
  });

  it('opens an alert for a patient who has never sent one', async () => {
    const { clinic, alerts } = await watchedBy(noWeightRule);

    await clinic.daysLater(4);

    expect(await alerts()).toMatchObject([{ breaches: [{ value: 3 }] }]);
  });

  it('counts from when the last reading was measured, not from when it arrived', async () => {
    const { clinic, patient, alerts } = await watchedBy(noWeightRule);
    await clinic.daysLater(3);
    await log(patient, weight(70, '2027-03-02'));

    await clinic.daysLater(2);

    expect(await alerts()).toMatchObject([{ breaches: [{ value: 3 }] }]);
  });

  it('does not come back the morning after it was resolved', async () => {
    const { clinic, patient, alerts } = await watchedBy(noWeightRule);
    await clinic.daysLater(4);
    await clinic.nurse.resolve(patient, (await alerts())[0]);

    await clinic.daysLater(1);

    expect(await alerts()).toMatchObject([{ state: 'resolved' }]);
  });

  it('expects nothing before the first stage', async () => {
    const clinic = await openClinic(server, { pathway: pathwayWatching(noWeightRule) });
    const patient = await clinic.patient({ stageDay: -30 });

    await clinic.daysLater(4);

    expect(await clinic.nurse.alertsOf(patient)).toEqual([]);
  });

  it('counts from a stage move that came before the first stage was due', async () => {
    const clinic = await openClinic(server, { pathway: pathwayWatching(noWeightRule) });
    const patient = await clinic.patient({ stageDay: -30 });
    await clinic.nurse.moveStage(patient, firstWeek.id);

    await clinic.daysLater(4);

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ breaches: [{ value: 3 }] }]);
  });

  it('does not count the days of a pause', async () => {
    const { clinic, patient, alerts } = await watchedBy(noWeightRule);
    await clinic.nurse.pause(patient);
    await clinic.daysLater(5);
    await clinic.nurse.resume(patient);

    await clinic.daysLater(1);

    expect(await alerts()).toEqual([]);
  });
});

describe('a threshold for one patient', () => {
  it('judges their readings in place of the pathway’s', async () => {
    const { patient, alerts, setThreshold } = await watchedBy(fastHeartRule);
    await setThreshold(100);

    await log(patient, { type: 'heart_rate', value: 110 });

    expect(await alerts()).toMatchObject([{ rule: { threshold: 100 } }]);
  });

  it('leaves other patients with the pathway’s', async () => {
    const { clinic, setThreshold } = await watchedBy(fastHeartRule);
    const other = await clinic.patient();

    await setThreshold(100);

    expect((await other.today()).rules).toMatchObject([{ threshold: 120 }]);
  });

  it('can be returned to the pathway’s', async () => {
    const { patient, setThreshold } = await watchedBy(fastHeartRule);
    await setThreshold(100);

    await setThreshold(null);

    expect((await patient.today()).rules).toMatchObject([{ threshold: 120 }]);
  });

  it('is refused where no reading could ever break it', async () => {
    const { setThreshold } = await watchedBy(fastHeartRule);

    expect((await setThreshold(1000)).status).toBe(400);
  });

  it('cannot be set by the patient', async () => {
    const { patient } = await watchedBy(fastHeartRule);
    const path = `/enrolments/${patient.enrolmentId}/thresholds/${fastHeartRule.id}`;

    expect((await patient.put(path, { threshold: 200 })).status).toBe(403);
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

import { expect, it } from 'vitest';
import { foreseeAdvice } from './foreseeAdvice';

const gainRule = {
  id: 'gain',
  watch: { kind: 'rise', field: 'weight', days: 7 },
  operator: 'gt',
  threshold: 2,
  severity: 'medium',
  advice: 'Call today.',
};
const heavyRule = { ...gainRule, watch: { kind: 'reading', field: 'weight' }, threshold: 90 };

function weight(value, date = '2027-03-10', fields = {}) {
  return {
    kind: 'measurement',
    clientId: 'new',
    id: `weight of ${date}`,
    type: 'weight',
    value,
    value2: null,
    start: `${date}T08:00:00Z`,
    end: null,
    date,
    source: 'manual',
    isDeleted: false,
    changedAt: '2027-03-10T08:00:00Z',
    ...fields,
  };
}

function adviceOn(record, held) {
  const nothing = { rules: [], measurements: [], charts: {}, today: '2027-03-10' };
  return foreseeAdvice([record], { ...nothing, ...held }).get('new') ?? [];
}

it('counts a rise from a held reading', () => {
  const held = { rules: [gainRule], measurements: [weight(70, '2027-03-08')] };

  expect(adviceOn(weight(73), held)).toMatchObject([{ value: 3 }]);
});

it('counts a rise from a day that only the charts hold', () => {
  const charts = { weight: [{ date: '2027-03-05', days: 1, low: 70, high: 70 }] };

  expect(adviceOn(weight(73), { rules: [gainRule], charts })).toMatchObject([{ value: 3 }]);
});

it('counts no rise from a deleted reading that the charts still hold', () => {
  const measurements = [weight(60, '2027-03-08', { isDeleted: true })];
  const charts = { weight: [{ date: '2027-03-08', days: 1, low: 60 }] };

  expect(adviceOn(weight(73), { rules: [gainRule], measurements, charts })).toEqual([]);
});

it('advises on the rise that a late entry brings to light', () => {
  const held = { rules: [gainRule], measurements: [weight(73)] };

  expect(adviceOn(weight(70, '2027-03-08'), held)).toMatchObject([
    { entryId: 'weight of 2027-03-10' },
  ]);
});

it('advises on a report of a reading outside the limits, with no rules at all', () => {
  const report = {
    kind: 'out_of_range',
    clientId: 'new',
    type: 'glucose',
    value: null,
    meterSays: 'high',
  };

  expect(adviceOn(report)).toMatchObject([{ rule: { action: 'call_now' } }]);
});

it('gives nothing for a reading that a device sends again', () => {
  const reading = weight(95, '2027-03-10', { source: 'device' });

  expect(adviceOn(reading, { rules: [heavyRule], measurements: [reading] })).toEqual([]);
});

it('advises on a sensor’s later sample, though its entry is already held', () => {
  const sensed = { source: 'health_store', standsFor: { count: 9, mean: 80 } };
  const measurements = [weight(80, undefined, { ...sensed, start: '2027-03-10T07:00:00Z' })];

  const advice = adviceOn(weight(95, undefined, sensed), { rules: [heavyRule], measurements });

  expect(advice).toMatchObject([{ value: 95 }]);
});

it('gives nothing for an old reading from a health store', () => {
  const reading = weight(95, '2027-03-08', { source: 'health_store' });

  expect(adviceOn(reading, { rules: [heavyRule] })).toEqual([]);
});

it('gives nothing for a deletion', () => {
  const deletion = weight(95, '2027-03-10', { isDeleted: true });

  expect(adviceOn(deletion, { rules: [heavyRule] })).toEqual([]);
});

it('gives nothing for a medium rule with no words', () => {
  expect(adviceOn(weight(95), { rules: [{ ...heavyRule, advice: '' }] })).toEqual([]);
});

it('does not advise again on the health store’s copy of a scale’s reading', () => {
  const measurements = [weight(95, undefined, { id: 'first', source: 'device' })];
  const copy = weight(95, undefined, { source: 'health_store' });

  expect(adviceOn(copy, { rules: [heavyRule], measurements })).toEqual([]);
});

it('advises on a scale’s reading under the id that the health store gave it first', () => {
  const measurements = [weight(95, undefined, { id: 'first', source: 'health_store' })];
  const reading = weight(95, undefined, { source: 'device' });

  expect(adviceOn(reading, { rules: [heavyRule], measurements })).toMatchObject([
    { entryId: 'first' },
  ]);
});

it('counts a fall from a day that only the charts hold', () => {
  const lossRule = { ...gainRule, watch: { ...gainRule.watch, direction: 'down' } };
  const charts = { weight: [{ date: '2027-03-05', days: 1, low: 70, high: 71 }] };

  expect(adviceOn(weight(68), { rules: [lossRule], charts })).toMatchObject([{ value: 3 }]);
});

it.each([
  ['holds advice back on a first bad answer', 0, [], 0],
  ['advises on one that follows the server’s run', 1, [], 1],
  ['advises on one that follows a bad answer on this phone', 0, [9], 1],
  ['holds it back once a good answer on this phone has ended the run', 1, [2], 0],
])('%s, where a rule needs two in a row', (_idea, run, levels, count) => {
  const watch = { kind: 'answer', assessmentId: 'check', questionId: 'pain' };
  const rules = [{ ...gainRule, id: 'sore', watch, threshold: 7, inARow: 2 }];
  const answered = { assessmentId: 'check', questions: [{ id: 'pain', type: 'scale' }], rules };
  const response = (pain) => ({
    kind: 'response',
    clientId: 'new',
    assessmentId: 'check',
    answers: { pain },
  });
  const responses = { runs: { sore: run }, since: levels.map(response) };

  expect(adviceOn(response(8), { answered, responses })).toHaveLength(count);
});

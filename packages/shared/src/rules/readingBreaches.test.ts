import { describe, expect, it } from 'vitest';
import { toStored } from '../readings/units';
import { readingBreaches } from './readingBreaches';
import { readingsOf } from './readings';

const weightGain = {
  watch: { kind: 'rise', field: 'weight', days: 3 },
  operator: 'gt',
  threshold: 2,
};

/** `when` is a day of March and a time, such as `01T07:00`. */
function entry(type, value, when, fields = {}) {
  const start = `2027-03-${when}:00Z`;
  const date = start.slice(0, 10);
  return {
    id: `${when} ${value}`,
    type,
    value,
    value2: null,
    start,
    end: null,
    date,
    source: 'manual',
    changedAt: start,
    ...fields,
  };
}

/** The values that break the rule, when the last of the entries is the new one. */
function breachingValues(rule, ...entries) {
  const judged = { entries, changedIds: new Set([entries.at(-1).id]), today: '2027-03-10' };
  return readingBreaches([rule], judged).map(({ value }) => value);
}

function gains(...weights) {
  return breachingValues(weightGain, ...weights.map(([when, kg]) => entry('weight', kg, when)));
}

it('Weight gain rule: counts calendar days, so half an hour over 72 is still within three', () => {
  expect(gains(['01T07:00', 70], ['04T07:30', 72.5])).toEqual([2.5]);
});

it('Weight gain rule: lets the same gain over four days pass', () => {
  expect(gains(['01T07:00', 70], ['05T07:00', 72.5])).toEqual([]);
});

it('Weight gain rule: lets exactly 2 kg pass, whatever floating point makes of it', () => {
  expect(gains(['01T07:00', 62.4], ['02T07:00', 64.4])).toEqual([]);
});

it('Weight gain rule: lets exactly 5 lb pass a rule of more than 5 lb', () => {
  const rule = { ...weightGain, threshold: toStored(5, 'lb') };
  const before = entry('weight', toStored(150.2, 'lb'), '01T07:00');
  const after = entry('weight', toStored(155.2, 'lb'), '02T07:00');

  expect(breachingValues(rule, before, after)).toEqual([]);
});

it('Weight gain rule: counts from the lowest weight of those days, not the first or the last', () => {
  expect(gains(['01T07:00', 71], ['02T07:00', 70], ['03T07:00', 71.5], ['04T07:00', 72.1])).toEqual(
    [2.1]
  );
});

it('Weight gain rule: does not take a backdated higher weight for a gain', () => {
  expect(gains(['03T07:00', 70], ['01T07:00', 73])).toEqual([]);
});

it('judges the diastolic pressure apart from the systolic', () => {
  const rule = { watch: { kind: 'reading', field: 'diastolic' }, operator: 'gt', threshold: 100 };

  expect(breachingValues(rule, entry('blood_pressure', 168, '01T07:00', { value2: 101 }))).toEqual([
    101,
  ]);
});

describe('a rule about too few steps', () => {
  const rule = { watch: { kind: 'reading', field: 'steps' }, operator: 'lt', threshold: 500 };
  const imported = { source: 'health_store' };

  it('waits while the health store is still counting the day', () => {
    expect(breachingValues(rule, entry('steps', 40, '10T00:00', imported))).toEqual([]);
  });

  it('judges the total of a day that is over', () => {
    expect(breachingValues(rule, entry('steps', 40, '09T00:00', imported))).toEqual([40]);
  });
});

describe('a day’s total', () => {
  const totalOf = (field, ...entries) => readingsOf(field, entries)[0].value;
  const night = entry('sleep', 6, '01T00:30', {
    end: '2027-03-01T06:30:00Z',
    source: 'health_store',
  });

  it('takes steps entered by hand before a later import', () => {
    const imported = entry('steps', 4200, '01T20:00', { source: 'health_store' });

    expect(totalOf('steps', entry('steps', 5000, '01T10:00'), imported)).toBe(5000);
  });

  it('adds a nap to the night', () => {
    expect(
      totalOf('sleep', night, entry('sleep', 1, '01T14:00', { end: '2027-03-01T15:00:00Z' }))
    ).toBe(7);
  });

  it('counts one of two accounts of the same night', () => {
    expect(
      totalOf('sleep', night, entry('sleep', 7, '01T00:00', { end: '2027-03-01T07:00:00Z' }))
    ).toBe(7);
  });
});

it('Weight loss rule: counts a fall from the highest weight within its days', () => {
  const loss = { ...weightGain, watch: { ...weightGain.watch, direction: 'down' } };
  const weights = [entry('weight', 70, '01T07:00'), entry('weight', 71, '02T07:00')];

  expect(breachingValues(loss, ...weights, entry('weight', 68.5, '03T07:00'))).toEqual([2.5]);
});

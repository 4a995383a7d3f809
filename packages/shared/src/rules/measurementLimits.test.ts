import { describe, expect, it } from 'vitest';
import { isOutOfRange, measurementFault } from './measurementLimits';

const base = { value2: null, end: null, quality: null, source: 'manual' };

function problemOf(fields) {
  return measurementFault({ ...base, start: '2027-03-01T12:00:00Z', date: '2027-03-01', ...fields })
    ?.problem;
}

function sleepProblem(start, end, fields = {}) {
  const value = (Date.parse(end) - Date.parse(start)) / 3_600_000;
  return problemOf({ type: 'sleep', value, start, end, ...fields });
}

describe.each([
  ['steps', 0, 100_000],
  ['heart_rate', 25, 250],
  ['weight', 2, 400],
  ['glucose', 10, 900],
])('%s', (type, min, max) => {
  it.each([min, max])('may be %d', (value) => {
    expect(problemOf({ type, value })).toBeUndefined();
  });

  it.each([min - 1, max + 1])('may not be %d', (value) => {
    expect(problemOf({ type, value })).toMatch(/OutOfRange$/);
  });
});

it.each([
  [60, 30, undefined],
  [260, 160, undefined],
  [59, 40, 'systolicOutOfRange'],
  [261, 100, 'systolicOutOfRange'],
  [120, 29, 'diastolicOutOfRange'],
  [200, 161, 'diastolicOutOfRange'],
  [90, 90, 'systolicNotAbove'],
  [120, null, 'invalid'],
])('finds in a pressure of %s/%s the problem %s', (value, value2, problem) => {
  expect(problemOf({ type: 'blood_pressure', value, value2 })).toBe(problem);
});

it('offers no report for a step count, which is not a vital sign', () => {
  expect(isOutOfRange({ type: 'steps', value: 200_000, value2: null })).toBe(false);
});

it('refuses a date that the time of measuring has nowhere on Earth', () => {
  expect(problemOf({ type: 'weight', value: 70, date: '2027-03-05' })).toBe('dateDoesNotFitTime');
});

describe('sleep', () => {
  it('may last exactly 16 hours', () => {
    expect(sleepProblem('2027-02-28T20:00:00Z', '2027-03-01T12:00:00Z')).toBeUndefined();
  });

  it('may not last a minute more', () => {
    expect(sleepProblem('2027-02-28T20:00:00Z', '2027-03-01T12:01:00Z')).toBe('sleepTooLong');
  });

  it('does not roll an earlier wake time forward to the next day', () => {
    expect(sleepProblem('2027-03-01T23:00:00Z', '2027-03-01T07:00:00Z')).toBe(
      'wakeNotAfterBedtime'
    );
  });

  it('may have fewer hours than lie between its start and end', () => {
    const brokenNight = { value: 6.5, source: 'health_store' };

    expect(
      sleepProblem('2027-02-28T23:00:00Z', '2027-03-01T07:00:00Z', brokenNight)
    ).toBeUndefined();
  });
});

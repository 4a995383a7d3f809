import { freeSlot, withRepeatedTimes } from './slots';
import { toTypedTiming, typedKindSchema, typedTimingSchema } from './typedTiming';

const eight = { slot: 0, at: '08:00' };
const typed = (fields) => ({ ...toTypedTiming({ frequency: 'daily' }), ...fields });
const problemOf = (fields) => typedTimingSchema.safeParse(typed(fields)).error.issues[0].message;

describe('typed timing', () => {
  it('keeps only the fields that the frequency uses', () => {
    const fields = { daysOfWeek: [1], leastGapHours: 'nonsense', times: [eight] };

    expect(typedTimingSchema.parse(typed(fields))).toStrictEqual({
      frequency: 'daily',
      times: [eight],
    });
  });

  it('reads a gap of 1,5 hours as 90 minutes, and drops the times', () => {
    const fields = { frequency: 'as_needed', leastGapHours: '1,5', times: [eight] };

    expect(typedTimingSchema.parse(typed(fields))).toEqual({
      frequency: 'as_needed',
      limits: { leastGapMinutes: 90 },
    });
  });

  it('gives back a gap that is no round number of hours', () => {
    const timing = { frequency: 'as_needed', limits: { leastGapMinutes: 5, mostIn24Hours: 3 } };

    expect(typedTimingSchema.parse(toTypedTiming(timing))).toEqual(timing);
  });

  it.each([
    ['timeRequired', { times: [{ slot: 0, at: '' }] }],
    ['timeRepeated', { times: [eight, { ...eight, slot: 1 }] }],
    ['noDaysChosen', { frequency: 'chosen_days' }],
    ['cycleWithoutDays', { frequency: 'cycle', cycle: { daysOn: '0', daysOff: '1' } }],
    ['cycleOutOfRange', { frequency: 'cycle', cycle: { daysOn: '1', daysOff: '400' } }],
    ['gapOutOfRange', { frequency: 'as_needed', leastGapHours: '0' }],
    ['usesOutOfRange', { frequency: 'as_needed', mostUses: '49' }],
  ])('names %s', (problem, fields) => {
    expect(problemOf(fields)).toBe(problem);
  });
});

it('drops the reading of a task that is no longer a reading', () => {
  expect(typedKindSchema.parse({ kind: 'other', reading: 'weight' })).toEqual({ kind: 'other' });
});

describe('slots', () => {
  it('begin at 0 for a task that had no times', () => {
    expect(freeSlot([], [])).toBe(0);
  });

  it('are not taken over from a time that was removed', () => {
    expect(freeSlot([], [eight])).toBe(1);
  });
});

describe('repeating a time', () => {
  it('fills sixteen waking hours', () => {
    const { times } = withRepeatedTimes([eight], [], { gapMinutes: 60, count: 16 });

    expect([times.length, times.at(-1)]).toEqual([16, { slot: 15, at: '23:00' }]);
  });

  it('gives a time that the task had before its old slot', () => {
    const noon = { slot: 7, at: '12:00' };

    expect(withRepeatedTimes([eight], [eight, noon], { gapMinutes: 120, count: 3 })).toEqual({
      times: [eight, { slot: 8, at: '10:00' }, noon],
    });
  });

  it('is refused past midnight', () => {
    expect(withRepeatedTimes([eight], [], { gapMinutes: 240, count: 5 })).toEqual({
      problem: 'repeatsPassMidnight',
    });
  });
});

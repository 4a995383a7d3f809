import { describe, expect, it } from 'vitest';
import { nextAllowedAt, usesTooSoon, wouldPassLimits } from './taskUses';

const limits = { leastGapMinutes: 240, mostIn24Hours: 4 };
const instant = (time, day = 1) => `2027-03-0${day}T${time}Z`;
const at = (time, day) => ({ usedAt: instant(time, day) });
const fourDoses = [at('10:00'), at('14:00'), at('18:00'), at('22:00')];

describe('the next use', () => {
  it('As-needed doses pass the limit: after four, it is allowed 24 hours after the first', () => {
    expect(nextAllowedAt(limits, fourDoses)).toBe(Date.parse(instant('10:00', 2)));
  });

  it('is allowed after the least gap, from the start of that minute', () => {
    expect(nextAllowedAt(limits, [at('10:00:40')])).toBe(Date.parse(instant('14:00')));
  });

  it('is not held back by a task with no limits', () => {
    expect(nextAllowedAt({}, fourDoses)).toBeNull();
  });

  it('passes the limits at an earlier time if that makes a later one too soon', () => {
    expect(wouldPassLimits(limits, [at('10:00')], instant('07:00'))).toBe(true);
  });

  it('keeps to the limits at the very minute that they allow', () => {
    expect(wouldPassLimits(limits, fourDoses, instant('10:00', 2))).toBe(false);
  });
});

it('finds the fifth use in 24 hours too soon, in whatever order they are given', () => {
  const fifth = at('02:30', 2);

  expect(usesTooSoon([fifth, ...fourDoses], () => limits)).toEqual([fifth]);
});

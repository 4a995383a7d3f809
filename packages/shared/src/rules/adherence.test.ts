import { expect, it } from 'vitest';
import { adherencePercent, breachedAdherenceRules } from './adherence';

it('has no value until a task is settled', () => {
  expect(adherencePercent({ done: 0, skipped: 0, missed: 0 })).toBeNull();
});

it('rounds to a whole percent', () => {
  expect(adherencePercent({ done: 4, skipped: 1, missed: 1 })).toBe(67);
});

it('raises nothing at exactly 60%', () => {
  expect(breachedAdherenceRules([], 60)).toEqual([]);
});

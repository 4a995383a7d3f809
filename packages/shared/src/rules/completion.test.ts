import { expect, it } from 'vitest';
import { completionPercent, completionPoints } from './completion';

it('counts the tasks that are still due as not done', () => {
  expect(completionPercent({ total: 4, done: 1, due: 2 })).toBe(25);
});

it('is 0% for a day with only a skip', () => {
  expect(completionPercent({ total: 4, done: 0, due: 3 })).toBe(0);
});

it('gives no figure for a day on which nothing is settled', () => {
  expect(completionPercent({ total: 4, done: 0, due: 4 })).toBeNull();
});

it('sums up a period by the figures of its days', () => {
  const counts = [
    { total: 1, done: 1, due: 0 },
    { total: 3, done: 1, due: 0 },
  ];

  expect(completionPoints([{ date: '2027-03-01', days: 2, counts }])).toMatchObject([
    { count: 2, low: 100 / 3, high: 100, mean: 66.667, last: 100 / 3 },
  ]);
});

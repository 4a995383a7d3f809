import { expect, it } from 'vitest';
import { scoreOf } from './scoring';

const scale = { id: 'scale', type: 'scale', required: false, weight: 2 };
const choice = { id: 'choice', type: 'single', weight: 1, options: [{ id: 'often', points: 3 }] };

it('sums weight times value', () => {
  expect(
    scoreOf({ questions: [scale, choice], conversion: [] }, { scale: 4, choice: 'often' })
  ).toBe(11);
});

it('converts the sum by the table', () => {
  expect(scoreOf({ questions: [scale], conversion: [{ raw: 8, score: 66.5 }] }, { scale: 4 })).toBe(
    66.5
  );
});

it('keeps binary rounding out of the score', () => {
  expect(scoreOf({ questions: [{ ...scale, weight: 0.1 }], conversion: [] }, { scale: 3 })).toBe(
    0.3
  );
});

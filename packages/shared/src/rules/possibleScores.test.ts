import { describe, expect, it } from 'vitest';
import { possibleRawScores, possibleSums } from './possibleScores';
import { scoreRangeOf } from './scoreRanges';

const choice = (id, points, fields = {}) => ({
  id,
  type: 'single',
  weight: 1,
  required: true,
  options: points.map((each) => ({ id: `${id} ${each}`, label: `${each}`, points: each })),
  ...fields,
});

describe('the sums of a total', () => {
  it('count a follower only with the answers that lead to it', () => {
    const follower = choice('b', [10, 20], { showIf: { questionId: 'a', optionIds: ['a 1'] } });

    expect(possibleSums([choice('a', [0, 1]), follower])).toEqual([0, 11, 21]);
  });

  it('never count two followers that exclude each other', () => {
    const after = (id, optionId) =>
      choice(id, [5], { showIf: { questionId: 'a', optionIds: [optionId] } });

    expect(possibleSums([choice('a', [0, 1]), after('b', 'a 0'), after('c', 'a 1')])).toEqual([
      5, 6,
    ]);
  });

  it('take nothing from a choice that is worth nothing', () => {
    expect(possibleSums([choice('a', [1, 2, null]), choice('b', [10])])).toEqual([10, 11, 12]);
  });

  it('leave free text out, whatever its weight', () => {
    expect(possibleSums([choice('a', [1, 2]), { type: 'text', weight: 1 }])).toEqual([1, 2]);
  });
});

describe('a scale', () => {
  const optional = { weight: 0, required: false };
  const questions = ['a', 'b', 'c'].map((id) => choice(id, [1, 2, 3, 4, 5], optional));
  const sum = { id: 'sum', memberIds: ['a', 'b', 'c'], method: 'sum' };
  const rangeOfLast = (...scales) =>
    scoreRangeOf({ questions, conversion: [], scales }, scales.at(-1).id);

  it('runs between the sums of all its members, where all must be answered', () => {
    expect(rangeOfLast(sum)).toEqual({ min: 3, max: 15 });
  });

  it('ignores the rows of its table that cannot occur', () => {
    const conversion = [
      { raw: 2, score: 10 },
      { raw: 3, score: 41.6 },
      { raw: 15, score: 75.6 },
    ];

    expect(rangeOfLast({ ...sum, conversion })).toEqual({ min: 41.6, max: 75.6 });
  });

  it('lists the sums that its table needs', () => {
    const pair = { ...sum, memberIds: ['a', 'b'] };

    expect(possibleRawScores({ questions }, pair)).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  it('has no range without members', () => {
    expect(rangeOfLast({ ...sum, memberIds: [] })).toBeNull();
  });
});

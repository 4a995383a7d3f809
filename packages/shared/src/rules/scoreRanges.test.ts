import { describe, expect, it } from 'vitest';
import { scoreRangeOf } from './scoreRanges';

const scale = { id: 'pain', type: 'scale', weight: 2 };
const number = { id: 'bend', type: 'number', weight: 1, min: 0, max: 120 };

describe('the range of the total', () => {
  it('adds up each question’s ends, times its weight', () => {
    expect(scoreRangeOf({ questions: [scale, number], conversion: [] })).toEqual({
      min: 0,
      max: 140,
    });
  });

  it('is that of the conversion table, whichever sums lead to its ends', () => {
    const conversion = [
      { raw: 0, score: 100 },
      { raw: 20, score: 0 },
    ];

    expect(scoreRangeOf({ questions: [scale], conversion })).toEqual({ min: 0, max: 100 });
  });

  it('is unknown if a scored number has no upper limit', () => {
    expect(scoreRangeOf({ questions: [{ ...number, max: null }], conversion: [] })).toBeNull();
  });
});

describe('the range of a scale', () => {
  const memberIds = ['stairs', 'night', 'walking'];
  const questions = memberIds.map((id) => ({ ...number, id, weight: 0, min: 1, max: 5 }));
  const rangeOfLast = (...scales) =>
    scoreRangeOf({ questions, scales, conversion: [] }, scales.at(-1).id);

  it('is turned round by a transform that subtracts', () => {
    const transform = { times: -25, plus: 125 };

    expect(rangeOfLast({ id: 'knee', memberIds, method: 'mean', transform })).toEqual({
      min: 0,
      max: 100,
    });
  });

  it('starts lower where a sum may leave members out', () => {
    expect(rangeOfLast({ id: 'knee', memberIds, method: 'sum', fewestAnswered: 2 })).toEqual({
      min: 2,
      max: 15,
    });
  });

  it('takes a member that is a scale at that scale’s range', () => {
    const knee = { id: 'knee', memberIds, method: 'sum' };

    expect(
      rangeOfLast(knee, { id: 'summary', memberIds: ['knee', 'night'], method: 'mean' })
    ).toEqual({ min: 2, max: 10 });
  });
});

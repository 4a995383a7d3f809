import { describe, expect, it } from 'vitest';
import { highestScore } from './possibleScores';

const scale = { type: 'scale', weight: 2 };
const number = { type: 'number', weight: 1, min: 0, max: 120 };

describe('the highest score', () => {
  it('adds up each question’s highest value, times its weight', () => {
    expect(highestScore({ questions: [scale, number], conversion: [] })).toBe(140);
  });

  it('is the highest in the conversion table, whichever sum leads to it', () => {
    const conversion = [
      { raw: 0, score: 100 },
      { raw: 20, score: 0 },
    ];

    expect(highestScore({ questions: [scale], conversion })).toBe(100);
  });

  it('is unknown if a scored number has no upper limit', () => {
    expect(highestScore({ questions: [{ ...number, max: null }], conversion: [] })).toBeNull();
  });
});

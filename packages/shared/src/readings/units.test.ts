import { describe, expect, it } from 'vitest';
import { readAmount, readThreshold, toShown } from './units';

describe('units', () => {
  it('stores pounds as kilograms', () => {
    expect(readAmount('150', 'lb').value).toBeCloseTo(68.039, 3);
  });

  it('stores mmol/L as mg/dL', () => {
    expect(readAmount('5,6', 'mmol/L').value).toBeCloseTo(100.9, 1);
  });

  it.each([
    ['71,4', 'kg', 71.4],
    ['157,3', 'lb', 157.3],
    ['5,6', 'mmol/L', 5.6],
    ['6,000', 'steps', 6000],
  ])('Decimal commas: shows "%s" %s again as %d', (typed, unit, shown) => {
    expect(toShown(readAmount(typed, unit).value, unit)).toBe(shown);
  });
});

describe('a typed threshold', () => {
  it('may have three decimals for a score', () => {
    expect(readThreshold('65,125', 'score', null)).toEqual({ value: 65.125 });
  });

  it('is ambiguous with three decimals for an answer, which may run to thousands', () => {
    expect(readThreshold('1,500', 'answer', null)).toEqual({ problem: 'ambiguousNumber' });
  });
});

import { describe, expect, it } from 'vitest';
import { isBreachedBy } from '../rules/breaches';
import { readAmount, readThreshold, showThreshold, toShown, toStored } from './units';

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
    ['37,5', '°C', 37.5],
    ['1,200', 'mL', 1200],
    ['-5', 'degrees', -5],
  ])('Decimal commas: shows "%s" %s again as %d', (typed, unit, shown) => {
    expect(toShown(readAmount(typed, unit).value, unit)).toBe(shown);
  });
});

describe('a unit with an offset', () => {
  it('stores 100.4 °F as 38 °C', () => {
    expect(readAmount('100.4', '°F')).toEqual({ value: 38 });
  });

  it.each([
    ['100.4', false],
    ['100.5', true],
  ])('Fahrenheit is stored as Celsius: %s °F is above 38 °C: %s', (typed, isAbove) => {
    const { value } = readAmount(typed, '°F');

    expect(isBreachedBy({ operator: 'gt', threshold: 38 }, value)).toBe(isAbove);
  });

  it('shows 38 °C as 100.4 °F', () => {
    expect(showThreshold(38, 'reading', '°F')).toBe(100.4);
  });

  it('stores a rise of 1.8 °F as one of 1 °C', () => {
    expect(readThreshold('1.8', 'rise', '°F')).toEqual({ value: 1 });
  });

  it('shows a rise of 1 °C as one of 1.8 °F', () => {
    expect(showThreshold(1, 'rise', '°F')).toBe(1.8);
  });

  it('does not put a rise of just 2 °F above 2 °F', () => {
    const rule = { operator: 'gt', threshold: readThreshold('2', 'rise', '°F').value };

    expect(isBreachedBy(rule, toStored(101.4, '°F') - toStored(99.4, '°F'))).toBe(false);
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

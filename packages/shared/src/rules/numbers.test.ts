import { expect, it } from 'vitest';
import { readDecimal, readWholeNumber } from './numbers';

it.each(['71,4', '71.4', ' 71.40 ', '\u202d71.4\u202c'])('reads "%s" as 71.4', (typed) => {
  expect(readDecimal(typed)).toEqual({ value: 71.4 });
});

it('reads a printed minus sign', () => {
  expect(readDecimal('\u22121.5')).toEqual({ value: -1.5 });
});

it('does not guess whether 1,234 has thousands or decimals', () => {
  expect(readDecimal('1,234')).toEqual({ problem: 'ambiguousNumber' });
});

it.each(['', 'seven', '1e3', '7.1.4'])('refuses "%s"', (typed) => {
  expect(readDecimal(typed)).toEqual({ problem: 'notANumber' });
});

it.each(['6000', '6,000', '6.000', ' 6 000 ', '\u200e6\u202f000'])(
  'reads the count "%s" as 6000',
  (typed) => {
    expect(readWholeNumber(typed)).toEqual({ value: 6000 });
  }
);

it.each(['6,5', '60,00', '0.500', '-5', 'many'])('refuses "%s" as a count', (typed) => {
  expect(readWholeNumber(typed)).toEqual({ problem: 'notAWholeNumber' });
});

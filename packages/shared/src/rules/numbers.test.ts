import { expect, it } from 'vitest';
import { readDecimal } from './numbers';

it.each(['71,4', '71.4', ' 71.40 '])('reads "%s" as 71.4', (typed) => {
  expect(readDecimal(typed)).toEqual({ value: 71.4 });
});

it('does not guess whether 1,234 has thousands or decimals', () => {
  expect(readDecimal('1,234')).toEqual({ problem: 'ambiguousNumber' });
});

it.each(['', 'seven', '1e3', '7.1.4'])('refuses "%s"', (typed) => {
  expect(readDecimal(typed)).toEqual({ problem: 'notANumber' });
});

import { expect, it } from 'vitest';
import { steadySkew } from './clockSkew';

it('does not take a slow request for a wrong clock', () => {
  expect(steadySkew(0, 14_000)).toBe(0);
});

it('follows a clock that is clearly wrong', () => {
  expect(steadySkew(0, -3_600_000)).toBe(-3_600_000);
});

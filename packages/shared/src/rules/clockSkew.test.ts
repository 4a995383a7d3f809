import { expect, it } from 'vitest';
import { correctedTime, steadySkew } from './clockSkew';

it('does not take a slow request for a wrong clock', () => {
  expect(steadySkew(0, 14_000)).toBe(0);
});

it('follows a clock that is clearly wrong', () => {
  expect(steadySkew(0, -3_600_000)).toBe(-3_600_000);
});

it('never dates a change before its phone last heard from the server', () => {
  const change = { changedAt: '2020-01-01T00:00:00.000Z', lastHeardAt: '2027-03-01T15:00:00.000Z' };

  expect(correctedTime(change, 0)).toBe(change.lastHeardAt);
});

it('never dates a change after its arrival, whatever its phone says that it heard', () => {
  const change = { changedAt: '2027-03-01T14:00:00.000Z', lastHeardAt: '2030-01-01T00:00:00.000Z' };
  const arrival = '2027-03-01T15:00:00.000Z';

  expect(correctedTime(change, 0, Date.parse(arrival))).toBe(arrival);
});

import { expect, it } from 'vitest';
import { boundsOf } from './axis';

const around = (leastSpan, min, max) => ({
  kind: 'around_values',
  leastSpan,
  possible: { min, max },
});

it('gives a scale its own range, whatever was answered', () => {
  expect(boundsOf({ kind: 'scale', range: { min: 0, max: 10 } }, [0])).toEqual({ min: 0, max: 10 });
});

it('starts at zero for a score of 0 that has no range', () => {
  expect(boundsOf({ kind: 'from_zero', leastSpan: 4 }, [0])).toEqual({ min: 0, max: 4 });
});

it('ends on a round number above the largest total', () => {
  const steps = { kind: 'from_zero', leastSpan: 1000 };

  expect(boundsOf(steps, [1166, 1817])).toEqual({ min: 0, max: 2000 });
});

it('keeps a pound’s wobble small', () => {
  expect(boundsOf(around(11, 4, 880), [180, 181])).toEqual({ min: 175, max: 190 });
});

it('keeps 98.2 to 99 °F small', () => {
  expect(boundsOf(around(3.6, 86, 113), [98.2, 99])).toEqual({ min: 96, max: 101 });
});

it('never takes oxygen past 100%', () => {
  expect(boundsOf(around(10, 50, 100), [98, 99])).toEqual({ min: 90, max: 100 });
});

it('holds a bottom number that is below any top number', () => {
  expect(boundsOf(around(40, 60, 260), [45, 110])).toEqual({ min: 40, max: 120 });
});

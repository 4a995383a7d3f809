import { expect, it } from 'vitest';
import { shrinkToFit } from './shrinkToFit';

const [red, clear] = [
  [200, 0, 0, 254],
  [0, 0, 0, 0],
];
const rowOf = (...pixels) => ({
  width: pixels.length,
  height: 1,
  data: Buffer.from(pixels.flat()),
});

it('leaves a picture that fits as it is', () => {
  expect(shrinkToFit(rowOf(red, clear), 2)).toEqual(rowOf(red, clear));
});

it('fades an edge into a clear background without darkening it', () => {
  expect(shrinkToFit(rowOf(red, clear), 1)).toEqual(rowOf([200, 0, 0, 127]));
});

it('keeps the pixels that are left over at the edge', () => {
  expect(shrinkToFit(rowOf(clear, clear, red), 2)).toEqual(rowOf(clear, red));
});

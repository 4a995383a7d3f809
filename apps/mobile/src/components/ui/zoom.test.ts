import { heldInFrame, WHOLE_PICTURE, zoomedBy } from './zoom';

const picture = { width: 1200, height: 600 };
const frame = { width: 300, height: 500 };

it.each([
  [10, 4],
  [0.5, 1],
])('zoomed by %s, stops at %s times', (factor, scale) => {
  expect(zoomedBy(WHOLE_PICTURE, factor).scale).toBe(scale);
});

it('keeps the same spot in the centre while zooming', () => {
  expect(zoomedBy({ scale: 2, right: 30, down: -10 }, 2)).toEqual({
    scale: 4,
    right: 60,
    down: -20,
  });
});

it('lets a picture be dragged only as far as it overflows its frame', () => {
  const dragged = { scale: 2, right: 400, down: 400 };

  expect(heldInFrame(dragged, picture, frame)).toEqual({ scale: 2, right: 150, down: 0 });
});

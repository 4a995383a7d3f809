import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { Trickle } from './trickle';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function batchesAfterAdding(...additions) {
  const batches = [];
  const trickle = new Trickle({ batchSize: 2, pauseMs: 1000 }, (keys) => batches.push(keys));
  additions.forEach((keys) => trickle.add(keys));
  return batches;
}

it('acts at once on one batch alone', () => {
  expect(batchesAfterAdding(['alder', 'birch', 'cedar'], ['elm'])).toEqual([['alder', 'birch']]);
});

it('acts on each waiting key once', () => {
  const batches = batchesAfterAdding(['alder', 'birch', 'cedar'], ['cedar', 'elm', 'fir']);

  vi.runAllTimers();

  expect(batches).toEqual([['alder', 'birch'], ['cedar', 'elm'], ['fir']]);
});

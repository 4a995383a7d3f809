import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { Coalescer } from './coalescer';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function actsAfterAsking(keys) {
  const acts = [];
  const coalescer = new Coalescer(1000, (key) => acts.push(key));
  keys.forEach((key) => coalescer.ask(key));
  return acts;
}

it('acts at once on the first request for each key', () => {
  expect(actsAfterAsking(['alder', 'birch', 'alder'])).toEqual(['alder', 'birch']);
});

it('answers the rest of a burst with one more act', () => {
  const acts = actsAfterAsking(['alder', 'alder', 'alder', 'alder']);

  vi.runAllTimers();

  expect(acts).toEqual(['alder', 'alder']);
});

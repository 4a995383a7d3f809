import { expect, it } from 'vitest';
import { replacedIds } from './replacedEntries';

function sleep(id, source, start, end) {
  const [wentToBed, woke] = [`2027-03-${start}:00Z`, `2027-03-${end}:00Z`];
  return {
    id,
    type: 'sleep',
    source,
    start: wentToBed,
    end: woke,
    date: woke.slice(0, 10),
    changedAt: woke,
  };
}

const typedNight = sleep('night', 'manual', '01T22:00', '02T07:00');

it('replaces every imported stretch that a typed night overlaps', () => {
  const entries = [
    sleep('evening', 'health_store', '01T21:30', '01T23:30'),
    sleep('small hours', 'health_store', '02T02:00', '02T04:00'),
    sleep('morning', 'health_store', '02T06:30', '02T08:00'),
    sleep('nap', 'health_store', '02T14:00', '02T15:00'),
    typedNight,
  ];

  expect(replacedIds(entries)).toEqual(new Set(['evening', 'small hours', 'morning']));
});

it('keeps sleeps that only touch', () => {
  const before = sleep('before', 'health_store', '01T21:00', '01T22:00');
  const after = sleep('after', 'health_store', '02T07:00', '02T08:00');

  expect(replacedIds([before, typedNight, after])).toEqual(new Set());
});

it('replaces a sleep that overlaps only one that is itself replaced', () => {
  const lieIn = sleep('lie-in', 'health_store', '02T06:00', '02T10:00');
  const doze = sleep('doze', 'health_store', '02T08:00', '02T09:00');

  expect(replacedIds([doze, lieIn, typedNight])).toEqual(new Set(['lie-in', 'doze']));
});

it('keeps a sleep in the gap between two others', () => {
  const nap = sleep('nap', 'manual', '02T14:00', '02T15:00');
  const between = sleep('between', 'health_store', '02T09:00', '02T10:00');

  expect(replacedIds([nap, between, typedNight])).toEqual(new Set());
});

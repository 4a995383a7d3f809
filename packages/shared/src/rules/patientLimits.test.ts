import { expect, it } from 'vitest';
import { limitsOf } from './patientLimits';

const on = { kind: 'reading', field: 'weight' };
const heavy = { watch: on, operator: 'gt', threshold: 90 };
const limitsIn = (...rules) => limitsOf(rules, {}, {});

it('turns a distance below the target into the reading that breaks it', () => {
  const watch = { kind: 'target', field: 'weight', direction: 'down' };

  expect(limitsIn({ watch, operator: 'gte', threshold: 2.5, target: 70 })).toEqual([
    { on, operator: 'lte', threshold: 67.5 },
  ]);
});

it('gives no limit for a rule that one value cannot break', () => {
  const rise = { ...heavy, watch: { kind: 'rise', field: 'weight', days: 3 } };

  expect(limitsIn(rise, { ...heavy, inARow: 2 })).toEqual([]);
});

it('gives a limit that two rules share once', () => {
  expect(limitsIn(heavy, heavy)).toHaveLength(1);
});

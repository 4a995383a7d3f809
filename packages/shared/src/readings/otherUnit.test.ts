import { expect, it } from 'vitest';
import { otherUnitThatFits } from './otherUnit';

it.each([
  ['98.9', 'temperature', '°C', '°F'],
  ['37', 'temperature', '°F', '°C'],
  ['5,6', 'glucose', 'mg/dL', 'mmol/L'],
  ['120', 'glucose', 'mmol/L', 'mg/dL'],
  ['450', 'weight', 'kg', 'lb'],
])('takes %s as a %s typed in %s to be meant in %s', (typed, field, chosen, meant) => {
  expect(otherUnitThatFits(typed, field, chosen)).toBe(meant);
});

it.each([
  ['fits both units', '150', 'weight', 'kg'],
  ['fits neither unit', '60', 'temperature', '°C'],
  ['has no other unit', '22', 'heart_rate', 'bpm'],
])('suggests no unit for a value that %s', (_case, typed, field, chosen) => {
  expect(otherUnitThatFits(typed, field, chosen)).toBeNull();
});

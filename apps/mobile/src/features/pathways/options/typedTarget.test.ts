import { testPathway } from '@mendalong/server/dev/testing/testPathway';
import { randomUUID } from 'node:crypto';
import { toTypedTarget, typedTargetSchema } from './typedTarget';

const inPounds = { weightUnit: 'lb' };
const target = { id: randomUUID(), label: 'Dry weight', field: 'weight', defaultValue: 70 };

function defaultAfter(fields) {
  const typed = { ...toTypedTarget(target, inPounds), ...fields };
  return typedTargetSchema(target, testPathway, inPounds).parse(typed).defaultValue;
}

it('stores a default that was typed in pounds in kilograms', () => {
  expect(defaultAfter({ defaultValue: '200' })).toBe(90.718474);
});

it('keeps the exact default when only the name is edited', () => {
  expect(defaultAfter({ label: 'Goal' })).toBe(70);
});

it('has no default once the field is emptied', () => {
  expect(defaultAfter({ defaultValue: ' ' })).toBeNull();
});

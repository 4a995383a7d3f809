import { expect, it } from 'vitest';
import { describeBreach } from './alertWords';
import { describeRule } from './ruleWords';

const formats = {
  number: String,
  percent: (percent) => `${percent}%`,
  withUnit: (field, stored) => `${stored} kg`,
};

function sentence(language, watch, { choices, ...fields } = {}) {
  const rule = { watch, operator: 'gt', threshold: 2, ...fields };
  return describeRule({ rule, subject: 'Pain', choices }, { language, ...formats });
}

const rise = { kind: 'rise', field: 'weight', days: 1 };
const noReading = { kind: 'no_reading', type: 'weight' };

it.each([
  ['The score for “Pain” is above 2', 'en', { kind: 'score' }],
  ['The answer to “Pain” is above 2', 'en', { kind: 'answer' }],
  ['Adherence is above 2%', 'en', { kind: 'adherence' }],
  ['Weight is above 2 kg', 'en', { kind: 'reading', field: 'weight' }],
  ['Weight rises by more than 2 kg within 1 day', 'en', rise],
  ['Weight: nothing logged for 2 days', 'en', noReading],
  ['Weight falls by more than 2 kg within 1 day', 'en', { ...rise, direction: 'down' }],
  ['Weight is more than 2 kg below “Pain”', 'en', { ...rise, kind: 'target', direction: 'down' }],
  ['“Pain” skipped or missed more than 2 times in a row', 'en', { kind: 'task' }],
  ['“Pain” unanswered for more than 2 days', 'en', { kind: 'unanswered' }],
  ['La adherencia es mayor que 2%', 'es', { kind: 'adherence' }],
  ['El peso sube más de 2 kg en 1 día', 'es', rise],
  ['Peso: sin registros durante 2 días', 'es', noReading],
])('writes "%s"', (expected, language, watch) => {
  expect(sentence(language, watch)).toBe(expected);
});

it('names the choices that break a rule', () => {
  const written = sentence('en', { kind: 'answer' }, { choices: ['Severe', 'Unbearable'] });

  expect(written).toBe('The answer to “Pain” is “Severe” or “Unbearable”');
});

it('says so when a rule’s choices have been removed', () => {
  const written = sentence('en', { kind: 'answer' }, { choices: [], optionIds: ['gone'] });

  expect(written).toBe('The answer to “Pain” is a choice that has been removed');
});

it('says so when a rule adds up the points of choices', () => {
  const written = sentence('en', { kind: 'answer' }, { choices: [] });

  expect(written).toBe('The sum of the points for “Pain” is above 2');
});

it('says how many breaches in a row a rule needs', () => {
  const written = sentence('en', { kind: 'reading', field: 'weight' }, { inARow: 3 });

  expect(written).toBe('Weight is above 2 kg, 3 times in a row');
});

it('gives a distance with its reading and the target of that time', () => {
  const rule = { watch: { kind: 'target', field: 'weight', direction: 'down' } };

  const written = describeBreach(rule, { value: 2, target: 70 }, { language: 'en', ...formats });

  expect(written).toBe('68 kg, 2 kg below the target of 70 kg');
});

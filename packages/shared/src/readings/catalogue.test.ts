import { expect, it } from 'vitest';
import { builtInLimitsFor, outOfRangeBreach } from '../rules/builtInLimits';
import { describeProblem } from '../text/problems';
import { REPORTABLE_SIGNS } from './catalogue';

const builtInRules = [
  ...builtInLimitsFor([]),
  ...REPORTABLE_SIGNS.map(({ type }) => outOfRangeBreach({ type, value: null }).rule),
];

it('gives each built-in rule an id of its own', () => {
  expect(new Set(builtInRules.map(({ id }) => id)).size).toBe(builtInRules.length);
});

it.each([
  [101, { type: 'heart_rate' }, 'gt'],
  [102, { type: 'blood_pressure' }, 'gt'],
  [103, { type: 'weight' }, 'gt'],
  [104, { type: 'glucose' }, 'gt'],
  [105, { type: 'temperature' }, 'gt'],
  [106, { type: 'oxygen' }, 'gt'],
  [201, { field: 'heart_rate' }, 'lt'],
  [202, { field: 'heart_rate' }, 'gt'],
  [203, { field: 'systolic' }, 'lt'],
  [204, { field: 'systolic' }, 'gt'],
  [205, { field: 'diastolic' }, 'gt'],
  [206, { field: 'glucose' }, 'lt'],
  [207, { field: 'glucose' }, 'gt'],
  [208, { field: 'temperature' }, 'lt'],
  [209, { field: 'temperature' }, 'gt'],
  [210, { field: 'oxygen' }, 'lt'],
])('keeps the id that stored alerts have for rule %d', (number, watch, operator) => {
  const rule = builtInRules.find(({ id }) => id === `00000000-0000-4000-8000-000000000${number}`);

  expect(rule).toMatchObject({ watch, operator });
});

it.each([
  ['glucose', 'en', 'That is outside 10 to 900 mg/dL (0.6 to 49.9 mmol/L).'],
  ['weight', 'es', 'Está fuera del intervalo de 2 a 400 kg (de 4,5 a 881,8 lb).'],
  ['temperature', 'en', 'That is outside 30 to 45 °C (86 to 113 °F).'],
  ['systolic', 'en', 'The top number is outside 60 to 260 mmHg.'],
])('states the limits of %s in "%s"', (field, language, sentence) => {
  expect(describeProblem(`${field}OutOfRange`, language)).toContain(sentence);
});

it('advises a call about a vital sign outside its limits', () => {
  expect(describeProblem('weightOutOfRange', 'en')).toContain('call your care team');
});

it('advises no call about too many steps', () => {
  expect(describeProblem('stepsOutOfRange', 'en')).toBe('That is outside 0 to 100,000 steps.');
});

it('advises no call about a joint’s range that cannot be right', () => {
  expect(describeProblem('joint_rangeOutOfRange', 'en')).toBe(
    'That is outside -30 to 200 degrees.'
  );
});

import { weightGainRule } from '@mendalong/server/dev/testing/readingRules';
import {
  chestPain,
  fever,
  symptomPathway,
  symptomPointsRule,
  symptomRule,
} from '@mendalong/server/dev/testing/symptoms';
import { painRule, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { toTypedRule, typedRuleSchema } from './typedRule';

const units = { weightUnit: 'lb', glucoseUnit: 'mg/dL' };

function readIn(definition, rule, { watch, ...fields } = {}) {
  const typed = toTypedRule(rule, definition, units);
  return typedRuleSchema(rule, definition, units).safeParse({
    ...typed,
    ...fields,
    watch: { ...typed.watch, ...watch },
  });
}

describe('a typed rule', () => {
  const definition = { ...testPathway, alertRules: [painRule, weightGainRule] };
  const action = 'call_today';
  const read = (rule, fields) => readIn(definition, { ...rule, action }, fields);

  it('stores pounds as kilograms', () => {
    expect(read(weightGainRule, { threshold: '5,5' }).data.threshold).toBeCloseTo(2.4948);
  });

  it('comes back unchanged if nothing is typed, whatever unit it was shown in', () => {
    expect(read(weightGainRule).data).toEqual({ ...weightGainRule, action });
  });

  it('reads 6,000 steps as six thousand', () => {
    const { data } = read(painRule, {
      threshold: '6,000',
      watch: { kind: 'reading', field: 'steps' },
    });

    expect(data).toEqual({
      ...painRule,
      action,
      threshold: 6000,
      watch: { kind: 'reading', field: 'steps' },
    });
  });

  it('marks an unchosen assessment along with an empty threshold', () => {
    const { error } = read(painRule, { threshold: '', watch: { kind: 'score', assessmentId: '' } });

    expect(error.issues).toMatchObject([
      { path: ['watch', 'assessmentId'], message: 'choiceRequired' },
      { path: ['threshold'] },
    ]);
  });

  it('drops the action along with the advice', () => {
    expect(read(painRule, { advice: ' ' }).data).toEqual({ ...painRule, advice: '' });
  });

  it.each([
    ['action', 'choiceRequired', { action: undefined }],
    ['threshold', 'ruleOutOfReach', { threshold: '10' }],
    ['threshold', 'notANumber', { threshold: '' }],
    ['watch.questionId', 'choiceRequired', { watch: { questionId: '' } }],
    ['watch.days', 'daysOutOfRange', { watch: { kind: 'rise', days: '0' } }],
  ])('marks %s with %s', (path, message, fields) => {
    expect(read(painRule, fields).error.issues).toMatchObject([{ path: path.split('.'), message }]);
  });
});

describe('a typed rule about a question with choices', () => {
  const read = (rule, fields) => readIn(symptomPathway(rule), rule, fields);
  const twoSymptomsRule = { ...symptomPointsRule, threshold: 1 };

  it('opens with the choices ticked that its points stand for', () => {
    const typed = toTypedRule(symptomPointsRule, symptomPathway(symptomPointsRule), units);

    expect(typed.optionIds).toEqual([fever.id, chestPain.id]);
  });

  it.each([symptomPointsRule, twoSymptomsRule])(
    'stays above $threshold points if no tick is changed',
    (rule) => {
      expect(read(rule).data).toEqual(rule);
    }
  );

  it('names its choices once a tick is changed', () => {
    const optionIds = [chestPain.id];

    expect(read(twoSymptomsRule, { optionIds }).data).toMatchObject({ optionIds });
  });

  it('needs at least one tick', () => {
    expect(read(symptomRule, { optionIds: [] }).error.issues).toMatchObject([
      { path: ['optionIds'], message: 'ruleWithoutChoices' },
    ]);
  });

  it('loses its choices when it comes to watch a reading', () => {
    const { data } = read(symptomRule, { threshold: '200', watch: { kind: 'reading' } });

    expect(data.optionIds).toBeUndefined();
  });
});

describe('a typed rule on a target, a fall, a task or an unanswered assessment', () => {
  const [, task] = testPathway.taskTemplates;
  const { assessmentId } = painRule.watch;
  const targets = [{ id: task.id, label: 'Dry weight', field: 'weight', defaultValue: null }];

  it.each([
    { kind: 'target', field: 'weight', direction: 'down' },
    { kind: 'rise', field: 'weight', days: 3, direction: 'down' },
    { kind: 'task', templateId: task.id },
    { kind: 'unanswered', assessmentId },
  ])('comes back unchanged for $kind', (watch) => {
    const rule = { ...painRule, watch, operator: 'gte', threshold: 2, advice: '' };

    expect(readIn({ ...testPathway, targets, alertRules: [rule] }, rule).data).toEqual(rule);
  });
});

it('keeps a fever of 38.3 °C when it is shown in °F and saved again', () => {
  const watch = { kind: 'reading', field: 'temperature' };
  const rule = { ...painRule, watch, threshold: 38.3, inARow: 2, advice: '' };
  const definition = { ...testPathway, alertRules: [rule] };
  const fahrenheit = { ...units, temperatureUnit: '°F' };
  const typed = toTypedRule(rule, definition, fahrenheit);

  const saved = typedRuleSchema(rule, definition, fahrenheit).parse(typed);

  expect([typed.threshold, saved]).toEqual(['100.9', rule]);
});

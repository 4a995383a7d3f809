import { weightGainRule } from '@mendalong/server/dev/testing/readingRules';
import { painRule, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { toTypedRule, typedRuleSchema } from './typedRule';

describe('a typed rule', () => {
  const units = { weightUnit: 'lb', glucoseUnit: 'mg/dL' };
  const definition = { ...testPathway, alertRules: [painRule, weightGainRule] };

  function read(rule, { watch, ...fields } = {}) {
    const typed = toTypedRule(rule, definition, units);
    return typedRuleSchema(rule, definition, units).safeParse({
      ...typed,
      ...fields,
      watch: { ...typed.watch, ...watch },
    });
  }

  it('stores pounds as kilograms', () => {
    expect(read(weightGainRule, { threshold: '5,5' }).data.threshold).toBeCloseTo(2.4948);
  });

  it('comes back unchanged if nothing is typed, whatever unit it was shown in', () => {
    expect(read(weightGainRule).data).toEqual(weightGainRule);
  });

  it('reads 6,000 steps as six thousand', () => {
    const { data } = read(painRule, {
      threshold: '6,000',
      watch: { kind: 'reading', field: 'steps' },
    });

    expect(data).toEqual({
      ...painRule,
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

  it.each([
    ['threshold', 'ruleOutOfReach', { threshold: '10' }],
    ['threshold', 'notANumber', { threshold: '' }],
    ['watch.questionId', 'choiceRequired', { watch: { questionId: '' } }],
    ['watch.days', 'daysOutOfRange', { watch: { kind: 'rise', days: '0' } }],
  ])('marks %s with %s', (path, message, fields) => {
    expect(read(painRule, fields).error.issues).toMatchObject([{ path: path.split('.'), message }]);
  });
});

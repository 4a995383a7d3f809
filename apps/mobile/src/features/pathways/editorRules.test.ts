import { weightGainRule } from '@mendalong/server/dev/testing/readingRules';
import {
  firstWeek,
  gettingStronger,
  painCheck,
  painRule,
  testPathway,
} from '@mendalong/server/dev/testing/testPathway';
import { toTypedRule, typedRuleSchema } from './forms/typedRule';
import { suggestedLastDay, typedDaySchema } from './forms/typedValues';
import { previewDay } from './rehearsal/previewDay';
import { removeStage, saveStageWithItems, swapStages } from './stageEdits';

const edited = (edit) => edit({ definition: testPathway }).definition;
const titles = (items) => items.map((item) => item.title);

describe('a typed day', () => {
  it.each([
    [' 3 ', false, 3],
    ['1', true, 0],
    ['14', true, -13],
    ['1,000', false, 1000],
    ['0', false, undefined],
    ['2.5', false, undefined],
    ['366', true, undefined],
    ['', false, undefined],
  ])('"%s", before the start: %s, is day %s', (count, isBeforeStart, day) => {
    expect(typedDaySchema.safeParse({ count, isBeforeStart }).data).toBe(day);
  });
});

describe('a stage', () => {
  it('keeps its length when it trades places with the next', () => {
    const { stages } = edited(swapStages(firstWeek.id, gettingStronger.id));

    expect(stages.map((stage) => stage.startDayOffset)).toEqual([-6, 15, 1]);
  });

  it('takes its items along to a new first day', () => {
    const definition = edited(saveStageWithItems({ ...firstWeek, startDayOffset: 3 }));

    expect(definition).toMatchObject({
      taskTemplates: [
        { dayFrom: -3 },
        { dayFrom: 3, dayTo: 9 },
        { dayFrom: 3, dayTo: 12 },
        { dayFrom: 8 },
      ],
      contentItems: [{ releaseDayOffset: 3 }, { releaseDayOffset: 7 }, { releaseDayOffset: 8 }],
      assessments: [{ dueDayOffset: 3, repeat: { lastDay: 9 } }],
    });
  });

  it('is removed with its items', () => {
    expect(titles(edited(removeStage(firstWeek.id)).taskTemplates)).toEqual([
      'Pack your bag',
      'Walk outside',
    ]);
  });
});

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

  it.each([
    ['threshold', 'ruleOutOfReach', { threshold: '10' }],
    ['threshold', 'notANumber', { threshold: '' }],
    ['watch.questionId', 'choiceRequired', { watch: { questionId: '' } }],
    ['watch.days', 'daysOutOfRange', { watch: { kind: 'rise', days: '0' } }],
  ])('marks %s with %s', (path, message, fields) => {
    expect(read(painRule, fields).error.issues).toMatchObject([{ path: path.split('.'), message }]);
  });
});

describe('a previewed day', () => {
  const monday = '2027-03-01';

  it('has a one-off task on its first day alone', () => {
    const days = [-3, -2].map((day) => titles(previewDay(testPathway, monday, day).tasks));

    expect(days).toEqual([['Pack your bag'], []]);
  });

  it('has a weekly assessment every seventh day', () => {
    const weekly = {
      ...testPathway,
      assessments: [{ ...painCheck, repeat: { every: 'week', lastDay: 20 } }],
    };

    expect([1, 2, 8, 22].map((day) => previewDay(weekly, monday, day).assessments.length)).toEqual([
      1, 0, 1, 0,
    ]);
  });
});

it('suggests no last day in a stage that has no end yet', () => {
  expect(suggestedLastDay(1, 1).count).toBe('');
});

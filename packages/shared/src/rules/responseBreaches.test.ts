import { describe, expect, it } from 'vitest';
import { breakingChoices, responseBreaches } from './responseBreaches';

function question(type, pointsByLabel) {
  const options = Object.entries(pointsByLabel).map(([label, points]) => ({ label, points }));
  return { type, options };
}

const above = (threshold) => ({ operator: 'gt', threshold });

describe('the choices that break a rule', () => {
  it('are those worth more than its threshold', () => {
    const wound = question('single', { Dry: 0, Red: 1, Leaking: 2 });

    expect(breakingChoices(above(1), wound)).toEqual(['Leaking']);
  });

  it('are each of several, where any one is enough', () => {
    const symptoms = question('multi', { Tired: 0, Fever: 1, Breathless: 1 });

    expect(breakingChoices(above(0), symptoms)).toEqual(['Fever', 'Breathless']);
  });

  it('are not named where lesser ones can add up to break it', () => {
    const symptoms = question('multi', { Tired: 1, Fever: 1, Breathless: 2 });

    expect(breakingChoices(above(1), symptoms)).toEqual([]);
  });

  it('are not named where one can cancel another', () => {
    const symptoms = question('multi', { Fever: 1, Better: -1 });

    expect(breakingChoices(above(0), symptoms)).toEqual([]);
  });
});

it('does not read an unanswered optional question as zero', () => {
  const assessment = {
    assessmentId: 'check',
    questions: [{ id: 'scale', type: 'scale', required: false, weight: 0 }],
    conversion: [],
  };
  const watch = { kind: 'answer', assessmentId: 'check', questionId: 'scale' };

  expect(responseBreaches([{ watch, operator: 'lt', threshold: 3 }], assessment, {})).toEqual([]);
});

describe('a rule that names its choices', () => {
  const options = [
    { id: 'chest', label: 'Chest pain', points: 0 },
    { id: 'tired', label: 'Tired', points: 5 },
  ];
  const questions = [{ id: 'symptoms', type: 'multi', weight: 0, options }];
  const watch = { kind: 'answer', assessmentId: 'check', questionId: 'symptoms' };
  const rule = { ...above(1), watch, optionIds: ['chest'] };
  const breachesOf = (symptoms) =>
    responseBreaches([rule], { assessmentId: 'check', questions }, { symptoms });

  it('is broken by one of them, whatever its points', () => {
    expect(breachesOf(['chest'])).toMatchObject([{ valueLabel: 'Chest pain' }]);
  });

  it('is not broken by the points of another', () => {
    expect(breachesOf(['tired'])).toEqual([]);
  });
});

import { describe, expect, it } from 'vitest';
import { responseBreaches } from './responseBreaches';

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
  const rule = { watch, operator: 'gt', threshold: 1, optionIds: ['chest'] };
  const breachesOf = (symptoms) =>
    responseBreaches([rule], { assessmentId: 'check', questions }, { symptoms });

  it('is broken by one of them, whatever its points', () => {
    expect(breachesOf(['chest'])).toMatchObject([{ valueLabel: 'Chest pain' }]);
  });

  it('names only its own among those that were chosen', () => {
    expect(breachesOf(['chest', 'tired'])).toMatchObject([{ valueLabel: 'Chest pain' }]);
  });

  it('is not broken by the points of another', () => {
    expect(breachesOf(['tired'])).toEqual([]);
  });
});

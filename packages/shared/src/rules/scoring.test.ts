import { expect, it } from 'vitest';
import { answerProblem } from './answers';
import { responseBreaches } from './responseBreaches';
import { scoreOf } from './scoring';

const scale = { id: 'scale', type: 'scale', required: false, weight: 2 };
const choice = { id: 'choice', type: 'single', weight: 1, options: [{ id: 'often', points: 3 }] };

it('sums weight times value', () => {
  expect(
    scoreOf({ questions: [scale, choice], conversion: [] }, { scale: 4, choice: 'often' })
  ).toBe(11);
});

it('converts the sum by the table', () => {
  expect(scoreOf({ questions: [scale], conversion: [{ raw: 8, score: 66.5 }] }, { scale: 4 })).toBe(
    66.5
  );
});

it('keeps binary rounding out of the score', () => {
  expect(scoreOf({ questions: [{ ...scale, weight: 0.1 }], conversion: [] }, { scale: 3 })).toBe(
    0.3
  );
});

it('requires a question that counts towards the score', () => {
  expect(answerProblem(scale, undefined)).toBe('answerRequired');
});

it.each([
  [2, null],
  [2.5, 'notAWholeNumber'],
])('answers %d, where a whole number is asked for, with %s', (answer, problem) => {
  const falls = { type: 'number', min: null, max: null, isWhole: true };

  expect(answerProblem(falls, answer)).toBe(problem);
});

it('refuses a choice that the question does not offer', () => {
  expect(answerProblem(choice, 'never')).toBe('answerDoesNotFit');
});

it('does not read an unanswered optional question as zero', () => {
  const assessment = {
    assessmentId: 'check',
    questions: [{ ...scale, weight: 0 }],
    conversion: [],
  };
  const watch = { kind: 'answer', assessmentId: 'check', questionId: 'scale' };

  expect(responseBreaches([{ watch, operator: 'lt', threshold: 3 }], assessment, {})).toEqual([]);
});

import { expect, it } from 'vitest';
import { NONE_OF_THESE_ID } from '../contracts/questions';
import { answerProblem, answerValue } from './answers';

const scale = { id: 'scale', type: 'scale', required: false, weight: 2 };
const choice = { id: 'choice', type: 'single', weight: 1, options: [{ id: 'often', points: 3 }] };

it('requires a question that counts towards the score', () => {
  expect(answerProblem(scale, undefined)).toBe('answerRequired');
});

it('refuses a choice that the question does not offer', () => {
  expect(answerProblem(choice, 'never')).toBe('answerDoesNotFit');
});

const symptoms = {
  type: 'multi',
  required: true,
  options: [{ id: 'fever', label: 'Fever', points: 2 }],
};

it('takes "None of these" as the answer to a required question', () => {
  expect(answerProblem(symptoms, [NONE_OF_THESE_ID])).toBeNull();
});

it('gives "None of these" no points', () => {
  expect(answerValue(symptoms, [NONE_OF_THESE_ID])).toBe(0);
});

it('leaves an empty list of choices unanswered', () => {
  expect(answerValue(symptoms, [])).toBeNull();
});

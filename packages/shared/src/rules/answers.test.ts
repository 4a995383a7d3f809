import { expect, it } from 'vitest';
import { answerProblem } from './answers';

const scale = { id: 'scale', type: 'scale', required: false, weight: 2 };
const choice = { id: 'choice', type: 'single', weight: 1, options: [{ id: 'often', points: 3 }] };

it('requires a question that counts towards the score', () => {
  expect(answerProblem(scale, undefined)).toBe('answerRequired');
});

it('refuses a choice that the question does not offer', () => {
  expect(answerProblem(choice, 'never')).toBe('answerDoesNotFit');
});

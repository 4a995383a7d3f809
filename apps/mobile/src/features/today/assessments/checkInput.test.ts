import { followUpCheck, inPainQuestion } from '@mendalong/server/dev/testing/questionnaires';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { answersOf, checkInput } from './checkInput';

it.each([
  ['2', { answer: 2 }],
  ['2.5', { problem: 'notAWholeNumber' }],
])('reads %s, where a whole number is asked for, as %o', (typed, checked) => {
  const falls = { type: 'number', min: null, max: null, isWhole: true };

  expect(checkInput(falls, typed)).toEqual(checked);
});

it('drops the answer to a follow-up once the answer that led to it is taken back', () => {
  const inputs = { [inPainQuestion.id]: undefined, ...pain(9) };

  expect(answersOf(followUpCheck.questions, inputs)).toEqual({});
});

import { painQuestion } from '@mendalong/server/dev/testing/testPathway';
import { toTypedQuestion, typedQuestionSchema } from './typedQuestion';

const { id } = painQuestion;
const falls = { id, type: 'number', text: 'How many falls?', required: true, weight: 1 };

it.each([true, undefined])('saves a number question unchanged whose isWhole is %s', (isWhole) => {
  const question = { ...falls, unit: '', min: 0, max: null, isWhole };

  expect(typedQuestionSchema.parse(toTypedQuestion(question, () => id))).toEqual(question);
});

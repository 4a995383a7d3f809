import { painQuestion } from '@mendalong/server/dev/testing/testPathway';
import { randomUUID } from 'node:crypto';
import { toTypedQuestion, typedQuestionSchema } from './typedQuestion';

const common = { id: randomUUID(), text: 'How many falls?', required: true, weight: 1 };
const falls = { ...common, type: 'number', unit: '', min: 0, max: null };
const yes = { id: randomUUID(), label: 'Yes', points: 1 };
const notMe = { id: randomUUID(), label: 'Does not apply', points: null };
const stairs = { ...common, id: randomUUID(), type: 'single', options: [yes, notMe] };
const earlier = [painQuestion, stairs];

function save(question, typedOver = {}) {
  const typed = toTypedQuestion(earlier, question, randomUUID);
  return typedQuestionSchema(earlier, question.id).safeParse({ ...typed, ...typedOver });
}

it.each([
  ['a number', falls],
  ['a whole number', { ...falls, isWhole: true }],
  ['a choice that is worth nothing', stairs],
  ['a condition on choices', { ...falls, showIf: { questionId: stairs.id, optionIds: [yes.id] } }],
  [
    'a condition on a number',
    { ...falls, showIf: { questionId: painQuestion.id, operator: 'gt', threshold: 6 } },
  ],
])('saves a question with %s unchanged', (_idea, question) => {
  expect(save(question).data).toEqual(question);
});

it('keeps free text out of the total, whatever weight was typed before', () => {
  expect(save(falls, { type: 'text', weight: 'x' }).data).toEqual({
    ...common,
    type: 'text',
    weight: 0,
  });
});

it.each([
  [
    'no answer can meet',
    { questionId: painQuestion.id, operator: 'gt', threshold: 10 },
    'threshold',
    'conditionNeverMet',
  ],
  [
    'names a removed question',
    { questionId: randomUUID(), optionIds: [yes.id] },
    'questionId',
    'conditionQuestionRemoved',
  ],
])('refuses a condition that %s', (_idea, showIf, field, message) => {
  expect(save({ ...falls, showIf }).error.issues).toMatchObject([
    { path: ['showIf', field], message },
  ]);
});

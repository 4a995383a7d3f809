import { describe, expect, it } from 'vitest';
import { askedAnswers } from './conditions';
import { scaleScoresOf, scoreOf } from './scoring';

const numberQuestion = (id, fields = {}) => ({
  id,
  type: 'number',
  required: false,
  weight: 0,
  min: 0,
  max: 100,
  ...fields,
});
const questionnaireOf = (questions, scales) => ({ questions, scales, conversion: [] });
const meanOf = (id, memberIds, fields = {}) => ({ id, memberIds, method: 'mean', ...fields });

describe('a pain scale of nine optional questions', () => {
  const ids = [...'abcdefghi'];
  const pain = meanOf('pain', ids, { fewestAnswered: 5, transform: { times: -25, plus: 100 } });
  const questionnaire = questionnaireOf(
    ids.map((id) => numberQuestion(id, { max: 4 })),
    [pain]
  );
  const scoresFor = (...values) =>
    scaleScoresOf(questionnaire, Object.fromEntries(values.map((value, at) => [ids[at], value])));

  it('is 100 less 25 times the mean of those that were answered', () => {
    expect(scoresFor(2, 1, 3, 2, 2, 1, 2)).toEqual({ pain: 53.57 });
  });

  it('has no score with too few answered', () => {
    expect(scoresFor(2, 1, 3, 2)).toEqual({});
  });

  it('has no score if an answer is out of range', () => {
    expect(scoresFor(2, 1, 3, 2, 2, 1, 7)).toEqual({});
  });
});

it('gives a summary the mean of the domains that have a score', () => {
  const ids = [...'abcd'];
  const domains = ids.map((id) => meanOf(`domain ${id}`, [id]));
  const summary = meanOf(
    'summary',
    domains.map(({ id }) => id),
    { fewestAnswered: 1 }
  );
  const questionnaire = questionnaireOf(
    ids.map((id) => numberQuestion(id)),
    [...domains, summary]
  );

  expect(scaleScoresOf(questionnaire, { a: 62.5, b: 68.75, c: 37.5 }).summary).toBe(56.25);
});

it('rounds only at the end', () => {
  const third = meanOf('third', ['a'], { transform: { times: 1 / 3, plus: 0 } });
  const whole = meanOf('whole', ['third'], { transform: { times: 300, plus: 0 } });

  expect(scaleScoresOf(questionnaireOf([numberQuestion('a')], [third, whole]), { a: 1 })).toEqual({
    third: 0.33,
    whole: 100,
  });
});

it('leaves "Does not apply" out of a mean', () => {
  const options = [{ id: 'does not apply', label: 'Does not apply', points: null }];
  const questions = [numberQuestion('a'), { id: 'b', type: 'single', weight: 0, options }];
  const scale = meanOf('limits', ['a', 'b'], { fewestAnswered: 1 });

  expect(
    scaleScoresOf(questionnaireOf(questions, [scale]), { a: 80, b: 'does not apply' })
  ).toEqual({ limits: 80 });
});

describe('a question that an earlier answer has hidden', () => {
  const options = [
    { id: 'yes', label: 'Yes', points: 1 },
    { id: 'no', label: 'No', points: 0 },
  ];
  const questions = [
    { id: 'pain', type: 'single', weight: 1, options },
    numberQuestion('howBad', { weight: 1, showIf: { questionId: 'pain', optionIds: ['yes'] } }),
    numberQuestion('nights', { showIf: { questionId: 'howBad', operator: 'gte', threshold: 7 } }),
  ];
  const answers = { pain: 'no', howBad: 9, nights: 3 };

  it('loses its answer, and so does its own follower', () => {
    expect(askedAnswers(questions, answers)).toEqual({ pain: 'no' });
  });

  it('adds nothing to the total', () => {
    expect(scoreOf(questionnaireOf(questions), answers)).toBe(0);
  });

  it('leaves no total where the answer that would lead to it is missing', () => {
    const [pain, ...followers] = questions;
    const uncounted = { ...pain, weight: 0, required: true };

    expect(scoreOf(questionnaireOf([uncounted, ...followers]), {})).toBeNull();
  });

  it('counts again once it is asked', () => {
    expect(scoreOf(questionnaireOf(questions), { ...answers, pain: 'yes' })).toBe(10);
  });
});

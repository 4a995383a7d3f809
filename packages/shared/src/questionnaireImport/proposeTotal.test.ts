import { describe, expect, it } from 'vitest';
import { scaleScoresOf, scoreOf } from '../rules/scoring';
import { withTotal } from './proposeTotal';
import {
  calculated,
  choice,
  extension,
  group,
  importOf,
  inline,
  worth,
} from '../../dev/testing/questionnaireFiles';

const alike = (...linkIds) => linkIds.map((linkId) => choice(linkId, { linkId }));
const valued = (...labels) =>
  labels.map((valueString, position) => ({ valueString, extension: worth(position + 1) }));
const difficulty = { ...inline(...valued('Easy', 'Hard')), linkId: 'difficulty' };
const pointsOf = (linkId) => `%resource.item.where(linkId='${linkId}').answer.value.weight()`;

function proposalFor(items, fields) {
  const { total, imported } = importOf(items, fields);
  const counted = imported.filter(({ question }) => total.questionIds.includes(question.id));
  return { reason: total.reason, counted: counted.map(({ linkId }) => linkId) };
}

describe('The proposed total', () => {
  it('scores nothing until it is confirmed', () => {
    const { assessment } = importOf([
      ...alike('a', 'b'),
      calculated('%resource.answers().value.ordinal().sum()'),
    ]);

    expect(assessment.questions).toMatchObject([{ weight: 0 }, { weight: 0 }]);
  });

  it('leaves a tenth question with other answers apart, so that nine ones score 9', () => {
    const { assessment, total } = importOf([...alike(...'abcdefghi'), difficulty]);
    const questions = withTotal(assessment.questions, total.questionIds);
    const answers = Object.fromEntries(questions.map(({ id, options }) => [id, options[1].id]));

    expect(scoreOf({ ...assessment, questions }, answers)).toBe(9);
  });

  it.each([
    ['one by one', `${pointsOf('a1')} + ${pointsOf('a2')}`],
    ['by their start', "item.item.where(linkId.startsWith('a')).answer.value.weight().sum()"],
    ['by a pattern', "item.item.where(linkId.matches('^a[12]$')).answer.value.weight().sum()"],
    ['by their group', "item.where(linkId='first').item.answer.value.weight().sum()"],
  ])('follows a sum that names its questions %s', (_way, formula) => {
    const items = [
      group('', alike('a1', 'a2'), { linkId: 'first' }),
      ...alike('b'),
      calculated(formula),
    ];

    expect(proposalFor(items)).toEqual({ reason: 'formula', counted: ['a1', 'a2'] });
  });

  it('follows a sum through a variable', () => {
    const valueExpression = { name: 'raw', expression: `${pointsOf('a')} + ${pointsOf('c')}` };
    const fields = { extension: [extension('variable', { valueExpression })] };

    expect(proposalFor([...alike('a', 'b', 'c'), calculated('%raw')], fields).counted).toEqual([
      'a',
      'c',
    ]);
  });

  it.each([
    ['a mean', [calculated(`(${pointsOf('a')} + ${pointsOf('b')}) / 2`)]],
    ['a sum with a constant', [calculated(`${pointsOf('a')} + ${pointsOf('b')} + 10`)]],
    [
      'two sums side by side',
      [calculated(`${pointsOf('a')}.sum()`), calculated(`${pointsOf('b')}.sum()`)],
    ],
    ['only named as a mean', [{ text: 'Mean score', type: 'decimal' }]],
  ])('is none where the file’s score is %s', (_kind, scores) => {
    expect(proposalFor([...alike('a', 'b'), ...scores])).toEqual({
      reason: 'notPlainSum',
      counted: [],
    });
  });

  it('is none where the file’s sum needs a question that was left out', () => {
    const outside = choice('Sleep?', { linkId: 'b', answerValueSet: 'https://example.test/other' });
    const items = [...alike('a'), outside, calculated(`${pointsOf('a')} + ${pointsOf('b')}`)];

    expect(proposalFor(items)).toEqual({ reason: 'incomplete', counted: [] });
  });

  it('is none where questions with different answers are mixed', () => {
    expect(proposalFor([...alike('a', 'b'), difficulty, ...alike('c')]).counted).toEqual([]);
  });

  it('is none for yes-or-no questions, whose points are not the file’s', () => {
    const items = ['Fever?', 'Cough?'].map((text) => ({ text, type: 'boolean' }));

    expect(proposalFor(items)).toEqual({ reason: 'noPoints', counted: [] });
  });

  describe('of questions that may not apply', () => {
    const limit = inline(...valued('Fully', 'Much', 'Some', 'Little', 'Not'), {
      valueString: 'Did not do it',
    });
    const { assessment, total } = importOf([limit, limit, limit]);

    it('is none', () => {
      expect(total).toEqual({ reason: 'unclear', questionIds: [] });
    });

    it('leaves a scale to give 100 for the healthiest answers', () => {
      const [first, second, third] = assessment.questions;
      const memberIds = [first.id, second.id, third.id];
      const transform = { times: 25, plus: -25 };
      const scales = [{ id: 'limits', memberIds, method: 'mean', fewestAnswered: 2, transform }];
      const answers = {
        [first.id]: first.options[4].id,
        [second.id]: second.options[4].id,
        [third.id]: third.options[5].id,
      };

      expect(scaleScoresOf({ ...assessment, scales }, answers)).toEqual({ limits: 100 });
    });
  });
});

import { describe, expect, it } from 'vitest';
import { keyMeasureProblem } from './keyMeasureProblem';
import { keyAnswerIn, withKeyAnswers } from './keyQuestions';

const pain = { id: 'pain', type: 'scale', required: true, weight: 1 };
const atNight = {
  ...pain,
  id: 'night',
  showIf: { questionId: 'pain', operator: 'gte', threshold: 5 },
};
const outOfTen = { unit: '', range: { min: 0, max: 10 } };
const keyOf = (questionId, ...assessmentIds) => ({
  id: 'key',
  kind: 'question',
  questions: assessmentIds.map((assessmentId) => ({ assessmentId, questionId })),
});
const daily = (answers) => ({ assessmentId: 'daily', questions: [pain, atNight], answers });

describe('a response', () => {
  it('adds nothing for a question that was hidden', () => {
    expect(keyAnswerIn(daily({ pain: 2, night: 7 }), keyOf('night', 'daily'), outOfTen)).toBeNull();
  });

  it('adds nothing for an answer that is off the scale', () => {
    expect(keyAnswerIn(daily({ pain: 11 }), keyOf('pain', 'daily'), outOfTen)).toBeNull();
  });

  it('adds nothing where its assessment is not linked', () => {
    expect(keyAnswerIn(daily({ pain: 3 }), keyOf('pain', 'weekly'), outOfTen)).toBeNull();
  });

  it('is laid over the server’s line', () => {
    const lines = [{ measureId: 'key', ...outOfTen, points: [] }];

    const [line] = withKeyAnswers(
      lines,
      [keyOf('pain', 'daily')],
      daily({ pain: 0 }),
      '2027-03-01'
    );

    expect(line.points).toMatchObject([{ date: '2027-03-01', count: 1, last: 0 }]);
  });
});

describe('a key measure cannot be published', () => {
  const inUnit = (id, unit) => ({
    id,
    questions: [{ id: 'walked', type: 'number', unit, min: 0, max: null, weight: 0 }],
  });
  const definition = { assessments: [inUnit('daily', 'minutes'), inUnit('weekly', 'hours')] };

  it('with questions in different units', () => {
    expect(keyMeasureProblem(definition, keyOf('walked', 'daily', 'weekly'))).toBe(
      'keyQuestionScalesDiffer'
    );
  });

  it('with a question that has been removed', () => {
    expect(keyMeasureProblem(definition, keyOf('walked', 'daily', 'gone'))).toBe(
      'keyQuestionRemoved'
    );
  });

  it('with the total of an assessment that has none', () => {
    expect(keyMeasureProblem(definition, { kind: 'score', assessmentId: 'daily' })).toBe(
      'keyScoreRemoved'
    );
  });
});

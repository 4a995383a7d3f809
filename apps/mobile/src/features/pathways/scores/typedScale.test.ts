import { scoreRangeOf } from '@mendalong/shared/rules/scoreRanges';
import { scaleScoresOf, scoreOf } from '@mendalong/shared/rules/scoring';
import { blankScale } from '../blanks';
import { toTypedScale, typedScaleSchema, withScale } from './typedScale';

const choiceOf = (id, points) => ({
  id,
  type: 'single',
  required: true,
  weight: 1,
  options: points.map((each, position) => ({ id: `${position}`, label: '', points: each })),
});
const questionnaireOf = (questions) => ({ questions, conversion: [] });

/** The position of the choice for each question in turn. */
const answersTo = ({ questions }, positions) =>
  Object.fromEntries(positions.map((position, at) => [questions[at].id, `${position}`]));

function check(questionnaire, scale, typedOver) {
  const typed = { ...toTypedScale(questionnaire, scale), name: scale.id, ...typedOver };
  return typedScaleSchema(questionnaire, scale.id).safeParse(typed);
}
const add = (questionnaire, id, typedOver) =>
  withScale(questionnaire, check(questionnaire, blankScale(id), typedOver).data);

describe('a scale of nine questions from 0 to 4, where the most points give 0', () => {
  const ids = [...'abcdefghijklm'];
  const survey = add(questionnaireOf(ids.map((id) => choiceOf(id, [0, 1, 2, 3, 4]))), 'pain', {
    memberIds: ids.slice(0, 9),
    scaling: 'falling',
    maySkip: true,
    needs: 'half',
  });
  const answers = answersTo(survey, [2, 1, 3, 2, 2, 1, 2]);

  it('scores seven answers as 100 less 25 times their mean', () => {
    expect(scaleScoresOf(survey, answers)).toEqual({ pain: 53.57 });
  });

  it('turns the total off, since its questions may be skipped', () => {
    expect(
      scoreOf(
        survey,
        answersTo(
          survey,
          ids.map(() => 1)
        )
      )
    ).toBeNull();
  });

  it('leaves the other questions required', () => {
    expect(survey.questions.filter(({ required }) => required)).toHaveLength(4);
  });

  it('is the model for the next scale, which needs only its members', () => {
    expect(add(survey, 'sport', { memberIds: ids.slice(9) }).scales[1]).toMatchObject({
      fewestAnswered: 2,
      transform: { times: -25, plus: 100 },
    });
  });

  it('is saved again unchanged', () => {
    expect(withScale(survey, check(survey, survey.scales[0], {}).data)).toEqual(survey);
  });
});

describe('domains whose questions have different ranges', () => {
  const questions = [
    choiceOf('swelling', [1, 2, 3, 4, 5]),
    choiceOf('tired', [1, 2, 3, 4, 5, 6, 7]),
    choiceOf('hobbies', [1, 2, 3, 4, 5, null]),
  ];
  const withSymptoms = add(questionnaireOf(questions), 'symptoms', {
    memberIds: ['swelling', 'tired'],
    evensPoints: true,
    scaling: 'rising',
  });
  const withSocial = add(withSymptoms, 'social', { memberIds: ['hobbies'] });
  const survey = add(withSocial, 'summary', {
    memberIds: ['symptoms', 'social'],
    needs: 'some',
    fewest: '1',
  });

  it('weigh their questions alike, and have a summary that is their mean', () => {
    // 75 and 33.33 give 54.17.
    expect(scaleScoresOf(survey, answersTo(survey, [3, 2, 1]))).toEqual({
      symptoms: 54.17,
      social: 25,
      summary: 39.58,
    });
  });

  it('leave a domain that does not apply out of the summary', () => {
    expect(scaleScoresOf(survey, answersTo(survey, [4, 6, 5]))).toEqual({
      symptoms: 100,
      summary: 100,
    });
  });
});

describe('a sum of two questions', () => {
  const survey = questionnaireOf([choiceOf('a', [1, 2]), choiceOf('b', [1, 2])]);
  const sum = { memberIds: ['a', 'b'], method: 'sum' };

  it('takes its range from a conversion table', () => {
    const conversion = ['41,6', '50', '62.5'].map((score, position) => ({
      raw: position + 2,
      score,
    }));

    expect(
      scoreRangeOf(add(survey, 'sum', { ...sum, scaling: 'table', conversion }), 'sum')
    ).toEqual({ min: 41.6, max: 62.5 });
  });

  it.each([
    ['no members', { memberIds: [] }, 'memberIds', 'scaleWithoutMembers'],
    ['three answers needed', { needs: 'some', fewest: '3' }, 'fewest', 'scaleFewestOutOfRange'],
    ['half an answer needed', { needs: 'some', fewest: '0.5' }, 'fewest', 'scaleFewestOutOfRange'],
    ['an empty table', { scaling: 'table' }, 'scaling', 'scaleTableEmpty'],
  ])('is refused with %s', (_idea, typedOver, field, message) => {
    expect(check(survey, blankScale('sum'), { ...sum, ...typedOver }).error.issues).toMatchObject([
      { path: [field], message },
    ]);
  });
});

import { kneeAnswers, kneeSurvey } from '@mendalong/server/dev/testing/scoredSurvey';
import { pain, painCheck, painQuestion } from '@mendalong/server/dev/testing/testPathway';
import { withOwnScores } from './withOwnScores';

it('charts an unsent score on the provider’s date, when the phone is a day behind', () => {
  const dayInTokyo = {
    date: '2027-03-02',
    startsAt: '2027-03-02T00:00:00+09:00',
    endsAt: '2027-03-03T00:00:00+09:00',
    assessments: [{ ...painCheck, assessmentId: painCheck.id }],
  };
  const response = {
    assessmentId: painCheck.id,
    answers: pain(4),
    changedAt: '2027-03-01T18:00:00-05:00',
  };

  expect(
    withOwnScores({ scores: [], earlierScores: [] }, [dayInTokyo], [response]).scores
  ).toMatchObject([{ points: [{ date: '2027-03-02', last: 4 }] }]);
});

it('charts an unsent score of the any-time assessment', () => {
  const today = { assessments: [], anyTime: { ...painCheck, assessmentId: painCheck.id } };
  const response = {
    assessmentId: painCheck.id,
    answers: pain(4),
    changedAt: '2027-03-01T12:00:00Z',
  };

  expect(
    withOwnScores({ scores: [], earlierScores: [] }, [today], [response]).scores
  ).toMatchObject([{ points: [{ last: 4 }] }]);
});

describe('an unsent score, after a publication', () => {
  const dayAsking = (versionId, question) => ({
    date: '2027-03-01',
    startsAt: '2027-03-01T00:00:00Z',
    endsAt: '2027-03-02T00:00:00Z',
    assessments: [
      {
        ...painCheck,
        assessmentId: painCheck.id,
        versionId,
        questions: [{ ...painQuestion, ...question }],
      },
    ],
  });
  const response = (versionId, level) => ({
    assessmentId: painCheck.id,
    versionId,
    answers: pain(level),
    changedAt: '2027-03-01T12:00:00Z',
  });
  const stored = withOwnScores(
    { scores: [], earlierScores: [] },
    [dayAsking('old')],
    [response('old', 6)]
  );

  it('joins the line of a question that was only reworded', () => {
    const days = [dayAsking('new', { text: 'How sore are you?' })];

    expect(withOwnScores(stored, days, [response('new', 2)])).toMatchObject({
      scores: [{ points: [{ low: 2, high: 6 }] }],
      earlierScores: [],
    });
  });

  it('starts a line if it is scored differently', () => {
    const days = [dayAsking('new', { weight: 10 })];

    expect(withOwnScores(stored, days, [response('new', 2)])).toMatchObject({
      scores: [{ points: [{ low: 20 }] }],
      earlierScores: [{ points: [{ high: 6 }] }],
    });
  });

  it('is not scored by a version that did not ask it', () => {
    const days = [dayAsking('new', { weight: 10 })];

    expect(withOwnScores(stored, days, [response('old', 2)])).toEqual(stored);
  });
});

describe('an unsent response at a time point', () => {
  const day = {
    date: '2027-03-01',
    startsAt: '2027-03-01T00:00:00Z',
    endsAt: '2027-03-02T00:00:00Z',
    assessments: [
      {
        ...kneeSurvey,
        assessmentId: kneeSurvey.id,
        dueDate: '2027-02-25',
        timePoint: { name: '6 weeks', closesOn: '2027-03-01' },
      },
    ],
  };
  const response = (level, changedAt = '2027-03-01T12:00:00Z') => ({
    assessmentId: kneeSurvey.id,
    answers: kneeAnswers(level),
    changedAt,
  });
  const scoresAfter = (...responses) =>
    withOwnScores({ scores: [], earlierScores: [] }, [day], responses).scores;

  it('adds a named point to each scale', () => {
    expect(scoresAfter(response(2))).toMatchObject([
      { title: 'Knee survey: Pain', points: [{ timePoint: '6 weeks', last: 80 }] },
      { title: 'Knee survey: Stiffness', points: [{ timePoint: '6 weeks', last: 2 }] },
    ]);
  });

  it('adds nothing if it is the second in its window', () => {
    expect(scoresAfter(response(2), response(9))).toEqual(scoresAfter(response(2)));
  });

  it('adds nothing if it was made after the window closed', () => {
    expect(scoresAfter(response(2, '2027-03-03T12:00:00Z'))).toEqual([]);
  });
});

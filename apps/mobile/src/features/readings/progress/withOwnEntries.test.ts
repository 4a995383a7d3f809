import { pain, painCheck, painQuestion } from '@mendalong/server/dev/testing/testPathway';
import { withOwnScores } from './withOwnEntries';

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

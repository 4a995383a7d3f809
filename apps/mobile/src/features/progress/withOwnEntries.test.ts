import { pain, painCheck } from '@mendalong/server/dev/testing/testPathway';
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

  expect(withOwnScores([], [dayInTokyo], [response])).toMatchObject([
    { points: [{ date: '2027-03-02', last: 4 }] },
  ]);
});

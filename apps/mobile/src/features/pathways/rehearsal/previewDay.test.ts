import { painCheck, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { titlesOf } from '@mendalong/server/dev/testing/titles';
import { previewDay } from './previewDay';

describe('a previewed day', () => {
  const monday = '2027-03-01';

  it('has a one-off task on its first day alone', () => {
    const days = [-3, -2].map((day) => titlesOf(previewDay(testPathway, monday, day).tasks));

    expect(days).toEqual([['Pack your bag'], []]);
  });

  it('has a weekly assessment every seventh day', () => {
    const weekly = {
      ...testPathway,
      assessments: [{ ...painCheck, repeat: { every: 'week', lastDay: 20 } }],
    };

    expect([1, 2, 8, 22].map((day) => previewDay(weekly, monday, day).assessments.length)).toEqual([
      1, 0, 1, 0,
    ]);
  });
});

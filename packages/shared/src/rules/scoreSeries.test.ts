import { expect, it } from 'vitest';
import { pointAtTimePoint, scoreHeadingsOf, timePointScoresOf } from './scoreSeries';

it('gives no range to a scale of a number that has no upper limit', () => {
  const questions = [{ id: 'stairs', type: 'number', weight: 0, unit: '', min: 0, max: null }];
  const scales = [{ id: 'effort', name: 'Effort', memberIds: ['stairs'], method: 'sum' }];

  const [, effort] = scoreHeadingsOf('survey', { questions, scales, conversion: [] });

  expect(effort.range).toBeUndefined();
});

it('measures each change from the first time point', () => {
  const points = [
    pointAtTimePoint('Before', '2027-03-01', 53.57),
    pointAtTimePoint('6 weeks', '2027-04-12', 50),
    pointAtTimePoint('1 year', '2028-03-01', 88.89),
  ];

  expect(timePointScoresOf({ points }).map(({ change }) => change)).toEqual([null, -3.57, 35.32]);
});

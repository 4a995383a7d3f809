import { expect, it } from 'vitest';
import { datesFromTo } from './calendar';
import {
  combine,
  combineUnfinished,
  evenPeriods,
  extremesOf,
  hasMean,
  summaryOfValue,
  unbrokenRuns,
  withValuesAdded,
} from './points';

function point(date, value, days = 1) {
  return { date, days, ...summaryOfValue(value) };
}

it('keeps an unfinished day out of the lowest and the mean', () => {
  const steps = [4000, 6000, 200].map(summaryOfValue);

  expect(combineUnfinished(steps)).toMatchObject({ low: 4000, mean: 5000, last: 200 });
});

it('lets an unfinished day be the highest', () => {
  expect(combineUnfinished([4000, 7000].map(summaryOfValue)).high).toBe(7000);
});

it('leaves a gap for each day with no value', () => {
  const periods = evenPeriods(
    [point('2027-03-01', 70), point('2027-03-04', 71)],
    '2027-03-01',
    '2027-03-05'
  );

  expect(periods.map(({ summary }) => summary?.mean)).toEqual([
    70,
    undefined,
    undefined,
    71,
    undefined,
  ]);
});

it('groups recent days as coarsely as the old ones, and keeps their extremes', () => {
  const points = [point('2027-03-01', 70, 2), point('2027-03-03', 60), point('2027-03-04', 180)];

  const [, recent] = evenPeriods(points, '2027-03-01', '2027-03-04');

  expect(recent).toMatchObject({ date: '2027-03-03', summary: { low: 60, mean: 120, high: 180 } });
});

it('weighs a value that is added to a day against all that the day had', () => {
  const [day] = withValuesAdded([{ ...point('2027-03-01', 70), count: 3 }], '2027-03-01', [90]);

  expect(day).toMatchObject({ count: 4, mean: 75, last: 90 });
});

it('puts a new date’s point between its neighbours', () => {
  const points = [point('2027-03-01', 70), point('2027-03-04', 71)];

  expect(withValuesAdded(points, '2027-03-02', [72]).map(({ last }) => last)).toEqual([70, 72, 71]);
});

it('draws two years of daily points five days at a time', () => {
  const points = datesFromTo('2025-03-01', '2027-02-28').map((date) => point(date, 70));

  expect(evenPeriods(points, '2025-03-01', '2027-02-28')).toHaveLength(146);
});

it('weighs each day’s mean by its samples', () => {
  const watchDay = { ...summaryOfValue(60), count: 3, samples: 99 };

  expect(combine([watchDay, summaryOfValue(160)])).toMatchObject({ count: 4, mean: 61 });
});

it('has no mean if one of its days has none', () => {
  const extremesOnly = { ...summaryOfValue(86.5), count: 2, samples: 0 };

  expect(hasMean(combine([extremesOnly, summaryOfValue(65)]))).toBe(false);
});

function extremesOfPressures(...pressures) {
  const summary = (value, other) => ({ ...summaryOfValue(value), lowWith: other, highWith: other });
  const extremes = extremesOf(
    combine(pressures.map(([top, bottom]) => summary(top, bottom))),
    combine(pressures.map(([top, bottom]) => summary(bottom, top)))
  );
  return Object.fromEntries(extremes.map(({ name, values }) => [name, values.join('/')]));
}

it('names the reading with the highest bottom number, when it is not the highest', () => {
  expect(extremesOfPressures([150, 70], [118, 75], [130, 95])).toEqual({
    low: '118/75',
    high: '150/70',
    highDiastolic: '130/95',
  });
});

it('ranks pressures with the same top number by their bottom one', () => {
  expect(extremesOfPressures([140, 80], [140, 90], [140, 70])).toEqual({
    low: '140/70',
    high: '140/90',
  });
});

it.each([
  ['2027-03-09', 1, 1],
  ['2027-03-10', 1, 2],
  ['2027-03-19', 18, 1],
])('draws 1 March and %s, each of %i days, in %i runs', (date, days, runs) => {
  expect(unbrokenRuns([{ date: '2027-03-01' }, { date }], days)).toHaveLength(runs);
});

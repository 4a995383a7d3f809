import { waitBetween } from './rowWords';

const SINCE = '2027-03-01T10:00:00Z';

it.each([
  ['2027-03-01T09:59:50Z', 0, 'minutes'],
  ['2027-03-01T10:59:59Z', 59, 'minutes'],
  ['2027-03-01T11:00:00Z', 1, 'hours'],
  ['2027-03-03T09:59:00Z', 47, 'hours'],
  ['2027-03-03T10:00:00Z', 2, 'days'],
])('counts the wait at %s as %i %s', (now, count, unit) => {
  expect(waitBetween(SINCE, Date.parse(now))).toEqual({ count, unit });
});

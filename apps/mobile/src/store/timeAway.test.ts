import { wasAwayTooLong } from './timeAway';

const left = { wall: Date.parse('2027-03-01T10:00:00Z'), steady: 5000 };

it.each([
  ['a second short of five minutes', 299, 299, false],
  ['five minutes', 300, 300, true],
  ['five minutes, nearly all asleep', 300, 2, true],
  ['a minute, with the clock set back a day', 60 - 86_400, 60, true],
  ['an hour, with the clock set back to a minute after leaving', 60, 3600, true],
  ['a minute, in which the clock corrected itself by two seconds', 58, 60, false],
])('judges an absence of %s', (_absence, wallSeconds, steadySeconds, isTooLong) => {
  const back = { wall: left.wall + wallSeconds * 1000, steady: left.steady + steadySeconds * 1000 };

  expect(wasAwayTooLong(left, back)).toBe(isTooLong);
});

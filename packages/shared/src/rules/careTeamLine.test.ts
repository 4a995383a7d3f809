import { expect, it } from 'vitest';
import { careTeamLineAt } from './careTeamLine';

// Open on Mondays from 8 to 5 in New York, where the clocks go forward on March 14.
const phones = {
  careTeamPhone: 'day',
  outOfHours: {
    phone: 'night',
    from: '2027-03-03T05:00:00Z',
    until: '2027-03-17T04:00:00Z',
    open: [
      { opensAt: '2027-03-08T13:00:00Z', closesAt: '2027-03-08T22:00:00Z' },
      { opensAt: '2027-03-15T12:00:00Z', closesAt: '2027-03-15T21:00:00Z' },
    ],
  },
};

it.each([
  ['a second before opening', '2027-03-08T12:59:59Z', 'night'],
  ['at opening time', '2027-03-08T13:00:00Z', 'day'],
  ['a second before closing', '2027-03-08T21:59:59Z', 'day'],
  ['at closing time', '2027-03-08T22:00:00Z', 'night'],
  ['at the very end of what the phone holds', '2027-03-17T04:00:00Z', 'night'],
  ['on a Monday morning long after that', '2027-05-03T12:30:00Z', 'day'],
  ['on a Monday evening long after that', '2027-05-03T21:30:00Z', 'night'],
  ['on a Monday before it begins', '2027-03-01T15:00:00Z', 'day'],
])('Out of hours: the number to dial %s', (_when, instant, phone) => {
  expect(careTeamLineAt(phones, Date.parse(instant)).phone).toBe(phone);
});

it('Out of hours: a provider with one number gives it at night too', () => {
  const line = careTeamLineAt({ careTeamPhone: 'day' }, Date.parse('2027-03-08T07:00:00Z'));

  expect(line).toEqual({ phone: 'day', isOutOfHours: false });
});

import { createFormat } from './useFormat';

const format = createFormat('en-US', (key) => key, 2027);

it.each([
  ['dayAndMonth', '2027-03-01', /^Mar 1$/],
  ['weekday', '2027-03-01', /^Monday, March 1$/],
  ['dateTime', '2027-03-01T09:30', /^Mar 1, 9:30\sAM$/],
])('%s leaves this year out', (name, date, expected) => {
  expect(format[name](date)).toMatch(expected);
});

it.each([
  ['dayAndMonth', '2026-03-01', /^Mar 1, 2026$/],
  ['weekday', '2028-01-01', /^Saturday, January 1, 2028$/],
  ['dateTime', '2026-12-31T23:30', /^Dec 31, 2026, 11:30\sPM$/],
])('%s shows any other year', (name, date, expected) => {
  expect(format[name](date)).toMatch(expected);
});

import { spanOf } from './spans';

it.each([
  ['last90Days', { from: '2026-12-02', to: '2027-03-01' }],
  ['last365Days', { from: '2026-03-02', to: '2027-03-01' }],
  ['lastYear', { from: '2026-01-01', to: '2026-12-31' }],
])('Programme results for %s count both ends', (choice, span) => {
  expect(spanOf(choice, '2027-03-01', {})).toEqual(span);
});

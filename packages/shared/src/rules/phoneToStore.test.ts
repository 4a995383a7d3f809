import { expect, it } from 'vitest';
import { phoneToStore } from './phoneToStore';

it.each([
  ['between invisible marks', '\u202d(202) 555-0143\u202c', 'US', '+12025550143'],
  ['with narrow spaces', '202\u202f555\u20090143', 'US', '+12025550143'],
  ['with its country code in brackets', '(+44) 20 7946 0018', 'US', '+442079460018'],
  ['in a range that is not yet known', '07700 900123', 'GB', '+447700900123'],
  ['that is shorter than its country’s mobile numbers', '09 234 5678', 'NZ', '+6492345678'],
])('reads a number %s', (_form, typed, country, stored) => {
  expect(phoneToStore(typed, country)).toBe(stored);
});

it.each([
  ['555-0143', 'US'],
  ['555-0143', 'CA'],
  ['496 0018', 'GB'],
  ['5550 1234', 'AU'],
  ['91234-5678', 'BR'],
])('refuses %s in %s, which has no area code', (typed, country) => {
  expect(phoneToStore(typed, country)).toBeNull();
});

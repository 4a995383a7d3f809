import { expect, it } from 'vitest';
import { formatAddress, isUnusualEmergencyNumber } from './phoneNumbers';

it('spaces out a phone number when the reader’s country is not known', () => {
  expect(formatAddress('+12025550147')).toBe('+1 202 555 0147');
});

it('leaves an e-mail address alone, even one with a phone number in it', () => {
  expect(formatAddress('norma+12025550147@example.test')).toBe('norma+12025550147@example.test');
});

it.each(['91', '9111', '15'])('finds the emergency number %s unusual', (typed) => {
  expect(isUnusualEmergencyNumber(typed)).toBe(true);
});

it.each(['9-1-1', '112', '(202) 555-0100'])(
  'has no doubt about the emergency number %s',
  (typed) => {
    expect(isUnusualEmergencyNumber(typed)).toBe(false);
  }
);

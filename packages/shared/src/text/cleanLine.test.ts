import { expect, it } from 'vitest';
import { cleanLine } from './cleanLine';

it.each([
  ['marks of direction', '\u202dEdith Moss\u202c\u200e'],
  ['a space behind an invisible mark', '\u200b Edith Moss \u2069'],
  ['a soft hyphen', 'Ed\u00adith Moss'],
  ['joiners with nothing to join', '\u200dEdith\u200c Moss'],
  ['a space that does not break', 'Edith\u00a0Moss'],
  ['the tab between two cells', 'Edith \tMoss\r\n'],
])('cleans away %s', (_kind, typed) => {
  expect(cleanLine(typed)).toBe('Edith Moss');
});

it.each([
  ['an emoji', '👩\u200d⚕️'],
  ['a Persian name', 'علی\u200cرضا'],
])('keeps the joiner in %s', (_kind, typed) => {
  expect(cleanLine(typed)).toBe(typed);
});

import { expect, it } from 'vitest';
import { firstNameOf, initialsOf } from './names';

it.each([
  ['Edith Moss', 'Edith'],
  ['Mrs. Edith Moss', 'Edith'],
  ['Moss, Edith', 'Edith'],
  ['Edith Moss, RN', 'Edith'],
  ['Drew Moss', 'Drew'],
])('calls %s by the first name %s', (name, firstName) => {
  expect(firstNameOf(name)).toBe(firstName);
});

it('takes initials from the first and last names alone', () => {
  expect(initialsOf('Dr Edith May Moss')).toBe('EM');
});

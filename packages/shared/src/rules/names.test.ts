import { expect, it } from 'vitest';
import { firstNameOf, initialsOf } from './names';

it.each([
  ['Edith Moss', 'Edith'],
  ['Mrs. Edith Moss', 'Edith'],
  ['Moss, Edith', 'Edith'],
  ['Moss, EDITH', 'EDITH'],
  ['Edith Moss, RN', 'Edith'],
  ['Edith Moss, MSN, FNP-BC', 'Edith'],
  ['Edith Moss, Ph.D.', 'Edith'],
  ['Edith Moss, Heart Failure Nurse', 'Edith'],
  ['Edith Moss, Care Coordinator', 'Edith'],
  ['EDITH MOSS, NP', 'EDITH'],
  ['De La Cruz, José', 'José'],
  ['DE LA CRUZ,JOSE LUIS', 'JOSE'],
  ['García López, Sra. Ana', 'Ana'],
  ['Van Dyke, Jr., Henry', 'Henry'],
  ['Henry Van Dyke, Jr.', 'Henry'],
  ['\u202aEdith Moss', 'Edith'],
  ['Drew Moss', 'Drew'],
])('calls %s by the first name %s', (name, firstName) => {
  expect(firstNameOf(name)).toBe(firstName);
});

it('takes initials from the first and last names alone', () => {
  expect(initialsOf('Dr Edith May Moss')).toBe('EM');
});

it('puts the initial of the given name first', () => {
  expect(initialsOf('De La Cruz, José')).toBe('JC');
});

import { expect, it } from 'vitest';
import { isCommonPassword } from './commonPasswords';

it.each(['Password123', 'kneekneeknee', 'Mendalong1!', 'Abcdefghij'])(
  'finds %s too easy to guess',
  (password) => {
    expect(isCommonPassword(password)).toBe(true);
  }
);

it('takes the app’s name as one word of a longer phrase', () => {
  expect(isCommonPassword('mendalong lantern river')).toBe(false);
});

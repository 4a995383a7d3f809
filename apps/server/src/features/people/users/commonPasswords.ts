import { dictionary } from '@zxcvbn-ts/language-common';

const LISTED = new Set(dictionary['passwords-common']);
const SHORT_RUN_REPEATED = /^(.{1,4})\1+$/;
const APP_NAME_ALONE = /^\P{L}*mendalong\P{L}*$/u;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

export function isCommonPassword(typed: string): boolean {
  const password = typed.toLowerCase();
  return (
    LISTED.has(password) ||
    SHORT_RUN_REPEATED.test(password) ||
    APP_NAME_ALONE.test(password) ||
    ALPHABET.includes(password)
  );
}

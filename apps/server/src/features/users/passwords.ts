import { dictionary } from '@zxcvbn-ts/language-common';
import { argon2id, hash, verify } from 'argon2';
import { Refusal } from '../../errors/refusal';
import { passwordCommon } from './users.reasons';

const ARGON2_COST = { type: argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;
const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
const SHORT_RUN_REPEATED = /^(.{1,4})\1+$/;

export function hashNewPassword(password: string): Promise<string> {
  if (COMMON_PASSWORDS.has(password.toLowerCase()) || SHORT_RUN_REPEATED.test(password)) {
    throw new Refusal(passwordCommon);
  }
  return hash(normalised(password), ARGON2_COST);
}

export function isPasswordRight(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, normalised(password));
}

/** Takes as long as checking a password, so that timing does not reveal a missing account. */
export async function imitatePasswordCheck(password: string): Promise<void> {
  await hash(password, ARGON2_COST);
}

/** Keyboards encode an accented letter in more than one way. */
function normalised(password: string): string {
  return password.normalize('NFKC');
}

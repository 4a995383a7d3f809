import { createHash, randomBytes, randomInt } from 'node:crypto';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function newCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** Tokens and codes are stored only in this form. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

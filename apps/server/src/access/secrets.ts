import { createHash, randomBytes, randomInt } from 'node:crypto';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

function newCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** Quick to type, but easy to guess. Use it only where the number of tries is limited. */
export function newShortCode(): string {
  return newCode('0123456789', 6);
}

/** Too long to guess, and with no 0, O, 1, I or L, which people mistake for one another. */
export function newLongCode(): string {
  return newCode('ABCDEFGHJKMNPQRSTUVWXYZ23456789', 8);
}

export function spacedCode(longCode: string): string {
  return `${longCode.slice(0, 4)} ${longCode.slice(4)}`;
}

/** Tokens and codes are stored only in this form. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

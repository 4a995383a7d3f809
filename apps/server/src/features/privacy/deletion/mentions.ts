import type { User } from '@mendalong/shared/contracts/profile';
import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';

const UNSPACED_FULL_NAME = /^[\p{sc=Han}\p{sc=Hangul}]./u;

export interface Leaver extends Pick<User, 'name' | 'email' | 'phone'> {
  /** What they were called before they first changed their own name. */
  originalName: string;
}

/** A PostgreSQL regular expression that finds a person's name and addresses in what people wrote. */
export function mentionPattern(leaver: Leaver, country: string): string {
  const { email, phone } = leaver;
  const names = namesOf(leaver).filter(isFullName);
  const phones = phone ? [phone, formatPhone(phone, country)] : [];
  const emails = email ? [email] : [];
  const patterns = [
    ...names.map(namePattern),
    ...emails.map(inAnyCase),
    ...phones.map(phonePattern),
  ];
  return `(?<![[:alnum:]])(${patterns.join('|')})(?![[:alnum:]])`;
}

/** A new name counts only if it keeps a word of the old, or "Chest Pain" could erase symptoms. */
function namesOf({ name, originalName }: Leaver): string[] {
  const originalWords = wordsOf(originalName.toLowerCase());
  const keepsAWord = wordsOf(name.toLowerCase()).some((word) => originalWords.includes(word));
  return keepsAWord && name !== originalName ? [originalName, name] : [originalName];
}

/** "May" by itself identifies nobody, and could be the month of an operation. */
function isFullName(name: string): boolean {
  return wordsOf(name).length > 1 || UNSPACED_FULL_NAME.test(name);
}

function namePattern(name: string): string {
  return wordsOf(name).map(inAnyCase).join('[\\s-]+');
}

function wordsOf(name: string): string[] {
  return name.match(/[^\s-]+/g) ?? [];
}

function phonePattern(phone: string): string {
  const digits = [...phone.replace(/\D/g, '')];
  return `[+(]?${digits.join('[ ().-]*')}`;
}

function inAnyCase(text: string): string {
  return [...text]
    .map((letter) => `(?:${literally(letter.toLowerCase())}|${literally(letter.toUpperCase())})`)
    .join('');
}

function literally(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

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

/** Anyone can rename themselves "Chest Pain". A real change of name keeps a word of the old one. */
function namesOf({ name, originalName }: Leaver): string[] {
  const originalWords = wordsOf(originalName.toLowerCase());
  const keepsAWord = wordsOf(name.toLowerCase()).some((word) => originalWords.includes(word));
  return keepsAWord && name !== originalName ? [originalName, name] : [originalName];
}

/** "May" by itself identifies nobody, and could be the month of an operation. */
function isFullName(name: string): boolean {
  return wordsOf(name).length > 1 || UNSPACED_FULL_NAME.test(name);
}

/** The first and last words need their capitals, which tell "Will Call" from "will call". */
function namePattern(name: string): string {
  const words = wordsOf(name);
  const isOuter = (position: number): boolean => position === 0 || position === words.length - 1;
  return words
    .map((word, position) => (isOuter(position) ? withCapital(word) : inAnyCase(word)))
    .join('[\\s-]+');
}

function wordsOf(name: string): string[] {
  return name.match(/[^\s-]+/g) ?? [];
}

function phonePattern(phone: string): string {
  const digits = [...phone.replace(/\D/g, '')];
  return `[+(]?${digits.join('[ ().-]*')}`;
}

function withCapital(word: string): string {
  const [initial = '', ...rest] = word;
  return literally(initial.toUpperCase()) + inAnyCase(rest.join(''));
}

function inAnyCase(text: string): string {
  return [...text]
    .map((letter) => `(?:${literally(letter.toLowerCase())}|${literally(letter.toUpperCase())})`)
    .join('');
}

function literally(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

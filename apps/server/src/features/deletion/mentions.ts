import type { User } from '@mendalong/shared/contracts/profile';
import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';

type Person = Pick<User, 'name' | 'email' | 'phone'>;

/** A PostgreSQL regular expression that finds a person's name and addresses in what people wrote. */
export function mentionPattern({ name, email, phone }: Person, country: string): string {
  const phones = phone ? [phone, formatPhone(phone, country)] : [];
  const emails = email ? [email] : [];
  const patterns = [namePattern(name), ...emails.map(inAnyCase), ...phones.map(phonePattern)];
  return `(?<![[:alnum:]])(${patterns.join('|')})(?![[:alnum:]])`;
}

/** A name of one word keeps its capital, or "Will" would take every "will" out of a nurse's note. */
function namePattern(name: string): string {
  const words = name.split(/\s+/);
  if (words.length > 1) return words.map(inAnyCase).join('\\s+');
  return literally(name.charAt(0).toUpperCase()) + inAnyCase(name.slice(1));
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

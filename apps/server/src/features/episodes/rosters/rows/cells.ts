import type { Colleague } from '@mendalong/shared/contracts/colleagues';
import { emailSchema } from '@mendalong/shared/contracts/fields';
import type { DateOrder } from '@mendalong/shared/contracts/rosters';
import { withoutTitle } from '@mendalong/shared/rules/names';
import { phoneToStore } from '@mendalong/shared/rules/phoneToStore';
import { plainWordsOf } from '@mendalong/shared/rules/search';
import type { Language, Translated } from '@mendalong/shared/text/language';
import type { WrittenDate } from './dates';
import { faults, problemWords } from './rowWords';

export type Read<Value> = { value: Value } | { fault: Translated };

const YES = ['yes', 'y', 'si', 's', 'x', 'true', 'verdadero', '1', '✓', '✔'];
const NO = ['no', 'n', 'false', 'falso', '0'];
const ENGLISH = ['en', 'eng', 'english', 'ingles'];
const SPANISH = ['es', 'esp', 'spa', 'spanish', 'espanol', 'castellano'];

/** As in 4.47701E+11, whose last digits are gone for good. */
const SHORTENED_NUMBER = /^\d([.,]\d+)?E\+\d+$|^\d[.,]\d+E\d+$/i;

export function readYesOrNo(cell: string): Read<boolean> {
  const answer = /\?/.test(cell) ? '' : plainWordsOf(cell).join(' ');
  if (YES.includes(answer)) return { value: true };
  return NO.includes(answer) ? { value: false } : { fault: faults.notYesOrNo };
}

export function readLanguage(cell: string): Read<Language> {
  const [name = ''] = plainWordsOf(cell);
  if (ENGLISH.includes(name)) return { value: 'en' };
  return SPANISH.includes(name) ? { value: 'es' } : { fault: faults.unknownLanguage };
}

export function readEmail(cell: string): Read<string> {
  const address = /<(.*)>$/.exec(cell)?.[1] ?? cell.replace(/^mailto:/i, '');
  const { data } = emailSchema.safeParse(address);
  return data ? { value: data } : { fault: problemWords('emailInvalid') };
}

export function readPhone(cell: string, country: string): Read<string> {
  if (SHORTENED_NUMBER.test(cell)) return { fault: faults.shortenedNumber };
  const phone = phoneToStore(cell.replace(/^(\d{7,})\.0$/, '$1'), country);
  return phone ? { value: phone } : { fault: problemWords('phoneInvalid') };
}

export function readRecordNumber(cell: string): Read<string> {
  return SHORTENED_NUMBER.test(cell) ? { fault: faults.shortenedNumber } : { value: cell };
}

export function readInOrder(date: WrittenDate, order: DateOrder | null): Read<string> {
  const onlyReading = date.day_first ?? date.month_first;
  if (!onlyReading) return { fault: faults.notADate };
  const value = order ? date[order] : onlyReading;
  return value ? { value } : { fault: faults.otherOrder };
}

/** Takes a whole name in any order, or a part of it that only one colleague has. */
export function readAssignee(cell: string, colleagues: Colleague[]): Read<string> {
  const words = plainWordsOf(withoutTitle(cell));
  const fitting = colleagues
    .map(({ id, name }) => ({ id, own: plainWordsOf(withoutTitle(name)) }))
    .filter(({ own }) => words.length > 0 && words.every((word) => own.includes(word)));
  const whole = fitting.filter(({ own }) => own.length === words.length);
  const [colleague, another] = words.length > 1 && whole.length > 0 ? whole : fitting;
  if (!colleague) return { fault: faults.unknownColleague };
  return another ? { fault: faults.severalColleagues } : { value: colleague.id };
}

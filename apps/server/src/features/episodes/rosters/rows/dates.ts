import { dateSchema } from '@mendalong/shared/contracts/fields';
import type { DateOrder } from '@mendalong/shared/contracts/rosters';
import { addDays } from '@mendalong/shared/rules/calendar';
import { plainWordsOf } from '@mendalong/shared/rules/search';
import { readTime, timeOfFraction } from './times';

/** What a cell says in each order, or null where it is no date in that order. */
export interface WrittenDate extends Record<DateOrder, string | null> {
  time: string | null;
}

const MONTHS = [
  'january enero',
  'february febrero',
  'march marzo',
  'april abril',
  'may mayo',
  'june junio',
  'july julio',
  'august agosto',
  'september septiembre setiembre',
  'october octubre',
  'november noviembre',
  'december diciembre',
].map((names) => names.split(' '));
const WEEKDAYS =
  'monday tuesday wednesday thursday friday saturday sunday lunes martes miercoles jueves viernes sabado domingo'.split(
    ' '
  );
const FILLERS = ['st', 'nd', 'rd', 'th', 'of', 'the', 'de', 'del', 'º', 'at', 'a', 'las'];

/** A spreadsheet's count of days. One of four digits is not taken, as it is more likely a year. */
const SERIAL = /^(\d{5})(?:[.,](\d+))?$/;
const SERIAL_ZERO = '1899-12-30';
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;

/** Exports add this to a date that has no time. Any other time with a zone is not read. */
const MIDNIGHT = /[ T]0?0:00(:00(\.0+)?)? ?(Z|UTC|[+-]\d\d:?\d\d)?$| 12:00(:00)? ?am$/i;
const TIME_AT_END =
  /(?: |(?<=\d)T)(\d{1,2}(?:[:.h]\d\d(?::[\d.]+)?(?: ?[aph][a-z. ]*)?| ?[ap]\.? ?m\.?))$/i;

/** A two-digit year is the last such year that does not put the date after `latest`. */
export function readDate(cell: string, latest: string): WrittenDate {
  const [, days, fraction] = SERIAL.exec(cell) ?? [];
  if (days) {
    const date = possible(addDays(SERIAL_ZERO, Number(days)));
    const time = Number(fraction) > 0 ? timeOfFraction(Number(`0.${fraction}`)) : null;
    return { day_first: date, month_first: date, time };
  }

  const text = cell.replace(MIDNIGHT, '');
  const found = TIME_AT_END.exec(text);
  const time = found?.[1] ? readTime(found[1]) : null;
  const datePart = found && time ? text.slice(0, found.index) : text;
  return { ...readDatePart(datePart, latest), time };
}

export function looksLikeDate(cell: string): boolean {
  const date = readDate(cell, '2099-12-31');
  return date.day_first !== null || date.month_first !== null;
}

function readDatePart(text: string, latest: string): Record<DateOrder, string | null> {
  const parts = plainWordsOf(text.replace(COMPACT, '$1-$2-$3').replace(/\d+/g, ' $& '));
  const numbers = parts.filter((part) => /^\d+$/.test(part));
  const words = parts.filter((part) => !numbers.includes(part) && !FILLERS.includes(part));
  const [first = '', second = '', third = ''] = numbers;
  const eitherWay = (date: string | null): Record<DateOrder, string | null> => ({
    day_first: date,
    month_first: date,
  });

  if (numbers.length === 3 && words.every(isWeekday)) {
    if (first.length === 4) return eitherWay(dateOf(first, second, third, latest));
    return {
      day_first: dateOf(third, second, first, latest),
      month_first: dateOf(third, first, second, latest),
    };
  }

  // The month comes after any weekday, which matters because "mar" is both in Spanish.
  const month =
    MONTHS.findIndex((names) => names.some((name) => abbreviates(words.at(-1), name))) + 1;
  if (numbers.length !== 2 || month === 0 || !words.slice(0, -1).every(isWeekday)) {
    return eitherWay(null);
  }
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return eitherWay(dateOf(year, String(month), day, latest));
}

function abbreviates(word: string | undefined, name: string): boolean {
  return word !== undefined && word.length >= 3 && name.startsWith(word);
}

function isWeekday(word: string): boolean {
  return WEEKDAYS.some((name) => abbreviates(word, name));
}

function dateOf(year: string, month: string, day: string, latest: string): string | null {
  const inYear = (fullYear: string): string =>
    `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (year.length !== 2) return possible(inYear(year));
  return possible(inYear(`20${year}`) > latest ? inYear(`19${year}`) : inYear(`20${year}`));
}

function possible(date: string): string | null {
  return dateSchema.safeParse(date).success ? date : null;
}

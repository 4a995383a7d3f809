import { z } from 'zod';
import { cleanLine } from '../text/cleanLine';
import type { Problem } from '../text/problems';
import { replaceWordSymbols } from '../text/wordSymbols';

/** Lets the compiler check a problem's name where zod would take any string. */
export function problem(name: Problem): { error: Problem } {
  return { error: name };
}

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const STORABLE_TEXT = /^[^\0\ud800-\udfff]*$/u;

export const idSchema = z.uuid(problem('choiceRequired')).toLowerCase();

export const personSchema = z.object({ id: idSchema, name: z.string() });

const isPlausibleYear = (date: string): boolean => date >= '1900' && date < '2200';

/** A calendar date with no time zone, such as `2027-01-31`. */
export const dateSchema = z.iso
  .date(problem('dateRequired'))
  .refine(isPlausibleYear, problem('dateImplausible'));

/** A time of day in the provider's zone, such as `08:00`. */
export const timeSchema = z.iso.time({ precision: -1, ...problem('timeRequired') });

// No place is 15 hours from UTC, and PostgreSQL refuses such offsets from 16 hours on.
const IMPOSSIBLE_OFFSET = /[+-](1[5-9]|2\d):\d\d$/;

export const instantSchema = z.iso
  .datetime({ offset: true, ...problem('dateRequired') })
  .refine((instant) => !IMPOSSIBLE_OFFSET.test(instant), problem('dateImplausible'))
  .refine(isPlausibleYear, problem('dateImplausible'));

export const textSchema = z
  .string(problem('required'))
  .trim()
  .overwrite(replaceWordSymbols)
  .refine((text) => STORABLE_TEXT.test(text), problem('unreadableText'));

export const lineSchema = textSchema.overwrite(cleanLine).max(200, problem('lineTooLong'));
export const requiredLineSchema = lineSchema.min(1, problem('required'));

export const noteSchema = textSchema.max(2000, problem('noteTooLong'));
export const requiredNoteSchema = noteSchema.min(1, problem('required'));

/** Empty where the person gave no address. */
export const emailSchema = lineSchema
  .toLowerCase()
  .refine((text) => text === '' || z.regexes.email.test(text), problem('emailInvalid'));

/** A list in which no id comes twice. */
export function listWithIds<Item extends z.ZodType<{ id: string }>>(
  item: Item,
  most: number,
  tooMany: Problem
): z.ZodArray<Item> {
  return z
    .array(item)
    .max(most, problem(tooMany))
    .refine(
      (items) => new Set(items.map(({ id }) => id)).size === items.length,
      problem('itemRepeated')
    );
}

import { stageDaySchema } from '@mendalong/shared/contracts/pathways';
import { amountSchema } from '@mendalong/shared/contracts/questions';
import { readWholeNumber, type TypedNumber } from '@mendalong/shared/rules/numbers';
import { z } from 'zod';

// A form holds numbers as they are typed, and these schemas read them.

type Reader = (typed: string) => TypedNumber;

function valueOrIssue(read: TypedNumber, context: z.RefinementCtx): number {
  if ('value' in read) return read.value;
  context.addIssue(read.problem);
  return z.NEVER;
}

export function typedNumber(read: Reader): z.ZodType<number, string> {
  return z
    .string()
    .transform((typed, context) => valueOrIssue(read(typed), context))
    .pipe(amountSchema);
}

/** Null where the field is left empty. */
export function optionalTypedNumber(read: Reader): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((typed, context) => (typed === '' ? null : valueOrIssue(read(typed), context)))
    .pipe(amountSchema.nullable());
}

/** A day as patients see it: "Day 3", or "3 days to go" rather than day -2. */
export const typedDaySchema = z
  .object({ count: z.string(), isBeforeStart: z.boolean() })
  .transform(({ count, isBeforeStart }) => {
    const read = readWholeNumber(count);
    if ('problem' in read || read.value === 0) return NaN;
    return isBeforeStart ? 1 - read.value : read.value;
  })
  .pipe(stageDaySchema);
export type TypedDay = z.input<typeof typedDaySchema>;

export function toTypedDay(day: number): TypedDay {
  return { count: String(day < 1 ? 1 - day : day), isBeforeStart: day < 1 };
}

/** Empty where the stage has no end yet, so that "every day" never stops after one by default. */
export function suggestedLastDay(firstDay: number, lastDayOfStage: number): TypedDay {
  if (lastDayOfStage > firstDay) return toTypedDay(lastDayOfStage);
  return { ...toTypedDay(firstDay), count: '' };
}

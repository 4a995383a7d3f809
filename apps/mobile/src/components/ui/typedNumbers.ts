import { amountSchema } from '@mendalong/shared/contracts/questions';
import type { TypedNumber } from '@mendalong/shared/rules/numbers';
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

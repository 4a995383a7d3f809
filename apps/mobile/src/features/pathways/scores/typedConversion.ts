import type { Questionnaire } from '@mendalong/shared/contracts/questions';
import { readFineDecimal } from '@mendalong/shared/rules/numbers';
import { z } from 'zod';
import { optionalTypedNumber } from '#components/ui/typedNumbers.ts';

/** A long table can be saved half done. The draft's problems then name the sums that are left. */
export const typedConversionSchema = z
  .array(z.object({ raw: z.number(), score: optionalTypedNumber(readFineDecimal) }))
  .transform((rows) => rows.flatMap(({ raw, score }) => (score === null ? [] : [{ raw, score }])));
export type TypedConversion = z.input<typeof typedConversionSchema>;

/** A row for each sum, with the score that is known for it. */
export function toTypedConversion(
  sums: number[] | null,
  known: Questionnaire['conversion'] | TypedConversion
): TypedConversion {
  return (sums ?? []).map((raw) => ({
    raw,
    score: String(known.find((row) => row.raw === raw)?.score ?? ''),
  }));
}

import { dateSchema, problem } from '@mendalong/shared/contracts/fields';
import { addDays } from '@mendalong/shared/rules/calendar';
import type { DateSpan } from '@mendalong/shared/rules/patientTemplates';
import { z } from 'zod';

/** `lasts` is a number of days, up to the date in `until`, or without an end. The server checks their order. */
export const typedSpanSchema = z
  .object({
    from: dateSchema,
    lasts: z.union([z.int(), z.enum(['until', 'no_end'])]),
    until: z.string(),
  })
  .refine(({ lasts, until }) => lasts !== 'until' || until !== '', {
    path: ['until'],
    ...problem('dateRequired'),
  });
export type TypedSpan = z.infer<typeof typedSpanSchema>;

export function spanOf({ from, lasts, until }: TypedSpan): DateSpan {
  if (lasts === 'no_end') return { from, until: null };
  return { from, until: lasts === 'until' ? until : addDays(from, lasts - 1) };
}

import { stageDaySchema } from '@mendalong/shared/contracts/pathways';
import { readWholeNumber } from '@mendalong/shared/rules/numbers';
import { z } from 'zod';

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

import { MOST_TIMES, offsetsSchema, type Offsets } from '@mendalong/shared/contracts/taskTiming';
import { readWholeNumber } from '@mendalong/shared/rules/numbers';
import type { Problem } from '@mendalong/shared/text/problems';
import { z } from 'zod';
import { refuseField } from '#components/ui/refuseField.ts';
import { optionalTypedNumber } from '#components/ui/typedNumbers.ts';
import { freeSlot, repeatGaps, type Repeat } from '#features/tasks/timing/slots.ts';
import { readHoursAsMinutes } from '#features/tasks/timing/typedTiming.ts';

const typedOffsetSchema = z
  .object({
    slot: z.int(),
    hours: optionalTypedNumber(readHoursAsMinutes),
    minutes: optionalTypedNumber(readWholeNumber),
    isBefore: z.boolean(),
  })
  .transform(({ slot, hours: hoursAsMinutes, minutes, isBefore }, context) => {
    const span = (hoursAsMinutes ?? 0) + (minutes ?? 0);
    const offset = { slot, minutes: isBefore && span > 0 ? -span : span };
    if (hoursAsMinutes === null && minutes === null) {
      refuseField(context, ['hours'], 'offsetRequired');
    } else if ((hoursAsMinutes ?? 0) < 0 || !offsetsSchema.safeParse([offset]).success) {
      refuseField(context, ['hours'], 'offsetOutOfRange');
    }
    return offset;
  });
export type TypedOffset = z.input<typeof typedOffsetSchema>;

export const typedOffsetsSchema = z.array(typedOffsetSchema).transform((offsets, context) => {
  const repeated = offsets.findIndex(({ minutes }, position) =>
    offsets.slice(0, position).some((earlier) => earlier.minutes === minutes)
  );
  if (repeated >= 0) {
    refuseField(context, [repeated, 'hours'], 'offsetRepeated');
  }
  return offsets;
});

export function blankOffset(slot: number): TypedOffset {
  return { slot, hours: '', minutes: '', isBefore: true };
}

export function toTypedOffset({ slot, minutes }: Offsets[number]): TypedOffset {
  const span = Math.abs(minutes);
  return {
    slot,
    hours: String(Math.floor(span / 60)),
    minutes: String(span % 60),
    isBefore: minutes <= 0,
  };
}

/** The repeats of the last offset, each later than the one before. Those listed already are left out. */
export function repeatsOfLast(
  typed: TypedOffset[],
  saved: Offsets,
  repeat: Repeat
): { added: TypedOffset[] } | { problem: Problem } {
  const last = typedOffsetSchema.safeParse(typed.at(-1)).data;
  if (!last) return { problem: 'offsetRequired' };
  const listed = typed.flatMap((offset) => typedOffsetSchema.safeParse(offset).data ?? []);
  const firstSlot = freeSlot(typed, saved);
  const added = repeatGaps(repeat)
    .map((gap) => last.minutes + gap)
    .filter((minutes) => !listed.some((offset) => offset.minutes === minutes))
    .map((minutes, index) => toTypedOffset({ slot: firstSlot + index, minutes }));
  return typed.length + added.length > MOST_TIMES ? { problem: 'tooManyTimes' } : { added };
}

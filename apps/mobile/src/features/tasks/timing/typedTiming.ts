import { problem, timeSchema } from '@mendalong/shared/contracts/fields';
import { measurementTypeSchema } from '@mendalong/shared/contracts/measurements';
import { taskKindSchema, type TaskTemplate } from '@mendalong/shared/contracts/pathways';
import {
  taskTimingSchema,
  useLimitsSchema,
  type TaskTiming,
  type Times,
} from '@mendalong/shared/contracts/taskTiming';
import {
  readDecimal,
  readWholeNumber,
  roundTo,
  type TypedNumber,
} from '@mendalong/shared/rules/numbers';
import { hasRepeats } from '@mendalong/shared/rules/taskProblem';
import { z } from 'zod';
import { optionalTypedNumber, typedNumber } from '#components/ui/typedNumbers.ts';

// A task's form holds its kind under `what`, and its timing under `when`.

type Kind = Pick<TaskTemplate, 'kind' | 'reading'>;

export const typedKindSchema = z
  .object({ kind: taskKindSchema.optional(), reading: measurementTypeSchema.or(z.literal('')) })
  .refine(({ kind, reading }) => kind !== 'reading' || reading !== '', {
    path: ['reading'],
    ...problem('readingNotNamed'),
  })
  .transform(({ kind, reading }): Kind =>
    kind === 'reading' && reading !== '' ? { kind, reading } : { kind }
  );
export type TypedKind = z.input<typeof typedKindSchema>;

export function toTypedKind({ kind, reading }: Kind): TypedKind {
  return { kind, reading: reading ?? '' };
}

/** The list is one field, so its problems are named for the whole of it. */
export const typedTimesSchema = z
  .array(z.object({ slot: z.int(), at: z.string() }))
  .refine(
    (times) => times.every(({ at }) => timeSchema.safeParse(at).success),
    problem('timeRequired')
  )
  .refine((times) => !hasRepeats(times), problem('timeRepeated'));

const cycleDaysSchema = typedNumber(readWholeNumber).pipe(
  taskTimingSchema.shape.cycle.unwrap().shape.daysOn
);
const { leastGapMinutes, mostIn24Hours } = useLimitsSchema.shape;

/** Only the fields that the frequency uses are checked and kept. */
const usedFieldsSchema = z.discriminatedUnion('frequency', [
  z.object({ frequency: z.enum(['once', 'daily', 'weekdays']), times: typedTimesSchema }),
  z.object({
    frequency: z.literal('chosen_days'),
    daysOfWeek: z.array(z.int()).min(1, problem('noDaysChosen')),
    times: typedTimesSchema,
  }),
  z.object({
    frequency: z.literal('cycle'),
    cycle: z.object({
      daysOn: cycleDaysSchema.refine((days) => days > 0, problem('cycleWithoutDays')),
      daysOff: cycleDaysSchema,
    }),
    times: typedTimesSchema,
  }),
  z.object({
    frequency: z.literal('as_needed'),
    leastGapHours: optionalTypedNumber(readHoursAsMinutes).pipe(
      leastGapMinutes.unwrap().nullable()
    ),
    mostUses: optionalTypedNumber(readWholeNumber).pipe(mostIn24Hours.unwrap().nullable()),
  }),
]);

export const typedTimingSchema = usedFieldsSchema.transform((used): TaskTiming => {
  if (used.frequency !== 'as_needed') {
    const { times, ...days } = used;
    return times.length > 0 ? { ...days, times } : days;
  }
  const { frequency, leastGapHours: gap, mostUses } = used;
  if (gap === null && mostUses === null) return { frequency };
  return {
    frequency,
    limits: { leastGapMinutes: gap ?? undefined, mostIn24Hours: mostUses ?? undefined },
  };
});

/** Every frequency's fields, so that trying another frequency loses nothing that was typed. */
export interface TypedTiming {
  frequency: TaskTiming['frequency'];
  daysOfWeek: number[];
  cycle: { daysOn: string; daysOff: string };
  leastGapHours: string;
  mostUses: string;
  times: Times;
}

export function toTypedTiming({
  frequency,
  daysOfWeek = [],
  cycle,
  limits,
  times = [],
}: TaskTiming): TypedTiming {
  const gap = limits?.leastGapMinutes;
  return {
    frequency,
    daysOfWeek,
    cycle: { daysOn: String(cycle?.daysOn ?? 1), daysOff: String(cycle?.daysOff ?? 1) },
    leastGapHours: gap === undefined ? '' : String(roundTo(gap / 60, 2)),
    mostUses: String(limits?.mostIn24Hours ?? ''),
    times,
  };
}

/** `1,5` hours is 90 minutes. */
export function readHoursAsMinutes(typed: string): TypedNumber {
  const read = readDecimal(typed);
  return 'problem' in read ? read : { value: Math.round(read.value * 60) };
}

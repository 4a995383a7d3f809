import { problem } from '@mendalong/shared/contracts/fields';
import {
  taskTemplateSchema,
  type PathwayDefinition,
  type TaskTemplate,
} from '@mendalong/shared/contracts/pathways';
import { countsFromProcedure, possibleDays } from '@mendalong/shared/rules/procedureTasks';
import { z } from 'zod';
import {
  toTypedKind,
  toTypedTiming,
  typedKindSchema,
  typedTimingSchema,
  type TypedTiming,
} from '#features/tasks/timing/typedTiming.ts';
import { isListed } from '../edits';
import { blankOffset, toTypedOffset, typedOffsetsSchema, type TypedOffset } from './typedOffsets';
import { suggestedLastDay, toTypedDay, typedDaySchema, type TypedDay } from './typedValues';

export const NO_CONTENT = 'none';

/** All of a task but its schedule, including any field that the form does not show. */
const detailsSchema = taskTemplateSchema
  .omit({
    kind: true,
    reading: true,
    frequency: true,
    daysOfWeek: true,
    cycle: true,
    limits: true,
    times: true,
    offsets: true,
    dayFrom: true,
    dayTo: true,
  })
  .extend({
    what: typedKindSchema,
    contentItemId: z.string().transform((id) => (id === NO_CONTENT ? null : id)),
  })
  .transform(({ what, ...details }) => ({ ...details, ...what }));

interface TypedSchedule {
  when: TypedTiming;
  /** The switch stays as it was left, but only counts for a one-off task. */
  fromProcedure: boolean;
  offsets: TypedOffset[];
  dayFrom: TypedDay;
  dayTo: TypedDay;
}

export type TypedTask = z.input<typeof detailsSchema> & TypedSchedule;

export function usesOffsets({ when, fromProcedure }: TypedSchedule): boolean {
  return when.frequency === 'once' && fromProcedure;
}

const onDaysSchema = z
  .object({
    usesOffsets: z.literal(false),
    when: typedTimingSchema,
    dayFrom: typedDaySchema,
    dayTo: typedDaySchema,
  })
  .refine(({ dayFrom, dayTo }) => dayTo >= dayFrom, {
    path: ['dayTo'],
    ...problem('lastDayBeforeFirst'),
  })
  .transform(({ when, dayFrom, dayTo }) => ({ ...when, dayFrom, dayTo }));

const fromProcedureSchema = z
  .object({ usesOffsets: z.literal(true), offsets: typedOffsetsSchema })
  .transform(({ offsets }) => ({ frequency: 'once' as const, offsets, ...possibleDays(offsets) }));

/** Only the fields that are shown are checked and kept. */
export const typedScheduleSchema = z
  .custom<TypedSchedule>()
  .transform((typed): unknown => ({ ...typed, usesOffsets: usesOffsets(typed) }))
  .pipe(z.discriminatedUnion('usesOffsets', [onDaysSchema, fromProcedureSchema]));

export const typedTaskSchema: z.ZodType<TaskTemplate, TypedTask> = z.intersection(
  detailsSchema,
  typedScheduleSchema
);

export function toTypedTask(
  task: TaskTemplate,
  { contentItems, taskTemplates }: PathwayDefinition
): TypedTask {
  const { dayFrom, dayTo, offsets = [] } = task;
  return {
    ...task,
    what: toTypedKind(task),
    contentItemId: contentItems.find(({ id }) => id === task.contentItemId)?.id ?? NO_CONTENT,
    when: toTypedTiming(task),
    fromProcedure: countsFromProcedure(task),
    offsets: offsets.length > 0 ? offsets.map(toTypedOffset) : [blankOffset(0)],
    dayFrom: toTypedDay(dayFrom),
    dayTo: isListed(taskTemplates, task) ? toTypedDay(dayTo) : suggestedLastDay(dayFrom, dayTo),
  };
}

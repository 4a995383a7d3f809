import { problem } from '@mendalong/shared/contracts/fields';
import {
  assessmentSchema,
  timePointSchema,
  type Assessment,
  type PathwayDefinition,
} from '@mendalong/shared/contracts/pathways';
import { hasTimePoints, windowProblem } from '@mendalong/shared/rules/timePoints';
import { z } from 'zod';
import { refuseField } from '#components/ui/refuseField.ts';
import { lastDayOf } from '../stageEdits';
import { suggestedLastDay, toTypedDay, typedDaySchema } from './typedValues';

export const TIMINGS = ['never', 'day', 'week', 'timePoints', 'anyTime'] as const;

const commonSchema = assessmentSchema.pick({
  title: true,
  stageId: true,
  onlyFor: true,
  reassurance: true,
});

const timePointsSchema = z
  .array(timePointSchema.extend({ opensDay: typedDaySchema, closesDay: typedDaySchema }))
  .transform((points, context) => {
    points.forEach((point, position) => {
      const message = windowProblem(points, point);
      const field = message === 'windowBackwards' ? 'closesDay' : 'opensDay';
      if (message) refuseField(context, [position, field], message);
    });
    return [...points].sort((earlier, later) => earlier.opensDay - later.opensDay);
  });

const fieldsSchema = z.discriminatedUnion('every', [
  commonSchema.extend({ every: z.literal('never'), dueDayOffset: typedDaySchema }),
  commonSchema
    .extend({
      every: z.enum(['day', 'week']),
      dueDayOffset: typedDaySchema,
      lastDay: typedDaySchema,
    })
    .refine(({ dueDayOffset, lastDay }) => lastDay >= dueDayOffset, {
      path: ['lastDay'],
      ...problem('lastDayBeforeFirst'),
    }),
  commonSchema.extend({ every: z.literal('timePoints'), timePoints: timePointsSchema }),
  commonSchema.extend({ every: z.literal('anyTime') }),
]);
export type TypedAssessment = z.input<typeof fieldsSchema>;

/** Gives the fields to change. Those of the other timings are cleared. */
export const typedAssessmentSchema = fieldsSchema.transform((typed): Partial<Assessment> => {
  const { title, onlyFor, stageId } = typed;
  const common = {
    title,
    onlyFor,
    stageId,
    reassurance: typed.reassurance || undefined,
    repeat: null,
    timePoints: undefined,
    isAnyTime: undefined,
  };
  switch (typed.every) {
    case 'never':
      return { ...common, dueDayOffset: typed.dueDayOffset };
    case 'day':
    case 'week': {
      const { dueDayOffset, every, lastDay } = typed;
      return { ...common, dueDayOffset, repeat: { every, lastDay } };
    }
    case 'timePoints':
      return { ...common, timePoints: typed.timePoints };
    case 'anyTime':
      return { ...common, isAnyTime: true, reassurance: undefined };
  }
});

export function blankTimePoint(id: string): z.input<typeof timePointsSchema>[number] {
  const day = { count: '', isBeforeStart: false };
  return { id, name: '', opensDay: day, closesDay: day };
}

/** Holds the fields of every timing, so that trying another loses nothing that was typed. */
export function toTypedAssessment(
  definition: PathwayDefinition,
  assessment: Assessment,
  newId: () => string
): TypedAssessment {
  const { title, onlyFor, stageId, dueDayOffset, repeat, timePoints = [] } = assessment;
  const stage = definition.stages.find(({ id }) => id === stageId);
  const lastDayOfStage = stage ? lastDayOf(definition, stage) : dueDayOffset;
  const points = timePoints.map((point) => ({
    ...point,
    opensDay: toTypedDay(point.opensDay),
    closesDay: toTypedDay(point.closesDay),
  }));
  const typed = {
    title,
    onlyFor,
    stageId,
    reassurance: assessment.reassurance ?? '',
    every: timingOf(assessment),
    dueDayOffset: toTypedDay(dueDayOffset),
    lastDay: repeat ? toTypedDay(repeat.lastDay) : suggestedLastDay(dueDayOffset, lastDayOfStage),
    timePoints: points.length > 0 ? points : [blankTimePoint(newId())],
  };
  return typed;
}

function timingOf(assessment: Assessment): (typeof TIMINGS)[number] {
  if (assessment.isAnyTime) return 'anyTime';
  return hasTimePoints(assessment) ? 'timePoints' : (assessment.repeat?.every ?? 'never');
}

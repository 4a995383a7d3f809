import { enrolRequestSchema, type EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import type { PathwaySummary } from '@mendalong/shared/contracts/pathways';
import type { Units } from '@mendalong/shared/contracts/profile';
import { READING_FIELDS } from '@mendalong/shared/readings/catalogue';
import { readAmount, unitOf } from '@mendalong/shared/readings/units';
import { isWithinLimits } from '@mendalong/shared/rules/measurementLimits';
import { z } from 'zod';
import { refuseField } from '#components/ui/refuseField.ts';

const typedEnrolmentSchema = enrolRequestSchema.safeExtend({
  /** Empty while it is not known. */
  typedTime: z.string(),
  /** By field, in the reader's units. */
  typedTargets: z.record(z.string(), z.string()),
});
export type TypedEnrolment = z.input<typeof typedEnrolmentSchema>;

export const NO_TARGETS = Object.fromEntries(READING_FIELDS.map(({ field }) => [field, '']));

/** Empty where staff have to choose. */
export function onlyPathwayId([first, second]: PathwaySummary[]): string {
  return first && !second ? first.id : '';
}

/** Leaves out whatever was filled in for another pathway before this one was chosen. */
export function enrolFormSchema(
  pathways: PathwaySummary[],
  units: Units
): z.ZodType<EnrolRequest, TypedEnrolment> {
  return typedEnrolmentSchema.transform(({ typedTime, typedTargets, ...request }, context) => {
    const pathway = pathways.find(({ id }) => id === request.pathwayId);
    const targets: EnrolRequest['targets'] = {};
    for (const { field } of pathway?.targets ?? []) {
      const typed = typedTargets[field]?.trim();
      if (!typed) continue;
      const read = readAmount(typed, unitOf(field, units));
      const path = ['typedTargets', field];
      if ('problem' in read) refuseField(context, path, read.problem);
      else if (!isWithinLimits(field, read.value)) refuseField(context, path, `${field}OutOfRange`);
      else targets[field] = read.value;
    }
    const answers = (pathway?.options ?? []).map(
      ({ id }) => [id, request.options?.[id] ?? null] as const
    );
    return {
      ...request,
      startTime: pathway?.countsFromProcedure && typedTime ? typedTime : undefined,
      options: Object.fromEntries(answers),
      targets,
    };
  });
}

import {
  targetSchema,
  type PathwayDefinition,
  type Target,
} from '@mendalong/shared/contracts/pathways';
import type { Units } from '@mendalong/shared/contracts/profile';
import { readAmount, toShown, unitOf } from '@mendalong/shared/readings/units';
import type { TypedNumber } from '@mendalong/shared/rules/numbers';
import { targetProblem } from '@mendalong/shared/rules/optionProblems';
import { z } from 'zod';
import { refuseField } from '#components/ui/refuseField.ts';

const fieldsSchema = targetSchema.extend({ defaultValue: z.string().trim() });
type TypedTarget = z.input<typeof fieldsSchema>;

export function toTypedTarget(target: Target, units: Units): TypedTarget {
  const { field, defaultValue } = target;
  const shown = defaultValue === null ? '' : toShown(defaultValue, unitOf(field, units));
  return { ...target, defaultValue: String(shown) };
}

export function typedTargetSchema(
  opened: Target,
  definition: PathwayDefinition,
  units: Units
): z.ZodType<Target, TypedTarget> {
  function defaultOf({ field, defaultValue }: TypedTarget): TypedNumber | { value: number | null } {
    if (defaultValue === '') return { value: null };
    // 70 kg is shown as 154.3 lb, and must not come back as 69.99 kg when only the name is edited.
    const isUntouched =
      field === opened.field && defaultValue === toTypedTarget(opened, units).defaultValue;
    return isUntouched
      ? { value: opened.defaultValue }
      : readAmount(defaultValue, unitOf(field, units));
  }

  return fieldsSchema.transform((typed, context) => {
    const read = defaultOf(typed);
    const target = { ...typed, defaultValue: 'value' in read ? read.value : null };
    const problem = 'problem' in read ? read.problem : targetProblem(definition, target);
    if (problem) {
      const field = problem === 'targetFieldTaken' ? 'field' : 'defaultValue';
      refuseField(context, [field], problem);
    }
    return target;
  });
}

import type { MeasurementType } from '../contracts/measurements';
import type { PatientTarget, Progress } from '../contracts/progress';
import { typeOfField } from './catalogue';

/** The targets of one kind of reading. Each keeps its `since` only if some reading is older. */
export function targetsOfType(
  type: MeasurementType,
  { targets, readings }: Pick<Progress, 'targets' | 'readings'>
): PatientTarget[] {
  return targets
    .filter(({ field }) => typeOfField(field) === type)
    .map(({ since, ...target }) => {
      const hasOlder = readings[target.field]?.some(({ date }) => since !== null && date < since);
      return { ...target, since: hasOlder ? since : null };
    });
}

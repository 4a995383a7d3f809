import type { ReadingField } from '../contracts/alertRules';
import type { PathwayDefinition } from '../contracts/pathways';
import { standingChanges } from './ownChanges';
import type { Schedule } from './stages';

/** The patient's own target, or else the pathway's default. Null where there is neither. */
export function targetFor(
  { targets = [] }: Pick<PathwayDefinition, 'targets'>,
  schedule: Schedule,
  field: ReadingField
): number | null {
  const asked = targets.find((target) => target.field === field);
  if (!asked) return null;
  return ownTargetOf(schedule, field) ?? asked.defaultValue;
}

export function ownTargetOf(schedule: Schedule, field: ReadingField): number | null {
  const own = standingChanges(schedule, 'set_target').filter((change) => change.field === field);
  return own.at(-1)?.value ?? null;
}

import type { PathwayDefinition, Target } from '../contracts/pathways';
import type { OnlyFor, PatientOption } from '../contracts/patientOptions';
import type { Problem } from '../text/problems';
import { isWithinLimits } from './measurementLimits';

export function optionProblem(
  definition: PathwayDefinition,
  option: PatientOption
): Problem | null {
  const { options = [] } = definition;
  const namesakes = options.filter(
    ({ label }) => label.toLowerCase() === option.label.toLowerCase()
  );
  if (namesakes.length > 1) return 'optionLabelTaken';
  return countUses(definition, option.id) === 0 ? 'optionUnused' : null;
}

/** How many tasks, articles, videos, assessments and rules depend on the option. */
export function countUses(definition: PathwayDefinition, optionId: string): number {
  const { taskTemplates, contentItems, assessments, alertRules } = definition;
  return [...taskTemplates, ...contentItems, ...assessments, ...alertRules].filter(({ onlyFor }) =>
    onlyFor?.optionIds.includes(optionId)
  ).length;
}

export function onlyForProblem(
  { options = [] }: PathwayDefinition,
  { onlyFor }: { onlyFor?: OnlyFor }
): Problem | null {
  if (!onlyFor) return null;
  if (onlyFor.optionIds.length === 0) return 'onlyForNoOptions';
  const isKnown = (optionId: string): boolean => options.some(({ id }) => id === optionId);
  return onlyFor.optionIds.every(isKnown) ? null : 'onlyForOptionRemoved';
}

/** Whether every patient who gets the task also gets the content, whatever staff answer. */
export function reachesSamePatients(
  task: OnlyFor | undefined,
  content: OnlyFor | undefined
): boolean {
  if (!content) return true;
  if (task?.match !== content.match) return false;
  const [fewer, more] = content.match === 'any' ? [task, content] : [content, task];
  return fewer.optionIds.every((id) => more.optionIds.includes(id));
}

/** Whether no patient can get both items, whatever staff answer. */
export function areKeptApart(one: OnlyFor | undefined, other: OnlyFor | undefined): boolean {
  if (!one || !other || one.match === other.match) return false;
  const [wanted, barred] = one.match === 'any' ? [one, other] : [other, one];
  return wanted.optionIds.every((id) => barred.optionIds.includes(id));
}

export function targetProblem(
  { targets = [] }: PathwayDefinition,
  { id, field, defaultValue }: Target
): Problem | null {
  if (targets.some((other) => other.field === field && other.id !== id)) return 'targetFieldTaken';
  return defaultValue === null || isWithinLimits(field, defaultValue) ? null : 'defaultOutOfRange';
}

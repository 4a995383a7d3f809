import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';

/** Every field that app 0.1.0 keeps, by the name of what holds it. This list never grows. */
const KEPT_FIELDS: Record<string, string> = {
  definition: 'stages contentItems taskTemplates assessments alertRules',
  stages: 'id name startDayOffset',
  contentItems: 'id stageId kind title body releaseDayOffset mediaId steps repetitions captions',
  taskTemplates: 'id stageId title instructions contentItemId frequency dayFrom dayTo keepsDates',
  assessments: 'id stageId title questions conversion dueDayOffset repeat',
  questions:
    'id type introduction text required weight options lowLabel highLabel unit min max isWhole',
  options: 'id label points',
  conversion: 'raw score',
  repeat: 'every lastDay',
  alertRules: 'id watch operator threshold severity advice',
  watch: 'kind assessmentId questionId field days type',
};

/**
 * App 0.1.0 sends a draft back without any field that is newer than itself, so that a medicine would
 * lose its times. A caller that sends even one such field knows of them.
 */
export function dropsEveryNewerField(sent: PathwayDefinition, stored: PathwayDefinition): boolean {
  return hasNewerField(stored, 'definition') && !hasNewerField(sent, 'definition');
}

function hasNewerField(value: unknown, name: string): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (Array.isArray(value)) return value.some((item) => hasNewerField(item, name));

  const kept = KEPT_FIELDS[name]?.split(' ') ?? [];
  return Object.entries(value).some(
    ([field, inner]) => !kept.includes(field) || hasNewerField(inner, field)
  );
}

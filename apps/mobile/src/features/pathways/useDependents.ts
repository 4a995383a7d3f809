import type { Assessment, PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { keyMeasurePart, rulePart, watchedBy } from '@mendalong/shared/rules/pathwayParts';
import { usePathwayWording } from './usePathwayWording';

/** The names of the questions, scales, rules and key measures that rely on one of an assessment's questions or scales. */
export function useDependents(
  definition: PathwayDefinition,
  { id: assessmentId, questions, scales = [] }: Assessment,
  partId: string
): string[] {
  const wording = usePathwayWording();
  const rules = definition.alertRules.filter(({ watch }) => {
    const { assessment, question, scale } = watchedBy(definition, watch);
    return assessment?.id === assessmentId && (question ?? scale)?.id === partId;
  });
  const measures = (definition.keyMeasures ?? []).filter((measure) => {
    if (measure.kind === 'reading') return false;
    if (measure.kind === 'score') {
      return measure.assessmentId === assessmentId && measure.scaleId === partId;
    }
    return measure.questions.some(
      (link) => link.assessmentId === assessmentId && link.questionId === partId
    );
  });
  return [
    ...questions.filter(({ showIf }) => showIf?.questionId === partId).map(({ text }) => text),
    ...scales.filter(({ memberIds }) => memberIds.includes(partId)).map(({ name }) => name),
    ...rules.map((rule) => wording.title(rulePart(definition, rule))),
    ...measures
      .map((measure) => keyMeasurePart(definition, measure))
      .map((part) => `${wording.kind(part)} · ${wording.title(part)}`),
  ];
}

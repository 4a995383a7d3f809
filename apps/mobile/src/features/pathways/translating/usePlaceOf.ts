import type { Assessment, PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { rulePart } from '@mendalong/shared/rules/pathwayParts';
import { TREATMENT_KEY } from '@mendalong/shared/rules/pathwayTexts';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { usePathwayWording } from '../usePathwayWording';

const NAMED_FIELDS = [
  'title',
  'instructions',
  'introduction',
  'lowLabel',
  'highLabel',
  'unit',
  'body',
  'repetitions',
  'captions',
  'description',
  'reassurance',
] as const;

/** Gives a function that says where a text appears, such as "Pain check · Question 2 · Choice". */
export function usePlaceOf(definition: PathwayDefinition): (key: string) => string {
  const { t } = useTranslation();
  const wording = usePathwayWording();
  const { stages, taskTemplates, contentItems, assessments, alertRules, targets } = definition;

  function namesOf([itemId, ...path]: string[]): string[] {
    const hasId = ({ id }: { id: string }): boolean => id === itemId;
    const rule = alertRules.find(hasId);
    if (rule) return [t('translating.fields.advice'), wording.title(rulePart(definition, rule))];
    const task = taskTemplates.find(hasId);
    if (task) return [t('pathways.kind.task'), task.title, ...fieldName(path, t)];
    const item = contentItems.find(hasId);
    if (item) return [t(`pathways.kind.${item.kind}`), item.title, ...fieldName(path, t)];
    const assessment = assessments.find(hasId);
    if (assessment) return namesInAssessment(assessment, path, t);
    if (stages.some(hasId)) return [t('pathways.kind.stage'), t('translating.fields.name')];
    if (targets?.some(hasId)) return [t('pathways.kind.target'), t('translating.fields.name')];
    if (definition.keyMeasures?.some(hasId)) {
      return [t('pathways.kind.keyMeasure'), t('translating.fields.name')];
    }
    if (itemId === TREATMENT_KEY) return [t('translating.fields.treatment')];
    return [t('translating.fields.pathwayName')];
  }

  return (key) => namesOf(key.split('/')).join(' · ');
}

function namesInAssessment(assessment: Assessment, path: string[], t: TFunction): string[] {
  const { title, questions, timePoints, scales } = assessment;
  const hasId = ({ id }: { id: string }): boolean => id === path[0];
  if (timePoints?.some(hasId)) return [title, t('translating.fields.timePoint')];
  if (scales?.some(hasId)) return [title, t('translating.fields.scale')];
  const number = questions.findIndex(hasId) + 1;
  const holder = number > 0 ? t('translating.question', { number }) : t('pathways.kind.assessment');
  return [title, holder, ...fieldName(path, t)];
}

/** Empty for a question's own words. */
function fieldName(path: string[], t: TFunction): string[] {
  const last = path.at(-1) ?? '';
  if (last === 'label') return [t('translating.fields.choice')];
  if (last.startsWith('step')) return [t('translating.fields.step', { number: last.slice(4) })];
  return NAMED_FIELDS.filter((field) => field === last).map((field) =>
    t(`translating.fields.${field}`)
  );
}

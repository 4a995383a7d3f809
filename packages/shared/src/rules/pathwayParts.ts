import type { AlertRule, Watch } from '../contracts/alertRules';
import type { PathwayPart } from '../contracts/drafts';
import type { KeyMeasure } from '../contracts/keyMeasures';
import type {
  Assessment,
  ContentItem,
  PathwayDefinition,
  Stage,
  Target,
  TaskTemplate,
} from '../contracts/pathways';
import type { PatientOption } from '../contracts/patientOptions';
import type { Question, Subscale } from '../contracts/questions';
import { breakingChoices } from './alertingChoices';
import { hasChoices } from './choices';
import { scoreTitleOf } from './scoring';

// How each item of a pathway is named in a problem or in a list of changes.

export function wholePart(name: string): PathwayPart {
  return { kind: 'pathway', id: null, title: name };
}

/** The pathway's language and all its translations, as one part. */
export function languagesPart(name: string): PathwayPart {
  return { kind: 'languages', id: null, title: name };
}

export function stagePart({ id, name }: Stage): PathwayPart {
  return { kind: 'stage', id, title: name };
}

export function contentPart({ id, kind, title }: ContentItem): PathwayPart {
  return { kind, id, title };
}

export function taskPart({ id, title }: TaskTemplate): PathwayPart {
  return { kind: 'task', id, title };
}

export function assessmentPart({ id, title }: Assessment): PathwayPart {
  return { kind: 'assessment', id, title };
}

export function optionPart({ id, label }: PatientOption): PathwayPart {
  return { kind: 'option', id, title: label };
}

export function targetPart({ id, label }: Target): PathwayPart {
  return { kind: 'target', id, title: label };
}

export function keyMeasurePart(definition: PathwayDefinition, measure: KeyMeasure): PathwayPart {
  const part = { kind: 'keyMeasure', id: measure.id } as const;
  if (measure.kind === 'reading') return { ...part, title: null, reading: measure.type };
  const title = measure.kind === 'question' ? measure.name : subjectOf(definition, measure);
  return { ...part, title };
}

export function rulePart(definition: PathwayDefinition, rule: AlertRule): PathwayPart {
  const { assessment, question } = watchedBy(definition, rule.watch);
  const part = {
    kind: 'rule',
    id: rule.id,
    rule,
    title: subjectOf(definition, rule.watch),
  } as const;
  if (rule.watch.kind !== 'answer') return part;
  return {
    ...part,
    askedIn: assessment?.title,
    choices: hasChoices(question) ? breakingChoices(rule, question) : undefined,
  };
}

/** The name of the question, assessment, scale, task or target that a rule watches. Null if there is none. */
export function subjectOf(definition: PathwayDefinition, watch: Watch): string | null {
  const { assessment, question } = watchedBy(definition, watch);
  switch (watch.kind) {
    case 'answer':
      return question?.text ?? null;
    case 'score':
      return assessment ? scoreTitleOf(assessment, watch.scaleId) : null;
    case 'task':
      return definition.taskTemplates.find(({ id }) => id === watch.templateId)?.title ?? null;
    case 'target':
      return definition.targets?.find(({ field }) => field === watch.field)?.label ?? null;
    default:
      return assessment?.title ?? null;
  }
}

/** Each is undefined where the rule names none, or names one that has been removed. */
export function watchedBy(
  { assessments }: PathwayDefinition,
  watch: Watch
): { assessment?: Assessment; question?: Question; scale?: Subscale } {
  if (!('assessmentId' in watch)) return {};
  const assessment = assessments.find(({ id }) => id === watch.assessmentId);
  if (watch.kind === 'score') {
    return { assessment, scale: assessment?.scales?.find(({ id }) => id === watch.scaleId) };
  }
  if (watch.kind !== 'answer') return { assessment };
  return { assessment, question: assessment?.questions.find(({ id }) => id === watch.questionId) };
}

import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { KeyMeasure } from '@mendalong/shared/contracts/keyMeasures';
import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type {
  Assessment,
  ContentItem,
  Stage,
  TaskTemplate,
} from '@mendalong/shared/contracts/pathways';
import type { OnlyFor, PatientOption } from '@mendalong/shared/contracts/patientOptions';
import type { Option } from '@mendalong/shared/contracts/questions';
import type { Times } from '@mendalong/shared/contracts/taskTiming';
import { createHash } from 'node:crypto';

// A starter's parts name one another by short keys. These turn the keys into ids, and fill in defaults.

type PartKind =
  | 'stage'
  | 'content'
  | 'task'
  | 'assessment'
  | 'question'
  | 'choice'
  | 'scale'
  | 'timePoint'
  | 'option'
  | 'target'
  | 'keyMeasure'
  | 'rule';

/** The key of a stage, the fields that must be given, and any of the others. */
type Written<Part, Needed extends keyof Part> = { stage: string } & Pick<Part, Needed> &
  Partial<Part>;

/** What follows when a rule is broken. */
export type Outcome = Pick<AlertRule, 'severity' | 'advice' | 'action'>;

/** The same UUID for the same key, on every server. */
export function idOf(kind: PartKind, key: string): string {
  const hash = createHash('sha256').update(`${kind}/${key}`).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

export function stage(key: string, startDayOffset: number, name: string): Stage {
  return { id: idOf('stage', key), name, startDayOffset };
}

export function option(key: string, label: string): PatientOption {
  return { id: idOf('option', key), label };
}

export function keyReading(type: MeasurementType): KeyMeasure {
  return { id: idOf('keyMeasure', type), kind: 'reading', type };
}

export function withOption(key: string): OnlyFor {
  return { match: 'any', optionIds: [idOf('option', key)] };
}

export function withoutOption(key: string): OnlyFor {
  return { match: 'none', optionIds: [idOf('option', key)] };
}

type WrittenContent = Written<ContentItem, 'title' | 'body' | 'releaseDayOffset'>;

export function article(key: string, { stage: stageKey, ...fields }: WrittenContent): ContentItem {
  return {
    id: idOf('content', key),
    stageId: idOf('stage', stageKey),
    kind: 'article',
    mediaId: null,
    steps: [],
    repetitions: '',
    captions: '',
    ...fields,
  };
}

/** It has written steps, and no clip until the provider uploads one. */
export function video(key: string, fields: WrittenContent): ContentItem {
  return { ...article(key, fields), kind: 'video' };
}

type WrittenTask = Written<TaskTemplate, 'title' | 'instructions' | 'kind' | 'frequency'> & {
  days: [first: number, last: number];
  /** The key of the article or video that it opens. */
  content?: string;
};

export function task(
  key: string,
  { stage: stageKey, days: [dayFrom, dayTo], content, ...fields }: WrittenTask
): TaskTemplate {
  return {
    id: idOf('task', key),
    stageId: idOf('stage', stageKey),
    contentItemId: content ? idOf('content', content) : null,
    dayFrom,
    dayTo,
    keepsDates: false,
    ...fields,
  };
}

export function times(...clockTimes: string[]): Times {
  return clockTimes.map((at, slot) => ({ slot, at }));
}

export function assessment(
  key: string,
  { stage: stageKey, ...fields }: Written<Assessment, 'title' | 'questions' | 'dueDayOffset'>
): Assessment {
  return {
    id: idOf('assessment', key),
    stageId: idOf('stage', stageKey),
    conversion: [],
    repeat: null,
    ...fields,
  };
}

/** Each is worth a point more than the one before, from 0. */
export function rankedChoices(labels: Record<string, string>): Option[] {
  return Object.entries(labels).map(([key, label], points) => ({
    id: idOf('choice', key),
    label,
    points,
  }));
}

/** For a list to tick, in which each is worth a point. */
export function tickedChoices(labels: Record<string, string>): Option[] {
  return rankedChoices(labels).map((choice) => ({ ...choice, points: 1 }));
}

export function choiceIds(...keys: string[]): string[] {
  return keys.map((key) => idOf('choice', key));
}

export function rule(
  condition: Omit<AlertRule, 'id' | keyof Outcome>,
  outcome: Outcome
): AlertRule {
  return { id: idOf('rule', JSON.stringify(condition)), ...condition, ...outcome };
}

/** Its operator and threshold are worked out when the definition is tidied. */
export function choiceRule(
  assessmentKey: string,
  questionKey: string,
  optionIds: string[],
  outcome: Outcome
): AlertRule {
  const assessmentId = idOf('assessment', assessmentKey);
  const watch = {
    kind: 'answer',
    assessmentId,
    questionId: idOf('question', questionKey),
  } as const;
  return rule({ watch, operator: 'gt', threshold: 0, optionIds }, outcome);
}

/** For staff alone. */
export function unansweredRule(assessmentKey: string, days: number): AlertRule {
  const watch = { kind: 'unanswered', assessmentId: idOf('assessment', assessmentKey) } as const;
  return rule({ watch, operator: 'gte', threshold: days }, { severity: 'medium', advice: '' });
}

export function missedTaskRule(taskKey: string, inARow: number, outcome: Outcome): AlertRule {
  const watch = { kind: 'task', templateId: idOf('task', taskKey) } as const;
  return rule({ watch, operator: 'gte', threshold: inARow }, outcome);
}

import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type {
  Assessment,
  ContentItem,
  PathwayDefinition,
  Stage,
  TaskTemplate,
} from '@mendalong/shared/contracts/pathways';
import type { Answers, Question } from '@mendalong/shared/contracts/questions';
import { randomUUID } from 'node:crypto';

export const gettingReady: Stage = { id: randomUUID(), name: 'Getting ready', startDayOffset: -6 };
export const firstWeek: Stage = { id: randomUUID(), name: 'First week', startDayOffset: 1 };
export const gettingStronger: Stage = {
  id: randomUUID(),
  name: 'Getting stronger',
  startDayOffset: 8,
};

export const painQuestion: Question = {
  id: randomUUID(),
  type: 'scale',
  text: 'How bad is your pain?',
  required: true,
  weight: 1,
  lowLabel: 'No pain',
  highLabel: 'Worst pain',
};

export const painCheck: Assessment = {
  id: randomUUID(),
  stageId: firstWeek.id,
  title: 'Pain check',
  questions: [painQuestion],
  conversion: [],
  dueDayOffset: 1,
  repeat: { every: 'day', lastDay: 7 },
};

export const painRule: AlertRule = {
  id: randomUUID(),
  watch: { kind: 'answer', assessmentId: painCheck.id, questionId: painQuestion.id },
  operator: 'gt',
  threshold: 7,
  severity: 'high',
  advice: 'Contact your care team today.',
};

export function pain(level: number): Answers {
  return { [painQuestion.id]: level };
}

/** A daily task through the first week, unless `fields` say otherwise. */
export function taskTemplate(title: string, fields: Partial<TaskTemplate> = {}): TaskTemplate {
  return {
    id: randomUUID(),
    stageId: firstWeek.id,
    title,
    instructions: 'Take your time.',
    contentItemId: null,
    frequency: 'daily',
    dayFrom: 1,
    dayTo: 7,
    keepsDates: false,
    ...fields,
  };
}

/** An article released on day 1, unless `fields` say otherwise. */
export function contentItem(title: string, fields: Partial<ContentItem> = {}): ContentItem {
  return {
    id: randomUUID(),
    stageId: firstWeek.id,
    kind: 'article',
    title,
    body: 'Keep the dressing dry.',
    releaseDayOffset: 1,
    mediaId: null,
    steps: [],
    repetitions: '',
    captions: '',
    ...fields,
  };
}

/** Small enough to hold in mind while reading a test. Nothing is due after day 21. */
export const testPathway: PathwayDefinition = {
  stages: [gettingReady, firstWeek, gettingStronger],
  contentItems: [
    contentItem('Your first days'),
    contentItem('Caring for your wound', { releaseDayOffset: 5 }),
    contentItem('Using stairs', { stageId: gettingStronger.id, releaseDayOffset: 8 }),
  ],
  taskTemplates: [
    taskTemplate('Pack your bag', {
      stageId: gettingReady.id,
      frequency: 'once',
      dayFrom: -3,
      dayTo: 0,
    }),
    taskTemplate('Ankle pumps'),
    taskTemplate('Take your medicine', { dayTo: 10, keepsDates: true }),
    taskTemplate('Walk outside', { stageId: gettingStronger.id, dayFrom: 8, dayTo: 21 }),
  ],
  assessments: [painCheck],
  alertRules: [painRule],
};

import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type {
  Assessment,
  ContentItem,
  PathwayDefinition,
  Stage,
  Target,
  TaskTemplate,
} from '@mendalong/shared/contracts/pathways';
import type { PatientOption } from '@mendalong/shared/contracts/patientOptions';
import type { Question, Subscale } from '@mendalong/shared/contracts/questions';
import { hasTotal } from '@mendalong/shared/rules/answers';
import { lastDayOf } from './stageEdits';

// What each form opens with for a new item.

export function blankStage(id: string, definition: PathwayDefinition): Stage {
  const last = definition.stages.at(-1);
  return { id, name: '', startDayOffset: last ? lastDayOf(definition, last) + 1 : 1 };
}

export function blankTask(id: string, definition: PathwayDefinition, stage: Stage): TaskTemplate {
  return {
    id,
    stageId: stage.id,
    title: '',
    instructions: '',
    contentItemId: null,
    frequency: 'daily',
    dayFrom: stage.startDayOffset,
    dayTo: lastDayOf(definition, stage),
    keepsDates: false,
  };
}

export function blankOption(id: string): PatientOption {
  return { id, label: '' };
}

export function blankTarget(id: string): Target {
  return { id, label: '', field: 'weight', defaultValue: null };
}

export function blankContent(id: string, kind: ContentItem['kind'], stage: Stage): ContentItem {
  return {
    id,
    stageId: stage.id,
    kind,
    title: '',
    body: '',
    releaseDayOffset: stage.startDayOffset,
    mediaId: null,
    steps: [],
    repetitions: '',
    captions: '',
  };
}

export function blankAssessment(id: string, stage: Stage): Assessment {
  return {
    id,
    stageId: stage.id,
    title: '',
    questions: [],
    conversion: [],
    dueDayOffset: stage.startDayOffset,
    repeat: null,
  };
}

/** It does not bring back a total that was turned off in favour of scales. */
export function blankQuestion(id: string, assessment: Assessment): Question {
  const weight = assessment.scales?.length && !hasTotal(assessment) ? 0 : 1;
  return { id, type: 'single', text: '', required: true, weight, options: [] };
}

export function blankScale(id: string): Subscale {
  return { id, name: '', memberIds: [], method: 'mean' };
}

/** The form leaves this threshold empty, so that a clinician has to choose one. */
export function blankRule(id: string): AlertRule {
  return {
    id,
    watch: { kind: 'answer', assessmentId: '', questionId: '' },
    operator: 'gt',
    threshold: 0,
    severity: 'high',
    advice: '',
  };
}

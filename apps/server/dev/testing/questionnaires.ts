import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Assessment, PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import type { Option, Question } from '@mendalong/shared/contracts/questions';
import { randomUUID } from 'node:crypto';
import { painCheck, painQuestion, painRule, testPathway } from './testPathway';

export const yes: Option = { id: randomUUID(), label: 'Yes', points: 1 };
export const no: Option = { id: randomUUID(), label: 'No', points: 0 };

export const inPainQuestion: Question = {
  id: randomUUID(),
  type: 'single',
  text: 'Are you in pain?',
  required: true,
  weight: 1,
  options: [yes, no],
};

export const wordsQuestion: Question = {
  id: randomUUID(),
  type: 'text',
  text: 'Anything else?',
  required: false,
  weight: 0,
};

/** The daily pain check, which asks how bad the pain is only after a "Yes". */
export const followUpCheck: Assessment = {
  ...painCheck,
  questions: [
    inPainQuestion,
    { ...painQuestion, showIf: { questionId: inPainQuestion.id, optionIds: [yes.id] } },
    wordsQuestion,
  ],
};

/** From a start on 1 March, it is asked on 2 to 3 March and on 6 to 8 March. */
export const checkAtPoints: Assessment = {
  ...painCheck,
  repeat: null,
  timePoints: [
    { id: randomUUID(), name: 'First days', opensDay: 2, closesDay: 3 },
    { id: randomUUID(), name: '1 week', opensDay: 6, closesDay: 8 },
  ],
};

export const anyTimeCheck: Assessment = { ...painCheck, repeat: null, isAnyTime: true };

export function pathwayAsking(
  assessment: Assessment,
  alertRules: AlertRule[] = [painRule]
): PathwayDefinition {
  return { ...testPathway, assessments: [assessment], alertRules };
}

import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Assessment, PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import type { Option, Question } from '@mendalong/shared/contracts/questions';
import { randomUUID } from 'node:crypto';
import type { Member } from '../people/member';
import { painCheck, testPathway } from './testPathway';

export const tiredness: Option = { id: randomUUID(), label: 'Tiredness', points: 0 };
export const fever: Option = { id: randomUUID(), label: 'Fever', points: 1 };
export const chestPain: Option = { id: randomUUID(), label: 'Chest pain', points: 1 };

const watch = { kind: 'answer', assessmentId: randomUUID(), questionId: randomUUID() } as const;

export const symptomPointsRule: AlertRule = {
  id: randomUUID(),
  watch,
  operator: 'gt',
  threshold: 0,
  severity: 'high',
  advice: 'Call your care team straight away.',
  action: 'call_now',
};

export const symptomRule: AlertRule = { ...symptomPointsRule, optionIds: [fever.id, chestPain.id] };

export function symptomCheck(...options: Option[]): Assessment {
  const question: Question = {
    id: watch.questionId,
    type: 'multi',
    text: 'Do you have any of these?',
    required: true,
    weight: 0,
    options,
  };
  return { ...painCheck, id: watch.assessmentId, title: 'Symptom check', questions: [question] };
}

export function symptomPathway(...alertRules: AlertRule[]): PathwayDefinition {
  return { ...testPathway, assessments: [symptomCheck(tiredness, fever, chestPain)], alertRules };
}

export async function reportSymptoms(patient: Member, ...symptoms: Option[]): Promise<void> {
  await patient.answer('Symptom check', { [watch.questionId]: symptoms.map(({ id }) => id) });
}

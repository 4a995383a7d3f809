import type { Assessment, PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import type { Answers, Question } from '@mendalong/shared/contracts/questions';
import { randomUUID } from 'node:crypto';
import { firstWeek, painQuestion, testPathway } from './testPathway';

const painLevel: Question = { ...painQuestion, id: randomUUID(), weight: 0 };
const stiffness: Question = {
  ...painLevel,
  id: randomUUID(),
  text: 'How stiff is your knee?',
  required: false,
};
const whereItHurts: Question = {
  id: randomUUID(),
  type: 'text',
  text: 'Where does it hurt?',
  required: false,
  weight: 0,
  showIf: { questionId: painLevel.id, operator: 'gte', threshold: 5 },
};

/** Two scales and no total, at three time points. A pain of 5 or more leads to free text. */
export const kneeSurvey: Assessment = {
  id: randomUUID(),
  stageId: firstWeek.id,
  title: 'Knee survey',
  questions: [painLevel, stiffness, whereItHurts],
  conversion: [],
  scales: [
    {
      id: randomUUID(),
      name: 'Pain',
      memberIds: [painLevel.id],
      method: 'mean',
      transform: { times: -10, plus: 100 },
      isHigherBetter: true,
    },
    {
      id: randomUUID(),
      name: 'Stiffness',
      memberIds: [stiffness.id],
      method: 'sum',
      isHigherBetter: false,
    },
  ],
  dueDayOffset: 1,
  repeat: null,
  timePoints: [
    { id: randomUUID(), name: 'First days', opensDay: 1, closesDay: 2 },
    { id: randomUUID(), name: 'First week', opensDay: 5, closesDay: 7 },
    { id: randomUUID(), name: '1 year', opensDay: 350, closesDay: 380 },
  ],
};

export const surveyPathway: PathwayDefinition = {
  ...testPathway,
  assessments: [kneeSurvey],
  alertRules: [],
};

/** The same level of pain and of stiffness. */
export function kneeAnswers(level: number, words?: string): Answers {
  const levels = { [painLevel.id]: level, [stiffness.id]: level };
  return words === undefined ? levels : { ...levels, [whereItHurts.id]: words };
}

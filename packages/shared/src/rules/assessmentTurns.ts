import { fieldsIn } from '../contracts/fieldsIn';
import type { Assessment, PathwayDefinition, Stage } from '../contracts/pathways';
import { pendingAssessmentSchema, type PendingAssessment } from '../contracts/responses';
import { addDays } from './calendar';
import { isForPatient } from './patientOptions';
import { reachedDay, runningDay, type Schedule } from './stages';

const DAYS_BETWEEN_TURNS = { day: 1, week: 7 };

/** The due date of the latest answered turn, by assessment id. */
export type AnsweredTurns = Record<string, string>;

export function pendingAssessments(
  pathway: Pick<PathwayDefinition, 'stages' | 'assessments'> & { versionId: string },
  schedule: Schedule,
  date: string,
  answered: AnsweredTurns
): PendingAssessment[] {
  if (schedule.isPaused) return [];
  return pathway.assessments.flatMap((assessment) => {
    if (!isForPatient(assessment, schedule)) return [];
    const dueDate = currentTurn(pathway.stages, schedule, assessment, date);
    if (dueDate === null || isAnswered(assessment, dueDate, answered[assessment.id])) return [];
    const turn = { assessmentId: assessment.id, versionId: pathway.versionId, dueDate };
    return [fieldsIn(pendingAssessmentSchema, { ...assessment, ...turn })];
  });
}

/** A stage move changes a one-off's due date, but must not ask for it a second time. */
function isAnswered({ repeat }: Assessment, dueDate: string, lastAnswered?: string): boolean {
  if (lastAnswered === undefined) return false;
  return repeat === null || lastAnswered >= dueDate;
}

/** The due date of the turn that is open on `date`. A last turn ends when another would have begun. */
function currentTurn(
  stages: Stage[],
  schedule: Schedule,
  { stageId, dueDayOffset, repeat }: Assessment,
  date: string
): string | null {
  const day = repeat
    ? runningDay(stages, schedule, stageId, date)
    : reachedDay(stages, schedule, stageId, date);
  if (day === null || day < dueDayOffset) return null;
  if (!repeat) return addDays(date, dueDayOffset - day);

  const daysIntoTurn = (day - dueDayOffset) % DAYS_BETWEEN_TURNS[repeat.every];
  return day - daysIntoTurn <= repeat.lastDay ? addDays(date, -daysIntoTurn) : null;
}

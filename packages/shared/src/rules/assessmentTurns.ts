import { fieldsIn } from '../contracts/fieldsIn';
import type { Assessment, PathwayDefinition, Stage } from '../contracts/pathways';
import {
  pendingAssessmentSchema,
  type DatedTimePoint,
  type PendingAssessment,
} from '../contracts/responses';
import { addDays } from './calendar';
import { isForPatient } from './patientOptions';
import { reachedDay, runningDay, type Schedule } from './stages';
import { hasTimePoints, timePointOn } from './timePoints';

export const DAYS_BETWEEN_TURNS = { day: 1, week: 7 };

/** The due date of the latest answered turn, by assessment id. At a time point, it is the date of the answer. */
export type AnsweredTurns = Record<string, string>;

/** When an assessment is asked, and of whom. */
export type AssessmentTiming = Pick<
  Assessment,
  'stageId' | 'dueDayOffset' | 'repeat' | 'timePoints' | 'isAnyTime' | 'onlyFor'
>;

export function pendingAssessments(
  pathway: Pick<PathwayDefinition, 'stages' | 'assessments'> & { versionId: string },
  schedule: Schedule,
  date: string,
  answered: AnsweredTurns
): PendingAssessment[] {
  return pathway.assessments.flatMap((assessment) => {
    const dueDate = pendingTurn(
      pathway.stages,
      schedule,
      assessment,
      date,
      answered[assessment.id]
    );
    if (dueDate === null) return [];
    const turn = { assessmentId: assessment.id, versionId: pathway.versionId, dueDate };
    const point = timePointOn(assessment, schedule.startDate, date);
    const timePoint = point && {
      name: point.name,
      closesOn: addDays(schedule.startDate, point.closesDay - 1),
    };
    return [fieldsIn(pendingAssessmentSchema, { ...assessment, ...turn, timePoint })];
  });
}

/** The assessment that this patient can open whenever something is wrong, even during a pause. */
export function anyTimeAssessment(
  { assessments, versionId }: Pick<PathwayDefinition, 'assessments'> & { versionId: string },
  schedule: Schedule,
  date: string
): PendingAssessment | null {
  const assessment = assessments.find((each) => each.isAnyTime && isForPatient(each, schedule));
  if (!assessment) return null;
  const turn = { assessmentId: assessment.id, versionId, dueDate: date };
  return fieldsIn(pendingAssessmentSchema, { ...assessment, ...turn });
}

/** This patient's time points that open after `date`, earliest first. */
export function timePointsAhead(
  { assessments }: Pick<PathwayDefinition, 'assessments'>,
  schedule: Schedule,
  date: string
): DatedTimePoint[] {
  return assessments
    .filter((assessment) => !assessment.isAnyTime && isForPatient(assessment, schedule))
    .flatMap(({ id, title, timePoints = [] }) =>
      timePoints.map(({ name, opensDay, closesDay }) => ({
        assessmentId: id,
        title,
        name,
        opensOn: addDays(schedule.startDate, opensDay - 1),
        closesOn: addDays(schedule.startDate, closesDay - 1),
      }))
    )
    .filter(({ opensOn }) => opensOn > date)
    .sort((first, second) => first.opensOn.localeCompare(second.opensOn));
}

/** The due date of the turn that waits for an answer on `date`. Null if none does. */
export function pendingTurn(
  stages: Stage[],
  schedule: Schedule,
  assessment: AssessmentTiming,
  date: string,
  lastAnswered: string | undefined
): string | null {
  if (schedule.isPaused || assessment.isAnyTime || !isForPatient(assessment, schedule)) return null;
  const dueDate = currentTurn(stages, schedule, assessment, date);
  return dueDate === null || isAnswered(assessment, dueDate, lastAnswered) ? null : dueDate;
}

/** A stage move changes a one-off's due date, but must not ask for it a second time. */
function isAnswered(assessment: AssessmentTiming, dueDate: string, lastAnswered?: string): boolean {
  if (lastAnswered === undefined) return false;
  const isOneOff = assessment.repeat === null && !hasTimePoints(assessment);
  return isOneOff || lastAnswered >= dueDate;
}

/** The due date of the turn that is open on `date`. A last turn ends when another would have begun. */
function currentTurn(
  stages: Stage[],
  schedule: Schedule,
  assessment: AssessmentTiming,
  date: string
): string | null {
  if (hasTimePoints(assessment)) {
    const point = timePointOn(assessment, schedule.startDate, date);
    return point ? addDays(schedule.startDate, point.opensDay - 1) : null;
  }
  const { stageId, dueDayOffset, repeat } = assessment;
  const day = repeat
    ? runningDay(stages, schedule, stageId, date)
    : reachedDay(stages, schedule, stageId, date);
  if (day === null || day < dueDayOffset) return null;
  if (!repeat) return addDays(date, dueDayOffset - day);

  const daysIntoTurn = (day - dueDayOffset) % DAYS_BETWEEN_TURNS[repeat.every];
  return day - daysIntoTurn <= repeat.lastDay ? addDays(date, -daysIntoTurn) : null;
}

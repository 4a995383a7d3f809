import { fieldsIn } from '../contracts/fieldsIn';
import type { PathwayDefinition, Stage } from '../contracts/pathways';
import {
  pendingAssessmentSchema,
  type DatedTimePoint,
  type PendingAssessment,
} from '../contracts/responses';
import { addDays } from './calendar';
import { isForPatient } from './patientOptions';
import { stageDayOn, type Schedule } from './stages';
import { timePointOn } from './timePoints';
import { waitingSpans, type AssessmentTiming } from './waitingSpans';

/** The due date of the latest answered turn, by assessment id. At a time point, it is the date of the answer. */
export type AnsweredTurns = Record<string, string>;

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
  const day = stageDayOn(schedule.startDate, date);
  const span = waitingSpans(stages, schedule, assessment, lastAnswered).find(
    ({ opensDay, closesDay }) => opensDay <= day && day <= (closesDay ?? day)
  );
  if (!span) return null;
  const daysOpen = day - span.opensDay;
  return addDays(date, -(span.turnDays ? daysOpen % span.turnDays : daysOpen));
}

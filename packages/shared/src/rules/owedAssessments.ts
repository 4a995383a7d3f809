import type { Assessment, PathwayDefinition } from '../contracts/pathways';
import type { AnsweredTurns } from './assessmentTurns';
import { addDays, datesFromTo } from './calendar';
import type { JoinedHistory } from './pastSchedules';
import type { Schedule } from './stages';
import { endedWaiting, type AskedVersion } from './unansweredDays';
import { waitingSpans } from './waitingSpans';

/** A time point that closed unanswered is overdue for this long, or until the next one opens. */
export const OVERDUE_POINT_DAYS = 30;

/** The dates on which staff see that a patient owes an assessment. */
export interface OwedSpan {
  assessmentId: string;
  timePointId?: string;
  opensOn: string;
  closesOn: string | null;
  turnDays?: number;
  listedThrough: string | null;
}

/** What the patient owes from `today` on, if they answer nothing more and their plan stays as it is. */
export function owedSpans(
  { stages, assessments }: Pick<PathwayDefinition, 'stages' | 'assessments'>,
  schedule: Schedule,
  today: string,
  answered: AnsweredTurns
): OwedSpan[] {
  const dateOf = (day: number): string => addDays(schedule.startDate, day - 1);
  const spans = assessments.flatMap((assessment) =>
    waitingSpans(stages, schedule, assessment, answered[assessment.id]).map(
      ({ opensDay, closesDay, turnDays, timePointId }) => ({
        assessmentId: assessment.id,
        timePointId,
        turnDays,
        opensOn: dateOf(opensDay),
        closesOn: closesDay === null ? null : dateOf(closesDay),
        listedThrough: closesDay === null ? null : dateOf(lastListedDay(assessment, closesDay)),
      })
    )
  );
  return spans.filter(({ listedThrough }) => listedThrough === null || listedThrough >= today);
}

function lastListedDay({ timePoints = [] }: Assessment, closesDay: number): number {
  if (timePoints.length === 0) return closesDay;
  const later = timePoints.filter(({ opensDay }) => opensDay > closesDay);
  return Math.min(closesDay + OVERDUE_POINT_DAYS, ...later.map(({ opensDay }) => opensDay - 1));
}

export function hasClosed({ closesOn }: OwedSpan, today: string): boolean {
  return closesOn !== null && closesOn < today;
}

/**
 * False for a window that the patient was never shown: it went by before they joined or during a
 * pause, or a new option, start date or version has since put it in the past.
 */
export function wasAsked(
  { opensOn, closesOn }: OwedSpan,
  versions: AskedVersion[],
  history: JoinedHistory
): boolean {
  return datesFromTo(opensOn, closesOn ?? opensOn).some(
    (date) => date >= history.joinedOn && endedWaiting(date, versions, history)
  );
}

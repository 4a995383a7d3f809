import type { Assessment, Stage } from '../contracts/pathways';
import { isForPatient } from './patientOptions';
import { reachedDay, runningDay, stageDayOn, type Schedule } from './stages';
import { hasTimePoints } from './timePoints';

export const DAYS_BETWEEN_TURNS = { day: 1, week: 7 };

/** When an assessment is asked, and of whom. */
export type AssessmentTiming = Pick<
  Assessment,
  'stageId' | 'dueDayOffset' | 'repeat' | 'timePoints' | 'isAnyTime' | 'onlyFor'
>;

/** A run of stage days on which an assessment waits for an answer. */
export interface WaitingSpan {
  opensDay: number;
  /** Null for a one-off, which waits until it is answered. */
  closesDay: number | null;
  /** Set if a new turn comes due every so many days from `opensDay`. */
  turnDays?: number;
  timePointId?: string;
}

/**
 * Every day on which the assessment waits, until the plan changes or an answer comes. The patient's
 * Today and the staff's lists are both read from this.
 */
export function waitingSpans(
  stages: Stage[],
  schedule: Schedule,
  assessment: AssessmentTiming,
  lastAnswered: string | undefined
): WaitingSpan[] {
  if (schedule.isPaused || assessment.isAnyTime || !isForPatient(assessment, schedule)) return [];
  const { stageId, dueDayOffset, repeat, timePoints = [] } = assessment;
  const { startDate } = schedule;
  const answeredDay = lastAnswered === undefined ? -Infinity : stageDayOn(startDate, lastAnswered);

  if (hasTimePoints(assessment)) {
    return timePoints
      .filter(({ opensDay }) => opensDay > answeredDay)
      .map(({ id, opensDay, closesDay }) => ({ opensDay, closesDay, timePointId: id }));
  }

  // A hold counts its stage's days from the date of the move, so the start date may not be day 1.
  const dayAtStart = repeat
    ? runningDay(stages, schedule, stageId, startDate)
    : reachedDay(stages, schedule, stageId, startDate);
  if (dayAtStart === null) return [];
  const dueDay = dueDayOffset - dayAtStart + 1;

  if (repeat) return unansweredTurns(dueDay, dueDayOffset, repeat, answeredDay);
  // A stage move changes a one-off's due date, but must not ask for it a second time.
  return lastAnswered === undefined ? [{ opensDay: dueDay, closesDay: null }] : [];
}

/** The turns that come due after the answered one. The last ends when another would have begun. */
function unansweredTurns(
  firstDueDay: number,
  dueDayOffset: number,
  repeat: NonNullable<Assessment['repeat']>,
  answeredDay: number
): WaitingSpan[] {
  const turnDays = DAYS_BETWEEN_TURNS[repeat.every];
  const turns = Math.floor((repeat.lastDay - dueDayOffset) / turnDays) + 1;
  const turnsBehind = Math.max(0, Math.floor((answeredDay - firstDueDay) / turnDays) + 1);
  if (turnsBehind >= turns) return [];
  const opensDay = firstDueDay + turnsBehind * turnDays;
  return [{ opensDay, closesDay: firstDueDay + turns * turnDays - 1, turnDays }];
}

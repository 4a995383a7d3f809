import type { AlertRule } from '../contracts/alertRules';
import type { Stage } from '../contracts/pathways';
import { pendingTurn } from './assessmentTurns';
import { addDays, datesFromTo } from './calendar';
import { isTimeToBreach, longestBreach } from './lapses';
import { scheduleAtEndOf, type JoinedHistory, type ScheduleHistory } from './pastSchedules';
import type { AssessmentTiming } from './waitingSpans';

/** How one version of the pathway asks an assessment. */
export interface AskedVersion {
  publishedOn: string;
  stages: Stage[];
  /** Null in a version that lacks it. */
  assessment: AssessmentTiming | null;
}

interface PastResponse {
  madeOn: string;
  dueDate: string;
  /** False once a new start date has asked for the assessment again. */
  closesTurn: boolean;
}

export interface AnswerHistory extends JoinedHistory {
  /** Oldest first. */
  responses: PastResponse[];
}

interface Judged {
  /** Oldest first. */
  versions: AskedVersion[];
  history: AnswerHistory;
  /** Days before this date have been judged already. */
  since: string;
  /** The day of the rule's last breach. */
  breachedOn: string | null;
  /** That day, or the day on which its alert was resolved. */
  noticedOn: string | null;
}

/** The count of unanswered days that breaks the rule as `today` begins. Null if none does. */
export function alertingUnansweredDays(
  rule: AlertRule,
  judged: Judged,
  today: string
): number | null {
  const { versions, history, since, breachedOn, noticedOn } = judged;
  // Most patients have no new unanswered day, and their earlier days need not be gone through.
  if (unansweredDates(versions, history, today, since).length === 0) return null;

  const dates = unansweredDates(versions, history, today);
  const [firstDate] = dates;
  const count = longestBreach(rule, dates, since);
  if (firstDate === undefined || count === 0) return null;

  const isNoticed = breachedOn !== null && breachedOn > firstDate;
  return isTimeToBreach(rule, isNoticed ? noticedOn : null, today) ? count : null;
}

/**
 * The days since the last response that ended with the assessment waiting. Each is judged by the plan
 * of that day, so a later move, start date or version adds none and takes none away.
 */
function unansweredDates(
  versions: AskedVersion[],
  history: AnswerHistory,
  today: string,
  notBefore = ''
): string[] {
  const responses = history.responses.filter(({ madeOn }) => madeOn < today);
  const lastHeardOn = responses.at(-1)?.madeOn ?? history.joinedOn;
  const firstDate = lastHeardOn > notBefore ? lastHeardOn : notBefore;

  return datesFromTo(firstDate, addDays(today, -1)).filter((date) => {
    const lastAnswered = responses
      .filter((response) => countedOn(date, response, history))
      .map(({ dueDate }) => dueDate)
      .sort()
      .at(-1);
    return endedWaiting(date, versions, history, lastAnswered);
  });
}

/** Whether the assessment was waiting as a past day ended, by the plan of that day. */
export function endedWaiting(
  date: string,
  versions: AskedVersion[],
  history: ScheduleHistory,
  lastAnswered?: string
): boolean {
  const schedule = scheduleAtEndOf(date, history);
  const version = versions.filter(({ publishedOn }) => publishedOn <= date).at(-1);
  if (!schedule || !version?.assessment) return false;
  return pendingTurn(version.stages, schedule, version.assessment, date, lastAnswered) !== null;
}

/** A response that a new start date set aside still counted until the day of that change. */
function countedOn(date: string, response: PastResponse, { events }: AnswerHistory): boolean {
  if (response.closesTurn) return true;
  const change = events.find(
    (each) => each.event.kind === 'start_date_changed' && each.date >= response.madeOn
  );
  return change !== undefined && date < change.date;
}

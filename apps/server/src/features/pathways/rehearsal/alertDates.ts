import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { SavedMeasurement } from '@mendalong/shared/contracts/measurements';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import type { Answers } from '@mendalong/shared/contracts/questions';
import {
  ADHERENCE_QUIET_DAYS,
  ADHERENCE_WINDOW_DAYS,
  adherencePercent,
  totalOf,
} from '@mendalong/shared/rules/adherence';
import { answerProblem } from '@mendalong/shared/rules/answers';
import { isBreachedBy } from '@mendalong/shared/rules/breaches';
import { addDays, datesFromTo, daysBetween } from '@mendalong/shared/rules/calendar';
import { alertingTaskRuns, type NoticedRun } from '@mendalong/shared/rules/missedTasks';
import { breaksRuleBy, watchedReadings } from '@mendalong/shared/rules/readingBreaches';
import { responseBreaches } from '@mendalong/shared/rules/responseBreaches';
import { runsIn } from '@mendalong/shared/rules/runs';
import type { Schedule } from '@mendalong/shared/rules/stages';
import {
  alertingUnansweredDays,
  type AnswerHistory,
  type AskedVersion,
} from '@mendalong/shared/rules/unansweredDays';
import type { DayCounts } from '#features/monitoring/adherence/adherence.repository';
import type { StoredTurn } from '#features/monitoring/lapses/missedTasks.repository';
import { silenceBreach } from '#features/monitoring/missingReadings/silenceBreach';

// Each function replays one patient's past through the rules that judge it live, and returns the
// dates on which the rule would have been broken.

export interface PastPatient {
  enrolmentId: string;
  firstDate: string;
  /** Today, or the day of their discharge. */
  lastDate: string;
  /** The last day on which no reading was expected of them. */
  excusedThrough: string;
  schedule: Schedule;
}

export interface DatedAnswers {
  date: string;
  answers: Answers;
}

/** Uses the draft's points and weights. An answer that no longer fits its question counts as none. */
export function responseAlertDates(
  rule: AlertRule,
  assessment: Assessment,
  responses: DatedAnswers[]
): string[] {
  const asked = { ...assessment, assessmentId: assessment.id };
  const fitting = (answers: Answers): Answers =>
    Object.fromEntries(
      Object.entries(answers).filter(([id, answer]) =>
        asked.questions.some((question) => question.id === id && !answerProblem(question, answer))
      )
    );
  return runsIn(
    responses,
    ({ answers }) => responseBreaches([rule], asked, fitting(answers)).length > 0
  )
    .flatMap((run) => fromAlertOn(run, rule))
    .map(({ date }) => date);
}

export function readingAlertDates(
  rule: AlertRule,
  { firstDate, lastDate }: PastPatient,
  entries: SavedMeasurement[]
): string[] {
  return runsIn(watchedReadings(rule, entries), (watched) => breaksRuleBy(lastDate, rule, watched))
    .flatMap((run) => fromAlertOn(run, rule))
    .map(({ entry }) => entry.date)
    .filter((date) => date >= firstDate);
}

/** The items of a run from the one that opens its alert. */
function fromAlertOn<Item>(run: Item[], { inARow = 1 }: AlertRule): Item[] {
  return run.slice(inARow - 1);
}

/** Judges each day's tasks on the morning after it. */
export function taskAlertDates(
  rule: AlertRule,
  patient: PastPatient,
  stored: StoredTurn[]
): string[] {
  const noticed: NoticedRun[] = [];
  for (const date of datesFromTo(patient.firstDate, patient.lastDate)) {
    const turns = stored
      .filter(({ dueDate }) => dueDate < date)
      .map((turn) => ({ ...turn, isUndone: turn.state !== 'done' }));
    const runs = alertingTaskRuns(rule, { turns, since: addDays(date, -1), noticed }, date);
    noticed.push(...runs.map((run) => ({ turns: run, noticedOn: date })));
  }
  return noticed.map(({ noticedOn }) => noticedOn);
}

/** Goes by the days on which the published versions asked the assessment. */
export function unansweredAlertDates(
  rule: AlertRule,
  patient: PastPatient,
  versions: AskedVersion[],
  history: AnswerHistory
): string[] {
  const alerted: string[] = [];
  for (const date of datesFromTo(patient.firstDate, patient.lastDate)) {
    const last = alerted.at(-1) ?? null;
    const judged = {
      versions,
      history,
      since: addDays(date, -1),
      breachedOn: last,
      noticedOn: last,
    };
    if (alertingUnansweredDays(rule, judged, date) !== null) alerted.push(date);
  }
  return alerted;
}

export function silenceAlertDates(
  rule: AlertRule,
  patient: PastPatient,
  readingDates: string[]
): string[] {
  const alerted: string[] = [];
  for (const date of datesFromTo(patient.firstDate, patient.lastDate)) {
    const since = readingDates
      .filter((readingDate) => readingDate < date)
      .reduce((latest, other) => (other > latest ? other : latest), patient.excusedThrough);
    const silence = { enrolmentId: patient.enrolmentId, since, noticedOn: alerted.at(-1) ?? null };
    if (silenceBreach(rule, silence, date)) alerted.push(date);
  }
  return alerted;
}

/** Judges each day as it begins, which is when yesterday's tasks become missed. */
export function adherenceAlertDates(
  rule: AlertRule,
  patient: PastPatient,
  days: DayCounts[]
): string[] {
  const alerted: string[] = [];
  for (const date of datesFromTo(patient.firstDate, patient.lastDate)) {
    const lastAlert = alerted.at(-1);
    if (lastAlert && daysBetween(lastAlert, date) <= ADHERENCE_QUIET_DAYS) continue;

    const firstCounted = addDays(date, 1 - ADHERENCE_WINDOW_DAYS);
    const counted = days.filter((day) => day.date >= firstCounted && day.date < date);
    const percent = adherencePercent(totalOf(counted));
    if (percent !== null && isBreachedBy(rule, percent)) alerted.push(date);
  }
  return alerted;
}

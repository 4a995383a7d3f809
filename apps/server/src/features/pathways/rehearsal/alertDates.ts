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
import { readingBreaches } from '@mendalong/shared/rules/readingBreaches';
import { responseBreaches } from '@mendalong/shared/rules/responseBreaches';
import type { DayCounts } from '#features/monitoring/adherence/adherence.repository';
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
  return responses
    .filter(({ answers }) => responseBreaches([rule], asked, fitting(answers)).length > 0)
    .map(({ date }) => date);
}

export function readingAlertDates(
  rule: AlertRule,
  { firstDate, lastDate }: PastPatient,
  entries: SavedMeasurement[]
): string[] {
  const changedIds = new Set(entries.map(({ id }) => id));
  return readingBreaches([rule], { entries, changedIds, today: lastDate })
    .map(({ entry }) => entry.date)
    .filter((date) => date >= firstDate);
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

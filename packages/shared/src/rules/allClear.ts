import type { AlertRule } from '../contracts/alertRules';
import type { Answers, Questionnaire } from '../contracts/questions';
import type { PendingAssessment } from '../contracts/responses';
import type { AllClear } from '../contracts/today';
import { responseBreaches } from './responseBreaches';
import { writtenAnswersOf } from './responseResults';

export interface Answered {
  /** Undefined where the questions that were asked are not at hand. */
  assessment:
    | (Questionnaire & Pick<PendingAssessment, 'assessmentId' | 'reassurance' | 'isAnyTime'>)
    | undefined;
  answers: Answers;
  isUnfinished?: boolean;
}

/** Takes a day's responses, oldest first. One that leaves any doubt ends the day's reassurance. */
export function allClearAfter(
  before: AllClear | null,
  responses: Answered[],
  rules: AlertRule[]
): AllClear | null {
  if (!before || responses.some((response) => leavesDoubt(response, rules))) return null;
  const earned = responses.flatMap(({ assessment }) => assessment?.reassurance || []);
  return { words: earned.at(-1) ?? before.words };
}

/**
 * A broken rule counts even if it must be broken again before it alerts. No rule can judge written
 * words, and whoever answers the any-time questions has said that something is wrong.
 */
function leavesDoubt({ assessment, answers, isUnfinished }: Answered, rules: AlertRule[]): boolean {
  if (!assessment || assessment.isAnyTime || isUnfinished) return true;
  return (
    writtenAnswersOf({ ...assessment, answers }).length > 0 ||
    responseBreaches(rules, assessment, answers).length > 0
  );
}

import { HIGHEST_THRESHOLD, type AlertRule } from '../contracts/alertRules';
import type { Option, Question } from '../contracts/questions';
import { isBreachedBy, sideOf, type Comparison } from './breaches';
import { chosenOptions, hasChoices, isNoneOfThese, offeredOptions, pointsOf } from './choices';

// A rule about a question with choices either names them or compares their points. These
// functions translate between the two.

/** The choices that break the rule. Empty if that depends on which others are chosen with them. */
export function breakingOptions(rule: AlertRule, question: Question | undefined): Option[] {
  if (!hasChoices(question)) return [];
  const breaking = optionsBreakingAlone(rule, question);
  if (rule.optionIds || question.type === 'single') return breaking;

  const pointsOfTheRest = pointsOf(
    question.options.filter((option) => !breaking.includes(option))
  ).reduce((sum, points) => sum + points, 0);
  const dependsOnCombination =
    sideOf(rule) !== 'high' ||
    pointsOf(question.options).some((points) => points < 0) ||
    isBreachedBy(rule, pointsOfTheRest);
  return dependsOnCombination ? [] : breaking;
}

export function breakingChoices(rule: AlertRule, question: Question | undefined): string[] {
  return breakingOptions(rule, question).map(({ label }) => label);
}

/** The choices that break the rule when nothing else is chosen. */
export function optionsBreakingAlone(rule: AlertRule, question: Question): Option[] {
  if (rule.optionIds) return chosenOptions(question, rule.optionIds);
  return offeredOptions(question).filter(
    ({ points }) => points !== null && isBreachedBy(rule, points)
  );
}

/** The ids of the choices that are enough to break any of the rules about this question. */
export function alertingIds(
  rules: AlertRule[],
  assessmentId: string,
  question: Question
): string[] {
  const isAboutQuestion = ({ watch }: AlertRule): boolean =>
    watch.kind === 'answer' &&
    watch.assessmentId === assessmentId &&
    watch.questionId === question.id;
  return rules
    .filter(isAboutQuestion)
    .flatMap((rule) => optionsBreakingAlone(rule, question).map(({ id }) => id));
}

/** The choices that are enough to break `rule`, and are not enough once it is `changed`. */
export function silencedChoices(rule: AlertRule, changed: AlertRule, question: Question): string[] {
  const keptIds = optionsBreakingAlone(changed, question).map(({ id }) => id);
  return optionsBreakingAlone(rule, question)
    .filter(({ id }) => !keptIds.includes(id))
    .map(({ label }) => label);
}

/**
 * An operator and threshold for a client that does not read `optionIds`. They match the points of
 * every picked choice, and of as few others as possible.
 */
export function nearestComparison(question: Question, optionIds: string[]): Comparison {
  const picked = chosenOptions(question, optionIds);
  if (pointsOf(picked).length === 0) return { operator: 'gt', threshold: HIGHEST_THRESHOLD };

  const lowest = Math.min(...pointsOf(picked));
  const highest = Math.max(...pointsOf(picked));
  const others = pointsOf(offeredOptions(question).filter(({ id }) => !optionIds.includes(id)));
  const lower = others.filter((points) => points < lowest);
  const higher = others.filter((points) => points > highest);

  // Whatever else is chosen adds to the points, so only "above" is sure to catch a picked choice.
  const addsUp = question.type === 'multi' && !picked.every(isNoneOfThese);
  if (!addsUp && lowest === highest && higher.length > 0) {
    return { operator: 'eq', threshold: lowest };
  }
  if (!addsUp && higher.length > lower.length) {
    return { operator: 'lt', threshold: Math.min(...higher) };
  }
  return { operator: 'gt', threshold: Math.max(lowest - 1, ...lower, -HIGHEST_THRESHOLD) };
}

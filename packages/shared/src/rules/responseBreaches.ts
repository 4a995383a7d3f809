import type { AlertRule } from '../contracts/alertRules';
import type { Answer, Answers, Option, Question, Questionnaire } from '../contracts/questions';
import { answerValue } from './answers';
import { isBreachedBy, type Breach } from './breaches';
import { chosenLabels, chosenOptions, hasChoices, offeredOptions } from './choices';
import { scoreOf } from './scoring';

type AnsweredAssessment = Questionnaire & { assessmentId: string };

export function responseBreaches(
  rules: AlertRule[],
  assessment: AnsweredAssessment,
  answers: Answers
): Breach[] {
  return rules.flatMap((rule) => {
    const { watch } = rule;
    if (watch.kind !== 'score' && watch.kind !== 'answer') return [];
    if (watch.assessmentId !== assessment.assessmentId) return [];
    if (watch.kind === 'score') return scoreBreach(rule, assessment, answers) ?? [];

    const question = assessment.questions.find(({ id }) => id === watch.questionId);
    return (question && answerBreach(rule, question, answers[question.id])) ?? [];
  });
}

/** The choices that break the rule. None where only their points together can say when it is broken. */
export function breakingOptions(rule: AlertRule, question: Question | undefined): Option[] {
  if (!hasChoices(question)) return [];
  if (rule.optionIds) return chosenOptions(question, rule.optionIds);

  const options = offeredOptions(question);
  const breaking = options.filter(({ points }) => isBreachedBy(rule, points));
  if (question.type === 'single') return breaking;

  const pointsOfTheRest = options
    .filter((option) => !breaking.includes(option))
    .reduce((sum, { points }) => sum + points, 0);
  const dependsOnCombination =
    rule.operator !== 'gt' ||
    options.some(({ points }) => points < 0) ||
    isBreachedBy(rule, pointsOfTheRest);
  return dependsOnCombination ? [] : breaking;
}

export function breakingChoices(rule: AlertRule, question: Question | undefined): string[] {
  return breakingOptions(rule, question).map(({ label }) => label);
}

function scoreBreach(rule: AlertRule, assessment: Questionnaire, answers: Answers): Breach | null {
  const value = scoreOf(assessment, answers);
  if (value === null || !isBreachedBy(rule, value)) return null;
  return { rule, value, valueLabel: null, subject: assessment.title };
}

/** A question that was left unanswered breaks no rule. */
function answerBreach(rule: AlertRule, question: Question, answer?: Answer): Breach | null {
  const value = answerValue(question, answer);
  if (value === null) return null;

  const { optionIds } = rule;
  const isBroken = optionIds
    ? chosenOptions(question, answer).some(({ id }) => optionIds.includes(id))
    : isBreachedBy(rule, value);
  if (!isBroken) return null;
  return { rule, value, valueLabel: chosenLabels(question, answer), subject: question.text };
}

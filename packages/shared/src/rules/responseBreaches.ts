import type { AlertRule } from '../contracts/alertRules';
import type { Answer, Answers, Question, Questionnaire } from '../contracts/questions';
import { answerValue } from './answers';
import { isBreachedBy, type Breach } from './breaches';
import { chosenLabels } from './choices';
import { askedAnswers } from './conditions';
import { openRunIn } from './runs';
import { scaleScoresOf, scoreOf, scoreTitleOf } from './scoring';

type AnsweredAssessment = Questionnaire & { assessmentId: string };

/**
 * What one response breaks, whatever came before it. If two versions of one rule are broken, only the
 * breach of the later one in `rules` is returned.
 */
export function responseBreaches(
  rules: AlertRule[],
  assessment: AnsweredAssessment,
  given: Answers
): Breach[] {
  const answers = askedAnswers(assessment.questions, given);
  const breaches = rules.flatMap((rule) => {
    const { watch } = rule;
    if (watch.kind !== 'score' && watch.kind !== 'answer') return [];
    if (watch.assessmentId !== assessment.assessmentId) return [];
    if (watch.kind === 'score') return scoreBreach(rule, watch.scaleId, assessment, answers) ?? [];

    const question = assessment.questions.find(({ id }) => id === watch.questionId);
    return (question && answerBreach(rule, question, answers[question.id])) ?? [];
  });
  return [...new Map(breaches.map((breach) => [breach.rule.id, breach])).values()];
}

/** Takes the breaches of each response, oldest first. Counts the latest that all broke the rule. */
export function responsesInARow(rule: AlertRule, responses: Breach[][]): number {
  return openRunIn(responses, (breaches) => breaches.some((each) => each.rule.id === rule.id))
    .length;
}

function scoreBreach(
  rule: AlertRule,
  scaleId: string | undefined,
  assessment: Questionnaire,
  answers: Answers
): Breach | null {
  const value = scaleId
    ? scaleScoresOf(assessment, answers)[scaleId]
    : scoreOf(assessment, answers);
  if (typeof value !== 'number' || !isBreachedBy(rule, value)) return null;
  return { rule, value, valueLabel: null, subject: scoreTitleOf(assessment, scaleId) };
}

/** A question that was left unanswered breaks no rule. */
function answerBreach(rule: AlertRule, question: Question, answer?: Answer): Breach | null {
  const value = answerValue(question, answer);

  // Two rules may share a question, so each alert names only the choices that raised it.
  const watchedIds = rule.optionIds?.filter((id) => [answer].flat().includes(id));
  const isBroken = watchedIds ? watchedIds.length > 0 : value !== null && isBreachedBy(rule, value);
  if (!isBroken) return null;
  const valueLabel = chosenLabels(question, watchedIds ?? answer);
  // A choice that is worth nothing can still be one that alerts.
  return { rule, value: value ?? 0, valueLabel, subject: question.text };
}

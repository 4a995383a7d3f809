import type { AlertRule } from '../contracts/alertRules';
import type { Answer, Answers, Question, Questionnaire } from '../contracts/questions';
import { answerValue } from './answers';
import { isBreachedBy, type Breach } from './breaches';
import { chosenLabels } from './choices';
import { openRunIn } from './runs';
import { scoreOf } from './scoring';

type AnsweredAssessment = Questionnaire & { assessmentId: string };

/**
 * What one response breaks, whatever came before it. If two versions of one rule are broken, only the
 * breach of the later one in `rules` is returned.
 */
export function responseBreaches(
  rules: AlertRule[],
  assessment: AnsweredAssessment,
  answers: Answers
): Breach[] {
  const breaches = rules.flatMap((rule) => {
    const { watch } = rule;
    if (watch.kind !== 'score' && watch.kind !== 'answer') return [];
    if (watch.assessmentId !== assessment.assessmentId) return [];
    if (watch.kind === 'score') return scoreBreach(rule, assessment, answers) ?? [];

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

function scoreBreach(rule: AlertRule, assessment: Questionnaire, answers: Answers): Breach | null {
  const value = scoreOf(assessment, answers);
  if (value === null || !isBreachedBy(rule, value)) return null;
  return { rule, value, valueLabel: null, subject: assessment.title };
}

/** A question that was left unanswered breaks no rule. */
function answerBreach(rule: AlertRule, question: Question, answer?: Answer): Breach | null {
  const value = answerValue(question, answer);
  if (value === null) return null;

  // Two rules may share a question, so each alert names only the choices that raised it.
  const watchedIds = rule.optionIds?.filter((id) => [answer].flat().includes(id));
  const isBroken = watchedIds ? watchedIds.length > 0 : isBreachedBy(rule, value);
  if (!isBroken) return null;
  const valueLabel = chosenLabels(question, watchedIds ?? answer);
  return { rule, value, valueLabel, subject: question.text };
}

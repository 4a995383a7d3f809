import type { AlertRule, Watch } from '../contracts/alertRules';
import type { Answers, Questionnaire } from '../contracts/questions';
import { answerValue, chosenLabels } from './answers';
import { isBreachedBy, type Breach } from './breaches';
import { scoreOf } from './scoring';

type AnsweredAssessment = Questionnaire & { assessmentId: string };

export function responseBreaches(
  rules: AlertRule[],
  assessment: AnsweredAssessment,
  answers: Answers
): Breach[] {
  return rules.flatMap((rule) => {
    const watched = watchedValue(rule.watch, assessment, answers);
    return watched && isBreachedBy(rule, watched.value) ? [{ rule, ...watched }] : [];
  });
}

/** Null where the rule watches something else, or a question that was left unanswered. */
function watchedValue(
  watch: Watch,
  assessment: AnsweredAssessment,
  answers: Answers
): (Omit<Breach, 'rule'> & { value: number }) | null {
  if (watch.kind !== 'score' && watch.kind !== 'answer') return null;
  if (watch.assessmentId !== assessment.assessmentId) return null;

  if (watch.kind === 'score') {
    const value = scoreOf(assessment, answers);
    return value === null ? null : { value, valueLabel: null, subject: assessment.title };
  }

  const question = assessment.questions.find(({ id }) => id === watch.questionId);
  if (!question) return null;
  const answer = answers[question.id];
  const value = answerValue(question, answer);
  if (value === null) return null;
  return { value, valueLabel: chosenLabels(question, answer), subject: question.text };
}

import type { AlertRule, Watch } from '../contracts/alertRules';
import type { Answers, Question, Questionnaire } from '../contracts/questions';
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

/** The choices that break the rule, in words. None where only points can say when it is broken. */
export function breakingChoices(rule: AlertRule, question: Question | undefined): string[] {
  if (question?.type !== 'single' && question?.type !== 'multi') return [];
  const breaking = question.options.filter(({ points }) => isBreachedBy(rule, points));
  const labels = breaking.map(({ label }) => label);
  if (question.type === 'single') return labels;

  const pointsOfTheRest = question.options
    .filter((option) => !breaking.includes(option))
    .reduce((sum, { points }) => sum + points, 0);
  const dependsOnCombination =
    rule.operator !== 'gt' ||
    question.options.some(({ points }) => points < 0) ||
    isBreachedBy(rule, pointsOfTheRest);
  return dependsOnCombination ? [] : labels;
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

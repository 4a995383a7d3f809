import type { Answer, Answers, Condition, Question } from '../contracts/questions';
import { answerValue } from './answers';
import { isBreachedBy } from './breaches';

/** The questions that these answers lead to, in order. A hidden question hides its own followers. */
export function askedQuestions(questions: Question[], answers: Answers): Question[] {
  const asked: Question[] = [];
  for (const question of questions) {
    if (!question.showIf || isMet(question.showIf, asked, answers)) asked.push(question);
  }
  return asked;
}

/** Drops the answers to questions that were not asked, such as one that a changed answer has hidden. */
export function askedAnswers(questions: Question[], answers: Answers): Answers {
  const askedIds = askedQuestions(questions, answers).map(({ id }) => id);
  return Object.fromEntries(Object.entries(answers).filter(([id]) => askedIds.includes(id)));
}

function isMet(condition: Condition, asked: Question[], answers: Answers): boolean {
  const earlier = asked.find(({ id }) => id === condition.questionId);
  return earlier !== undefined && leadsOn(condition, earlier, answers[earlier.id]);
}

/** Whether this answer to the earlier question is one that the condition names. */
export function leadsOn(condition: Condition, earlier: Question, answer?: Answer): boolean {
  if ('optionIds' in condition) {
    return condition.optionIds.some((id) => [answer].flat().includes(id));
  }
  const value = answerValue(earlier, answer);
  return value !== null && isBreachedBy(condition, value);
}

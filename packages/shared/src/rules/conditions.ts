import type { Answer, Answers, Condition, Question } from '../contracts/questions';
import { answerProblem, answerValue } from './answers';
import { isBreachedBy } from './breaches';

/** A question is in doubt where the answer that it follows is missing or has a fault. */
type Standing = 'asked' | 'hidden' | 'inDoubt';

/**
 * The questions that these answers lead to, in order. One in doubt counts as asked if it has an
 * answer, so that a fault before it cannot silence its alert.
 */
export function askedQuestions(questions: Question[], answers: Answers): Question[] {
  const standings = standingsOf(questions, answers);
  return questions.filter(({ id }) => {
    const standing = standings.get(id);
    return standing === 'asked' || (standing === 'inDoubt' && answers[id] !== undefined);
  });
}

/** Drops the answers to questions that were not asked, such as one that a changed answer has hidden. */
export function askedAnswers(questions: Question[], answers: Answers): Answers {
  const askedIds = askedQuestions(questions, answers).map(({ id }) => id);
  return Object.fromEntries(Object.entries(answers).filter(([id]) => askedIds.includes(id)));
}

/** By question id. A hidden question hides its own followers. */
export function standingsOf(questions: Question[], answers: Answers): Map<string, Standing> {
  const standings = new Map<string, Standing>();

  function standingAfter(condition: Condition): Standing {
    const earlier = questions.find(({ id }) => id === condition.questionId);
    const standing = standings.get(condition.questionId) ?? 'hidden';
    if (!earlier || standing === 'hidden') return 'hidden';

    const answer = answers[earlier.id];
    if (answerProblem(earlier, answer)) return 'inDoubt';
    return leadsOn(condition, earlier, answer) ? standing : 'hidden';
  }

  for (const { id, showIf } of questions) {
    standings.set(id, showIf ? standingAfter(showIf) : 'asked');
  }
  return standings;
}

/** Whether this answer to the earlier question is one that the condition names. */
export function leadsOn(condition: Condition, earlier: Question, answer?: Answer): boolean {
  if ('optionIds' in condition) {
    return condition.optionIds.some((id) => [answer].flat().includes(id));
  }
  const value = answerValue(earlier, answer);
  return value !== null && isBreachedBy(condition, value);
}

import type { Answer, Question } from '@mendalong/shared/contracts/questions';
import { answerProblem } from '@mendalong/shared/rules/answers';
import { readDecimal } from '@mendalong/shared/rules/numbers';
import type { Problem } from '@mendalong/shared/text/problems';

type Checked = { answer: Answer | undefined } | { problem: Problem };

/** The input of a number question is the text as typed. For the other types it is the answer itself. */
export function checkInput(question: Question, input: Answer | undefined): Checked {
  if (question.type !== 'number' || typeof input !== 'string') return checkAnswer(question, input);
  if (input.trim() === '') return checkAnswer(question, undefined);

  const typed = readDecimal(input);
  if ('problem' in typed) return typed;
  // The server does not check this, because refusing the response would also lose its alerts.
  if (question.isWhole && !Number.isInteger(typed.value)) return { problem: 'notAWholeNumber' };
  return checkAnswer(question, typed.value);
}

function checkAnswer(question: Question, answer: Answer | undefined): Checked {
  const problem = answerProblem(question, answer);
  return problem ? { problem } : { answer };
}

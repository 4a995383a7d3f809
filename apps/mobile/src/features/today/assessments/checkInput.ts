import { noteSchema } from '@mendalong/shared/contracts/fields';
import type { Answer, Answers, Question } from '@mendalong/shared/contracts/questions';
import { answerProblem } from '@mendalong/shared/rules/answers';
import { askedQuestions } from '@mendalong/shared/rules/conditions';
import { readDecimal } from '@mendalong/shared/rules/numbers';
import type { Problem } from '@mendalong/shared/text/problems';

/** By question id. */
export type Inputs = Record<string, Answer | undefined>;

type Checked = { answer: Answer | undefined } | { problem: Problem };

/** The input of a number question is the text as typed. For the other types it is the answer itself. */
export function checkInput(question: Question, input: Answer | undefined): Checked {
  if (typeof input !== 'string') return checkAnswer(question, input);
  if (input.trim() === '') return checkAnswer(question, undefined);
  if (question.type === 'text') return checkText(input);
  if (question.type !== 'number') return checkAnswer(question, input);

  const typed = readDecimal(input);
  if ('problem' in typed) return typed;
  // The server does not check this, because refusing the response would also lose its alerts.
  if (question.isWhole && !Number.isInteger(typed.value)) return { problem: 'notAWholeNumber' };
  return checkAnswer(question, typed.value);
}

/** The sound inputs to the questions that are asked. A hidden input is kept, in case it is asked again. */
export function answersOf(questions: Question[], inputs: Inputs): Answers {
  const answers: Answers = {};
  for (const question of questions) {
    if (!askedQuestions(questions, answers).includes(question)) continue;
    const checked = checkInput(question, inputs[question.id]);
    if ('answer' in checked && checked.answer !== undefined) answers[question.id] = checked.answer;
  }
  return answers;
}

function checkText(typed: string): Checked {
  const text = noteSchema.safeParse(typed);
  if (text.success) return { answer: text.data };
  const isTooLong = text.error.issues.some(({ code }) => code === 'too_big');
  return { problem: isTooLong ? 'noteTooLong' : 'unreadableText' };
}

function checkAnswer(question: Question, answer: Answer | undefined): Checked {
  const problem = answerProblem(question, answer);
  return problem ? { problem } : { answer };
}

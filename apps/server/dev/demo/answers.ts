import {
  NONE_OF_THESE_ID,
  type Answer,
  type Answers,
  type Question,
} from '@mendalong/shared/contracts/questions';
import { askedAnswers } from '@mendalong/shared/rules/conditions';
import { choiceIds } from '#features/pathways/starters/parts';
import { chance } from './chance';
import type { DemoPatient } from './patients';

/** Answers that worry nobody, unless the pain does. */
export function answersOf(patient: DemoPatient, questions: Question[], pain: number): Answers {
  const answers = questions.flatMap((question) => {
    const answer = answerOf(patient, question, pain);
    return answer === undefined ? [] : [[question.id, answer] as const];
  });
  return askedAnswers(questions, Object.fromEntries(answers));
}

function answerOf(
  { name, options = [] }: DemoPatient,
  question: Question,
  pain: number
): Answer | undefined {
  switch (question.type) {
    case 'scale':
      return pain;
    case 'single': {
      // Only the outcome questionnaire offers "Does not apply", and its answers follow the pain.
      const isOutcome = question.options.some(({ points }) => points === null);
      const position = isOutcome ? Math.floor(pain / 3 + 2 * chance(name, question.id)) : 0;
      return question.options[position]?.id;
    }
    case 'multi': {
      // A patient who has the option "Takes a blood thinner" ticks the choice with the same key.
      const ticked = choiceIds(...options).filter((id) =>
        question.options.some((choice) => choice.id === id)
      );
      return ticked.length > 0 ? ticked : [NONE_OF_THESE_ID];
    }
    case 'number':
    case 'text':
      return undefined;
  }
}

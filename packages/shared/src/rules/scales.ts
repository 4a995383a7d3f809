import type { Question, Questionnaire } from '../contracts/questions';
import { possibleSums, possibleValues } from './possibleScores';

interface Range {
  min: number;
  max: number;
}

/** Every value that can occur or, where they are too many to list, the range that they lie in. */
export type Scale = number[] | Range;

export function answerScale(question: Question): Scale {
  return possibleValues(question) ?? rangeOf(question);
}

export function scoreScale({ questions, conversion }: Questionnaire): Scale {
  const sums = possibleSums(questions);
  if (conversion.length === 0) return sums ?? rangeOfSum(questions);
  // A table keeps its rows when a question is removed, though no answers may lead to them any more.
  return conversion.filter(({ raw }) => !sums || sums.includes(raw)).map(({ score }) => score);
}

/** Null where there is no score, or nothing limits it. */
export function highestScore(questionnaire: Questionnaire): number | null {
  const scale = scoreScale(questionnaire);
  const highest = Array.isArray(scale) ? Math.max(...scale) : scale.max;
  return Number.isFinite(highest) ? highest : null;
}

function rangeOf(question: Question): Range {
  if (question.type === 'number') {
    return { min: question.min ?? -Infinity, max: question.max ?? Infinity };
  }
  const values = possibleValues(question) ?? [-Infinity, Infinity];
  return { min: Math.min(...values), max: Math.max(...values) };
}

function rangeOfSum(questions: Question[]): Range {
  const sum = { min: 0, max: 0 };
  for (const question of questions.filter(({ weight }) => weight !== 0)) {
    const { min, max } = rangeOf(question);
    const ends = [min * question.weight, max * question.weight];
    sum.min += Math.min(...ends);
    sum.max += Math.max(...ends);
  }
  return sum;
}

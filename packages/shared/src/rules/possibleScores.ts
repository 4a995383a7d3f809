import { MOST_CONVERSION_ROWS, type Question, type Questionnaire } from '../contracts/questions';
import { SCALE_STEPS } from './answers';
import { offeredOptions, pointsOf } from './choices';
import { roundTo } from './numbers';
import { SCORE_DECIMALS } from './scoring';

// Each list is in rising order. Null stands for more values than a conversion table has rows.
type Possible = number[] | null;

/** Every value that an answer to the question can have. */
function possibleValues(question: Question): Possible {
  switch (question.type) {
    case 'number':
      return null;
    case 'text':
      return [];
    case 'scale':
      return SCALE_STEPS;
    case 'single':
      return distinct(pointsOf(question.options));
    case 'multi':
      return pointsOf(offeredOptions(question)).reduce<Possible>(
        (totals, points) =>
          totals && distinct([...totals, points, ...totals.map((total) => total + points)]),
        []
      );
  }
}

/** Every sum of weight × value that the answers can come to, rounded as a response's is. */
export function possibleSums(questions: Question[]): Possible {
  const scored = questions.filter((question) => question.weight !== 0);
  if (scored.length === 0) return [];

  let sums: Possible = [0];
  for (const question of scored) {
    const values = possibleValues(question);
    if (!sums || !values) return null;
    sums = distinct(sums.flatMap((sum) => values.map((value) => sum + question.weight * value)));
  }
  return sums && distinct(sums.map((sum) => roundTo(sum, SCORE_DECIMALS)));
}

function distinct(values: number[]): Possible {
  // Unrounded, 0.1 + 0.2 and 0.3 would count as two.
  const unique = [...new Set(values.map((value) => roundTo(value, 10)))];
  return unique.length > MOST_CONVERSION_ROWS ? null : unique.sort((low, high) => low - high);
}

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
  // After a question is removed, the table may have rows for sums that can no longer occur.
  return conversion.filter(({ raw }) => !sums || sums.includes(raw)).map(({ score }) => score);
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

import type { Question, Questionnaire } from '@mendalong/shared/contracts/questions';
import { countsTowardsTotal, hasTotal, isRequired } from '@mendalong/shared/rules/answers';
import { roundTo } from '@mendalong/shared/rules/numbers';
import { possibleAnswers } from '@mendalong/shared/rules/possibleScores';
import { rangeOf } from '@mendalong/shared/rules/valueSets';

/** Enough that a score, which has two, comes out as it would with exact sixths. */
const POINT_DECIMALS = 4;

/** What saving a scale also does to the questions in it. */
export interface MemberChanges {
  memberIds: string[];
  /** Null leaves each question as it is. */
  maySkip: boolean | null;
  evensPoints: boolean;
}

/** A question that had to be answered because it counted must still be answered. */
export function withoutTotal(questionnaire: Questionnaire): Questionnaire {
  const questions = questionnaire.questions.map((question) => ({
    ...question,
    required: isRequired(question),
    weight: 0,
  }));
  return { ...questionnaire, questions, conversion: [], isHigherBetter: undefined };
}

/** Where there is no total yet, every question that can count then does. */
export function withTotal(questionnaire: Questionnaire): Questionnaire {
  if (hasTotal(questionnaire)) return questionnaire;
  const questions = questionnaire.questions.map((question) => ({
    ...question,
    weight: question.type === 'text' ? 0 : 1,
  }));
  return { ...questionnaire, questions };
}

/** A question that counts towards the total cannot be skipped, so the total has to go first. */
export function skippingEndsTotal({ questions }: Questionnaire, memberIds: string[]): boolean {
  return questions.some((each) => memberIds.includes(each.id) && countsTowardsTotal(each));
}

export function withMembersChanged(
  questionnaire: Questionnaire,
  { memberIds, maySkip, evensPoints }: MemberChanges
): Questionnaire {
  const endsTotal = maySkip && skippingEndsTotal(questionnaire, memberIds);
  const changed = endsTotal ? withoutTotal(questionnaire) : questionnaire;
  const questions = changed.questions.map((question) => {
    if (!memberIds.includes(question.id)) return question;
    const member = evensPoints ? withPointsUpTo100(question) : question;
    return maySkip === null ? member : { ...member, required: !maySkip };
  });
  return { ...changed, questions };
}

export function haveDifferentRanges(questions: Question[]): boolean {
  const ranges = questions.map((question) => rangeOf(possibleAnswers(question)));
  return ranges.some((range) => range?.min !== ranges[0]?.min || range?.max !== ranges[0]?.max);
}

function withPointsUpTo100(question: Question): Question {
  const range = rangeOf(possibleAnswers(question));
  if (question.type !== 'single' || !range || range.min === range.max) return question;
  const spread = (points: number): number =>
    roundTo((100 * (points - range.min)) / (range.max - range.min), POINT_DECIMALS);
  const options = question.options.map((option) => ({
    ...option,
    points: option.points === null ? null : spread(option.points),
  }));
  return { ...question, options };
}

import type { Question } from '../contracts/questions';
import { hasChoices, pointsOf } from '../rules/choices';
import type { Extensible } from './fhirQuestionnaire';
import type { ImportedQuestion } from './importItem';
import { formulaOf, isNamedAsTotal, isNumber } from './itemKinds';
import type { PlacedItem } from './placedItems';
import { readScoreFormula, type ScoreFormula } from './scoreFormula';

export interface TotalProposal {
  reason: 'formula' | 'alike' | 'notPlainSum' | 'incomplete' | 'unclear' | 'noPoints';
  /** Empty where the proposal is to have no total. */
  questionIds: string[];
}

const NAME_OF_OTHER_SCORE = /\b(mean|average|t[ -]?score|index|percent\w*|promedio)\b|%/i;

/** Only a proposal: the questions keep their weight of 0 until `withTotal` is given the answer. */
export function proposeTotal(
  imported: ImportedQuestion[],
  items: PlacedItem[],
  file: Extensible
): TotalProposal {
  const valued = imported.filter(hasPointsFromFile);
  if (valued.length === 0) return { reason: 'noPoints', questionIds: [] };

  const scores = items
    .map(({ item }) => item)
    .filter((item) => isNamedAsTotal(item) || (isNumber(item) && formulaOf(item) !== undefined));
  const formulas = scores.flatMap((score) => readScoreFormula(score, items, file) ?? []);
  if (formulas.length > 0) return fromFormulas(formulas, valued);

  if (scores.length > 1 || scores.some(({ text }) => NAME_OF_OTHER_SCORE.test(text))) {
    return { reason: 'notPlainSum', questionIds: [] };
  }
  return fromLikeAnswers(imported, valued);
}

export function canCount(question: Question): boolean {
  return hasChoices(question) ? pointsOf(question.options).length > 0 : question.type !== 'text';
}

export function withTotal(questions: Question[], countedIds: string[]): Question[] {
  return questions.map((question) => ({
    ...question,
    weight: countedIds.includes(question.id) ? 1 : 0,
  }));
}

/** The total is the sum that covers every other score. Scores side by side are scales. */
function fromFormulas(formulas: ScoreFormula[], valued: ImportedQuestion[]): TotalProposal {
  const scoredIds = new Set(formulas.flatMap(({ linkIds }) => linkIds));
  const total = formulas.find((each) => each.isPlainSum && each.linkIds.length === scoredIds.size);
  if (!total) return { reason: 'notPlainSum', questionIds: [] };

  // A sum that names no question adds up every answer that has points.
  const members = valued.filter(({ linkId }) => scoredIds.size === 0 || scoredIds.has(linkId));
  if (members.length < scoredIds.size || members.some(hasLostCondition)) {
    return { reason: 'incomplete', questionIds: [] };
  }
  return { reason: 'formula', questionIds: members.map(({ question }) => question.id) };
}

/**
 * Questions that all offer the same answers are usually added up, and a last one with other answers
 * stands apart. Any other mixture, or a choice that is worth nothing, suggests scales or a mean.
 */
function fromLikeAnswers(imported: ImportedQuestion[], valued: ImportedQuestion[]): TotalProposal {
  const answerLists = valued.map(answerListOf);
  const alike = imported.filter((each) => answerListOf(each) === answerLists[0]);
  const isUniform = answerLists.slice(0, -1).every((list) => list === answerLists[0]);
  const hasBlankChoice = alike.some(
    ({ question }) => hasChoices(question) && question.options.some(({ points }) => points === null)
  );
  if (!isUniform || alike.length < 2 || hasBlankChoice || alike.some(hasLostCondition)) {
    return { reason: 'unclear', questionIds: [] };
  }
  return { reason: 'alike', questionIds: alike.map(({ question }) => question.id) };
}

/** The points are left out, because a reversed question has the same answers the other way round. */
function answerListOf(imported: ImportedQuestion): string {
  const { question } = imported;
  if (!hasChoices(question) || !hasPointsFromFile(imported)) return '';
  return question.options.map(({ label }) => label.toLowerCase()).join('|');
}

function hasPointsFromFile({ question, isYesOrNo }: ImportedQuestion): boolean {
  return hasChoices(question) && !isYesOrNo && canCount(question);
}

function hasLostCondition({ caveats }: ImportedQuestion): boolean {
  return caveats.includes('noCondition') || caveats.includes('widerCondition');
}

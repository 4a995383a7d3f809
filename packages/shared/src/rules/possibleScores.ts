import type { Answer, Question, Questionnaire, Subscale } from '../contracts/questions';
import { answerValue, countsTowardsTotal, hasTotal, isRequired, SCALE_STEPS } from './answers';
import { offeredOptions, pointsOf } from './choices';
import { leadsOn } from './conditions';
import { SCALE_DECIMALS, SCORE_DECIMALS } from './scoring';
import {
  anyOf,
  rangeOf,
  rounded,
  sumOf,
  transformed,
  valueSetOf,
  type ScoreRange,
  type ValueSet,
} from './valueSets';

/** What a question or a scale can give the scales that it is a member of. */
interface Member {
  values: ValueSet;
  canBeBlank: boolean;
  canBeHidden: boolean;
}

/** Every value that an answer to the question can have. */
export function possibleAnswers(question: Question): ValueSet {
  switch (question.type) {
    case 'number':
      return { min: question.min ?? -Infinity, max: question.max ?? Infinity };
    case 'text':
      return [];
    case 'scale':
      return SCALE_STEPS;
    case 'single':
      return valueSetOf(pointsOf(question.options));
    case 'multi':
      return pointsOf(offeredOptions(question)).reduce<ValueSet>(
        (totals, points) => anyOf([totals, [points], transformed(totals, 1, points)]),
        []
      );
  }
}

/** The total's sums, rounded as a response's is. Null for more than a conversion table has rows. */
export function possibleSums(questions: Question[]): number[] | null {
  const sums = totalSums(questions);
  return Array.isArray(sums) ? sums : null;
}

/** The same for the sums or means of a scale, before its table or its transform. */
export function possibleRawScores(questionnaire: Questionnaire, scale: Subscale): number[] | null {
  const raw = rounded(rawScores(scale, membersOf(questionnaire, scale)), SCORE_DECIMALS);
  return Array.isArray(raw) ? raw : null;
}

/** The ends of a scale's sum or mean, before its table or its transform. */
export function rawRange(questionnaire: Questionnaire, scale: Subscale): ScoreRange | null {
  return rangeOf(rawScores(scale, membersOf(questionnaire, scale).map(withEndsOnly)));
}

/** Those of the scale or, with no `scaleId`, of the total. Empty where there is no such score. */
export function possibleScores(questionnaire: Questionnaire, scaleId?: string): ValueSet {
  const { questions, conversion, scales = [] } = questionnaire;
  if (scaleId === undefined) return converted(totalSums(questions), conversion);
  const scale = scales.find(({ id }) => id === scaleId);
  return scale ? rounded(scaleScores(scale, membersOf(questionnaire, scale)), SCALE_DECIMALS) : [];
}

function totalSums(questions: Question[]): ValueSet {
  if (!hasTotal({ questions })) return [];
  const alwaysAsked = questions.filter(({ showIf }) => !showIf);
  return rounded(sumOf(alwaysAsked.map((each) => sumsFrom(each, questions))), SCORE_DECIMALS);
}

/** What a question adds to the total, together with the questions that its answer leads on to. */
function sumsFrom(question: Question, questions: Question[]): ValueSet {
  const followers = questions
    .slice(questions.indexOf(question) + 1)
    .filter(({ showIf }) => showIf?.questionId === question.id)
    .map((follower) => ({ showIf: follower.showIf, sums: sumsFrom(follower, questions) }));

  if (followers.length === 0) return ownSums(question);

  const answers = everyAnswerTo(question);
  if (!answers) {
    // The answers are too many to try, so each follower may be asked or not.
    const eitherWay = followers.map(({ sums }) => anyOf([sums, [0]]));
    return sumOf([ownSums(question), ...eitherWay]);
  }
  return anyOf(
    answers.map((answer) => {
      const asked = followers.filter(({ showIf }) => showIf && leadsOn(showIf, question, answer));
      const own = question.weight * (answerValue(question, answer) ?? 0);
      return sumOf([[own], ...asked.map(({ sums }) => sums)]);
    })
  );
}

/** Null for a type whose answers cannot be listed. Undefined stands for no answer. */
function everyAnswerTo(question: Question): (Answer | undefined)[] | null {
  const blank = isRequired(question) ? [] : [undefined];
  if (question.type === 'single') return [...question.options.map(({ id }) => id), ...blank];
  return question.type === 'scale' ? [...SCALE_STEPS, ...blank] : null;
}

function ownSums(question: Question): ValueSet {
  if (!countsTowardsTotal(question)) return [0];
  const weighted = transformed(possibleAnswers(question), question.weight);
  return canBeBlank(question) ? anyOf([weighted, [0]]) : weighted;
}

function canBeBlank(question: Question): boolean {
  return !isRequired(question) || offeredOptions(question).some(({ points }) => points === null);
}

/** Only the scales before this one can be members. One that is not listed yet comes last. */
function membersOf({ questions, scales = [] }: Questionnaire, scale: Subscale): Member[] {
  const known = new Map<string, Member>(
    questions.map((question) => [
      question.id,
      {
        values: possibleAnswers(question),
        canBeBlank: canBeBlank(question),
        canBeHidden: question.showIf !== undefined,
      },
    ])
  );
  const knownMembers = ({ memberIds }: Subscale): Member[] =>
    memberIds.flatMap((id) => known.get(id) ?? []);

  for (const earlier of scales) {
    if (earlier.id === scale.id) break;
    if (!scales.concat(scale).some(({ memberIds }) => memberIds.includes(earlier.id))) continue;
    const members = knownMembers(earlier);
    known.set(earlier.id, {
      values: scaleScores(earlier, members),
      canBeBlank: members.some((member) => member.canBeBlank || member.canBeHidden),
      canBeHidden: false,
    });
  }
  return knownMembers(scale);
}

function scaleScores(scale: Subscale, members: Member[]): ValueSet {
  if (scale.conversion?.length) {
    return converted(rounded(rawScores(scale, members), SCORE_DECIMALS), scale.conversion);
  }
  const { times, plus } = scale.transform ?? { times: 1, plus: 0 };
  return transformed(rawScores(scale, members.map(withEndsOnly)), times, plus);
}

/** Listing every sum of a long scale is slow, and only a conversion table needs them. */
function withEndsOnly(member: Member): Member {
  return { ...member, values: rangeOf(member.values) ?? [] };
}

function rawScores({ method, fewestAnswered }: Subscale, members: Member[]): ValueSet {
  // At each position, the sums that are possible with that many members answered.
  let sumsByCount: ValueSet[] = [[0]];
  for (const member of members) {
    const canBeLeftOut = member.canBeHidden || (member.canBeBlank && fewestAnswered !== undefined);
    const without = canBeLeftOut ? sumsByCount : [];
    const withIt = [[], ...sumsByCount.map((sums) => sumOf([sums, member.values]))];
    sumsByCount = withIt.map((sums, count) => anyOf([sums, without[count] ?? []]));
  }
  return anyOf(
    sumsByCount.map((sums, count) => {
      if (count < (fewestAnswered ?? 1)) return [];
      return method === 'sum' ? sums : transformed(sums, 1 / count);
    })
  );
}

function converted(sums: ValueSet, conversion: Questionnaire['conversion']): ValueSet {
  if (conversion.length === 0) return sums;
  // After a question is removed, the table may have rows for sums that can no longer occur.
  const rows = conversion.filter(({ raw }) => !Array.isArray(sums) || sums.includes(raw));
  return valueSetOf(rows.map(({ score }) => score));
}

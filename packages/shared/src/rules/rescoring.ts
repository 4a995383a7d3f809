import { NIL, v5 as nameBasedUuid } from 'uuid';
import type { AlertRule, Watch } from '../contracts/alertRules';
import type { Question, Questionnaire } from '../contracts/questions';
import { countsTowardsTotal } from './answers';
import { offeredOptions } from './choices';

/** An assessment as one version of a pathway has it, with that version's rules. */
interface RuledQuestionnaire extends Questionnaire {
  rules: AlertRule[];
}

/**
 * A response is judged by the rules of the version that asked it, and by the latest version's too. A
 * newer rule is left out if its scoring has changed: a threshold out of 10 does not fit a score out
 * of 3.
 */
export function rulesJudging(asked: RuledQuestionnaire, latest?: RuledQuestionnaire): AlertRule[] {
  const fitting = latest?.rules.filter(({ watch }) => isScoredAlike(watch, asked, latest)) ?? [];
  return [...asked.rules, ...fitting];
}

/** Whether the same answers give the watched value in the same way. Wording and order play no part. */
export function isScoredAlike(
  watch: Watch,
  first?: Questionnaire,
  second?: Questionnaire
): boolean {
  return JSON.stringify(scoringOf(watch, first)) === JSON.stringify(scoringOf(watch, second));
}

/** The same for every version of an assessment that works out its total, or that scale, in the same way. */
export function scoringIdOf(
  assessmentId: string,
  questionnaire: Questionnaire,
  scaleId?: string
): string {
  const scoring = scoringOf({ kind: 'score', assessmentId, scaleId }, questionnaire);
  return nameBasedUuid(JSON.stringify([assessmentId, scoring]), NIL);
}

function scoringOf(watch: Watch, questionnaire?: Questionnaire): object | undefined {
  if (!questionnaire) return undefined;
  const { questions, conversion } = questionnaire;
  if (watch.kind === 'answer') {
    // A condition decides whether the question is asked, and not what its answer is worth.
    const question = questions.find(({ id }) => id === watch.questionId);
    return question && pointsOf(question);
  }
  if (watch.kind === 'score' && watch.scaleId) return scoringOfScale(questionnaire, watch.scaleId);

  const scored = questions.filter(countsTowardsTotal);
  return {
    questions: inAnyOrder(scored.map((each) => [each.id, each.weight, pointsOf(each)])),
    conversion: rowsOf(conversion),
    conditions: conditionsLeadingTo(scored, questions),
  };
}

/** The scale, the scales that it is made of, and all of their questions. */
function scoringOfScale({ questions, scales = [] }: Questionnaire, scaleId: string): object {
  const usedIds = new Set([scaleId]);
  const definitions = [];
  for (const scale of [...scales].reverse()) {
    if (!usedIds.has(scale.id)) continue;
    const { id, memberIds, method, fewestAnswered, conversion } = scale;
    const { times, plus } = scale.transform ?? { times: 1, plus: 0 };
    const lastStep = conversion?.length ? rowsOf(conversion) : [times, plus];
    definitions.push([id, inAnyOrder(memberIds), method, fewestAnswered, lastStep]);
    for (const memberId of memberIds) usedIds.add(memberId);
  }

  const members = questions.filter(({ id }) => usedIds.has(id));
  return {
    scales: inAnyOrder(definitions),
    questions: inAnyOrder(members.map((each) => [each.id, pointsOf(each)])),
    conditions: conditionsLeadingTo(members, questions),
  };
}

/** Undefined where there is none, so that the ids which phones have stored stay as they are. */
function conditionsLeadingTo(scored: Question[], questions: Question[]): string[] | undefined {
  const usedIds = new Set(scored.map(({ id }) => id));
  const conditions = [];
  for (const { id, showIf } of [...questions].reverse()) {
    if (!showIf || !usedIds.has(id)) continue;
    const earlier = questions.find((question) => question.id === showIf.questionId);
    const test =
      'optionIds' in showIf
        ? inAnyOrder(showIf.optionIds)
        : [showIf.operator, showIf.threshold, earlier && pointsOf(earlier)];
    conditions.push([id, showIf.questionId, test]);
    usedIds.add(showIf.questionId);
  }
  return conditions.length === 0 ? undefined : inAnyOrder(conditions);
}

function rowsOf(conversion: Questionnaire['conversion']): string[] {
  return inAnyOrder(conversion.map(({ raw, score }) => [raw, score]));
}

function pointsOf(question: Question): object {
  const { type } = question;
  switch (type) {
    case 'scale':
    case 'text':
      return { type };
    case 'number':
      return { type, unit: question.unit, min: question.min, max: question.max };
    case 'single':
    case 'multi':
      return {
        type,
        options: inAnyOrder(offeredOptions(question).map(({ id, points }) => [id, points])),
      };
  }
}

function inAnyOrder(rows: unknown[]): string[] {
  return rows.map((row) => JSON.stringify(row)).sort();
}

import { NIL, v5 as nameBasedUuid } from 'uuid';
import type { AlertRule, Watch } from '../contracts/alertRules';
import type { Question, Questionnaire } from '../contracts/questions';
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

/** The same for every version of an assessment that works out its total in the same way. */
export function scoringIdOf(assessmentId: string, questionnaire: Questionnaire): string {
  const scoring = scoringOf({ kind: 'score', assessmentId }, questionnaire);
  return nameBasedUuid(JSON.stringify([assessmentId, scoring]), NIL);
}

function scoringOf(watch: Watch, questionnaire?: Questionnaire): object | undefined {
  if (!questionnaire) return undefined;
  const { questions, conversion } = questionnaire;
  if (watch.kind === 'answer') {
    const question = questions.find(({ id }) => id === watch.questionId);
    return question && pointsOf(question);
  }

  const scored = questions.filter(({ weight }) => weight !== 0);
  return {
    questions: inAnyOrder(scored.map((each) => [each.id, each.weight, pointsOf(each)])),
    conversion: inAnyOrder(conversion.map(({ raw, score }) => [raw, score])),
  };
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

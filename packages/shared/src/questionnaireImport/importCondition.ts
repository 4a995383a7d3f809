import type { Condition, Question } from '../contracts/questions';
import { isBreachedBy, type Comparison } from '../rules/breaches';
import { hasChoices } from '../rules/choices';
import type { EnableWhen, Item } from './fhirQuestionnaire';
import { hasConditionFormula } from './itemKinds';

/** An imported question, which a later one's condition may name. */
export interface EarlierQuestion {
  linkId: string;
  question: Question;
  /** The file's code for each of its options. */
  codes: (string | undefined)[];
}

interface ImportedCondition {
  showIf: Condition | undefined;
  /** If not, the question is asked more often than the file says, and never less often. */
  isWhole: boolean;
}

/** Null stands for something that one condition cannot say. */
type Said = Condition | null;

const OPERATORS: Record<string, Comparison['operator'] | undefined> = {
  '=': 'eq',
  '>': 'gt',
  '>=': 'gte',
  '<': 'lt',
  '<=': 'lte',
};

/** The family is a question and the groups that it is in, whose conditions must all hold. */
export function importCondition(family: Item[], earlier: EarlierQuestion[]): ImportedCondition {
  const demands = family.flatMap((member) => demandsOf(member, earlier));
  const said = demands.filter((demand) => demand !== null);

  // A condition on the latest question may cover the rest, since that question has a condition too.
  const latest = earlier.filter(({ question }) => said.some(isAbout(question))).at(-1)?.question;
  const showIf = latest && allOf(said.filter(isAbout(latest)), latest);
  const isWhole = demands.every((demand) => demand !== null && ensures(showIf, demand, earlier));
  return { showIf, isWhole };
}

function demandsOf(item: Item, earlier: EarlierQuestion[]): Said[] {
  if (hasConditionFormula(item)) return [null];
  const clauses = item.enableWhen.map((clause) => conditionOf(clause, earlier));
  return item.enableBehavior === 'all' || clauses.length < 2 ? clauses : [anyOf(clauses)];
}

function isAbout(question: Question): (condition: Condition) => boolean {
  return ({ questionId }) => questionId === question.id;
}

function anyOf(clauses: Said[]): Said {
  const questionId = clauses[0]?.questionId;
  const optionIds = new Set<string>();
  for (const clause of clauses) {
    if (!clause || clause.questionId !== questionId || !('optionIds' in clause)) return null;
    clause.optionIds.forEach((id) => optionIds.add(id));
  }
  return questionId === undefined ? null : { questionId, optionIds: [...optionIds] };
}

/** Only a question with one answer lets several conditions be narrowed to one. */
function allOf(conditions: Condition[], question: Question): Condition | undefined {
  if (question.type !== 'single') return conditions.at(-1);
  const optionIds = question.options
    .map(({ id }) => id)
    .filter((id) => conditions.every((each) => 'optionIds' in each && each.optionIds.includes(id)));
  return optionIds.length > 0 ? { questionId: question.id, optionIds } : undefined;
}

/** Whether the demand is met whenever the condition is. */
function ensures(
  condition: Condition | undefined,
  demand: Condition,
  earlier: EarlierQuestion[]
): boolean {
  if (!condition) return false;
  if (condition.questionId !== demand.questionId) {
    const named = earlier.find(({ question }) => question.id === condition.questionId);
    return ensures(named?.question.showIf, demand, earlier);
  }
  if ('optionIds' in condition) {
    return (
      'optionIds' in demand && condition.optionIds.every((id) => demand.optionIds.includes(id))
    );
  }
  return (
    'operator' in demand &&
    demand.operator === condition.operator &&
    demand.threshold === condition.threshold
  );
}

function conditionOf(clause: EnableWhen, earlier: EarlierQuestion[]): Said {
  const named = earlier.find(({ linkId }) => linkId === clause.question);
  if (!named) return null;
  const { question, codes } = named;
  const asksIfAnswered = clause.operator === 'exists' || clause.hasAnswer !== undefined;
  if (asksIfAnswered) {
    return (clause.hasAnswer ?? clause.answerBoolean) ? answeredCondition(question) : null;
  }

  if (!hasChoices(question)) {
    const comparison = question.type === 'text' ? null : comparisonOf(clause);
    return comparison && { questionId: question.id, ...comparison };
  }
  // Among several answers, another one being ticked does not mean that this one is not.
  if (question.type === 'multi' && clause.operator === '!=') return null;
  const optionIds = question.options
    .filter(({ label }, position) => isMetBy(clause, codes[position] ?? label))
    .map(({ id }) => id);
  return optionIds.length > 0 ? { questionId: question.id, optionIds } : null;
}

function answeredCondition(question: Question): Said {
  const questionId = question.id;
  if (hasChoices(question)) return { questionId, optionIds: question.options.map(({ id }) => id) };
  if (question.type === 'text') return null;
  const threshold = question.type === 'scale' ? 0 : question.min;
  return threshold === null ? null : { questionId, operator: 'gte', threshold };
}

function comparisonOf(clause: EnableWhen): Comparison | null {
  const operator = OPERATORS[clause.operator];
  const threshold = clause.answerInteger ?? clause.answerDecimal;
  return operator && threshold !== undefined ? { operator, threshold } : null;
}

function isMetBy(clause: EnableWhen, code: string): boolean {
  const { operator, answerCoding, answerString, answerBoolean, answerInteger } = clause;
  const comparison = comparisonOf(clause);
  if (comparison) return isBreachedBy(comparison, Number(code));

  const coded = answerCoding?.code ?? answerCoding?.display;
  const answer = coded ?? answerString ?? answerBoolean ?? answerInteger ?? clause.answerDecimal;
  if (answer === undefined) return false;
  if (operator === '!=') return String(answer) !== code;
  return operator === '=' && String(answer) === code;
}

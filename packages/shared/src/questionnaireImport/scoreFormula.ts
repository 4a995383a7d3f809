import { extensionsNamed, type Extensible, type Item } from './fhirQuestionnaire';
import { formulaOf, isQuestion } from './itemKinds';
import type { PlacedItem } from './placedItems';

// A formula is FHIRPath. It is never run: it is only searched for the questions that it names, and
// for any sign that it does more than add up their points.

export interface ScoreFormula {
  /** The questions that it draws on. */
  linkIds: string[];
  isPlainSum: boolean;
}

const QUOTED = /'[^']*'/g;
const VARIABLE = /%(\w+)/g;
const LINK_ID_TEST = /linkId\s*(?:=|\.(startsWith|endsWith|contains|matches)\()\s*'([^']*)'/g;
const READS_POINTS = /\b(weight|ordinal)\(\)|ordinalValue|itemWeight/;
const PICKS_ITEMS = /linkId|\[|where\((?!\s*url)/;
const ADDS = /\+|\bsum\(\)/;
const OTHER_ARITHMETIC = /[-*/<>&]|!=|\b(div|mod)\b|\b[1-9]/;
const FUNCTION_CALL = /\w+(?=\()/g;
const FUNCTIONS_OF_A_SUM = new Set(
  `sum answers weight ordinal where select repeat descendants extension ofType first iif exists empty
   toInteger toDecimal startsWith endsWith contains matches`.split(/\s+/)
);

/** Null if its questions cannot be told, as when it only points to a library outside the file. */
export function readScoreFormula(
  score: Item,
  items: PlacedItem[],
  file: Extensible
): ScoreFormula | null {
  const variables = [file, ...items.map(({ item }) => item)]
    .flatMap((holder) => extensionsNamed(holder, 'variable'))
    .flatMap(({ valueExpression }) => valueExpression ?? []);

  // The loop also visits the formulas that it adds: those of variables and of other scores.
  const formulas = new Set([formulaOf(score) ?? '']);
  const linkIds = new Set<string>();
  for (const formula of formulas) {
    for (const [, used] of formula.matchAll(VARIABLE)) {
      const variable = variables.find(({ name }) => name === used);
      if (variable) formulas.add(variable.expression);
    }
    for (const item of itemsNamedIn(formula, items)) {
      const inner = formulaOf(item);
      if (inner === undefined) linkIds.add(item.linkId);
      else formulas.add(inner);
    }
  }

  const whole = [...formulas].join(' ');
  const readsEveryAnswer = READS_POINTS.test(whole) && !PICKS_ITEMS.test(whole);
  if (linkIds.size === 0 && !readsEveryAnswer) return null;
  return { linkIds: [...linkIds], isPlainSum: isPlainSum(whole) };
}

/** A group stands for its questions, unless the formula goes on to pick among them. */
function itemsNamedIn(formula: string, items: PlacedItem[]): Item[] {
  const tests = [...formula.matchAll(LINK_ID_TEST)];
  const isNamed = ({ linkId }: Item): boolean =>
    tests.some(([, test, operand = '']) => passes(linkId, test, operand));
  const named = items.filter(({ item }) => isQuestion(item) && isNamed(item));
  const groupsPickedFrom = named.flatMap(({ parents }) => parents);
  const isWholeGroup = (parent: Item): boolean =>
    parent.type === 'group' && isNamed(parent) && !groupsPickedFrom.includes(parent);

  return items
    .filter(
      ({ item, parents }) => isQuestion(item) && (isNamed(item) || parents.some(isWholeGroup))
    )
    .map(({ item }) => item);
}

function passes(linkId: string, test: string | undefined, operand: string): boolean {
  switch (test) {
    case 'startsWith':
      return linkId.startsWith(operand);
    case 'endsWith':
      return linkId.endsWith(operand);
    case 'contains':
      return linkId.includes(operand);
    case 'matches':
      return matches(linkId, operand);
    default:
      return linkId === operand;
  }
}

function matches(linkId: string, pattern: string): boolean {
  try {
    // FHIRPath doubles a backslash inside quotes.
    return new RegExp(pattern.replace(/\\\\/g, '\\')).test(linkId);
  } catch {
    return false;
  }
}

function isPlainSum(formula: string): boolean {
  const unquoted = formula.replace(QUOTED, "''");
  const calls = unquoted.match(FUNCTION_CALL) ?? [];
  return (
    READS_POINTS.test(formula) &&
    ADDS.test(unquoted) &&
    !OTHER_ARITHMETIC.test(unquoted) &&
    calls.every((name) => FUNCTIONS_OF_A_SUM.has(name))
  );
}

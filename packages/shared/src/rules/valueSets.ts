import { MOST_CONVERSION_ROWS } from '../contracts/questions';
import { roundTo } from './numbers';

export interface ScoreRange {
  min: number;
  max: number;
}

/** Every value that can occur or, where they are too many to list, the range that they lie in. */
export type ValueSet = number[] | ScoreRange;

/** In rising order, or their range if they are more than a conversion table has rows. */
export function valueSetOf(values: number[]): ValueSet {
  // Unrounded, 0.1 + 0.2 and 0.3 would count as two.
  const unique = [...new Set(values.map((value) => roundTo(value, 10)))];
  unique.sort((low, high) => low - high);
  if (unique.length <= MOST_CONVERSION_ROWS) return unique;
  return { min: unique[0] ?? 0, max: unique.at(-1) ?? 0 };
}

/** Null where no value can occur. */
export function rangeOf(set: ValueSet): ScoreRange | null {
  if (!Array.isArray(set)) return set;
  return set.length === 0 ? null : { min: Math.min(...set), max: Math.max(...set) };
}

/** The values that are in any of the sets. */
export function anyOf(sets: ValueSet[]): ValueSet {
  if (sets.every((set) => Array.isArray(set))) return valueSetOf(sets.flat());
  const ranges = sets.flatMap((set) => rangeOf(set) ?? []);
  return {
    min: Math.min(...ranges.map(({ min }) => min)),
    max: Math.max(...ranges.map(({ max }) => max)),
  };
}

/** What one value from each of the sets can add up to. */
export function sumOf(sets: ValueSet[]): ValueSet {
  return sets.reduce(sumOfTwo, [0]);
}

/** Each value, `times` a number, `plus` another. */
export function transformed(set: ValueSet, times: number, plus = 0): ValueSet {
  if (Array.isArray(set)) return valueSetOf(set.map((value) => times * value + plus));
  if (times === 0) return [plus];
  const ends = [times * set.min + plus, times * set.max + plus];
  return { min: Math.min(...ends), max: Math.max(...ends) };
}

export function rounded(set: ValueSet, decimals: number): ValueSet {
  const round = (value: number): number =>
    Number.isFinite(value) ? roundTo(value, decimals) : value;
  return Array.isArray(set)
    ? valueSetOf(set.map(round))
    : { min: round(set.min), max: round(set.max) };
}

/** Enough values to show whether a comparison with `threshold` holds for none, some or all of the set. */
export function valuesToTry(set: ValueSet, threshold: number): number[] {
  if (Array.isArray(set)) return set;
  return [set.min, threshold, set.max].filter((value) => value >= set.min && value <= set.max);
}

function sumOfTwo(first: ValueSet, second: ValueSet): ValueSet {
  if (Array.isArray(first) && Array.isArray(second)) {
    return valueSetOf(first.flatMap((one) => second.map((other) => one + other)));
  }
  const [one, other] = [rangeOf(first), rangeOf(second)];
  return one && other ? { min: one.min + other.min, max: one.max + other.max } : [];
}

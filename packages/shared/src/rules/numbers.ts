import type { Problem } from '../text/problems';

export type TypedNumber = { value: number } | { problem: Problem };

const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMALS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads `71,4` and `71.4` alike, because some number pads offer only a comma. */
export function readDecimal(typed: string): TypedNumber {
  const text = typed.trim();
  if (!DECIMAL.test(text)) return { problem: 'notANumber' };
  if (THOUSANDS_OR_DECIMALS.test(text)) return { problem: 'ambiguousNumber' };
  return { value: Number(text.replace(',', '.')) };
}

export function roundTo(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}

import { cleanLine } from '../text/cleanLine';
import type { Problem } from '../text/problems';

export type TypedNumber = { value: number } | { problem: Problem };

const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMALS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const WHOLE = /^(\d+|[1-9]\d{0,2}([.,\s]\d{3})+)$/;

/** Reads `71,4` and `71.4` alike, because some number pads offer only a comma. */
export function readDecimal(typed: string): TypedNumber {
  if (THOUSANDS_OR_DECIMALS.test(cleanNumber(typed))) return { problem: 'ambiguousNumber' };
  return readFineDecimal(typed);
}

/** For points and scores, which do have three decimals, as in `91,975`, and never run to thousands. */
export function readFineDecimal(typed: string): TypedNumber {
  const text = cleanNumber(typed);
  return DECIMAL.test(text) ? { value: Number(text.replace(',', '.')) } : { problem: 'notANumber' };
}

/** A count has no decimals, so `6,000`, `6.000` and `6 000` can only be six thousand. */
export function readWholeNumber(typed: string): TypedNumber {
  const text = cleanNumber(typed);
  if (!WHOLE.test(text)) return { problem: 'notAWholeNumber' };
  return { value: Number(text.replace(/\D/g, '')) };
}

/** A printed table has a minus sign or a dash where a keyboard has a hyphen. */
function cleanNumber(typed: string): string {
  return cleanLine(typed).replace(/^[\u2212\u2013]/, '-');
}

export function roundTo(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}

// What spreadsheets do to a cell, and how that is prevented or recognised.

export const FORMULA_START = /^'*[=+\-@\t\r]/;

/** What a spreadsheet would take for a formula, a number, a date, a time or a truth value. */
const NOT_TAKEN_AS_TEXT = new RegExp(
  String.raw`${FORMULA_START.source}|^'*(?:[^\p{L}]*\d[^\p{L}]*(?:[ap]\.?m\.?)?|true|false|verdadero|falso)$`,
  'iu'
);

const FORMULA_OR_ERROR = /^(?:=|#[¿¡]?[A-Z/0]+[?!]$|Err:\d+$)/;

const MONTHS = 'jan|ene feb mar apr|abr may jun jul aug|ago sep oct nov dec|dic'.split(' ');
const MONTH = `(?:${MONTHS.join('|')})`;
const DATE = new RegExp(
  String.raw`^(?:\d+[-/.]\d+[-/.]\d+|\d+[-/. ]+${MONTH}\.?(?:[-/ ]\d+)?|${MONTH}\.?[-/ ]\d+)$`,
  'i'
);
const RANGE_OR_FRACTION = /^(\d+) ?[-/] ?(\d+)$/;
const PADDED_NUMBER = /^(?:0\d+|\d+[.,]\d*0)$/;

/** Windows-1252 has no ≥, → or emoji. Excel writes "?" or "=" in their place. */
const BEYOND_WINDOWS_1252 = /[^\0-\xff€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]/gu;
const LOST_MARKS = /[?=]+/g;

/** An apostrophe in front makes every spreadsheet keep the text as it is. */
export function toCell(text: string): string {
  return NOT_TAKEN_AS_TEXT.test(text) ? `'${text}` : text;
}

export function fromCell(cell: string): string {
  const text = cell.trim();
  return text.startsWith("'") && NOT_TAKEN_AS_TEXT.test(text) ? text.slice(1) : text;
}

/** A translator may copy the apostrophe of "'1-2" into "'1 a 2", which needs none. */
export function withoutCopiedApostrophe(translated: string, original: string): string {
  const wasGuarded = toCell(original) !== original && !original.startsWith("'");
  return wasGuarded ? translated.replace(/^'/, '') : translated;
}

/** Whether the cell holds the text, as it is or as a spreadsheet may have rewritten it. */
export function holdsText(cell: string, text: string): boolean {
  return (
    withPlainSpacing(cell) === withPlainSpacing(text) ||
    isConvertedFrom(cell, text) ||
    hasLostSymbolsOf(cell, text)
  );
}

/** As "2-Jan" is from "1-2", and "0.5" from "0.50". */
export function isConvertedFrom(cell: string, text: string): boolean {
  if (PADDED_NUMBER.test(text)) {
    return cell.replace(',', '.') === String(Number(text.replace(',', '.')));
  }
  const [, ...numbers] = RANGE_OR_FRACTION.exec(text) ?? [];
  if (numbers.length === 0 || !DATE.test(cell)) return false;
  const month = MONTHS.findIndex((names) => new RegExp(names, 'i').test(cell)) + 1;
  const parts = [month, ...(cell.match(/\d+/g) ?? []).map(Number)];
  return numbers.every((number) => parts.includes(Number(number)));
}

/** Whether a translation's cell holds a date or a formula that its original gives no cause for. */
export function looksConverted(cell: string, original: string): boolean {
  return [DATE, FORMULA_OR_ERROR].some((form) => form.test(cell) && !form.test(original));
}

export function hasLostSymbolsOf(cell: string, text: string): boolean {
  const lossy = text.replace(BEYOND_WINDOWS_1252, '?');
  const evened = (words: string): string => withPlainSpacing(words).replace(LOST_MARKS, '?');
  return lossy !== text && evened(cell) === evened(lossy);
}

function withPlainSpacing(text: string): string {
  return text.replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ');
}

const RIGHT_TO_LEFT_WORD = String.raw`(?:(?=\p{L})[\p{sc=Arabic}\p{sc=Hebrew}]\p{M}*\u200c?)+`;
const RIGHT_TO_LEFT_PHRASE = new RegExp(
  `(${RIGHT_TO_LEFT_WORD}(?:[ -]${RIGHT_TO_LEFT_WORD})*)( ?)`,
  'gu'
);
const NO_BREAK_SPACE = '\u00a0';

const WELL_PRINTED = /^[\P{L}\p{sc=Common}\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}]*$/u;

/** The font lacks most other scripts, and pdfkit cannot order a line that runs both ways. */
export function printsWell(text: string): boolean {
  return WELL_PRINTED.test(text);
}

/** Some keyboards type "ễ" as a letter and two marks, which would print on top of each other. */
export function printable(text: string): string {
  return text
    .normalize()
    .replace(/[\p{Cc} ]+/gu, ' ')
    .replace(RIGHT_TO_LEFT_PHRASE, asOneWord);
}

/**
 * pdfkit turns each right-to-left word round, with the space after it, but leaves the words in
 * left-to-right order. So a phrase is made one word, and gets a second space that stays behind it.
 */
function asOneWord(_match: string, phrase: string, spaceAfter: string): string {
  return phrase.replaceAll(' ', NO_BREAK_SPACE) + spaceAfter.repeat(2);
}

import type { z } from 'zod';
import type { PathwayDocument, PathwayProblem } from '../contracts/drafts';
import { lineSchema, noteSchema, problem } from '../contracts/fields';
import { translatedWordsSchema } from '../contracts/translations';
import { cleanLine } from '../text/cleanLine';
import { languagesPart } from './pathwayParts';
import { isUpToDate, textsOf, type PathwayText } from './translations';
import { hasCues, lineWithUnreadableTimes } from './webVtt';

type TranslationState = 'translated' | 'outdated' | 'missing';

const NOTE_FIELDS = ['advice', 'instructions', 'introduction', 'text', 'step'];
const LONG_FIELDS = ['body', 'captions'];

/** Doses are also written as .5 and as ½. */
const NUMBER = /\d+(?:[.,]\d+)*|\B\.\d+|[¼-¾⅐-⅞]/g;
const IN_THOUSANDS = /^[1-9]\d{0,2}([.,]\d{3})+$/;

export function stateOf({ original, translation }: PathwayText): TranslationState {
  if (!translation) return 'missing';
  return isUpToDate(translation, original) ? 'translated' : 'outdated';
}

/** The last part of a key, without a step's number. */
export function fieldOf(key: string): string {
  return key.replace(/^.*\/|\d+$/g, '');
}

export function isOneLine(key: string): boolean {
  return ![...NOTE_FIELDS, ...LONG_FIELDS].includes(fieldOf(key));
}

/** Cleans and limits a translation as its original is. An empty one means that there is none. */
export function translatedTextSchema(key: string): z.ZodType<string, string> {
  const field = fieldOf(key);
  if (isOneLine(key)) return lineSchema;
  if (NOTE_FIELDS.includes(field)) return noteSchema;
  if (field !== 'captions') return translatedWordsSchema;
  return translatedWordsSchema.refine(areReadableCaptions, problem('translatedCaptionsUnreadable'));
}

/** Cleans it without holding it to its limits, so that the review can name what is wrong. */
export function cleanTranslation(key: string, text: string): string {
  return isOneLine(key) ? cleanLine(text) : text;
}

/** An outdated translation reaches no patient, and so stands in nobody's way. */
export function translationProblems(document: PathwayDocument): PathwayProblem[] {
  return textsOf(document).flatMap(({ key, original, translation }) => {
    if (!isUpToDate(translation, original)) return [];
    const [issue] = translatedTextSchema(key).safeParse(translation.text).error?.issues ?? [];
    return issue ? { ...languagesPart(document.name), problem: issue.message, textKey: key } : [];
  });
}

/** A dose may have been mistyped. The order of the numbers, and 0.5 against 0,5, do not count. */
export function numbersDiffer(original: string, translated: string): boolean {
  return numbersIn(original) !== numbersIn(translated);
}

export function hasOtherNumbers({ original, translation }: PathwayText): boolean {
  return isUpToDate(translation, original) && numbersDiffer(original, translation.text);
}

function numbersIn(text: string): string {
  const numbers = (text.match(NUMBER) ?? []).map((written) => {
    const plain = IN_THOUSANDS.test(written)
      ? written.replace(/[.,]/g, '')
      : written.replaceAll(',', '.');
    return Number.isNaN(Number(plain)) ? plain : String(Number(plain));
  });
  return numbers.sort().join(' ');
}

function areReadableCaptions(text: string): boolean {
  return text === '' || (hasCues(text) && lineWithUnreadableTimes(text) === undefined);
}

import { cleanLine } from '../text/cleanLine';

const TITLE = /^(mr|mrs|ms|miss|mx|dr|dra|prof|rev|sr|sra|srta)\.?\s+/i;
const GENERATION_OR_DEGREE = /^(jr|sr|ii|iii|iv|esq|rn|np|pa|pt|dpt|md|ph\.?d|pharmd|bsc|msc)\.?$/i;
const JOB =
  /\b(nurse|physi[oc]\w*|therapist|surgeon|pharmacist|dietitian|coordinator|manager|assistant|enfermer[ao]|fisioterapeuta|coordinadora?)\b/i;
const CAPITALS = /^[A-Z. /-]+$/;
const SMALL_LETTERS = /[a-z]{3}/;

/** Whether a part after a comma is a suffix ("Edith Moss, FNP-BC") or a name ("De La Cruz, José"). */
function isSuffix(part: string, beforeComma: string): boolean {
  // Capitals mark an abbreviation only after a full name that is not in capitals too.
  const isAbbreviation =
    CAPITALS.test(part) && beforeComma.includes(' ') && SMALL_LETTERS.test(beforeComma);
  return isAbbreviation || GENERATION_OR_DEGREE.test(part) || JOB.test(part);
}

/** The given name comes first, also for "Mrs Edith Moss" and for a chart's "Moss, Edith". */
function wordsOf(name: string): string[] {
  const [beforeComma = '', ...parts] = cleanLine(name).split(/ ?, ?/);
  const givenNames = parts.find((part) => !isSuffix(part, beforeComma));
  const inOrder = givenNames ? `${givenNames} ${beforeComma}` : beforeComma;
  return withoutTitle(inOrder).split(' ');
}

/** Turns a chart's "Moss, Edith" round, and keeps any title or suffix. */
export function givenNameFirst(name: string): string {
  const [surname = '', ...parts] = cleanLine(name).split(/ ?, ?/).filter(Boolean);
  const givenNames = parts.find((part) => !GENERATION_OR_DEGREE.test(part));
  const suffixes = parts.filter((part) => part !== givenNames);
  return [givenNames ? `${givenNames} ${surname}` : surname, ...suffixes].join(', ');
}

export function withoutTitle(name: string): string {
  return name.replace(TITLE, '');
}

export function firstNameOf(name: string): string {
  const [first = name] = wordsOf(name);
  return first;
}

export function initialsOf(name: string): string {
  const [first = '', ...others] = wordsOf(name).map(([letter = '']) => letter.toUpperCase());
  return first + (others.at(-1) ?? '');
}

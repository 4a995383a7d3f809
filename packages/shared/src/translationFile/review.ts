import type { PathwayDocument } from '../contracts/drafts';
import { translatedWordsSchema, type Translation } from '../contracts/translations';
import { NAME_KEY, TREATMENT_KEY } from '../rules/pathwayTexts';
import { stateOf, translatedTextSchema } from '../rules/translationChecks';
import { textsOf, type PathwayText } from '../rules/translations';
import { hasLostSymbolsOf, holdsText, isConvertedFrom, looksConverted } from './cells';
import type { FileRow } from './table';

/** In the order of the review, with what needs attention first. */
export const OUTCOMES = [
  'refused',
  'repeated',
  'unknown',
  'originalChanged',
  'stillOutdated',
  'emptied',
  'changed',
  'added',
  'missing',
] as const;

interface Verdict {
  outcome: (typeof OUTCOMES)[number];
  /** What is saved once the review is confirmed. */
  saves?: Translation;
  /** Why it is refused, as a name that `describeProblem` puts into words. */
  problem?: string;
}

export interface Finding extends Verdict {
  key: string;
  /** Empty for a text that the file lacks. */
  rows: FileRow[];
  /** Undefined for a row that the draft lacks. */
  text?: PathwayText;
}

/** A copy of a pathway shares the keys of its name, treatment, targets and key measures, so those prove nothing. */
export function isForOtherPathway(document: PathwayDocument, rows: FileRow[]): boolean {
  const keys = new Set(textsOf(document).map(({ key }) => key));
  const { targets = [], keyMeasures = [] } = document.definition;
  const sharedIds = [NAME_KEY, TREATMENT_KEY, ...[...targets, ...keyMeasures].map(({ id }) => id)];
  const telling = rows.filter(({ key }) => !sharedIds.some((id) => key.startsWith(id)));
  return telling.length > 0 && !telling.some(({ key }) => keys.has(key));
}

/** What the file would change, and what is wrong with it. Rows that change nothing are left out. */
export function reviewRows(document: PathwayDocument, rows: FileRow[]): Finding[] {
  const texts = textsOf(document);
  const rowsByKey = new Map(texts.map(({ key }): [string, FileRow[]] => [key, []]));
  const findings: Finding[] = [];
  for (const row of rows) {
    const sameKey = rowsByKey.get(row.key);
    if (sameKey) sameKey.push(row);
    else findings.push({ outcome: 'unknown', key: row.key, rows: [row] });
  }
  for (const text of texts) {
    const ownRows = rowsByKey.get(text.key) ?? [];
    const verdict = judgeRows(text, ownRows);
    if (verdict) findings.push({ ...verdict, key: text.key, rows: ownRows, text });
  }
  return OUTCOMES.flatMap((outcome) => findings.filter((finding) => finding.outcome === outcome));
}

/** Of a repeated text, a translation is taken only if no other row disagrees with it. */
function judgeRows(text: PathwayText, rows: FileRow[]): Verdict | undefined {
  const [first] = rows;
  if (!first) return { outcome: 'missing' };
  if (rows.length === 1) return judgeRow(text, first);

  const [filled = first, ...others] = rows.filter((row) => row.text !== '');
  const agree = others.every((row) => row.text === filled.text && row.original === filled.original);
  if (!agree) return { outcome: 'repeated' };
  const verdict = judgeRow(text, filled);
  if (!verdict || verdict.outcome === 'added' || verdict.outcome === 'changed') {
    return { ...verdict, outcome: 'repeated' };
  }
  return verdict;
}

function judgeRow(text: PathwayText, row: FileRow): Verdict | undefined {
  const { key, original, translation } = text;
  if (row.isSplit) return { outcome: 'refused', problem: 'cellSplit' };

  const typed = isConvertedFrom(row.text, original) ? original : row.text;
  const checked = translatedTextSchema(key).safeParse(typed);
  if (checked.data === '') return translation && { outcome: 'emptied' };

  const isOfThisOriginal = holdsText(row.original, original);
  const isAsBefore = [row.text, checked.data ?? ''].some(
    (cell) => translation && holdsText(cell, translation.text)
  );
  if (isAsBefore && stateOf(text) === 'translated') return undefined;
  // The file carries outdated translations, so one that comes back may never have been looked at.
  if (isAsBefore) return { outcome: isOfThisOriginal ? 'stillOutdated' : 'originalChanged' };

  if (!checked.success) return { outcome: 'refused', problem: checked.error.issues[0]?.message };
  if (looksConverted(typed, original)) return { outcome: 'refused', problem: 'cellConverted' };
  if (hasLostSymbolsOf(row.original, original) && /[?=]/.test(typed)) {
    return { outcome: 'refused', problem: 'cellLostSymbols' };
  }

  if (!isOfThisOriginal) return asOutdated(text, checked.data, row.original);
  return {
    outcome: translation ? 'changed' : 'added',
    saves: { key, original, text: checked.data },
  };
}

/** The translator's work is kept to be checked, unless it would replace an up-to-date translation. */
function asOutdated(text: PathwayText, translated: string, originalInFile: string): Verdict {
  const original = translatedWordsSchema.safeParse(originalInFile).data;
  if (!original || stateOf(text) === 'translated') return { outcome: 'originalChanged' };
  return { outcome: 'originalChanged', saves: { key: text.key, original, text: translated } };
}

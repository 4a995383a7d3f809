import Papa from 'papaparse';
import type { PathwayDocument } from '../contracts/drafts';
import { stateOf } from '../rules/translationChecks';
import { originalLanguageOf, secondLanguageOf, textsOf } from '../rules/translations';
import { BYTE_ORDER_MARK, csvOf } from '../text/csv';
import type { Language, Translated } from '../text/language';
import type { Problem } from '../text/problems';
import { fromCell, withoutCopiedApostrophe } from './cells';

export interface FileRow {
  /** As a spreadsheet numbers it. */
  number: number;
  key: string;
  original: string;
  text: string;
  /** It runs past the headings, as after a comma was typed outside quotation marks. */
  isSplit: boolean;
}

interface FileRefusal {
  problem: Problem;
  detail?: string;
}

/** How .xlsx, .ods and Numbers files begin, and the older .xls as Windows-1252 reads it. */
const WORKBOOK_STARTS = ['PK\u0003\u0004', 'ÐÏ\u0011à'];

const LANGUAGE_NAMES: Translated<Translated> = {
  en: { en: 'English', es: 'inglés' },
  es: { en: 'Spanish', es: 'español' },
};

const WORDS = {
  en: {
    key: 'Key',
    place: 'Where it appears',
    note: 'Note',
    original: 'Original',
    translation: 'Translation',
    outdated: 'Check the translation. It was made when the original said:',
  },
  es: {
    key: 'Clave',
    place: 'Dónde aparece',
    note: 'Nota',
    original: 'Original',
    translation: 'Traducción',
    outdated: 'Revise la traducción. Se hizo cuando el original decía:',
  },
};

/** The key, the original and the translation. A heading may name its language in brackets. */
const NEEDED_HEADINGS = [
  /^(key|clave)$/i,
  /^original\s*(\(.*\))?$/i,
  /^(translation|traducci.{1,2}n)\s*(\(.*\))?$/i,
];

/** The CSV file for a translator, with its headings in the reader's language. */
export function writeTranslationFile(
  document: PathwayDocument,
  placeOf: (key: string) => string,
  language: Language
): string {
  const { definition } = document;
  const words = WORDS[language];
  const headings = [
    words.key,
    words.place,
    words.note,
    `${words.original} (${LANGUAGE_NAMES[originalLanguageOf(definition)][language]})`,
    `${words.translation} (${LANGUAGE_NAMES[secondLanguageOf(definition)][language]})`,
  ];
  const rows = textsOf(document).map((text) => {
    const { key, original, translation } = text;
    const note = stateOf(text) === 'outdated' ? `${words.outdated} ${translation?.original}` : '';
    return [key, placeOf(key), note, original, translation?.text ?? ''];
  });
  return BYTE_ORDER_MARK + csvOf([headings, ...rows]);
}

/** The rows under the headings, wherever a spreadsheet or a person has moved those. */
export function readTranslationFile(
  file: string,
  writtenIn: Language
): { rows: FileRow[] } | FileRefusal {
  if (WORKBOOK_STARTS.some((start) => file.startsWith(start))) return { problem: 'fileIsWorkbook' };
  const lines = file.replace(/\r*\n|\r/g, '\n');

  // A title row or a long article would mislead a guess, so the headings decide the separator.
  for (const delimiter of [',', ';', '\t', '|']) {
    const { data, errors } = Papa.parse<string[]>(lines, { delimiter, newline: '\n' });
    const table = data.map((cells) => cells.map(fromCell));
    const headings = table.find(holdsHeadings);
    if (!headings) continue;

    const [error] = errors;
    if (error) return { problem: 'fileQuotesBroken', detail: String((error.row ?? 0) + 1) };
    return headingsProblem(headings, writtenIn) ?? rowsUnder(headings, table);
  }
  return { problem: 'fileNotTranslations' };
}

function holdsHeadings(cells: string[]): boolean {
  return NEEDED_HEADINGS.every((heading) => cells.some((cell) => heading.test(cell)));
}

function headingsProblem(headings: string[], writtenIn: Language): FileRefusal | undefined {
  const matches = NEEDED_HEADINGS.map((heading) => headings.filter((cell) => heading.test(cell)));
  const repeated = matches.find((cells) => cells.length > 1);
  if (repeated) return { problem: 'fileColumnRepeated', detail: repeated.join(', ') };

  const translationHeading = matches.flat().at(-1) ?? '';
  const names = Object.values(LANGUAGE_NAMES[writtenIn]);
  const isIntoOriginal = names.some((name) => translationHeading.includes(name));
  return isIntoOriginal ? { problem: 'fileForOtherLanguage' } : undefined;
}

function rowsUnder(headings: string[], table: string[][]): { rows: FileRow[] } | FileRefusal {
  const columns = NEEDED_HEADINGS.map((heading) =>
    headings.findIndex((cell) => heading.test(cell))
  );
  const top = table.indexOf(headings);
  const rows = table.flatMap((cells, position) => {
    const [key = '', original = '', text = ''] = columns.map((column) => cells[column]);
    if (position <= top || holdsHeadings(cells) || key + original + text === '') return [];
    const isSplit = cells.slice(headings.length).some((cell) => cell !== '');
    return {
      number: position + 1,
      key,
      original,
      text: withoutCopiedApostrophe(text, original),
      isSplit,
    };
  });
  return rows.length > 0 ? { rows } : { problem: 'fileHasNoTexts' };
}

import type { Language, Translated } from './language';

export type ExportKind = 'summary' | 'fhir';

const ENDINGS: Record<ExportKind | 'translations' | 'figures' | 'patients', Translated> = {
  summary: { en: 'episode-summary.pdf', es: 'resumen-del-episodio.pdf' },
  fhir: { en: 'episode.fhir.json', es: 'episodio.fhir.json' },
  translations: { en: 'translations.csv', es: 'traducciones.csv' },
  figures: { en: 'figures.csv', es: 'cifras.csv' },
  patients: { en: 'patients.csv', es: 'pacientes.csv' },
};

/** A file's name may have 255 bytes. At up to four bytes a letter, this leaves room for the ending. */
const MOST_LETTERS = 50;

/** Keeps only the name's letters and digits, in any script. Other characters may be unsafe in a path. */
export function exportFileName(
  kind: keyof typeof ENDINGS,
  name: string,
  language: Language
): string {
  const shortened = [...name].slice(0, MOST_LETTERS).join('');
  const words = shortened.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return [...words, ENDINGS[kind][language]].join('-');
}

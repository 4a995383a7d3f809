import type { Language, Translated } from './language';

export type ExportKind = 'summary' | 'fhir';

const ENDINGS: Record<ExportKind, Translated> = {
  summary: { en: 'episode-summary.pdf', es: 'resumen-del-episodio.pdf' },
  fhir: { en: 'episode.fhir.json', es: 'episodio.fhir.json' },
};

/** At four bytes each, these leave room for the ending in the 255 that a file's name may have. */
const MOST_LETTERS = 50;

/** Only the name's letters and digits are kept, in any script: the rest may mean something to a disk. */
export function exportFileName(kind: ExportKind, patientName: string, language: Language): string {
  const shortened = [...patientName].slice(0, MOST_LETTERS).join('');
  const words = shortened.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return [...words, ENDINGS[kind][language]].join('-');
}

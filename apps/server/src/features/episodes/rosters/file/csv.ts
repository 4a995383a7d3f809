import Papa from 'papaparse';
import { Refusal } from '#errors/refusal';
import { unclosedQuote } from '../rosters.reasons';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_CHARACTERS = 20_000;

/** Excel reads this first line as a setting, and does not show it as a row. */
const SEPARATOR_LINE = /^"?sep=(.)"?\n/i;

export function readCsv(file: string): string[][] {
  const lines = file.replace(/\r*\n|\r/g, '\n');
  const text = lines.replace(SEPARATOR_LINE, '');
  const delimiter = SEPARATOR_LINE.exec(lines)?.[1] ?? separatorOf(text);
  // A quotation mark opens a cell only if it comes straight after the separator.
  const tidied = text.replace(/([,;]) +"/g, (found, mark) =>
    mark === delimiter ? `${mark}"` : found
  );

  const { data, errors } = Papa.parse<string[]>(tidied, { delimiter, newline: '\n' });
  const [error] = errors;
  if (error) throw new Refusal(unclosedQuote((error.row ?? 0) + 1));
  return data;
}

/** The one that makes the most cells. A title or empty rows would mislead papaparse's own guess. */
function separatorOf(text: string): string {
  const sample = text.trimStart().slice(0, SAMPLE_CHARACTERS);
  const counts = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n' });
    return data.reduce((count, cells) => count + cells.length - 1, 0);
  });
  return SEPARATORS[counts.indexOf(Math.max(...counts))] ?? ',';
}

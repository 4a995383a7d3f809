import type { Questionnaire } from '../contracts/questions';
import { readFineDecimal } from '../rules/numbers';
import { cleanLine } from '../text/cleanLine';
import type { Problem } from '../text/problems';

type Conversion = Questionnaire['conversion'];

interface Refused {
  problem: Problem;
  /** The line that cannot be read. */
  line?: string;
}

interface Table {
  /** From its first two columns, or its only one. */
  conversion: Conversion;
  columns: number;
}

const SEPARATORS = /[\s;|:="[\]()±%]+|,(?!\d)/;
const SEPARATORS_WITH_COMMA = /[\s;|:="[\]()±%,]+/;
const ENDS_IN_STANDARD_ERROR =
  /\b(s\.?e|e\.?e|sem|(standard|std\.?) error|error (est[aá]ndar|t[ií]pico))\W*$/i;

/**
 * Reads a table copied from a spreadsheet or a scoring sheet: each sum beside its score, or the
 * scores alone from the lowest sum up. `sums` are those that can occur, in rising order.
 */
export function readPastedConversion(
  pasted: string,
  sums: number[]
): { conversion: Conversion } | Refused {
  const lines = pasted.split(/[\r\n]/).map(cleanLine);
  // "7,68" may be a sum and its score, or one score with a decimal comma.
  const readings = /,\d/.test(pasted) ? [SEPARATORS, SEPARATORS_WITH_COMMA] : [SEPARATORS];
  const tables = readings.flatMap((separators) => tableOf(lines, separators, sums) ?? []);
  if (tables.length === 0) return whyNoneFits(lines, sums);

  // Any other third column might be the score.
  const mostColumns = hasStandardErrorsLast(lines) ? 3 : 2;
  const [table, another] = tables.filter(({ columns }) => columns <= mostColumns);
  if (!table) return { problem: 'pastedTableHasThirdColumn' };
  return another ? { problem: 'pastedTableAmbiguous' } : { conversion: table.conversion };
}

function whyNoneFits(lines: string[], sums: number[]): Refused {
  const line = lines
    .filter((text) => sums.includes(Number.parseFloat(text)))
    .find((text) => numbersIn(text, SEPARATORS_WITH_COMMA).length === 0);
  return line ? { problem: 'pastedRowUnreadable', line } : { problem: 'pastedTableDoesNotFit' };
}

function hasStandardErrorsLast(lines: string[]): boolean {
  const firstRow = lines.findIndex((line) => numbersIn(line, SEPARATORS_WITH_COMMA).length > 0);
  const headings = lines.slice(0, firstRow).join(' ');
  return ENDS_IN_STANDARD_ERROR.test(headings);
}

/** Empty for a line with words in it, which is a title or a header. */
function numbersIn(line: string, separators: RegExp): number[] {
  const cells = line.split(separators).filter(Boolean).map(readFineDecimal);
  const numbers = cells.flatMap((cell) => ('value' in cell ? cell.value : []));
  return numbers.length === cells.length ? numbers : [];
}

function tableOf(lines: string[], separators: RegExp, sums: number[]): Table | null {
  const rows = lines.map((line) => numbersIn(line, separators)).filter((row) => row.length > 0);
  const numbers = rows.flat();
  const columns = numbers.length / sums.length;
  const isOneList = rows.length === 1 || rows.length === numbers.length;
  const isSumsAlone = numbers.every((number, position) => number === sums[position]);
  const scoresBySum = new Map<number | undefined, number | undefined>();

  if (columns === 1 && isOneList && !isSumsAlone) {
    sums.forEach((sum, position) => scoresBySum.set(sum, numbers[position]));
  } else if (columns > 1 && Number.isInteger(columns)) {
    for (let position = 0; position < numbers.length; position += columns) {
      scoresBySum.set(numbers[position], numbers[position + 1]);
    }
  }

  const conversion = sums.flatMap((raw) => {
    const score = scoresBySum.get(raw);
    return score === undefined ? [] : { raw, score };
  });
  return conversion.length === sums.length ? { conversion, columns } : null;
}

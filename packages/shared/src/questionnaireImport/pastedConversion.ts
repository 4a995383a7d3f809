import type { Questionnaire } from '../contracts/questions';
import { readFineDecimal } from '../rules/numbers';
import type { Problem } from '../text/problems';

type Conversion = Questionnaire['conversion'];

const SEPARATORS = /[\s;|:="[\]]+|,(?!\d)/;
const SEPARATORS_WITH_COMMA = /[\s;|:="[\],]+/;

/**
 * Reads a table copied from a spreadsheet or a scoring sheet: each sum beside its score, or the
 * scores alone from the lowest sum up. `sums` are those that can occur, in rising order.
 */
export function readPastedConversion(
  pasted: string,
  sums: number[]
): { conversion: Conversion } | { problem: Problem } {
  // "7,68" may be a sum and its score, or one score with a decimal comma.
  const withDecimalCommas = tableOf(rowsOf(pasted, SEPARATORS), sums);
  const withSeparatingCommas = /,\d/.test(pasted)
    ? tableOf(rowsOf(pasted, SEPARATORS_WITH_COMMA), sums)
    : null;
  if (withDecimalCommas && withSeparatingCommas) return { problem: 'pastedTableAmbiguous' };

  const conversion = withDecimalCommas ?? withSeparatingCommas;
  return conversion ? { conversion } : { problem: 'pastedTableDoesNotFit' };
}

/** A line with words in it is a title or a header. */
function rowsOf(pasted: string, separators: RegExp): number[][] {
  return pasted.split(/[\r\n]/).flatMap((line) => {
    const cells = line.split(separators).filter(Boolean).map(readFineDecimal);
    const numbers = cells.flatMap((cell) => ('value' in cell ? cell.value : []));
    return numbers.length > 0 && numbers.length === cells.length ? [numbers] : [];
  });
}

function tableOf(rows: number[][], sums: number[]): Conversion | null {
  const numbers = rows.flat();
  const isOneList = rows.length === 1 || rows.length === numbers.length;
  const scoresBySum = new Map<number | undefined, number | undefined>();

  if (isOneList && numbers.length === sums.length) {
    sums.forEach((sum, position) => scoresBySum.set(sum, numbers[position]));
  } else if (numbers.length === 2 * sums.length) {
    for (let position = 0; position < numbers.length; position += 2) {
      scoresBySum.set(numbers[position], numbers[position + 1]);
    }
  }

  const table = sums.flatMap((raw) => {
    const score = scoresBySum.get(raw);
    return score === undefined ? [] : { raw, score };
  });
  return table.length === sums.length ? table : null;
}

import Papa from 'papaparse';
import { FORMULA_START, toCell } from '../translationFile/cells';

/** Without it, Excel does not read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

/**
 * A string stays text in a spreadsheet, whatever was typed. A code must match another system's, so it is
 * changed only if it would be a formula. Null leaves the cell empty.
 */
export type CsvCell = string | number | null | { date: string } | { code: string };

/** Every cell is quoted, because a spreadsheet may also split on semicolons and tabs. */
export function csvOf(rows: CsvCell[][]): string {
  return Papa.unparse(
    rows.map((row) => row.map(written)),
    { quotes: true }
  );
}

function written(cell: CsvCell): string | number | null {
  if (typeof cell === 'string') return toCell(cell);
  if (cell === null || typeof cell === 'number') return cell;
  if ('date' in cell) return cell.date;
  return FORMULA_START.test(cell.code) ? toCell(cell.code) : cell.code;
}

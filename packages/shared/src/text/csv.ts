import Papa from 'papaparse';
import { toCell } from '../translationFile/cells';

/** Without it, Excel does not read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

/** A string stays text in a spreadsheet, whatever was typed. Null leaves the cell empty. */
export type CsvCell = string | number | null | { date: string };

/** Every cell is quoted, because a spreadsheet may also split on semicolons and tabs. */
export function csvOf(rows: CsvCell[][]): string {
  return Papa.unparse(
    rows.map((row) => row.map(written)),
    { quotes: true }
  );
}

function written(cell: CsvCell): string | number | null {
  if (typeof cell === 'string') return toCell(cell);
  return cell !== null && typeof cell === 'object' ? cell.date : cell;
}

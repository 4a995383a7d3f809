import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import readXlsxFile, { type CellValue } from 'read-excel-file/node';
import { Refusal } from '#errors/refusal';
import { damagedWorkbook } from '../rosters.reasons';
import type { Sheet } from './findTable';
import { requireModestSize } from './workbookSize';

/** A cell that holds only a time falls on the day from which the workbook counts. */
const DAYS_ZERO = ['1899-12-30', '1899-12-31', '1904-01-01'];
const EXCEL_DIGITS = 15;

export async function readWorkbook(file: Buffer): Promise<Sheet[]> {
  requireModestSize(file);
  const sheets = await readXlsxFile(file).catch(() => {
    throw new Refusal(damagedWorkbook);
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(textOf)),
  }));
}

function textOf(cell: CellValue | null): string {
  if (cell instanceof Date) return textOfDate(cell);
  if (typeof cell === 'number') return String(Number(cell.toPrecision(EXCEL_DIGITS)));
  return String(cell ?? '');
}

/** A time is stored as a fraction of a day, so 7:30 may come as 7:29:59.999. */
function textOfDate(cell: Date): string {
  const rounded = new Date(Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS);
  // A phone number in a cell that is formatted as a date is past the last date that there is.
  if (Number.isNaN(rounded.getTime())) return '########';
  const date = rounded.toISOString().slice(0, 10);
  const time = rounded.toISOString().slice(11, 16);
  if (DAYS_ZERO.includes(date)) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

import {
  LONGEST_ROSTER_CELL,
  MOST_ROSTER_COLUMNS,
  MOST_ROSTER_ROWS,
  type Roster,
} from '@mendalong/shared/contracts/rosters';
import { plainWordsOf } from '@mendalong/shared/rules/search';
import { cleanLine } from '@mendalong/shared/text/cleanLine';
import { looksLikeDate } from '../rows/dates';
import { fieldNamedBy } from './headings';

export interface Sheet {
  name: string;
  rows: string[][];
}

export type Table = Pick<Roster, 'headings' | 'rows'>;
type Row = Table['rows'][number];

const MOST_ROWS_ABOVE_HEADER = 30;
/** Enough to tell that a sheet is over a limit, without working through all of a huge one. */
const ROWS_READ = 2 * MOST_ROSTER_ROWS;
const COLUMNS_READ = 2 * MOST_ROSTER_COLUMNS;

const FOOTER =
  /^((grand |sub ?)?total(s|es)?|count|sum|printed|generated|exported|source|notes?|end of|confidential|(page|pagina) \d+|impreso|generado|fuente|notas?|fin del?|confidencial|\d+ (patients?|pacientes?|rows?|filas?|records?|registros?))\b/;

/** The header and the rows under it, without titles, footers, and empty rows and columns. */
export function findTable(sheet: Sheet): Table {
  const filled = filledRowsOf(sheet);
  const header = headerIn(filled.slice(0, MOST_ROWS_ABOVE_HEADER));
  const firstNumber = header ? header.number + 1 : (filled.find(looksLikePatient)?.number ?? 1);
  const rows = filled.filter(
    (row) =>
      row.number >= firstNumber && !isFooter(row) && row.cells.join() !== header?.cells.join()
  );

  const everyRow = header ? [header, ...rows] : rows;
  const used = [...Array(COLUMNS_READ).keys()].filter((index) =>
    everyRow.some(({ cells }) => cells[index])
  );
  const inUsedColumns = (cells: string[]): string[] => used.map((index) => cells[index] ?? '');
  return {
    headings: inUsedColumns(header?.cells ?? []),
    rows: rows.map(({ number, cells }) => ({ number, cells: inUsedColumns(cells) })),
  };
}

function filledRowsOf({ rows }: Sheet): Row[] {
  const filled: Row[] = [];
  for (const [index, row] of rows.entries()) {
    const cells = row.slice(0, COLUMNS_READ).map(cleanCell);
    if (cells.some(Boolean)) filled.push({ number: index + 1, cells });
    if (filled.length === ROWS_READ) break;
  }
  return filled;
}

/** People write `="004512"` or `'004512` to keep a spreadsheet from taking it for a number. */
function cleanCell(cell: string): string {
  return cleanLine(cell.slice(0, LONGEST_ROSTER_CELL))
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d+(])/, '');
}

/** The row that names the most fields, or else a full row of words just above the first patient. */
function headerIn(rows: Row[]): Row | undefined {
  const fieldCounts = rows.map((row) =>
    looksLikePatient(row)
      ? 0
      : new Set(row.cells.flatMap((cell) => fieldNamedBy(cell)?.field ?? [])).size
  );
  const most = Math.max(...fieldCounts);
  if (most >= 2) return rows[fieldCounts.indexOf(most)];

  const above = rows[rows.findIndex(looksLikePatient) - 1];
  return above && above.cells.filter(Boolean).length >= 3 ? above : undefined;
}

function looksLikePatient({ cells }: Row): boolean {
  const filled = cells.filter(Boolean);
  return filled.length >= 3 && filled.some((cell) => cell.includes('@') || looksLikeDate(cell));
}

/** Any other stray line stays, and is refused in the preview, so that no patient vanishes unseen. */
function isFooter(row: Row): boolean {
  const text = plainWordsOf(row.cells.join(' ')).join(' ');
  return text === '' || (FOOTER.test(text) && !looksLikePatient(row));
}

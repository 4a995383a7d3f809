import type { Roster, RosterColumn } from '@mendalong/shared/contracts/rosters';

const SAMPLES = 3;

/** Names what a column holds, as the value of a list to choose from. */
export function columnKey(column: RosterColumn): string {
  if (!column) return 'none';
  return `${column.kind} ${column.kind === 'option' ? column.optionId : column.field}`;
}

/** A column that held the same thing until now is left out. */
export function withColumn(
  columns: RosterColumn[],
  position: number,
  chosen: RosterColumn
): RosterColumn[] {
  return columns.map((column, index) => {
    if (index === position) return chosen;
    return columnKey(column) === columnKey(chosen) ? null : column;
  });
}

/** The first few different values in a column. */
export function samplesOf({ rows }: Roster, position: number): string[] {
  const values = rows.map(({ cells }) => cells[position] ?? '').filter((cell) => cell !== '');
  return [...new Set(values)].slice(0, SAMPLES);
}

import type { Roster, RosterColumn } from '@mendalong/shared/contracts/rosters';

const SAMPLES = 3;

/** Names what a column holds, as the value of a list to choose from. */
export function columnKey(column: RosterColumn): string {
  if (!column) return 'none';
  return `${column.kind} ${column.kind === 'option' ? column.optionId : column.field}`;
}

/** The first few different values in a column. */
export function samplesOf({ rows }: Roster, position: number): string[] {
  const values = rows.map(({ cells }) => cells[position] ?? '').filter((cell) => cell !== '');
  return [...new Set(values)].slice(0, SAMPLES);
}

import type { RosterColumn, RosterField } from '@mendalong/shared/contracts/rosters';
import type { PathwayColumn } from '../rosterSetting.service';
import { looksLikeDate } from '../rows/dates';
import { withoutUnit } from '../rows/targets';
import type { Table } from './findTable';
import { fieldNamedBy, headingKey } from './headings';

type Fields = (RosterField | undefined)[];

const ROWS_SAMPLED = 20;
const WORDS = /^[\p{L}\p{M}][\p{L}\p{M} .,'’-]+$/u;
const PHONE = /^[+(]*(\d[ ().-]*){9,15}$/;
const TIME = /^\d{1,2}:\d\d/;

export function proposeColumns(table: Table, pathwayColumns: PathwayColumn[]): RosterColumn[] {
  const named = fieldsByHeading(table.headings);
  const fields = named.filter(Boolean).length >= 2 ? named : fieldsByContent(table);
  const keys = table.headings.map((heading) => headingKey(withoutUnit(heading)));

  return keys.map((key, index) => {
    const ofPathway = pathwayColumns.find(({ label }) =>
      Object.values(label).map(headingKey).includes(key)
    );
    if (ofPathway && keys.indexOf(key) === index) return ofPathway.column;
    const field = fields[index];
    return field ? { kind: 'field', field } : null;
  });
}

function fieldsByHeading(headings: string[]): Fields {
  const named = headings.map(fieldNamedBy);
  const fields = named.map((own, index) => {
    // Spanish lists have a column for each of two surnames.
    if (!own || own.field === 'surname') return own?.field;
    const best = Math.min(
      ...named.flatMap((other) => (other?.field === own.field ? other.rank : []))
    );
    const bestIndex = named.findIndex((other) => other?.field === own.field && other.rank === best);
    return index === bestIndex ? own.field : undefined;
  });
  if (!fields.includes('surname')) return fields;

  // Beside a surname, "Name" is the first name. Beside both parts, it is not needed.
  const nameBecomes = fields.includes('firstName') ? undefined : 'firstName';
  return fields.map((field) => (field === 'name' ? nameBecomes : field));
}

/** For a list with no header. Of two columns of dates, births usually come first. */
function fieldsByContent({ headings, rows }: Table): Fields {
  const fields: Fields = headings.map(() => undefined);
  function propose(field: RosterField, fits: (cell: string) => boolean): void {
    const index = fields.findIndex((taken, column) => {
      const cells = rows.slice(0, ROWS_SAMPLED).flatMap((row) => row.cells[column] || []);
      return !taken && cells.filter(fits).length > cells.length / 2;
    });
    if (index >= 0) fields[index] = field;
  }
  const isWrittenDate = (cell: string): boolean => looksLikeDate(cell) && /\D/.test(cell);

  propose('email', (cell) => cell.includes('@'));
  propose('dateOfBirth', isWrittenDate);
  propose('startDate', isWrittenDate);
  propose('startTime', (cell) => TIME.test(cell));
  propose('phone', (cell) => PHONE.test(cell));
  propose('name', (cell) => WORDS.test(cell) && /[ ,]/.test(cell));
  return fields;
}

import type {
  RosterColumn,
  RosterField,
  RosterPreviewRequest,
} from '@mendalong/shared/contracts/rosters';
import type { Translated } from '@mendalong/shared/text/language';
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '#errors/refusal';
import { columnMissing, columnNotInPathway, columnRepeated, noStartDate } from '../rosters.reasons';
import type { PathwayColumn } from '../rosterSetting.service';
import { ADDRESS_LABEL, FIELD_LABELS } from './rowWords';

export type MatchedColumns = (PathwayColumn & { index: number; heading: string })[];

/** A person may have two of each, in two columns. */
const NAME_PARTS: RosterField[] = ['firstName', 'surname'];
/** What people write where they have nothing to give. */
const NOTHING = /^([-–—?]+|n\/?a|n\/d|none|null|unknown|tbc|tbd|ningun[oa]|no tiene)$/i;
/** "Na" is a name, and a start date of "TBC" must not become the date chosen for the whole list. */
const MAY_SAY_NOTHING: RosterField[] = [
  'recordNumber',
  'email',
  'phone',
  'language',
  'startTime',
  'assignee',
];

/** The columns that staff matched. Refuses a matching that no row could be enrolled with. */
export function matchColumns(
  roster: RosterPreviewRequest,
  pathwayColumns: PathwayColumn[]
): MatchedColumns {
  const matched = roster.columns.flatMap((column, index) =>
    column
      ? {
          column,
          index,
          heading: roster.headings[index] ?? '',
          label: labelOf(column, pathwayColumns),
        }
      : []
  );
  for (const { column, index, label } of matched) {
    const mayRepeat = column.kind === 'field' && NAME_PARTS.includes(column.field);
    const isRepeated = matched.some(
      (other) => other.index < index && isDeepStrictEqual(other.column, column)
    );
    if (isRepeated && !mayRepeat) throw new Refusal(columnRepeated(label));
  }

  const has = (field: RosterField): boolean => columnsOf(field, matched).length > 0;
  if (!has('name') && !NAME_PARTS.some(has)) throw new Refusal(columnMissing(FIELD_LABELS.name));
  if (!has('dateOfBirth')) throw new Refusal(columnMissing(FIELD_LABELS.dateOfBirth));
  if (!has('email') && !has('phone')) throw new Refusal(columnMissing(ADDRESS_LABEL));
  if (!has('startDate') && !roster.startDate) throw new Refusal(noStartDate);
  return matched;
}

/** Empty where the row gives nothing for that field. */
export function cellOf(field: RosterField, cells: string[], columns: MatchedColumns): string {
  return columnsOf(field, columns)
    .map(({ index }) => cells[index]?.trim() ?? '')
    .filter((cell) => cell !== '' && !(MAY_SAY_NOTHING.includes(field) && NOTHING.test(cell)))
    .join(' ');
}

function columnsOf(field: RosterField, columns: MatchedColumns): MatchedColumns {
  return columns.filter(({ column }) => column.kind === 'field' && column.field === field);
}

function labelOf(column: NonNullable<RosterColumn>, pathwayColumns: PathwayColumn[]): Translated {
  if (column.kind === 'field') return FIELD_LABELS[column.field];
  const asked = pathwayColumns.find((candidate) => isDeepStrictEqual(candidate.column, column));
  if (!asked) throw new Refusal(columnNotInPathway);
  return asked.label;
}

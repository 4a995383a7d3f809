import type {
  DateOrder,
  RosterPreview,
  RosterPreviewRequest,
} from '@mendalong/shared/contracts/rosters';
import { cellOf, type MatchedColumns } from './columns';
import { readDate, type WrittenDate } from './dates';

export type DateField = 'dateOfBirth' | 'startDate';
const DATE_FIELDS: DateField[] = ['dateOfBirth', 'startDate'];

export interface SettledDates {
  /** Null where no date in the file depends on it. */
  order: DateOrder | null;
  question: RosterPreview['dateQuestion'];
  /** Columns in which a spreadsheet may have swapped some days and months. */
  halfConverted: DateField[];
}

export function readDateOf(field: DateField, cell: string, today: string): WrittenDate {
  return readDate(cell, field === 'dateOfBirth' ? today : '2099-12-31');
}

/** A date such as 15/05/48 settles the order for the whole file, unless another contradicts it. */
export function settleDateOrder(
  roster: RosterPreviewRequest,
  columns: MatchedColumns,
  today: string
): SettledDates {
  const dates = DATE_FIELDS.flatMap((field) =>
    roster.rows.map(({ cells }) => {
      const written = cellOf(field, cells, columns);
      return { field, written, ...readDateOf(field, written, today) };
    })
  );
  const halfConverted = DATE_FIELDS.filter((field) =>
    isHalfConverted(dates.filter((date) => date.field === field))
  );
  const settled = (order: DateOrder | null): SettledDates => ({
    order,
    question: null,
    halfConverted,
  });
  if (roster.dateOrder) return settled(roster.dateOrder);

  const hasDayFirst = dates.some((date) => date.day_first && !date.month_first);
  const hasMonthFirst = dates.some((date) => date.month_first && !date.day_first);
  if (hasDayFirst !== hasMonthFirst) return settled(hasDayFirst ? 'day_first' : 'month_first');

  for (const { written, day_first: dayFirst, month_first: monthFirst } of dates) {
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      return { ...settled(null), question: { written, dayFirst, monthFirst } };
    }
  }
  return settled(null);
}

/** Whether the day and month of a real date cell could be changed round. */
export function isSwappable(cell: string): boolean {
  const [, month, day] = /^\d{4}-(\d\d)-(\d\d)/.exec(cell) ?? [];
  return Number(day) <= 12 && day !== month;
}

/**
 * A spreadsheet that expects the other order leaves 15/05/48 as text, but turns 3/4/50 into a date
 * cell, the wrong way round. So it leaves text with high days, beside date cells with only low ones.
 */
function isHalfConverted(dates: (WrittenDate & { written: string })[]): boolean {
  const hasOneWayText = dates.some(
    (date) => (date.day_first === null) !== (date.month_first === null)
  );
  const hasTwoWayText = dates.some(
    (date) => date.day_first && date.month_first && date.day_first !== date.month_first
  );
  const hasHighDayCell = dates.some(({ written }) => /^\d{4}-\d\d-(1[3-9]|[23]\d)/.test(written));
  return hasOneWayText && !hasTwoWayText && !hasHighDayCell;
}

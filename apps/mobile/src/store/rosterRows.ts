import type { EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import type { PreviewedRow, RowOutcome } from '@mendalong/shared/contracts/rosters';

/** In the order in which rows are listed: what needs attention comes first. */
export const ROW_STATUSES = [
  'refused',
  'doubtful',
  'unconfirmed',
  'waiting',
  'left_out',
  'already_enrolled',
  'ready',
  'enrolled',
] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];

export interface RosterRow extends Omit<PreviewedRow, 'verdict'> {
  /** The preview's verdict until staff confirm. An `unconfirmed` row was sent, and got no answer. */
  status: RowStatus;
  isTicked: boolean;
}

export function fromPreview({ verdict, ...row }: PreviewedRow): RosterRow {
  return { ...row, status: verdict, isTicked: verdict === 'ready' };
}

export function canBeTicked({ status }: RosterRow): boolean {
  return status === 'ready' || status === 'doubtful';
}

export function onceConfirmed(row: RosterRow): RosterRow {
  if (!canBeTicked(row)) return row;
  return row.isTicked ? { ...row, status: 'waiting', reasons: [] } : { ...row, status: 'left_out' };
}

export function isUnfinished(row: RosterRow): row is RosterRow & { request: EnrolRequest } {
  return row.status === 'waiting' || row.status === 'unconfirmed';
}

export function withOutcome(row: RosterRow, { outcome, reasons }: RowOutcome): RosterRow {
  // The preview found nobody on record, so it was the try with no answer that enrolled them.
  if (row.status === 'unconfirmed' && outcome === 'already_enrolled') {
    return { ...row, status: 'enrolled' };
  }
  return { ...row, status: outcome, reasons };
}

import type { HistoryEntry } from '@mendalong/shared/contracts/measurements';
import { daysBetween } from '@mendalong/shared/rules/calendar';
import { correctedTime } from '@mendalong/shared/rules/clockSkew';
import { asRevisions, type Revision } from '@mendalong/shared/rules/measurementChanges';
import { withArrivals } from '@mendalong/shared/rules/withArrivals';
import { useMemo } from 'react';
import { useConnection, useProfile, useSpace } from '#store/hooks.ts';
import { useOwnRecords } from '#store/useOwnRecords.ts';

export interface ShownEntry extends HistoryEntry {
  /** Set when the entry comes from the outbox rather than from the server. */
  clientId?: string;
}

export type OwnChange = ShownEntry & Revision;

/** This phone's changes that a copy asked for at `askedAt` lacks, as the server will store them. */
export function useOwnChanges(askedAt: number): OwnChange[] {
  const records = useOwnRecords('measurement', askedAt);
  const skewMs = useConnection((connection) => connection.skewMs);
  const { user } = useProfile();
  const carerName = useSpace().role === 'carer' ? user.name : null;
  return useMemo(
    () =>
      records.map((record) => ({
        ...record,
        changedAt: correctedTime(record, skewMs),
        carerName,
        deviceName: null,
      })),
    [records, skewMs, carerName]
  );
}

/** Newest first. Importing an entry in `deleted` again does not bring it back. */
export function withOwnChanges(
  entries: HistoryEntry[],
  changes: OwnChange[],
  deleted?: HistoryEntry[]
): ShownEntry[] {
  return revisionsAfter(entries, changes, deleted).filter(({ isDeleted }) => !isDeleted);
}

/** Like `withOwnChanges`, but it includes the deleted entries. */
export function revisionsAfter(
  entries: HistoryEntry[],
  changes: OwnChange[],
  deleted?: HistoryEntry[]
): OwnChange[] {
  return withArrivals<OwnChange>(asRevisions(entries, deleted), changes).sort(
    (first, second) =>
      daysBetween(first.date, second.date) ||
      Date.parse(second.start) - Date.parse(first.start) ||
      Date.parse(second.changedAt) - Date.parse(first.changedAt)
  );
}

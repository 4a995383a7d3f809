import {
  isOfKind,
  type RecordKind,
  type RecordOfKind,
  type SyncRecord,
} from '@mendalong/shared/contracts/sync';
import { useShallow } from 'zustand/react/shallow';
import { useOutbox, useSpace } from './hooks';
import { isMissingFromCopy, type OutboxEntry } from './outboxEntry';

/** This phone's records in a space that a copy requested at `askedAt` may lack, oldest first. */
export function recordsMissingFromCopy(
  entries: OutboxEntry[],
  enrolmentId: string,
  askedAt: number
): SyncRecord[] {
  return entries
    .filter(
      (entry) => entry.record.enrolmentId === enrolmentId && isMissingFromCopy(entry, askedAt)
    )
    .map((entry) => entry.record);
}

/** Like `recordsMissingFromCopy`, for one kind of record. */
export function ownRecords<Kind extends RecordKind>(
  entries: OutboxEntry[],
  kind: Kind,
  enrolmentId: string,
  askedAt: number
): RecordOfKind<Kind>[] {
  const records = recordsMissingFromCopy(entries, enrolmentId, askedAt);
  return records.filter((record) => isOfKind(record, kind));
}

/** A screen applies these to the server's data, so it never has to wait for the network. */
export function useOwnRecords<Kind extends RecordKind>(
  kind: Kind,
  askedAt: number
): RecordOfKind<Kind>[] {
  const { enrolmentId } = useSpace();
  return useOutbox(useShallow(({ entries }) => ownRecords(entries, kind, enrolmentId, askedAt)));
}

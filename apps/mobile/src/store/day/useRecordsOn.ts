import type { SyncRecord } from '@mendalong/shared/contracts/sync';
import type { Task } from '@mendalong/shared/contracts/tasks';
import { useShallow } from 'zustand/react/shallow';
import { useOutbox, useSpace } from '../hooks';
import { recordsMissingFromCopy } from '../useOwnRecords';
import { recordsOn } from './dayProgress';

/** This phone's ticks, notes and readings for these tasks, which a copy from `askedAt` may lack. */
export function useRecordsOn(tasks: Task[], askedAt: number): SyncRecord[] {
  const { enrolmentId } = useSpace();
  return useOutbox(
    useShallow(({ entries }) =>
      recordsOn(tasks, recordsMissingFromCopy(entries, enrolmentId, askedAt))
    )
  );
}

import { useStore } from 'zustand';
import { useCache, useOutbox, useStores } from '#store/hooks.ts';
import { householdOf } from './household';
import { waitingAnywhere } from './ownership';

/** Whether any record needs an answer. Its screen is redrawn only when that changes. */
export function useIsAnyWaiting(): boolean {
  const stores = useStores();
  const isAnyWaiting = (): boolean =>
    stores.deviceRecords.getState().held.length > 0 &&
    waitingAnywhere(householdOf(stores)).length > 0;

  useCache(isAnyWaiting);
  useOutbox(isAnyWaiting);
  return useStore(stores.deviceRecords, isAnyWaiting);
}

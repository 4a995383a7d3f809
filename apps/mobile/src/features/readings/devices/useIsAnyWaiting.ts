import { useStore } from 'zustand';
import { useCache, useOutbox, useStores } from '#store/hooks.ts';
import { householdOf } from './household';
import { waitingAnywhere } from './ownership';

/** Unlike `useHousehold`, it draws its screen again only when the answer changes. */
export function useIsAnyWaiting(): boolean {
  const stores = useStores();
  const isAnyWaiting = (): boolean =>
    stores.deviceRecords.getState().held.length > 0 &&
    waitingAnywhere(householdOf(stores)).length > 0;

  useCache(isAnyWaiting);
  useOutbox(isAnyWaiting);
  return useStore(stores.deviceRecords, isAnyWaiting);
}

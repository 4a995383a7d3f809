import { useStore } from 'zustand';
import { useStores } from '#store/hooks.ts';
import type { RosterImport } from '#store/rosterImport.ts';

export function useRosterImport(): RosterImport {
  return useStore(useStores().rosterImport);
}

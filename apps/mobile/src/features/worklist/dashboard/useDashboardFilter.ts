import type { DashboardFilter } from '@mendalong/shared/contracts/dashboard';
import { useState } from 'react';
import { useSearchWords } from '#components/ui/useSearchWords.ts';
import { useProfile } from '#store/hooks.ts';

export interface FilterControls {
  filter: DashboardFilter;
  /** What is in the search field. It reaches the filter once the typing pauses. */
  typed: string;
  setTyped: (text: string) => void;
  change: (change: DashboardFilter) => void;
  /** Clears every filter except the scope. */
  clear: () => void;
}

export function useDashboardFilter(): FilterControls {
  const { role } = useProfile().user;
  const [chosen, setChosen] = useState<DashboardFilter>({
    scope: role === 'admin' ? 'all' : 'mine',
  });
  const [typed, setTyped] = useState('');
  const filter = { ...chosen, search: useSearchWords(typed) || undefined };

  return {
    filter: showsTiles(filter) ? filter : { ...filter, tile: undefined },
    typed,
    setTyped,
    change: (change) => setChosen({ ...chosen, ...change }),
    clear: () => {
      setTyped('');
      setChosen({ scope: filter.scope });
    },
  };
}

/** The tiles are hidden during a search, so that its results fit above the keyboard. */
export function showsTiles({ scope, search }: DashboardFilter): boolean {
  return scope !== 'discharged' && search === undefined;
}

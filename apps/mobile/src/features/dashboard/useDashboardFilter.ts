import type { DashboardFilter } from '@mendalong/shared/contracts/dashboard';
import { useEffect, useState } from 'react';
import { useProfile } from '../../store/hooks';

const TYPING_PAUSE_MS = 250;

export interface FilterControls {
  filter: DashboardFilter;
  /** What is in the search field. It reaches the filter once the typing pauses. */
  typed: string;
  setTyped: (text: string) => void;
  change: (change: DashboardFilter) => void;
  /** Keeps the choice of whose patients are listed. */
  clear: () => void;
}

export function useDashboardFilter(): FilterControls {
  const { role } = useProfile().user;
  const [filter, setFilter] = useState<DashboardFilter>({
    scope: role === 'admin' ? 'all' : 'mine',
  });
  const [typed, setTyped] = useState('');

  useEffect(() => {
    const search = typed.trim() || undefined;
    if (search === filter.search) return undefined;
    const timer = setTimeout(() => setFilter({ ...filter, search }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [filter, typed]);

  return {
    filter: showsTiles(filter) ? filter : { ...filter, tile: undefined },
    typed,
    setTyped,
    change: (change) => setFilter({ ...filter, ...change }),
    clear: () => {
      setTyped('');
      setFilter({ scope: filter.scope });
    },
  };
}

/** During a search the tiles make way, so that its results are in view above the keyboard. */
export function showsTiles({ scope, search }: DashboardFilter): boolean {
  return scope !== 'discharged' && search === undefined;
}

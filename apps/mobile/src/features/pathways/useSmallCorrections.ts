import type { Draft } from '@mendalong/shared/contracts/drafts';
import { useState } from 'react';
import { toggled } from './edits';

export interface SmallCorrections {
  idsIn: (draft: Draft) => string[];
  toggle: (draft: Draft, id: string) => void;
}

/** The ticks are cleared by a new revision, because a colleague may have changed much more. */
export function useSmallCorrections(): SmallCorrections {
  const [ticked, setTicked] = useState<{ revision: number; ids: string[] }>();

  function idsIn({ revision }: Draft): string[] {
    return ticked?.revision === revision ? ticked.ids : [];
  }

  function toggle(draft: Draft, id: string): void {
    setTicked({ revision: draft.revision, ids: toggled(idsIn(draft), id) });
  }

  return { idsIn, toggle };
}

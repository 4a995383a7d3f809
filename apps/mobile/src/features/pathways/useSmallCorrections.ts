import type { Draft } from '@mendalong/shared/contracts/drafts';
import { useState } from 'react';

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
    const before = idsIn(draft);
    const ids = before.includes(id) ? before.filter((other) => other !== id) : [...before, id];
    setTicked({ revision: draft.revision, ids });
  }

  return { idsIn, toggle };
}

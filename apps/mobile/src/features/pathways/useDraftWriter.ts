import type { Draft } from '@mendalong/shared/contracts/drafts';
import { useState } from 'react';
import { refusalCode } from '#services/api/apiError.ts';
import type { ApiClient } from '#services/api/client.ts';
import { draftQuery, saveDraft } from '#services/api/drafts.ts';
import { keptData } from '#store/cache.ts';
import { useStores } from '#store/hooks.ts';
import type { Edit } from './edits';

interface DraftWriter {
  /** Sends a request about the draft, and fetches the draft again before it settles. */
  send: (request: (api: ApiClient, seen: Draft) => Promise<void>) => Promise<void>;
  save: (edit: Edit) => Promise<void>;
}

/**
 * Saves on the revision that the administrator has seen. If a colleague has saved since, it is
 * refused once. Trying again applies the change to the new revision, so nobody's work is lost.
 */
export function useDraftWriter(shown: Draft): DraftWriter {
  const { api, cache } = useStores();
  const [warnedOf, setWarnedOf] = useState<Draft>();
  const seen = warnedOf && warnedOf.revision > shown.revision ? warnedOf : shown;

  async function fetchLatest(): Promise<Draft | undefined> {
    const query = draftQuery(shown.id);
    cache.getState().markStale();
    await cache.getState().refresh(query);
    return keptData(cache, query);
  }

  const send: DraftWriter['send'] = async (request) => {
    try {
      await request(api, seen);
    } catch (error) {
      if (refusalCode(error) === 'draft_changed') setWarnedOf(await fetchLatest());
      if (refusalCode(error) === 'draft_has_problems') await fetchLatest();
      throw error;
    }
    await fetchLatest();
  };

  return { send, save: (edit) => send(() => saveDraft(api, seen, edit(seen))) };
}

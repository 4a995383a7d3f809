import type { Preferences } from '@mendalong/shared/contracts/account';
import { savePreferences } from '#services/api/account.ts';
import { useStores } from '#store/hooks.ts';
import { useAction, type Action } from '#store/useAction.ts';

export function useSavePreferences(preferences: Preferences, onSaved: () => void): Action {
  const { api, cache, session } = useStores();
  return useAction(async () => {
    await savePreferences(api, preferences);
    await session.getState().refreshProfile();
    // Some cached replies hold text in the old language.
    cache.getState().markStale();
    onSaved();
  });
}

import type { Preferences } from '@mendalong/shared/contracts/account';
import type { ApiClient } from './client';

export function savePreferences(api: ApiClient, preferences: Preferences): Promise<void> {
  return api.put('/account/preferences', preferences);
}

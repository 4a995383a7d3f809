import { profileSchema, type Profile } from '@mendalong/shared/contracts/profile';
import type { ApiClient } from './client';

export function fetchProfile(api: ApiClient): Promise<Profile> {
  return api.get('/profile', profileSchema);
}

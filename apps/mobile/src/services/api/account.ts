import type {
  AddressChange,
  AddressProof,
  NameChange,
  PasswordChange,
  Preferences,
} from '@mendalong/shared/contracts/account';
import type { ApiClient } from './client';

export function savePreferences(api: ApiClient, preferences: Preferences): Promise<void> {
  return api.put('/account/preferences', preferences);
}

export function changeName(api: ApiClient, change: NameChange): Promise<void> {
  return api.put('/account/name', change);
}

export function changeAddress(api: ApiClient, change: AddressChange): Promise<void> {
  return api.post('/account/address', change);
}

export function confirmAddress(api: ApiClient, proof: AddressProof): Promise<void> {
  return api.post('/account/address/confirm', proof);
}

export function changePassword(api: ApiClient, change: PasswordChange): Promise<void> {
  return api.post('/account/password', change);
}

export function endAllSessions(api: ApiClient): Promise<void> {
  return api.delete('/account/sessions');
}

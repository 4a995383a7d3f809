import type {
  AddressChange,
  AddressProof,
  NameChange,
  PasswordChange,
  Preferences,
} from '@mendalong/shared/contracts/account';
import { profileSchema, type Profile } from '@mendalong/shared/contracts/profile';
import {
  notificationSettingsSchema,
  type NotificationSettings,
} from '@mendalong/shared/contracts/updates';
import type { ApiClient } from './client';
import { defineQuery } from './query';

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

const NOTIFICATIONS_URL = '/account/notifications';

export const notificationSettingsQuery = defineQuery({
  schema: notificationSettingsSchema,
  url: () => NOTIFICATIONS_URL,
  keepOffline: true,
});

export function saveNotificationSettings(
  api: ApiClient,
  settings: NotificationSettings
): Promise<void> {
  return api.put(NOTIFICATIONS_URL, settings);
}

/** Automatic, so that a background run's fetch does not keep an unused sign-in alive. */
export function fetchProfile(api: ApiClient): Promise<Profile> {
  return api.getAutomatically('/profile', profileSchema);
}

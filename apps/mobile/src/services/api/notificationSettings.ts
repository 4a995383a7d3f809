import {
  notificationSettingsSchema,
  type NotificationSettings,
} from '@mendalong/shared/contracts/updates';
import type { ApiClient } from './client';
import { defineQuery } from './query';

const PATH = '/account/notifications';

export const notificationSettingsQuery = defineQuery({
  schema: notificationSettingsSchema,
  url: () => PATH,
  keepOffline: true,
});

export function saveNotificationSettings(
  api: ApiClient,
  settings: NotificationSettings
): Promise<void> {
  return api.put(PATH, settings);
}

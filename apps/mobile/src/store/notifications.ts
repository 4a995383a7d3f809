import type { Push } from '@mendalong/shared/contracts/pushes';
import { isOnStaff } from '@mendalong/shared/rules/roles';
import { createStore, type StoreApi } from 'zustand';
import { notifications as text } from '#localization/texts.ts';
import type { DeviceServices } from '#services/deviceServices.ts';
import type { NotificationChannel, Tap } from '#services/notifications/notifications.ts';
import type { SessionStore } from './session';
import type { AppLink } from '@mendalong/shared/rules/appLinks';

interface NotificationState {
  /** Whether the phone's settings keep this user's notifications from appearing. */
  areBlocked: boolean;
  /** A tapped notification or link. It waits here for screens to open, which may be after a sign-in. */
  tap: (Tap & { link?: AppLink }) | null;
  askPermission: () => Promise<void>;
  checkPermission: () => Promise<void>;
  /** Resolves to whether the push really appeared. */
  show: (push: Push) => Promise<boolean>;
}

export type NotificationStore = StoreApi<NotificationState>;

export function createNotificationStore(
  { notifications }: DeviceServices,
  session: SessionStore
): NotificationStore {
  function channel(): NotificationChannel {
    const { profile, language } = session.getState();
    const id = profile && isOnStaff(profile.user.role) ? 'alerts' : 'updates';
    return { id, name: text[language].channel[id] };
  }

  return createStore((set, get) => ({
    areBlocked: false,
    tap: null,

    async askPermission() {
      await notifications.askPermission();
      await get().checkPermission();
    },

    async checkPermission() {
      set({ areBlocked: !(await notifications.canShow(channel())) });
    },

    async show(push) {
      try {
        await get().checkPermission();
        if (get().areBlocked || session.getState().profile?.user.id !== push.userId) return false;
        await notifications.show(push, channel());
        return true;
      } catch {
        return false;
      }
    },
  }));
}

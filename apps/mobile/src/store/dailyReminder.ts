import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceServices } from '#services/deviceServices.ts';
import type { ReminderWording } from '#services/reminders/reminders.ts';
import type { Vault } from '#services/storage/vault.ts';

const settingSchema = z.object({ isOn: z.boolean(), hour: z.int(), minute: z.int() });
export type ReminderSetting = z.infer<typeof settingSchema>;

const DEFAULT_SETTING: ReminderSetting = { isOn: true, hour: 9, minute: 0 };

interface DailyReminder {
  userId: string | null;
  /** Kept on this phone for each user, so that it can be changed with no signal. */
  setting: ReminderSetting;
  load: (userId: string) => Promise<void>;
  choose: (setting: ReminderSetting) => Promise<void>;
  /** Does nothing while nobody is signed in, or when the phone already has these reminders. */
  schedule: (instants: number[], wording: ReminderWording) => void;
  clear: () => Promise<void>;
}

export type DailyReminderStore = StoreApi<DailyReminder>;

export function createDailyReminderStore(
  { reminders }: DeviceServices,
  vault: Vault
): DailyReminderStore {
  // Calls to the phone take turns: slow scheduling must not land after a sign-out has cleared it.
  let lastScheduling = Promise.resolve();
  let scheduled: string | null = null;

  return createStore((set, get) => ({
    userId: null,
    setting: DEFAULT_SETTING,

    async load(userId) {
      const [setting = DEFAULT_SETTING] = await vault.readAll(`reminder/${userId}`, settingSchema);
      set({ userId, setting });
    },

    choose(setting) {
      set({ setting });
      return vault.write([[`reminder/${get().userId}`, setting]]);
    },

    schedule(instants, wording) {
      const wanted = JSON.stringify([instants, wording]);
      if (get().userId === null || wanted === scheduled) return;
      scheduled = wanted;
      lastScheduling = lastScheduling
        .then(() => reminders.schedule(instants, wording))
        .catch(() => {
          // The phone may refuse until notifications are allowed, so the next call tries again.
          scheduled = null;
        });
    },

    async clear() {
      set({ userId: null });
      scheduled = null;
      await lastScheduling;
      await reminders.cancelAll();
    },
  }));
}

import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceServices } from '#services/deviceServices.ts';
import type { Reminder } from '#services/reminders/reminders.ts';
import type { Vault } from '#services/storage/vault.ts';
import { PendingReminders } from './pendingReminders';

const settingSchema = z
  .object({
    /** The daily reminder, and its time. */
    isOn: z.boolean(),
    hour: z.int(),
    minute: z.int(),
    /** Doses, other tasks with a time, and appointments. */
    isTimedOn: z.boolean().default(true),
    /** Whether the spaces in which the user is a carer count too. */
    isOnAsCarer: z.boolean().optional(),
    hasAcceptedLateness: z.boolean().default(false),
  })
  // Release 0.1.0 had one switch, which a carer used too.
  .transform((stored) => ({ ...stored, isOnAsCarer: stored.isOnAsCarer ?? stored.isOn }));
export type ReminderSetting = z.infer<typeof settingSchema>;

const DEFAULT_SETTING = settingSchema.parse({ isOn: true, hour: 9, minute: 0, isOnAsCarer: false });

interface ReminderState {
  userId: string | null;
  /** Kept on this phone for each user, so that it can be changed with no signal. */
  setting: ReminderSetting;
  /** Something has to ring at a set time, and the phone allows no exact alarm. */
  mayBeLate: boolean;
  load: (userId: string) => Promise<void>;
  choose: (changes: Partial<ReminderSetting>) => Promise<void>;
  /** `listWanted` is called later, and once for many requests, so a tick never waits for it. */
  schedule: (listWanted: () => Reminder[]) => Promise<void>;
  clear: () => Promise<void>;
}

export type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore(device: DeviceServices, vault: Vault): ReminderStore {
  const pending = new PendingReminders(device);
  // Calls to the phone take turns: slow scheduling must not land after a sign-out has cleared it.
  // No timer delays them, because Android stops timers as soon as the app leaves the screen.
  let lastTurn = Promise.resolve();
  let isTurnWaiting = false;

  async function takeTurn(listWanted: () => Reminder[]): Promise<void> {
    const isExact = await device.reminders.canBeExact().catch(() => false);
    isTurnWaiting = false;
    const wanted = store.getState().userId === null ? [] : listWanted();
    const mayBeLate = !isExact && wanted.some(({ channel }) => channel.id === 'timed');
    store.setState({ mayBeLate });
    await pending.changeTo(wanted, isExact);
  }

  const store: ReminderStore = createStore((set, get) => ({
    userId: null,
    setting: DEFAULT_SETTING,
    mayBeLate: false,

    async load(userId) {
      const [setting = DEFAULT_SETTING] = await vault.readAll(`reminder/${userId}`, settingSchema);
      set({ userId, setting });
    },

    choose(changes) {
      const setting = { ...get().setting, ...changes };
      set({ setting });
      return vault.write([[`reminder/${get().userId}`, setting]]);
    },

    schedule(listWanted) {
      if (isTurnWaiting) return lastTurn;
      isTurnWaiting = true;
      lastTurn = lastTurn
        .then(() => takeTurn(listWanted))
        .catch(() => {
          // The phone may refuse until notifications are allowed. The next turn tries again.
        });
      return lastTurn;
    },

    clear() {
      set({ userId: null });
      return get().schedule(() => []);
    },
  }));
  return store;
}

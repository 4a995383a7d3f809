import { latestHeard, steadySkew } from '@mendalong/shared/rules/clockSkew';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceServices } from '#services/deviceServices.ts';
import type { Vault } from '#services/storage/vault.ts';

const CLOCK_NAME = 'serverClock';
const clockSchema = z.object({ skewMs: z.number(), lastHeardAt: z.number() });

export interface Connection {
  isOffline: boolean;
  /** The server's last reply said that this version of the app is too old. */
  needsUpdate: boolean;
  /** How far the server's clock is ahead of the phone's. */
  skewMs: number;
  /** The server's time in the newest reply. No change to the phone's clock can move it. */
  lastHeardAt: number;
  /** `now()` as of the last tick, for screens that follow the time. */
  lastTick: number;
  /** The phone's zone as of the last tick. It only marks a change: named zones are unreliable on Hermes. */
  timeZone: string;
  /** The phone's time, corrected against the server's. */
  now: () => number;
  tick: () => void;
  /** What is known of the server's clock is kept on disk from `load` until `clear`. */
  load: () => Promise<void>;
  clear: () => Promise<void>;
  setOffline: (isOffline: boolean) => void;
  noteAnswer: (serverTime: string, needsUpdate: boolean) => void;
}

export type ConnectionStore = StoreApi<Connection>;

export function createConnectionStore({ system }: DeviceServices, vault: Vault): ConnectionStore {
  let isKeptOnDisk = false;

  return createStore((set, get) => ({
    isOffline: false,
    needsUpdate: false,
    skewMs: 0,
    lastHeardAt: 0,
    lastTick: system.now(),
    timeZone: system.refreshTimeZone(),

    now: () => system.now() + get().skewMs,

    tick: () => set({ lastTick: get().now(), timeZone: system.refreshTimeZone() }),

    async load() {
      isKeptOnDisk = true;
      const [clock] = await vault.readAll(CLOCK_NAME, clockSchema);
      if (clock) set(clock);
      get().tick();
    },

    clear() {
      isKeptOnDisk = false;
      return vault.remove([CLOCK_NAME]);
    },

    setOffline: (isOffline) => set({ isOffline }),

    noteAnswer(serverTime, needsUpdate) {
      const repliedAt = Date.parse(serverTime);
      const lastHeardAt = latestHeard(get().lastHeardAt, repliedAt);
      const skewMs = steadySkew(get().skewMs, repliedAt - system.now());
      if (isKeptOnDisk) vault.writeIfRoom([[CLOCK_NAME, { skewMs, lastHeardAt }]]);
      set({ isOffline: false, needsUpdate, skewMs, lastHeardAt, lastTick: system.now() + skewMs });
    },
  }));
}

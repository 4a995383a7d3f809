import { steadySkew } from '@mendalong/shared/rules/clockSkew';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceServices } from '../services/deviceServices';
import type { Vault } from '../services/storage/vault';

const SKEW_NAME = 'clockSkew';

export interface Connection {
  isOffline: boolean;
  /** How far the server's clock is ahead of the phone's. */
  skewMs: number;
  /** `now()` as of the last tick, for screens that follow the time. */
  lastTick: number;
  /** The phone's time, corrected against the server's. */
  now: () => number;
  tick: () => void;
  load: () => Promise<void>;
  setOffline: (isOffline: boolean) => void;
  noteAnswer: (serverTime: string) => void;
}

export type ConnectionStore = StoreApi<Connection>;

export function createConnectionStore({ system }: DeviceServices, vault: Vault): ConnectionStore {
  return createStore((set, get) => ({
    isOffline: false,
    skewMs: 0,
    lastTick: system.now(),

    now: () => system.now() + get().skewMs,

    tick: () => set({ lastTick: get().now() }),

    async load() {
      const [skewMs = 0] = await vault.readAll(SKEW_NAME, z.number());
      set({ skewMs, lastTick: system.now() + skewMs });
    },

    setOffline: (isOffline) => set({ isOffline }),

    noteAnswer(serverTime) {
      const skewMs = steadySkew(get().skewMs, Date.parse(serverTime) - system.now());
      if (skewMs !== get().skewMs) void vault.write([[SKEW_NAME, skewMs]]);
      set({ isOffline: false, skewMs, lastTick: system.now() + skewMs });
    },
  }));
}

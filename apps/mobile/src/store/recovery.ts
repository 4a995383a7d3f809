import { createStore, type StoreApi } from 'zustand';
import type { ApiClient } from '#services/api/client.ts';
import type { DeviceServices } from '#services/deviceServices.ts';
import type { SecretName } from '#services/secureStore/secureStore.ts';
import type { Vault } from '#services/storage/vault.ts';
import { retireToken } from './retiredToken';
import type { SessionStore } from './session';

const TRIES_BEFORE_RESET = 3;

// These two are not sealed, because they are needed when the vault will not open.
const FAILED_STARTS_NAME = 'failedStarts';
const EMERGENCY_PHONE_NAME = 'emergencyPhone';

/** `mostUnsent` counts the outbox's sealed entries, of which some may have been sent already. */
export type Loss = { of: 'signIn' } | { of: 'everything'; mostUnsent: number };

interface Recovery {
  /** What a reset would lose. Null until several starts have failed on an unreadable secret. */
  loss: Loss | null;
  /** The provider's, for whoever is signed in. */
  emergencyPhone: string | null;
  /** Restores the session for the screens, and counts a failure. Background runs do not call it. */
  start: () => Promise<void>;
  /** Gives up only what still cannot be read, and no more than `loss` has warned of. */
  reset: () => Promise<void>;
}

export type RecoveryStore = StoreApi<Recovery>;

/** The way out when the phone's secure store can no longer read the app's secrets. */
export function createRecoveryStore(
  device: DeviceServices,
  api: ApiClient,
  vault: Vault,
  session: SessionStore
): RecoveryStore {
  const { secureStore, storage, system } = device;
  let failedStarts = 0;

  async function readPlain(name: string): Promise<string | null> {
    const [item] = await storage.read([name]);
    return item?.[1] ?? null;
  }

  /** A full disk must not stop the app, and the value is also in memory. */
  function keepPlain(name: string, value: string | null): Promise<void> {
    const keeping = value === null ? storage.remove([name]) : storage.write([[name, value]]);
    return keeping.catch(() => undefined);
  }

  function isUnreadable(name: SecretName): Promise<boolean> {
    return secureStore.get(name).then(
      () => false,
      () => true
    );
  }

  async function findLoss(): Promise<Loss | null> {
    if (await isUnreadable('storageKey')) {
      return { of: 'everything', mostUnsent: (await vault.namesUnder('outbox/')).length };
    }
    return (await isUnreadable('sessionToken')) ? { of: 'signIn' } : null;
  }

  /** Until the server has ended the sign-in, it goes on sending pushes to this phone. */
  async function retireSignIn(): Promise<void> {
    await retireToken({ api, device }, await secureStore.get('sessionToken'));
  }

  async function noteFailure(): Promise<void> {
    store.setState({ loss: null, emergencyPhone: await readPlain(EMERGENCY_PHONE_NAME) });
    const loss = await findLoss();
    // Off the screen, the phone may only be locked.
    if (!loss || !system.isOnScreen()) return;
    failedStarts = 1 + Math.max(failedStarts, Number(await readPlain(FAILED_STARTS_NAME)));
    await keepPlain(FAILED_STARTS_NAME, String(failedStarts));
    if (failedStarts >= TRIES_BEFORE_RESET) store.setState({ loss });
  }

  const store: RecoveryStore = createStore((_set, get) => ({
    loss: null,
    emergencyPhone: null,

    async start() {
      try {
        await session.getState().restore();
      } catch (error) {
        await noteFailure();
        throw error;
      }
    },

    async reset() {
      const loss = await findLoss();
      if (!loss || loss.of !== get().loss?.of) return;
      // Android would store the next one under the same broken key.
      if (await isUnreadable('retiredToken')) await secureStore.remove('retiredToken');
      await retireSignIn().catch(() => {
        // One that the phone cannot read or keep expires on the server by itself.
      });
      await secureStore.remove('sessionToken');
      if (loss.of === 'everything') await vault.destroy();
      await get().start();
      // The reminders, notifications and downloads of the lost sign-in are still on the phone.
      await session.getState().end();
    },
  }));

  session.subscribe(({ isRestored, profile }, before) => {
    if (!isRestored) return;
    if (!before.isRestored) {
      store.setState({ loss: null });
      void keepPlain(FAILED_STARTS_NAME, null);
    }
    if (before.isRestored && profile === before.profile) return;
    const emergencyPhone = profile?.provider.emergencyPhone ?? null;
    store.setState({ emergencyPhone });
    void keepPlain(EMERGENCY_PHONE_NAME, emergencyPhone);
  });
  return store;
}

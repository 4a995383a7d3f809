import type { Measurement } from '@mendalong/shared/contracts/measurements';
import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import { isOutOfRange } from '@mendalong/shared/rules/measurementLimits';
import { canMakeEntries } from '@mendalong/shared/rules/roles';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceServices } from '#services/deviceServices.ts';
import { findNews } from '#services/healthStore/findNews.ts';
import type { Availability, HealthStoreType } from '#services/healthStore/healthStore.ts';
import type { Vault } from '#services/storage/vault.ts';
import { healthLedgerSchema, worthShowing, type HealthLedger } from './healthLedger';
import type { OutboxStore } from './outbox';

const CONNECTED_PREFIX = 'healthConnected/';
const LEDGER_PREFIX = 'healthLedger/';

/** Names an entry for the outbox. */
type TitleOf = (entry: Measurement) => string;

export interface HealthImport {
  userId: string | null;
  /** The spaces that the user connected on this phone. The choice outlasts a sign-in. */
  connectedIds: string[];
  ledgers: HealthLedger[];
  /** Null until the health store has been checked. */
  availability: Availability | null;
  readableTypes: HealthStoreType[] | null;
  hasFailed: boolean;
  load: (userId: string) => Promise<void>;
  clear: () => Promise<void>;
  /** Shows the phone's prompt. Does nothing where the health store is not available. */
  connect: (enrolmentId: string) => Promise<void>;
  disconnect: (enrolmentId: string) => Promise<void>;
  /** Imports into those of the spaces that are connected. Never rejects. */
  run: (spaces: SpaceSummary[], titleOf: TitleOf) => Promise<void>;
  markSeen: (enrolmentId: string, entries: Measurement[]) => Promise<void>;
}

export type HealthImportStore = StoreApi<HealthImport>;

const SIGNED_OUT = {
  userId: null,
  connectedIds: [],
  ledgers: [],
  readableTypes: null,
  hasFailed: false,
};

/** A carer's phone counts the carer's steps, whatever they may enter for the patient. */
export function canImportInto(space: SpaceSummary): boolean {
  return space.role === 'patient' && canMakeEntries(space);
}

export function ledgerOf({ ledgers }: HealthImport, enrolmentId: string): HealthLedger | undefined {
  return ledgers.find((ledger) => ledger.enrolmentId === enrolmentId);
}

export function createHealthImportStore(
  { healthStore, system }: DeviceServices,
  vault: Vault,
  outbox: OutboxStore
): HealthImportStore {
  // Imports run one at a time, or two of them would add the same entries.
  let lastRun = Promise.resolve();

  return createStore((set, get) => {
    const isConnected = ({ enrolmentId }: SpaceSummary): boolean =>
      get().connectedIds.includes(enrolmentId);

    const ledgersBesides = (enrolmentId: string): HealthLedger[] =>
      get().ledgers.filter((ledger) => ledger.enrolmentId !== enrolmentId);

    function keepConnected(connectedIds: string[]): Promise<void> {
      set({ connectedIds });
      return vault.write([[`${CONNECTED_PREFIX}${get().userId}`, connectedIds]]);
    }

    function keepLedger(ledger: HealthLedger): Promise<void> {
      set({ ledgers: [...ledgersBesides(ledger.enrolmentId), ledger] });
      return vault.write([[LEDGER_PREFIX + ledger.enrolmentId, ledger]]);
    }

    async function isAvailable(): Promise<boolean> {
      const availability = await healthStore.availability();
      set({ availability });
      return availability === 'available';
    }

    async function importInto(space: SpaceSummary, titleOf: TitleOf): Promise<void> {
      const { enrolmentId, firstDate } = space;
      const types = await healthStore.readableTypes();
      const now = system.now();
      const { news, known, isComplete } = await findNews(healthStore, {
        enrolmentId,
        firstDate,
        types,
        known: ledgerOf(get(), enrolmentId)?.known ?? [],
        now,
      });

      // Reading takes a while, and the outbox may by now be someone else's.
      if (!isConnected(space)) return;
      await outbox.getState().addAll(
        news
          .filter((entry) => !isOutOfRange(entry))
          .map((entry) => ({
            title: titleOf(entry),
            draft: { ...entry, kind: 'measurement', enrolmentId, isDeleted: false },
          }))
      );

      // The ledger comes second, so that a crash in between repeats entries rather than losing them.
      if (!isConnected(space)) return;
      const unseen = worthShowing([...(ledgerOf(get(), enrolmentId)?.unseen ?? []), ...news]);
      set({ readableTypes: types, hasFailed: !isComplete });
      await keepLedger({ enrolmentId, readAt: new Date(now).toISOString(), known, unseen });
    }

    async function importAll(spaces: SpaceSummary[], titleOf: TitleOf): Promise<void> {
      const own = spaces.filter(canImportInto);
      if (own.length === 0 || !(await isAvailable())) return;
      for (const space of own.filter(isConnected)) await importInto(space, titleOf);
    }

    return {
      ...SIGNED_OUT,
      availability: null,

      async load(userId) {
        const [connectedIds = []] = await vault.readAll(
          CONNECTED_PREFIX + userId,
          z.array(z.string())
        );
        const ledgers = await vault.readAll(LEDGER_PREFIX, healthLedgerSchema);
        set({ userId, connectedIds, ledgers });
      },

      clear() {
        set(SIGNED_OUT);
        return vault.removeAll(LEDGER_PREFIX);
      },

      async connect(enrolmentId) {
        const { userId } = get();
        if (!(await isAvailable())) return;
        await healthStore.askAccess();
        // Also after a refusal, so that the import starts by itself once Settings allow it.
        if (get().userId === userId) await keepConnected([...get().connectedIds, enrolmentId]);
      },

      async disconnect(enrolmentId) {
        if (!get().connectedIds.includes(enrolmentId)) return;
        set({ ledgers: ledgersBesides(enrolmentId) });
        await keepConnected(get().connectedIds.filter((id) => id !== enrolmentId));
        await vault.remove([LEDGER_PREFIX + enrolmentId]);
      },

      run(spaces, titleOf) {
        lastRun = lastRun
          .then(() => importAll(spaces, titleOf))
          .catch(() => set({ hasFailed: true }));
        return lastRun;
      },

      async markSeen(enrolmentId, entries) {
        const ledger = ledgerOf(get(), enrolmentId);
        if (!ledger) return;
        const seenIds = entries.map(({ id }) => id);
        await keepLedger({
          ...ledger,
          unseen: ledger.unseen.filter(({ id }) => !seenIds.includes(id)),
        });
      },
    };
  });
}

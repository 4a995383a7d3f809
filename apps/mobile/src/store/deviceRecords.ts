import { outOfRangeReportSchema } from '@mendalong/shared/contracts/measurements';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Vault } from '#services/storage/vault.ts';

/** A device's record that has not yet been assigned to a patient. Every later release has to read it. */
const heldRecordSchema = outOfRangeReportSchema.extend({
  /** The device's Bluetooth ids, which identify it across spaces. */
  bleIds: z.array(z.string()),
  user: z.int().nullable(),
  /** False where the device's clock is wrong, and `measuredAt` is only when the record arrived. */
  isDated: z.boolean(),
  receivedAt: z.number(),
});
export type HeldRecord = z.infer<typeof heldRecordSchema>;

/** Which of a device's records one space has kept and declined. It outlasts the pairing. */
const ledgerSchema = z.object({
  enrolmentId: z.string(),
  patientId: z.string().optional(),
  deviceId: z.string(),
  bleIds: z.array(z.string()),
  keptIds: z.array(z.string()),
  declinedIds: z.array(z.string()),
});
export type DeviceLedger = z.infer<typeof ledgerSchema>;

interface DeviceRecords {
  /** Like the outbox, what is here waits on disk when the user's sign-in expires. */
  userId: string | null;
  held: HeldRecord[];
  ledgers: DeviceLedger[];

  load: (userId: string) => Promise<void>;
  unload: () => void;
  erase: () => Promise<void>;
  /** Resolves once they are on disk. */
  hold: (records: HeldRecord[]) => Promise<void>;
  release: (records: HeldRecord[]) => void;
  keepLedger: (ledger: DeviceLedger) => void;
}

export type DeviceRecordsStore = StoreApi<DeviceRecords>;

export function createDeviceRecordsStore(vault: Vault): DeviceRecordsStore {
  return createStore((set, get) => {
    const recordName = ({ bleIds, id }: HeldRecord): string =>
      `deviceRecords/${get().userId}/held/${bleIds[0]}/${id}`;
    const ledgerName = ({ enrolmentId, deviceId }: DeviceLedger): string =>
      `deviceRecords/${get().userId}/ledger/${enrolmentId}/${deviceId}`;

    return {
      userId: null,
      held: [],
      ledgers: [],

      async load(userId) {
        const held = await vault.readAll(`deviceRecords/${userId}/held/`, heldRecordSchema);
        const ledgers = await vault.readAll(`deviceRecords/${userId}/ledger/`, ledgerSchema);
        set({ userId, held, ledgers });
      },

      unload: () => set({ userId: null, held: [], ledgers: [] }),

      erase() {
        set({ held: [], ledgers: [] });
        return vault.removeAll(`deviceRecords/${get().userId}/`);
      },

      async hold(records) {
        const { userId } = get();
        if (records.length === 0) return;
        if (userId === null) throw new Error('Nobody is signed in');
        await vault.write(records.map((record) => [recordName(record), record]));
        if (get().userId === userId) set({ held: [...get().held, ...records] });
      },

      release(records) {
        set({ held: get().held.filter((record) => !records.includes(record)) });
        // If the removal fails, the ledger still says whether the record was kept or declined.
        vault.remove(records.map(recordName)).catch(() => undefined);
      },

      keepLedger(ledger) {
        const name = ledgerName(ledger);
        set({ ledgers: [...get().ledgers.filter((other) => ledgerName(other) !== name), ledger] });
        vault.writeIfRoom([[name, ledger]]);
      },
    };
  });
}

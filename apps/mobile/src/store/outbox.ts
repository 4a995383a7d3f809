import { syncRecordSchema, type SyncResult } from '@mendalong/shared/contracts/sync';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceServices } from '../services/deviceServices';
import type { Vault } from '../services/storage/vault';
import { isWaiting, outboxEntrySchema, type Draft, type OutboxEntry } from './outboxEntry';

interface Addition {
  title: string;
  draft: Draft;
}

export interface Outbox {
  /** Each user has an outbox of their own, which waits on disk while they are signed out. */
  userId: string | null;
  /** Oldest first. */
  entries: OutboxEntry[];
  /** The last attempt to send failed. */
  isStalled: boolean;
  load: (userId: string) => Promise<void>;
  unload: () => void;
  /** Resolves, with the record's client id, once the entry is on disk. */
  add: (addition: Addition) => Promise<string>;
  addAll: (additions: Addition[]) => Promise<void>;
  noteAnswers: (results: SyncResult[]) => Promise<void>;
  sendAgain: (entry: OutboxEntry) => Promise<void>;
  remove: (entries: OutboxEntry[]) => Promise<void>;
}

export type OutboxStore = StoreApi<Outbox>;

export function createOutboxStore({ crypto, system }: DeviceServices, vault: Vault): OutboxStore {
  let lastSequence = 0;

  return createStore((set, get) => {
    const nameOf = ({ record }: OutboxEntry): string => `outbox/${get().userId}/${record.clientId}`;

    /** The disk comes first, so that the screen never shows what a crash would lose. */
    async function put(changed: OutboxEntry[]): Promise<void> {
      const { userId } = get();
      if (userId === null) throw new Error('Nobody is signed in');
      await vault.write(changed.map((entry) => [nameOf(entry), entry]));
      if (get().userId !== userId) return;
      const bySequence = new Map(
        [...get().entries, ...changed].map((entry) => [entry.sequence, entry])
      );
      set({ entries: [...bySequence.values()] });
    }

    /** Turning the phone's clock back must not date a change before the one that it follows. */
    function nextChangeTime(): string {
      const now = new Date(system.now()).toISOString();
      const latest = get().entries.filter(isWaiting).at(-1)?.record.changedAt ?? now;
      return latest > now ? latest : now;
    }

    function newEntry({ title, draft }: Addition, changedAt: string): OutboxEntry {
      const record = syncRecordSchema.parse({ ...draft, clientId: crypto.newId(), changedAt });
      return { sequence: ++lastSequence, record, title, answer: null };
    }

    return {
      userId: null,
      entries: [],
      isStalled: false,

      async load(userId) {
        const entries = await vault.readAll(`outbox/${userId}/`, outboxEntrySchema);
        entries.sort((first, second) => first.sequence - second.sequence);
        lastSequence = entries.at(-1)?.sequence ?? 0;
        set({ userId, entries });
      },

      unload: () => set({ userId: null, entries: [] }),

      async add(addition) {
        const entry = newEntry(addition, nextChangeTime());
        await put([entry]);
        return entry.record.clientId;
      },

      async addAll(additions) {
        const changedAt = nextChangeTime();
        await put(additions.map((addition) => newEntry(addition, changedAt)));
      },

      noteAnswers(results) {
        const byId = new Map(results.map((result) => [result.clientId, result]));
        const answered = get().entries.flatMap((entry) => {
          const result = byId.get(entry.record.clientId);
          return result ? [{ ...entry, answer: answerOf(result, system.now()) }] : [];
        });
        return put(answered);
      },

      sendAgain: (entry) => put([{ ...entry, answer: null }]),

      async remove(entries) {
        await vault.remove(entries.map(nameOf));
        const removedIds = new Set(entries.map(({ record }) => record.clientId));
        set({ entries: get().entries.filter(({ record }) => !removedIds.has(record.clientId)) });
      },
    };
  });
}

function answerOf(result: SyncResult, now: number): OutboxEntry['answer'] {
  if (result.status === 'saved') return { status: 'saved', at: now };
  return { status: 'refused', reason: result.reason };
}

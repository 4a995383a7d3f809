import { syncRecordSchema, type SyncResult } from '@mendalong/shared/contracts/sync';
import type { OpenedAssessment } from '@mendalong/shared/rules/foreseeAdvice';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceServices } from '#services/deviceServices.ts';
import type { Vault } from '#services/storage/vault.ts';
import type { ConnectionStore } from './connection';
import {
  isRefused,
  isWaiting,
  outboxEntrySchema,
  photosOf,
  salvage,
  type Draft,
  type OutboxEntry,
  type SealedPhoto,
  type UnreadableEntry,
} from './outboxEntry';

interface Addition {
  title: string;
  draft: Draft;
  /** The photos that the record names. From now on they are deleted with the entry. */
  photos?: SealedPhoto[];
  /** The assessment that a response answers, which Today may no longer hold. Only `add` uses it. */
  answered?: OpenedAssessment;
}

/** Adds a `warning` to each of these entries, all of one space, that breaks a rule. */
type Judge = (added: OutboxEntry[], answered?: OpenedAssessment) => OutboxEntry[];

export interface Outbox {
  /** Each user has an outbox of their own, which waits on disk while they are signed out. */
  userId: string | null;
  /** Oldest first. */
  entries: OutboxEntry[];
  /** These cannot be sent. They stay on disk until the user gives them up. */
  unreadable: UnreadableEntry[];
  /** Removed entries that had a refusal or advice, kept because an open screen may still show it. */
  departed: OutboxEntry[];
  /** The last attempt to send failed. */
  isStalled: boolean;
  load: (userId: string) => Promise<void>;
  unload: () => void;
  /** What is on disk for the users of this phone who are not signed in. */
  readOtherOutboxes: () => Promise<OutboxEntry[]>;
  /** Resolves, with the record's client id, once the entry is on disk. */
  add: (addition: Addition) => Promise<string>;
  addAll: (additions: Addition[]) => Promise<void>;
  noteAnswers: (results: SyncResult[]) => void;
  notePhotoAnswer: (photoId: string, answer: OutboxEntry['answer']) => void;
  /** Sends whatever was refused again: the record, or its photos. */
  sendAgain: (entry: OutboxEntry) => void;
  /** The words, and the other photos, stay. */
  removeRefusedPhotos: (entry: OutboxEntry) => Promise<void>;
  readPhoto: (photoId: string) => Promise<Uint8Array>;
  /** Puts each in place of the entry with its client id. */
  replace: (changed: OutboxEntry[]) => void;
  remove: (entries: OutboxEntry[]) => Promise<void>;
  removeUnreadable: (entries: UnreadableEntry[]) => Promise<void>;
}

export type OutboxStore = StoreApi<Outbox>;

export function createOutboxStore(
  { crypto, system }: DeviceServices,
  connection: ConnectionStore,
  vault: Vault,
  judge: Judge
): OutboxStore {
  let lastSequence = 0;

  return createStore((set, get) => {
    const nameOf = ({ record }: OutboxEntry): string => `outbox/${get().userId}/${record.clientId}`;

    /** The disk comes first, so that the screen never shows what a crash would lose. */
    async function append(added: OutboxEntry[]): Promise<void> {
      const { userId } = get();
      if (userId === null) throw new Error('Nobody is signed in');
      await vault.write(added.map((entry) => [nameOf(entry), entry]));
      if (get().userId === userId) set({ entries: [...get().entries, ...added] });
    }

    /** The photos go first, so that a crash leaves no file that nothing names. */
    async function erase(names: string[], photoIds: string[]): Promise<void> {
      await Promise.all([vault.removeFiles(photoIds), vault.remove(names)]);
    }

    /** Turning the phone's clock back must not date a change before the one that it follows. */
    function nextChangeTime(): string {
      const now = new Date(system.now()).toISOString();
      const latest = get().entries.filter(isWaiting).at(-1)?.record.changedAt ?? now;
      return latest > now ? latest : now;
    }

    function newEntry({ title, draft, photos }: Addition, changedAt: string): OutboxEntry {
      const record = syncRecordSchema.parse({
        ...draft,
        clientId: crypto.newId(),
        changedAt,
        lastHeardAt: new Date(connection.getState().lastHeardAt).toISOString(),
      });
      return {
        sequence: ++lastSequence,
        record,
        title,
        answer: null,
        photos: photos?.map((photo) => ({ ...photo, answer: null })),
      };
    }

    return {
      userId: null,
      entries: [],
      unreadable: [],
      departed: [],
      isStalled: false,

      async load(userId) {
        const { values, unreadable } = await vault.openAll(`outbox/${userId}/`, outboxEntrySchema);
        const entries = values.sort((first, second) => first.sequence - second.sequence);
        lastSequence = entries.at(-1)?.sequence ?? 0;
        set({ userId, entries, unreadable: unreadable.map(salvage) });
      },

      unload: () =>
        set({ userId: null, entries: [], unreadable: [], departed: [], isStalled: false }),

      async readOtherOutboxes() {
        const { userId } = get();
        const userIds = (await vault.namesUnder('outbox/')).map((name) => name.split('/')[1]);
        const outboxes = [...new Set(userIds)]
          .filter((otherId) => otherId !== userId)
          .map((otherId) => vault.readAll(`outbox/${otherId}/`, outboxEntrySchema));
        return (await Promise.all(outboxes)).flat();
      },

      async add(addition) {
        const entry = newEntry(addition, nextChangeTime());
        await append(judge([entry], addition.answered));
        return entry.record.clientId;
      },

      async addAll(additions) {
        const changedAt = nextChangeTime();
        await append(judge(additions.map((addition) => newEntry(addition, changedAt))));
      },

      noteAnswers(results) {
        const { lastHeardAt } = connection.getState();
        const byClientId = new Map(results.map((result) => [result.clientId, result]));
        get().replace(
          get().entries.flatMap((entry) => {
            const result = byClientId.get(entry.record.clientId);
            return result ? { ...entry, answer: answerOf(result, lastHeardAt) } : [];
          })
        );
      },

      notePhotoAnswer(photoId, answer) {
        const entry = get().entries.find((each) => photosOf(each).some(({ id }) => id === photoId));
        if (!entry) return;
        const photos = photosOf(entry).map((photo) =>
          photo.id === photoId ? { ...photo, answer } : photo
        );
        get().replace([{ ...entry, photos }]);
      },

      sendAgain(entry) {
        const photos = entry.photos?.map(withoutRefusal);
        get().replace([{ ...withoutRefusal(entry), photos }]);
      },

      removeRefusedPhotos(entry) {
        const refused = photosOf(entry).filter(({ answer }) => answer?.status === 'refused');
        const removal = vault.removeFiles(refused.map(({ id }) => id));
        const photos = photosOf(entry).filter((photo) => !refused.includes(photo));
        get().replace([{ ...entry, photos }]);
        return removal;
      },

      readPhoto: (photoId) => vault.readFile(photoId),

      replace(changed) {
        const byClientId = new Map(changed.map((entry) => [entry.record.clientId, entry]));
        const entries = get().entries.map(
          (entry) => byClientId.get(entry.record.clientId) ?? entry
        );
        const replaced = entries.filter(({ record }) => byClientId.has(record.clientId));
        // A full disk must not stop the sending. If an answer is lost, the entry is only sent again.
        vault.writeIfRoom(replaced.map((entry) => [nameOf(entry), entry]));
        set({ entries });
      },

      remove(entries) {
        const removedIds = new Set(entries.map(({ record }) => record.clientId));
        set({
          entries: get().entries.filter(({ record }) => !removedIds.has(record.clientId)),
          departed: [
            ...get().departed,
            ...entries.filter((entry) => isRefused(entry) || entry.warning),
          ],
        });
        const photoIds = entries.flatMap(photosOf).map(({ id }) => id);
        return erase(entries.map(nameOf), photoIds);
      },

      removeUnreadable(entries) {
        set({ unreadable: get().unreadable.filter((entry) => !entries.includes(entry)) });
        const photoIds = entries.flatMap(({ record }) => record.photoIds ?? []);
        return erase(
          entries.map(({ name }) => name),
          photoIds
        );
      },
    };
  });
}

function withoutRefusal<Sent extends Pick<OutboxEntry, 'answer'>>(sent: Sent): Sent {
  return sent.answer?.status === 'refused' ? { ...sent, answer: null } : sent;
}

function answerOf(result: SyncResult, at: number): OutboxEntry['answer'] {
  if (result.status === 'saved') return { status: 'saved', at };
  return { status: 'refused', code: result.code, reason: result.reason };
}

import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceServices } from '#services/deviceServices.ts';
import type { NoPhoto, PhotoOrigin, PickedPhoto } from '#services/photoPicker/photoPicker.ts';
import type { Vault } from '#services/storage/vault.ts';
import type { OutboxStore } from './outbox';
import { photosOf, sealedPhotoSchema } from './outboxEntry';

const unfinishedSchema = z.object({
  enrolmentId: z.string(),
  /** The thread that it answers. Null if it begins one. */
  updateId: z.string().nullable(),
  body: z.string(),
  photos: z.array(sealedPhotoSchema),
  /** The camera or the library is open for it. */
  awaitsPhoto: z.boolean(),
});
export type UnfinishedMessage = z.infer<typeof unfinishedSchema>;
export type Destination = Pick<UnfinishedMessage, 'enrolmentId' | 'updateId'>;

interface UnfinishedMessages {
  /** Like the outbox, what is here waits on disk when the user's sign-in expires. */
  userId: string | null;
  /** At most one for each destination. */
  all: UnfinishedMessage[];
  /** The outbox must have been loaded. */
  load: (userId: string) => Promise<void>;
  unload: () => void;
  setBody: (destination: Destination, body: string) => void;
  addPhoto: (destination: Destination, origin: PhotoOrigin) => Promise<'added' | NoPhoto>;
  /** Adds the photo that was taken while Android had closed the app. */
  recoverPhoto: () => Promise<void>;
  removePhoto: (destination: Destination, photoId: string) => Promise<void>;
  /** For a message that is now in the outbox, which has taken over its photos. */
  forget: (destination: Destination) => void;
  discard: (messages: UnfinishedMessage[]) => Promise<void>;
}

export type UnfinishedMessagesStore = StoreApi<UnfinishedMessages>;

export function messageTo(all: UnfinishedMessage[], destination: Destination): UnfinishedMessage {
  const empty = { ...destination, body: '', photos: [], awaitsPhoto: false };
  return all.find((message) => goesTo(message, destination)) ?? empty;
}

export function hasContent({ body, photos }: UnfinishedMessage): boolean {
  return body.trim() !== '' || photos.length > 0;
}

function goesTo(message: UnfinishedMessage, { enrolmentId, updateId }: Destination): boolean {
  return message.enrolmentId === enrolmentId && message.updateId === updateId;
}

/** Keeps a message on disk as it is written, because the phone may close the app at any moment. */
export function createUnfinishedMessagesStore(
  { crypto, photoPicker }: DeviceServices,
  vault: Vault,
  outbox: OutboxStore
): UnfinishedMessagesStore {
  return createStore((set, get) => {
    const nameOf = ({ enrolmentId, updateId }: Destination): string =>
      `unfinishedMessages/${get().userId}/${enrolmentId}/${updateId ?? 'new'}`;
    const without = (destination: Destination): UnfinishedMessage[] =>
      get().all.filter((message) => !goesTo(message, destination));

    /** With a full disk the message is still kept until the app closes, so this never rejects. */
    async function change(to: Destination, fields: Partial<UnfinishedMessage>): Promise<void> {
      if (get().userId === null) return;
      const changed = { ...messageTo(get().all, to), ...fields };
      const isEmpty = changed.body === '' && changed.photos.length === 0 && !changed.awaitsPhoto;
      set({ all: isEmpty ? without(to) : [...without(to), changed] });
      const saving = isEmpty ? vault.remove([nameOf(to)]) : vault.write([[nameOf(to), changed]]);
      await saving.catch(() => undefined);
    }

    async function attach(destination: Destination, { jpeg, size }: PickedPhoto): Promise<void> {
      const { userId } = get();
      const id = crypto.newId();
      await vault.writeFile(id, jpeg);
      if (userId === null || get().userId !== userId) return vault.removeFiles([id]);
      const { photos } = messageTo(get().all, destination);
      await change(destination, { photos: [...photos, { id, size }] });
    }

    return {
      userId: null,
      all: [],

      async load(userId) {
        const all = await vault.readAll(`unfinishedMessages/${userId}/`, unfinishedSchema);
        set({ userId, all });
        // The app may have been closed between adding a message to the outbox and forgetting it.
        const sentPhotos = outbox.getState().entries.flatMap(photosOf);
        const sentIds = sentPhotos.map(({ id }) => id);
        const sent = all.filter(({ photos }) => photos.some(({ id }) => sentIds.includes(id)));
        for (const message of sent) get().forget(message);
      },

      unload: () => set({ userId: null, all: [] }),

      setBody: (destination, body) => void change(destination, { body }),

      async addPhoto(destination, origin) {
        await change(destination, { awaitsPhoto: true });
        try {
          const picked = await photoPicker.pick(origin);
          if (typeof picked === 'string') return picked;
          await attach(destination, picked);
          return 'added';
        } finally {
          await change(destination, { awaitsPhoto: false });
        }
      },

      async recoverPhoto() {
        const awaiting = get().all.find((message) => message.awaitsPhoto);
        const picked = await photoPicker.recover();
        if (!awaiting) return;
        await change(awaiting, { awaitsPhoto: false });
        if (typeof picked !== 'string') await attach(awaiting, picked);
      },

      async removePhoto(destination, photoId) {
        const { photos } = messageTo(get().all, destination);
        await change(destination, { photos: photos.filter(({ id }) => id !== photoId) });
        await vault.removeFiles([photoId]);
      },

      forget: (destination) =>
        void change(destination, { body: '', photos: [], awaitsPhoto: false }),

      discard(messages) {
        const removal = vault.removeFiles(
          messages.flatMap(({ photos }) => photos.map(({ id }) => id))
        );
        for (const message of messages) get().forget(message);
        return removal;
      },
    };
  });
}

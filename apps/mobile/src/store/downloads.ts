import type { LibraryItem } from '@mendalong/shared/contracts/library';
import type { MediaFile } from '@mendalong/shared/contracts/uploads';
import { picturesIn, videosIn } from '@mendalong/shared/rules/library';
import { createStore, type StoreApi } from 'zustand';
import type { ApiClient } from '#services/api/client.ts';
import { pictureOnServer, videoOnServer } from '#services/api/library.ts';
import type { DeviceServices } from '#services/deviceServices.ts';
import type { FileSource, Transfer } from '#services/mediaFiles/mediaFiles.ts';

const PARTIAL = '.partial';

export type Download =
  { status: 'running'; receivedBytes: number } | { status: 'saved' } | { status: 'failed' };

interface Downloads {
  /** By `downloadName`. */
  byName: Record<string, Download | undefined>;
  load: () => Promise<void>;
  /** Resolves when the download has ended, however it did. */
  start: (enrolmentId: string, video: MediaFile) => Promise<void>;
  /** Cancels it first, if it is running. */
  remove: (enrolmentId: string, video: MediaFile) => Promise<void>;
  /** Removes the files that have left a space's library, and fetches its missing pictures. */
  followLibrary: (enrolmentId: string, items: LibraryItem[]) => Promise<void>;
  keepOnlySpaces: (enrolmentIds: string[]) => Promise<void>;
  clear: () => Promise<void>;
}

export type DownloadsStore = StoreApi<Downloads>;

/** The name begins with the enrolment id, so that a space's files can go when access to it ends. */
export function downloadName(enrolmentId: string, { fileName }: MediaFile): string {
  return `${enrolmentId}-${fileName}`;
}

/** Nothing is stored but the files: each gets its proper name only once all of it has arrived. */
export function createDownloadsStore(
  { crypto, keepAwake, mediaFiles }: DeviceServices,
  api: ApiClient
): DownloadsStore {
  const running = new Map<string, { cancel: () => void; ended: Promise<void> }>();
  const waitingPictures = new Map<string, MediaFile>();
  let isFetchingPictures = false;

  return createStore((set, get) => {
    function note(name: string, download: Download | undefined): void {
      set({ byName: { ...get().byName, [name]: download } });
    }

    async function keepIfWhole(
      transfer: Transfer,
      partialName: string,
      name: string,
      bytes: number
    ): Promise<void> {
      try {
        if ((await transfer.finished) !== bytes) throw new Error('The file is not whole');
        await mediaFiles.rename(partialName, name);
        note(name, { status: 'saved' });
      } catch {
        // If the part cannot be removed now, the next `load` sweeps it up.
        await mediaFiles.remove(partialName).catch(() => undefined);
        note(name, { status: 'failed' });
      } finally {
        running.delete(name);
      }
    }

    async function fetchFile(name: string, source: FileSource, bytes: number): Promise<void> {
      if (running.has(name) || get().byName[name]?.status === 'saved') return;

      // A cancelled transfer may write for a moment longer, so no two share a file.
      const partialName = crypto.newId() + PARTIAL;
      const transfer = mediaFiles.download(source, partialName, (receivedBytes) => {
        if (running.has(name)) note(name, { status: 'running', receivedBytes });
      });
      const ended = keepIfWhole(transfer, partialName, name, bytes);
      running.set(name, { cancel: transfer.cancel, ended });
      note(name, { status: 'running', receivedBytes: 0 });
      await ended;
    }

    /** One at a time, so that a weak signal finishes some, and has room for the patient's entries. */
    async function fetchWaitingPictures(): Promise<void> {
      if (isFetchingPictures) return;
      isFetchingPictures = true;
      for (const [name, picture] of waitingPictures) {
        waitingPictures.delete(name);
        await fetchFile(name, pictureOnServer(api, picture), picture.bytes);
      }
      isFetchingPictures = false;
    }

    async function removeNamed(name: string): Promise<void> {
      const download = running.get(name);
      download?.cancel();
      await download?.ended;
      note(name, undefined);
      await mediaFiles.remove(name);
    }

    async function keepOnly(isWanted: (name: string) => boolean): Promise<void> {
      for (const name of waitingPictures.keys()) {
        if (!isWanted(name)) waitingPictures.delete(name);
      }
      const { byName } = get();
      const unwanted = Object.keys(byName).filter((name) => byName[name] && !isWanted(name));
      await Promise.all(unwanted.map(removeNamed));
    }

    return {
      byName: {},

      async load() {
        for (const name of await mediaFiles.open()) {
          if (name.endsWith(PARTIAL)) await mediaFiles.remove(name);
          else note(name, { status: 'saved' });
        }
      },

      async start(enrolmentId, video) {
        // A locked iPhone stops the download, which would then have to begin again.
        const hold = crypto.newId();
        keepAwake.hold(hold);
        try {
          await fetchFile(downloadName(enrolmentId, video), videoOnServer(api, video), video.bytes);
        } finally {
          keepAwake.release(hold);
        }
      },

      remove: (enrolmentId, video) => removeNamed(downloadName(enrolmentId, video)),

      async followLibrary(enrolmentId, items) {
        const pictures = picturesIn(items);
        const wanted = [...videosIn(items), ...pictures].map((file) =>
          downloadName(enrolmentId, file)
        );
        for (const picture of pictures) {
          waitingPictures.set(downloadName(enrolmentId, picture), picture);
        }
        await keepOnly((name) => !name.startsWith(enrolmentId) || wanted.includes(name));
        await fetchWaitingPictures();
      },

      keepOnlySpaces: (enrolmentIds) =>
        keepOnly((name) => enrolmentIds.some((enrolmentId) => name.startsWith(enrolmentId))),

      clear: () => keepOnly(() => false),
    };
  });
}

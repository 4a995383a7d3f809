import type { VideoFile } from '@mendalong/shared/contracts/library';
import { createStore, type StoreApi } from 'zustand';
import type { ApiClient } from '#services/api/client.ts';
import { videoOnServer } from '#services/api/library.ts';
import type { DeviceServices } from '#services/deviceServices.ts';
import type { Transfer } from '#services/videoFiles/videoFiles.ts';

const PARTIAL = '.partial';

export type Download =
  { status: 'running'; receivedBytes: number } | { status: 'saved' } | { status: 'failed' };

interface Downloads {
  /** By `downloadName`. */
  byName: Record<string, Download | undefined>;
  load: () => Promise<void>;
  /** Resolves when the download has ended, however it did. */
  start: (enrolmentId: string, video: VideoFile) => Promise<void>;
  /** Cancels it first, if it is running. */
  remove: (enrolmentId: string, video: VideoFile) => Promise<void>;
  /** Removes a space's other videos, such as one that the provider has replaced. */
  keepOnlyVideos: (enrolmentId: string, videos: VideoFile[]) => Promise<void>;
  keepOnlySpaces: (enrolmentIds: string[]) => Promise<void>;
  clear: () => Promise<void>;
}

export type DownloadsStore = StoreApi<Downloads>;

/** The name begins with the enrolment id, so that a space's videos can go when access to it ends. */
export function downloadName(enrolmentId: string, { fileName }: VideoFile): string {
  return `${enrolmentId}-${fileName}`;
}

/** Nothing is stored but the files: each gets its proper name only once all of it has arrived. */
export function createDownloadsStore(
  { crypto, videoFiles }: DeviceServices,
  api: ApiClient
): DownloadsStore {
  const running = new Map<string, { cancel: () => void; ended: Promise<void> }>();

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
        if ((await transfer.finished) !== bytes) throw new Error('The video is not whole');
        await videoFiles.rename(partialName, name);
        note(name, { status: 'saved' });
      } catch {
        // If the part cannot be removed now, the next `load` sweeps it up.
        await videoFiles.remove(partialName).catch(() => undefined);
        note(name, { status: 'failed' });
      } finally {
        running.delete(name);
      }
    }

    async function removeNamed(name: string): Promise<void> {
      const download = running.get(name);
      download?.cancel();
      await download?.ended;
      note(name, undefined);
      await videoFiles.remove(name);
    }

    async function keepOnly(isWanted: (name: string) => boolean): Promise<void> {
      const { byName } = get();
      const unwanted = Object.keys(byName).filter((name) => byName[name] && !isWanted(name));
      await Promise.all(unwanted.map(removeNamed));
    }

    return {
      byName: {},

      async load() {
        for (const name of await videoFiles.open()) {
          if (name.endsWith(PARTIAL)) await videoFiles.remove(name);
          else note(name, { status: 'saved' });
        }
      },

      async start(enrolmentId, video) {
        const name = downloadName(enrolmentId, video);
        if (running.has(name) || get().byName[name]?.status === 'saved') return;

        // A cancelled transfer may write for a moment longer, so no two share a file.
        const partialName = crypto.newId() + PARTIAL;
        const transfer = videoFiles.download(
          videoOnServer(api, video),
          partialName,
          (receivedBytes) => {
            if (running.has(name)) note(name, { status: 'running', receivedBytes });
          }
        );
        const ended = keepIfWhole(transfer, partialName, name, video.bytes);
        running.set(name, { cancel: transfer.cancel, ended });
        note(name, { status: 'running', receivedBytes: 0 });
        await ended;
      },

      remove: (enrolmentId, video) => removeNamed(downloadName(enrolmentId, video)),

      keepOnlyVideos(enrolmentId, videos) {
        const wanted = videos.map((video) => downloadName(enrolmentId, video));
        return keepOnly((name) => !name.startsWith(enrolmentId) || wanted.includes(name));
      },

      keepOnlySpaces: (enrolmentIds) =>
        keepOnly((name) => enrolmentIds.some((enrolmentId) => name.startsWith(enrolmentId))),

      clear: () => keepOnly(() => false),
    };
  });
}

import axios from 'axios';
import { fromByteArray } from 'base64-js';
import type { Transfer, VideoFiles } from '../../src/services/videoFiles/videoFiles';
import type { VideoSource } from '../../src/services/videoPlayer/videoPlayer';

/** A folder in memory. As on Android, a failed download leaves its file behind. */
export class StandInVideoFiles implements VideoFiles {
  readonly files = new Map<string, Uint8Array>();

  open(): Promise<string[]> {
    return Promise.resolve([...this.files.keys()]);
  }

  uriOf(name: string): string {
    return `data:video/mp4;base64,${fromByteArray(this.read(name))}`;
  }

  download(from: VideoSource, name: string, onProgress: (bytes: number) => void): Transfer {
    const cancellation = new AbortController();
    this.files.set(name, new Uint8Array());
    const finished = axios
      .get<ArrayBuffer>(from.uri, {
        headers: from.headers,
        responseType: 'arraybuffer',
        signal: cancellation.signal,
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      })
      .then(({ data }) => {
        this.files.set(name, new Uint8Array(data));
        return data.byteLength;
      });
    return { finished, cancel: () => cancellation.abort() };
  }

  rename(name: string, newName: string): Promise<void> {
    this.files.set(newName, this.read(name));
    return this.remove(name);
  }

  remove(name: string): Promise<void> {
    this.files.delete(name);
    return Promise.resolve();
  }

  private read(name: string): Uint8Array {
    const bytes = this.files.get(name);
    if (!bytes) throw new Error(`There is no file named ${name}`);
    return bytes;
  }
}

import axios from 'axios';
import { fromByteArray } from 'base64-js';
import type { FileSource, MediaFiles, Transfer } from '../../src/services/mediaFiles/mediaFiles';

/** A folder in memory. As on Android, a failed download leaves its file behind. */
export class StandInMediaFiles implements MediaFiles {
  readonly files = new Map<string, Uint8Array>();

  open(): Promise<string[]> {
    return Promise.resolve([...this.files.keys()]);
  }

  uriOf(name: string): string {
    const type = name.endsWith('.jpg') ? 'image/jpeg' : 'video/mp4';
    return `data:${type};base64,${fromByteArray(this.read(name))}`;
  }

  download(from: FileSource, name: string, onProgress: (bytes: number) => void): Transfer {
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

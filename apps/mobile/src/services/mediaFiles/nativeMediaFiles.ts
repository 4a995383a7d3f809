import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readdir,
  stopDownload,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { MediaFiles } from './mediaFiles';

// It holds pictures too. Under another name, the videos that phones already have would be lost.
const FOLDER = `${DocumentDirectoryPath}/videos`;
const LONGEST_SILENCE_MS = 30_000;
const PROGRESS_EVERY_MS = 250;

const pathOf = (name: string): string => `${FOLDER}/${name}`;

export const nativeMediaFiles: MediaFiles = {
  async open() {
    await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
    return readdir(FOLDER);
  },

  uriOf: (name) => `file://${pathOf(name)}`,

  download({ uri, headers }, name, onProgress) {
    // iOS never settles a download that it could resume, so an interruption is reported from here.
    const interruption = new AbortController();
    const { jobId, promise } = downloadFile({
      fromUrl: uri,
      toFile: pathOf(name),
      headers,
      cacheable: false,
      connectionTimeout: LONGEST_SILENCE_MS,
      readTimeout: LONGEST_SILENCE_MS,
      progressInterval: PROGRESS_EVERY_MS,
      progress: ({ bytesWritten }) => onProgress(bytesWritten),
      resumable: () => interruption.abort(),
    });

    const finished = new Promise<number>((resolve, reject) => {
      interruption.signal.addEventListener('abort', () => reject(new Error('Interrupted')));
      promise.then(({ statusCode, bytesWritten }) => {
        if (statusCode === 200) resolve(bytesWritten);
        else reject(new Error(`The server answered ${statusCode}`));
      }, reject);
    });
    const cancel = (): void => {
      stopDownload(jobId);
      interruption.abort();
    };
    return { finished, cancel };
  },

  rename: (name, newName) => moveFile(pathOf(name), pathOf(newName)),

  async remove(name) {
    if (await exists(pathOf(name))) await unlink(pathOf(name));
  },
};

import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { fromByteArray } from 'base64-js';
import { randomUUID } from 'expo-crypto';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileSource } from '../mediaFiles/mediaFiles';
import type { DownloadReply, FileLabel, Share } from './share';

/** Both systems leave the caches folder out of backups. */
const FOLDER = `${CachesDirectoryPath}/shared`;

/** Android's sheet may close as soon as an app is chosen, before that app has read the file. */
const ANDROID_READING_TIME_MS = 2 * MINUTE_MS;

/** The server sends nothing until the export has had its turn and is made. */
const LONGEST_SILENCE_MS = 2 * MINUTE_MS;

export const nativeShare: Share = {
  offer: (file) =>
    withPath(file, async (path, offer) => {
      await writeFile(path, fromByteArray(file.bytes), 'base64');
      await offer();
    }),

  withFile: (label, work) =>
    withPath(label, (path, offer) => work({ download: (from) => download(from, path), offer })),

  clear: () => remove(FOLDER),
};

async function withPath(
  { name, mimeType }: FileLabel,
  work: (path: string, offer: () => Promise<void>) => Promise<void>
): Promise<void> {
  // An app that was allowed to read one export must not find the next at the same address.
  const folder = `${FOLDER}/${randomUUID()}`;
  let mayStillBeRead = false;
  try {
    await mkdir(folder);
    await work(`${folder}/${name}`, () => {
      mayStillBeRead = Platform.OS === 'android';
      return shareAsync(`file://${folder}/${encodeURIComponent(name)}`, { mimeType });
    });
  } finally {
    if (mayStillBeRead) setTimeout(() => void remove(folder), ANDROID_READING_TIME_MS);
    else await remove(folder);
  }
}

function download({ uri, headers }: FileSource, path: string): Promise<DownloadReply | null> {
  return new Promise((resolve) => {
    downloadFile({
      fromUrl: uri,
      toFile: path,
      headers,
      cacheable: false,
      readTimeout: LONGEST_SILENCE_MS,
      // iOS never settles a download that it could resume.
      resumable: () => resolve(null),
    }).promise.then(
      ({ statusCode, headers: received = {}, body }) =>
        resolve({ status: statusCode, headers: withLowerCaseNames(received), body }),
      () => resolve(null)
    );
  });
}

function withLowerCaseNames(headers: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value])
  );
}

async function remove(folder: string): Promise<void> {
  if (await exists(folder)) await unlink(folder);
}

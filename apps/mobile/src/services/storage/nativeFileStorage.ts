import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileStorage } from './storage';

// The phone may empty its cache folder at any time, and these files may be the only copies.
const FOLDER = `${DocumentDirectoryPath}/sealed`;

const pathOf = (name: string): string => `${FOLDER}/${name}`;

/** Sealed values are base64 already, which the library takes without converting it in JavaScript. */
export const nativeFileStorage: FileStorage = {
  read: (name) => readFile(pathOf(name), 'base64'),

  async write(name, base64) {
    await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
    await writeFile(pathOf(name), base64, 'base64');
  },

  async remove(name) {
    if (await exists(pathOf(name))) await unlink(pathOf(name));
  },

  async removeAll() {
    if (await exists(FOLDER)) await unlink(FOLDER);
  },
};

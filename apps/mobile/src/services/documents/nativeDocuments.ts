import { bytesToText } from '@mendalong/shared/text/bytesToText';
import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import type { Documents } from './documents';

// Phones disagree about the types of caption, JSON and CSV files, and would grey out good ones.
const FILE_TYPES = {
  video: types.video,
  image: types.images,
  text: types.allFiles,
  spreadsheet: types.allFiles,
};

export const nativeDocuments: Documents = {
  async pick(kind) {
    try {
      const [{ uri, size }] = await pick({ type: FILE_TYPES[kind] });
      return {
        bytes: size,
        readText: () =>
          withLocalCopy(uri, textOf).catch((error: unknown) => {
            // Android's side of the library takes an empty file for a failed copy.
            if (size === 0) return '';
            throw error;
          }),
        // React Native's networking reads a body of this shape from disk, outside JavaScript.
        withBody: (send) => withLocalCopy(uri, (copy) => send({ uri: copy })),
        async discard() {
          // Only iOS copies a file as it is picked.
          if (Platform.OS === 'ios') await withLocalCopy(uri, () => Promise.resolve());
        },
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};

async function textOf(path: string): Promise<string> {
  return bytesToText(toByteArray(await readFile(path, 'base64')));
}

/** On Android, a file in a cloud drive is a stream of unknown length until it has been copied. */
async function withLocalCopy<Result>(
  uri: string,
  work: (copy: string) => Promise<Result>
): Promise<Result> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  try {
    return await work(copy.localUri);
  } finally {
    // Each copy has a folder of its own. Failing to remove it must not undo a finished upload.
    await unlink(copy.localUri.slice(0, copy.localUri.lastIndexOf('/'))).catch(() => undefined);
  }
}

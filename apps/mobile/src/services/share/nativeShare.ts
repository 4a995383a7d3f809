import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { fromByteArray } from 'base64-js';
import { randomUUID } from 'expo-crypto';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Share } from './share';

/** Both systems leave the caches folder out of backups. */
const FOLDER = `${CachesDirectoryPath}/shared`;

/** Android's sheet may close as soon as an app is chosen, before that app has read the file. */
const ANDROID_READING_TIME_MS = 2 * MINUTE_MS;

export const nativeShare: Share = {
  async offer({ name, mimeType, bytes }) {
    // An app that was allowed to read one export must not find the next at the same address.
    const folder = `${FOLDER}/${randomUUID()}`;
    try {
      await mkdir(folder);
      await writeFile(`${folder}/${name}`, fromByteArray(bytes), 'base64');
      await shareAsync(`file://${folder}/${encodeURIComponent(name)}`, { mimeType });
    } finally {
      if (Platform.OS === 'android') setTimeout(() => void remove(folder), ANDROID_READING_TIME_MS);
      else await remove(folder);
    }
  },

  clear: () => remove(FOLDER),
};

async function remove(folder: string): Promise<void> {
  if (await exists(folder)) await unlink(folder);
}

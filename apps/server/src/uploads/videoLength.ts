import { DAY_MS } from '@mendalong/shared/rules/calendar';
import { parseFile } from 'music-metadata';

/** A longer time can only come from a damaged header. */
const LONGEST_SECONDS = DAY_MS / 1000;

/** In whole seconds, or null where the file does not say. Such a file may still play. */
export async function lengthOfVideo(path: string): Promise<number | null> {
  const metadata = await parseFile(path, { duration: true, skipCovers: true }).catch(() => null);
  // `duration` is the sound track's, which may end before the picture does.
  const seconds = metadata?.format.containerDuration ?? metadata?.format.duration;
  if (!seconds || seconds > LONGEST_SECONDS) return null;
  return Math.max(1, Math.round(seconds));
}

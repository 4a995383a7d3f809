import type { Problem } from '../text/problems';
import { parseCaptions } from './captions';
import { lineWithUnreadableTimes, type Caption } from './webVtt';

/** Too short for anyone to read. */
const FLASH_SECONDS = 0.05;

/** The captions in a file that an administrator chose. `line` is the one that cannot be read. */
export function importCaptions(
  file: string
): { captions: Caption[] } | { problem: Problem; line?: string } {
  const line = lineWithUnreadableTimes(file);
  if (line) return { problem: 'captionTimesUnreadable', line };

  const captions = withoutRolling(parseCaptions(file));
  return captions.length > 0 ? { captions } : { problem: 'captionsUnreadable' };
}

/**
 * YouTube's automatic captions roll, so each line comes three times: as it is spoken, in a flash of
 * 10 ms, and above the next line. Words that are said twice have no flash between them.
 */
function withoutRolling(captions: Caption[]): Caption[] {
  return captions.flatMap((caption, position) => {
    const previous = captions[position - 1];
    if (!previous || !(isFlash(previous) || isFlash(caption))) return caption;

    const [firstLine, ...newLines] = caption.text.split('\n');
    if (firstLine !== previous.text.split('\n').at(-1)) return caption;
    if (newLines.length > 0) return { ...caption, text: newLines.join('\n') };
    return isFlash(caption) ? [] : caption;
  });
}

function isFlash({ start, end }: Caption): boolean {
  return end - start < FLASH_SECONDS;
}

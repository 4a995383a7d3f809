export interface Caption {
  /** In seconds. */
  start: number;
  end: number;
  text: string;
}

const TIMING = /^\s*([\d:.,]+)\s*-->\s*([\d:.,]+)/;
/** Only the tags that caption files have, so that `pain <mild or >7` stays whole. */
const TAG = /<\/?(?:[bciuv]|font|lang|ruby|rt)(?:[\s.][^<>]*)?>|<\d+:[\d:.]+>/gi;
const ESCAPE = /&\w+;/g;
const ESCAPED: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&nbsp;': ' ',
  '&lrm;': '',
  '&rlm;': '',
};

/** The cues of a WebVTT file, as plain text. Notes, styles and positions are left out. */
export function parseCaptions(webVtt: string): Caption[] {
  return webVtt.split(/\n\s*\n/).flatMap((block) => {
    const lines = block.trim().split(/\r?\n/);
    const position = lines.findIndex((line) => TIMING.test(line));
    const [, start, end] = TIMING.exec(lines[position] ?? '') ?? [];
    if (!start || !end) return [];

    const text = plainText(lines.slice(position + 1).join('\n'));
    return [{ start: secondsOf(start), end: secondsOf(end), text }];
  });
}

export function captionAt(captions: Caption[], seconds: number): string {
  return captions
    .filter(({ start, end }) => start <= seconds && seconds < end)
    .map(({ text }) => text)
    .join('\n');
}

/** `01:02.500`, with or without hours. A file that began as SubRip has a decimal comma. */
function secondsOf(timestamp: string): number {
  const parts = timestamp.replace(',', '.').split(':');
  return parts.reduce((total, part) => total * 60 + Number(part), 0);
}

function plainText(cue: string): string {
  return cue.replace(TAG, '').replace(ESCAPE, (escape) => ESCAPED[escape] ?? escape);
}

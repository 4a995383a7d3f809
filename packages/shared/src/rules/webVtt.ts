import type { Caption } from './captions';

/** The text that `parseCaptions` reads back. Empty for no captions. */
export function writeWebVtt(captions: Caption[]): string {
  if (captions.length === 0) return '';
  const cues = [...captions]
    .sort((earlier, later) => earlier.start - later.start)
    .map(({ start, end, text }) => `${timestamp(start)} --> ${timestamp(end)}\n${cueText(text)}`);
  return ['WEBVTT', ...cues].join('\n\n');
}

function timestamp(seconds: number): string {
  return new Date(Math.round(seconds * 1000)).toISOString().slice(11, 23);
}

/** An empty line would end the cue, and `<` would begin a tag. */
function cueText(plain: string): string {
  return plain
    .replace(/\n\s*\n/g, '\n')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

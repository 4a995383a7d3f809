import { roundTo } from './numbers';

/** One caption, and the seconds between which it is shown. */
export interface Cue {
  start: number;
  end: number;
  text: string;
}

const TIMING = /^((?:\d+:)?\d+:\d+[.,]\d+)\s+-->\s+((?:\d+:)?\d+:\d+[.,]\d+)/;

/** Reads WebVTT and SubRip alike, and leaves out their styling. Empty for any other text. */
export function readCues(captions: string): Cue[] {
  const blocks = captions
    .replace(/\r\n?/g, '\n')
    .trim()
    .split(/\n\s*\n/);
  return blocks.flatMap((block) => {
    const lines = block.split('\n');
    const timingLine = lines.findIndex((line) => TIMING.test(line));
    const [, start, end] = TIMING.exec(lines[timingLine] ?? '') ?? [];
    const text = plainText(lines.slice(timingLine + 1).join('\n'));
    return start && end && text ? [{ start: secondsOf(start), end: secondsOf(end), text }] : [];
  });
}

/** Empty for no cues. iOS plays no other format. */
export function writeWebVtt(cues: Cue[]): string {
  if (cues.length === 0) return '';
  const blocks = [...cues]
    .sort((earlier, later) => earlier.start - later.start)
    .map(({ start, end, text }) => `${timestamp(start)} --> ${timestamp(end)}\n${cueText(text)}`);
  return ['WEBVTT', ...blocks].join('\n\n');
}

export function isWebVtt(captions: string): boolean {
  return captions.startsWith('WEBVTT') && readCues(captions).length > 0;
}

function secondsOf(stamp: string): number {
  const places = stamp.replace(',', '.').split(':');
  return roundTo(
    places.reduce((seconds, place) => seconds * 60 + Number(place), 0),
    3
  );
}

function timestamp(seconds: number): string {
  return new Date(Math.round(seconds * 1000)).toISOString().slice(11, 23);
}

function plainText(marked: string): string {
  return marked
    .replace(/<\/?\w[^<>]*>/g, '')
    .replaceAll('&nbsp;', ' ')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&')
    .trim();
}

/** An empty line would end the cue, and `<` would begin a tag. */
function cueText(plain: string): string {
  return plain
    .replace(/\n\s*\n/g, '\n')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

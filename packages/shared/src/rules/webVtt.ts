export interface Caption {
  /** In seconds. */
  start: number;
  end: number;
  text: string;
}

/** `01:02.500`, with or without hours. SubRip has a decimal comma. */
const TIME = String.raw`\d{1,4}(?::\d{1,2}){0,2}(?:[.,]\d+)?`;
const TIMES = new RegExp(String.raw`^\s*(${TIME})\s*-->\s*(${TIME})(?:\s|$)`);
const MEANT_AS_TIMES = /^\S*\d:\d\S*[:.,]\S+\s*[-–—]+\s*>/;
const CUE_NUMBER = /^\d+$/;
const NOTE = /\n\nNOTE( .*)?(\n.+)*$/gm;

/** A `<` that does not open a caption tag, as in `pain <mild or >7`. */
const LESS_THAN = /<(?!\/?(?:[bciuv]|font|lang|ruby|rt)(?:[\s.][^<>]*)?>|\d+:[\d:.]+>)/gi;
const NUMBERED_CHARACTER = /&#(x[\da-f]{1,5}|\d{1,6});/gi;

/** The text that `parseCaptions` reads back. Empty for no captions. */
export function writeWebVtt(captions: Caption[]): string {
  if (captions.length === 0) return '';
  const cues = [...captions]
    .sort((earlier, later) => earlier.start - later.start)
    .map(({ start, end, text }) => `${timesLine(start, end)}\n${cueText(text)}`);
  return ['WEBVTT', ...cues].join('\n\n');
}

/** Rewrites SubRip and hand-written captions as strict WebVTT, or the parser would drop some silently. */
export function toStrictWebVtt(file: string): string {
  const lines = linesOf(file).join('\n').replace(NOTE, '').split('\n');
  const strictLines = lines.flatMap((line, position) => {
    const [, start, end] = TIMES.exec(line) ?? [];
    if (start && end) return ['', timesLine(secondsOf(start), secondsOf(end))];
    const namesNextCue =
      holdsTimes(lines[position + 1] ?? '') &&
      (CUE_NUMBER.test(line) || lines[position - 1] === '');
    // An empty line among a cue's words would end the cue.
    return line === '' || namesNextCue ? [] : strictText(line);
  });
  return ['WEBVTT', '', ...strictLines].join('\n');
}

function linesOf(file: string): string[] {
  return file.split(/\r*\n|\r/).map((line) => line.trim());
}

function holdsTimes(line: string): boolean {
  return TIMES.test(line);
}

export function lineWithUnreadableTimes(file: string): string | undefined {
  return linesOf(file).find((line) => MEANT_AS_TIMES.test(line) && !holdsTimes(line));
}

export function hasCues(file: string): boolean {
  return linesOf(file).some(holdsTimes);
}

function secondsOf(time: string): number {
  const parts = time.replace(',', '.').split(':');
  return parts.reduce((total, part) => total * 60 + Number(part), 0);
}

function timesLine(start: number, end: number): string {
  return `${timestamp(start)} --> ${timestamp(end)}`;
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

function strictText(line: string): string {
  return line
    .replace(LESS_THAN, '&lt;')
    .replaceAll('-->', '--&gt;')
    .replace(NUMBERED_CHARACTER, characterOf);
}

/** The parser leaves `&#xB0;` as it is, and misreads the number of an emoji. */
function characterOf(_code: string, number: string): string {
  return cueText(String.fromCodePoint(Number(`0${number}`)));
}

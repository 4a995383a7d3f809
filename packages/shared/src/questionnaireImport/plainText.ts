import entities from 'webvtt-parser/html-entities.json';
import { cleanLine } from '../text/cleanLine';

const NAMED_CHARACTERS: Record<string, string | undefined> = entities;
const UNSEEN = /<!--.*?-->|<(style|script)\b.*?<\/\1>/gi;
const LINE_BREAK = /<\/?(br|p|div|ul|ol|li|tr|h\d)\b[^<>]*>/gi;
const LAST_CODE_POINT = 0x10ffff;

/** The words of a piece of XHTML, with a line for each paragraph and each entry of a list. */
export function plainTextOf(xhtml: string): string {
  return xhtml
    .replace(/\s+/g, ' ')
    .replace(UNSEEN, '')
    .replace(/<li\b[^<>]*>/gi, '\n• ')
    .replace(LINE_BREAK, '\n')
    .replace(/<\/t[dh]>/gi, ' ')
    .replace(/<\/?[a-z][^<>]*>/gi, '')
    .replace(/&#?\w+;/g, characterOf)
    .split('\n')
    .map(cleanLine)
    .filter(Boolean)
    .join('\n');
}

function characterOf(entity: string): string {
  if (!entity.startsWith('&#')) return NAMED_CHARACTERS[entity] ?? entity;
  const codePoint = Number(`0${entity.slice(2, -1)}`);
  return codePoint <= LAST_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
}

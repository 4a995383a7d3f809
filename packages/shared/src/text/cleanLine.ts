/**
 * Soft hyphens, spaces of no width and marks of direction, which come along with text that is
 * copied from Contacts or a web page, and the placeholder that an iPhone's dictation leaves.
 */
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffc]/g;

/** Joiners are needed inside an emoji or a Persian word. After an ASCII character they do nothing. */
const STRAY_JOINERS = /(^|[ -~])(?:\u200c|\u200d)+/g;

/** The line as it looks: no invisible marks, and one ordinary space between its words. */
export function cleanLine(typed: string): string {
  return typed.replace(INVISIBLE, '').replace(STRAY_JOINERS, '$1').replace(/\s+/g, ' ').trim();
}

/** For a code or a short number, which people break into groups as they like. */
export function withoutSpacesOrDashes(typed: string): string {
  return cleanLine(typed).replace(/[ \u2010-\u2015-]/g, '');
}

import { createHash } from 'node:crypto';

/** Between 0 and 1, and the same on every run. */
export function chance(...about: (string | number | undefined)[]): number {
  return createHash('sha256').update(about.join()).digest().readUInt16BE() / 65_536;
}

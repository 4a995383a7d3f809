import { MEGABYTE } from '@mendalong/shared/contracts/uploads';
import { inflateRawSync } from 'node:zlib';
import { Refusal } from '#errors/refusal';
import { damagedWorkbook, tooMuchInside } from '../rosters.reasons';

const MOST_PARTS = 300;
const MOST_UNPACKED_BYTES = 12 * MEGABYTE;
/** LibreOffice often mentions row 1,048,576, which is the last that a sheet can have. */
const MOST_CELLS = 2_500_000;

/** Each part of a zip file begins with this mark and a header of 30 bytes. */
const PART_MARK = Buffer.from('PK\x03\x04', 'latin1');
const HEADER = { bytes: 30, methodAt: 8, nameLengthAt: 26, extraLengthAt: 28 };
const DEFLATED = 8;

const ROW_OR_CELL_ADDRESS = /\sr\s*=\s*["']([A-Z]*)(\d+)["']/g;

/**
 * The reader has no limits of its own: it unpacks everything, and fills in every empty cell up to the
 * furthest one. A small file could so use up the server's memory.
 */
export function requireModestSize(file: Buffer): void {
  const starts = partStartsIn(file);
  let bytes = 0;
  let cells = 0;
  for (const [index, start] of starts.entries()) {
    const part = unpack(file.subarray(start), (starts[index + 1] ?? file.length) - start);
    bytes += part.length;
    cells += cellsSpannedBy(part.toString('latin1'));
    if (bytes > MOST_UNPACKED_BYTES || cells > MOST_CELLS) throw new Refusal(tooMuchInside);
  }
}

function partStartsIn(file: Buffer): number[] {
  const starts: number[] = [];
  for (let at = file.indexOf(PART_MARK); at >= 0; at = file.indexOf(PART_MARK, at + 1)) {
    starts.push(at);
    if (starts.length > MOST_PARTS) throw new Refusal(tooMuchInside);
  }
  return starts;
}

/** Goes by what the part really holds, since the size in its header may be untrue or missing. */
function unpack(fromHeader: Buffer, bytesToNextPart: number): Buffer {
  try {
    if (fromHeader.readUInt16LE(HEADER.methodAt) !== DEFLATED) {
      return fromHeader.subarray(0, bytesToNextPart);
    }
    const contentAt =
      HEADER.bytes +
      fromHeader.readUInt16LE(HEADER.nameLengthAt) +
      fromHeader.readUInt16LE(HEADER.extraLengthAt);
    return inflateRawSync(fromHeader.subarray(contentAt), { maxOutputLength: MOST_UNPACKED_BYTES });
  } catch (error) {
    const isTooLarge =
      error instanceof Error && 'code' in error && error.code === 'ERR_BUFFER_TOO_LARGE';
    throw new Refusal(isTooLarge ? tooMuchInside : damagedWorkbook);
  }
}

function cellsSpannedBy(xml: string): number {
  let lastRow = 0;
  let lastRowWithCells = 0;
  let lastColumn = 0;
  for (const [, letters = '', row] of xml.matchAll(ROW_OR_CELL_ADDRESS)) {
    lastRow = Math.max(lastRow, Number(row));
    if (letters === '') continue;
    lastRowWithCells = Math.max(lastRowWithCells, Number(row));
    lastColumn = Math.max(lastColumn, columnNumberOf(letters));
  }
  return Math.max(lastRow, lastRowWithCells * lastColumn);
}

/** A is 1, Z is 26 and AA is 27. */
function columnNumberOf(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

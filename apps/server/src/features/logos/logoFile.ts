import { LOGO_LIMIT_MEGABYTES } from '@mendalong/shared/contracts/providerSettings';
import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import PDFDocument from 'pdfkit';
import { PNG, type Picture } from 'pngjs';
import { Refusal } from '../../errors/refusal';
import type { FileKind } from '../uploads/mediaFiles';
import { damagedPicture, notAPicture, tooManyPixels } from './logos.reasons';
import { shrinkToFit } from './shrinkToFit';

const LARGEST_SQUARE = 2048;
const MOST_PIXELS = LARGEST_SQUARE * LARGEST_SQUARE;
const MOST_BYTES_PER_PIXEL = 9;
const STORED_SIDE = 600;

export const LOGO: FileKind = {
  folder: 'logos',
  limitMegabytes: LOGO_LIMIT_MEGABYTES,
  // What a PDF can hold. Besides, a logo is public, and an SVG can hold a script.
  extensions: ['png', 'jpg'],
  wrongType: notAPicture,
  prepare: (path, extension) => (extension === 'png' ? rewritePng(path) : checkJpeg(path)),
};

/**
 * pdfkit unpacks a PNG for every episode summary. A large one would hold the server up each time,
 * and a damaged one would end the process, by throwing in a callback.
 */
async function rewritePng(path: string): Promise<void> {
  const png = await readFile(path);
  const [width, height] = [png.readUInt32BE(16), png.readUInt32BE(20)];
  if (width * height > MOST_PIXELS) throw new Refusal(tooManyPixels(LARGEST_SQUARE));

  const picture = await pictureIn(png);
  await writeFile(path, PNG.sync.write(shrinkToFit(picture, STORED_SIDE)), { flush: true });
}

async function pictureIn(png: Buffer): Promise<Picture> {
  try {
    // pngjs sets no limit on what an interlaced file may unpack to.
    const maxOutputLength = MOST_PIXELS * MOST_BYTES_PER_PIXEL;
    await promisify(inflate)(packedPixelsIn(png), { maxOutputLength });
    return PNG.sync.read(png);
  } catch {
    throw new Refusal(damagedPicture);
  }
}

/** After its 8-byte signature, a PNG is a run of chunks: a length, a type, the data and a checksum. */
function packedPixelsIn(png: Buffer): Buffer {
  const parts: Buffer[] = [];
  let rest = png.subarray(8);
  while (rest.length > 0) {
    const dataEnd = 8 + rest.readUInt32BE(0);
    if (rest.toString('latin1', 4, 8) === 'IDAT') parts.push(rest.subarray(8, dataEnd));
    rest = rest.subarray(dataEnd + 4);
  }
  return Buffer.concat(parts);
}

/** pdfkit embeds a JPEG without unpacking it, so only its header has to be sound. */
async function checkJpeg(path: string): Promise<void> {
  const jpeg = await readFile(path);
  try {
    new PDFDocument().image(jpeg);
  } catch {
    throw new Refusal(damagedPicture);
  }
}

import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import { Refusal } from '#errors/refusal';
import type { FileKind } from './mediaFiles';
import { damagedPicture, notAPicture, tooManyPixels } from './uploads.reasons';

/** A phone's camera gives 12 or 24 megapixels. */
const LIMIT_MEGAPIXELS = 25;

/** One picture at a time, because an unpacked photo can take 100 MB. */
const inTurn = pLimit(1);

/** The part that every kind of uploaded picture shares. */
export function picturesWithin(longestSide: number): Omit<FileKind, 'folder' | 'limitMegabytes'> {
  return {
    // What a PDF can hold. sharp would also take an SVG, which can hold a script.
    extensions: ['png', 'jpg'],
    wrongType: notAPicture,
    rewrite: (path) => inTurn(async () => redraw(await readFile(path), longestSide)),
  };
}

/** The same picture in the same format: upright, no larger than asked, and without its metadata. */
async function redraw(file: Buffer, longestSide: number): Promise<Buffer> {
  // Loaded only when it is needed, because sharp takes 20 MB.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);

  const picture = sharp(file, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(refuseAsDamaged);
  if (width * height > LIMIT_MEGAPIXELS * 1e6) throw new Refusal(tooManyPixels(LIMIT_MEGAPIXELS));

  return picture
    .autoOrient()
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85, force: false })
    .toBuffer()
    .catch(refuseAsDamaged);
}

function refuseAsDamaged(): never {
  throw new Refusal(damagedPicture);
}

import { readFile } from 'node:fs/promises';
import type { Sharp } from 'sharp';
import { Refusal } from '#errors/refusal';
import { Turns } from '#turns/turns';
import type { FileKind } from './mediaFiles';
import { damagedPicture, heicPicture, notAPicture, tooManyPixels } from './uploads.reasons';

/** In pixels. */
export interface PictureSize {
  width: number;
  height: number;
}

type PictureKind = Omit<FileKind, 'folder' | 'limitMegabytes'>;

/** A phone's camera gives 12 or 24 megapixels. */
const LIMIT_MEGAPIXELS = 25;

/** One picture at a time, because an unpacked photo can take 100 MB. */
const turns = Turns.atOnce(1);

const PNG_OR_JPEG: PictureKind = {
  // What a PDF can hold. sharp would also take an SVG, which can hold a script.
  extensions: ['png', 'jpg'],
  wrongType: (extension) => (extension === 'heic' ? heicPicture : notAPicture),
};

/** Pictures that keep their format, so that a logo stays see-through. */
export function picturesWithin(longestSide: number): PictureKind {
  const inOwnFormat = (picture: Sharp): Sharp => picture.jpeg({ quality: 85, force: false });
  return {
    ...PNG_OR_JPEG,
    rewrite: (path) => turns.take(() => redraw(path, longestSide, inOwnFormat)),
  };
}

/** Pictures that become JPEGs on white, because a photograph is ten times larger as a PNG. */
export function jpegsWithin(longestSide: number): PictureKind {
  const asJpeg = (picture: Sharp): Sharp =>
    picture.flatten({ background: 'white' }).jpeg({ quality: 80 });
  return {
    ...PNG_OR_JPEG,
    rewrite: (path) => turns.take(() => redraw(path, longestSide, asJpeg)),
    storedExtension: 'jpg',
  };
}

/** A smaller copy of a stored JPEG. */
export function shrunkCopy(path: string, longestSide: number): Promise<Buffer> {
  return turns.take(() => redraw(path, longestSide, (picture) => picture.jpeg()));
}

export async function sizeOfPicture(path: string): Promise<PictureSize> {
  const { width, height } = await (await openPicture(path)).metadata();
  return { width, height };
}

/** The same picture: upright, no larger than asked, and without its metadata. */
async function redraw(
  path: string,
  longestSide: number,
  encode: (picture: Sharp) => Sharp
): Promise<Buffer> {
  const picture = await openPicture(path);
  const { width, height } = await picture.metadata().catch(refuseAsDamaged);
  if (width * height > LIMIT_MEGAPIXELS * 1e6) throw new Refusal(tooManyPixels(LIMIT_MEGAPIXELS));

  const fitted = picture
    .autoOrient()
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true });
  return encode(fitted).toBuffer().catch(refuseAsDamaged);
}

async function openPicture(path: string): Promise<Sharp> {
  // Loaded only when it is needed, because sharp takes 20 MB.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(await readFile(path), { failOn: 'error', limitInputPixels: false });
}

function refuseAsDamaged(): never {
  throw new Refusal(damagedPicture);
}

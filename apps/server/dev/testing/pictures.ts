import sharp, { type Sharp } from 'sharp';

/** Half see-through, as the edges of a logo are. */
export function pngOf(width: number, height = 1): Promise<Buffer> {
  return plainPicture(width, height).png().toBuffer();
}

/** As a phone that is held upright saves it: on its side, with tags that say so, and where it was. */
export function photoWithPosition(width: number, height: number): Promise<Buffer> {
  return plainPicture(width, height)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
}

function plainPicture(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 4, background: '#0F766E80' } });
}

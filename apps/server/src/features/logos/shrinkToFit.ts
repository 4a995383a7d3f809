import type { Picture } from 'pngjs';

const CHANNELS = 4;
const OPACITY = 3;

/** By a whole factor, so that each new pixel is the mean of a square of old ones. */
export function shrinkToFit(picture: Picture, side: number): Picture {
  const factor = Math.ceil(Math.max(picture.width, picture.height) / side);
  const width = Math.ceil(picture.width / factor);
  const height = Math.ceil(picture.height / factor);
  const data = Buffer.alloc(width * height * CHANNELS);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const pixel = meanOfSquare(picture, column * factor, row * factor, factor);
      data.set(pixel, (row * width + column) * CHANNELS);
    }
  }
  return { width, height, data };
}

/** A colour counts by its opacity, or a clear background would leave a dark fringe. */
function meanOfSquare(picture: Picture, left: number, top: number, side: number): number[] {
  const { width, height, data } = picture;
  const sum = { red: 0, green: 0, blue: 0, opacity: 0, pixels: 0 };
  for (let row = top; row < Math.min(top + side, height); row++) {
    for (let column = left; column < Math.min(left + side, width); column++) {
      const start = (row * width + column) * CHANNELS;
      const opacity = data.readUInt8(start + OPACITY);
      sum.red += opacity * data.readUInt8(start);
      sum.green += opacity * data.readUInt8(start + 1);
      sum.blue += opacity * data.readUInt8(start + 2);
      sum.opacity += opacity;
      sum.pixels += 1;
    }
  }
  const { red, green, blue, opacity, pixels } = sum;
  if (opacity === 0) return [0, 0, 0, 0];
  return [red / opacity, green / opacity, blue / opacity, opacity / pixels];
}

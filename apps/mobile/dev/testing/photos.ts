import { photoWithPosition } from '@mendalong/server/dev/testing/pictures';
import type { PickedPhoto } from '../../src/services/photoPicker/photoPicker';

/** A square photo. Tests tell two apart by the length of their sides. */
export async function photoOfSide(side: number): Promise<PickedPhoto> {
  return { jpeg: await photoWithPosition(side, side), size: { width: side, height: side } };
}

export const notAPicture: PickedPhoto = {
  jpeg: new TextEncoder().encode('These are only words.'),
  size: { width: 10, height: 10 },
};

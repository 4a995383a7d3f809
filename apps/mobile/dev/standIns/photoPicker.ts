import type { NoPhoto, PhotoPicker, PickedPhoto } from '../../src/services/photoPicker/photoPicker';
import { browserDocuments } from './documents';

export class StandInPhotoPicker implements PhotoPicker {
  /** What the user will take or choose. */
  next: PickedPhoto | NoPhoto = 'cancelled';
  /** As Android may do. The photo is then given only by `recover`. */
  closesApp = false;
  private pending: PickedPhoto | NoPhoto = 'cancelled';

  pick(): Promise<PickedPhoto | NoPhoto> {
    if (!this.closesApp) return Promise.resolve(this.next);
    this.pending = this.next;
    return new Promise(() => undefined);
  }

  recover(): Promise<PickedPhoto | NoPhoto> {
    const { pending } = this;
    this.pending = 'cancelled';
    return Promise.resolve(pending);
  }
}

/** Smaller than on a phone, because a tab can store only a few megabytes. */
const LONGEST_SIDE = 1000;

/** The camera and the library are both the browser's choice of a file. */
export const browserPhotoPicker: PhotoPicker = {
  async pick() {
    const picked = await browserDocuments.pick('image');
    if (!picked) return 'cancelled';
    return picked.withBody(redraw).catch(() => 'unusable');
  },
  recover: () => Promise.resolve('cancelled'),
};

async function redraw(file: object): Promise<PickedPhoto> {
  if (!(file instanceof Blob)) throw new Error('A browser picks only files');
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, LONGEST_SIDE / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return { jpeg: new Uint8Array(await jpeg.arrayBuffer()), size: { width, height } };
}

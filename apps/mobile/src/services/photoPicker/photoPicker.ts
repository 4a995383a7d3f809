export type PhotoOrigin = 'camera' | 'library';

/** Small, upright and with no tags. No copy of it is left on the disk. */
export interface PickedPhoto {
  jpeg: Uint8Array;
  size: { width: number; height: number };
}

/** `refused` is about the permission. `unusable` is a file that the phone cannot draw. */
export type NoPhoto = 'cancelled' | 'refused' | 'unusable';

export interface PhotoPicker {
  pick(origin: PhotoOrigin): Promise<PickedPhoto | NoPhoto>;
  /**
   * Android may close the app behind the camera. This gives the photo that was taken meanwhile, and
   * deletes whatever else was left behind. Never call it in the background, as the camera may be open.
   */
  recover(): Promise<PickedPhoto | NoPhoto>;
}

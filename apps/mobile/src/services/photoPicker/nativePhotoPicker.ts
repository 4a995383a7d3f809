import { CachesDirectoryPath, exists, readFile, unlink } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { NoPhoto, PhotoPicker, PickedPhoto } from './photoPicker';

/** Enough to zoom in on a wound, and small enough for a weak signal. */
const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.8;
const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'] };

/** Where the two libraries leave their plain copies. Neither writes to the camera roll. */
const LIBRARY_FOLDERS = ['ImagePicker', 'ImageManipulator'];

export const nativePhotoPicker: PhotoPicker = {
  async pick(origin) {
    // The system's own list of photos needs no permission.
    if (origin === 'library') return photoFrom(() => launchImageLibraryAsync(OPTIONS));
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? photoFrom(() => launchCameraAsync(OPTIONS)) : 'refused';
  },

  recover: () =>
    photoFrom(async () => {
      const pending = await getPendingResultAsync();
      return pending && 'assets' in pending ? pending : null;
    }),
};

async function photoFrom(
  launch: () => Promise<ImagePickerResult | null>
): Promise<PickedPhoto | NoPhoto> {
  try {
    const asset = (await launch())?.assets?.[0];
    return asset ? await redraw(asset.uri) : 'cancelled';
  } catch (error) {
    // Up to Android 9, the camera asks for a second permission as it opens.
    return isRefusedPermission(error) ? 'refused' : 'unusable';
  } finally {
    await deletePlainCopies();
  }
}

/** Saving the pixels anew turns the photo upright, drops its tags, and makes a JPEG of a HEIC. */
async function redraw(uri: string): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's own width and height may be those from before the photo was turned.
    const upright = await context.renderAsync();
    const { width, height } = upright;
    upright.release();
    if (Math.max(width, height) > LONGEST_SIDE) {
      context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
    }
    const small = await context.renderAsync();
    const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    small.release();
    const jpeg = toByteArray(await readFile(saved.uri, 'base64'));
    return { jpeg, size: { width: saved.width, height: saved.height } };
  } finally {
    context.release();
  }
}

function isRefusedPermission(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

/** A failure must not cost the photo. The next start tries again. */
async function deletePlainCopies(): Promise<void> {
  await Promise.allSettled(
    LIBRARY_FOLDERS.map(async (folder) => {
      const path = `${CachesDirectoryPath}/${folder}`;
      if (await exists(path)) await unlink(path);
    })
  );
}

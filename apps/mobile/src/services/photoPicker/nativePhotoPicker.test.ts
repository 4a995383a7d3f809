import { unlink } from '@dr.pogodin/react-native-fs';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  readFile: async (uri) => btoa(uri),
  unlink: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const BOTH_FOLDERS = [['/cache/ImagePicker'], ['/cache/ImageManipulator']];
const taken = { canceled: false, assets: [{ uri: 'image.heic', width: 4000, height: 3000 }] };

/** As documented: given one side, the library keeps the shape, and it enlarges a small picture. */
function uprightSizeIs(width, height) {
  let scale = 1;
  const release = jest.fn();
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({
    release,
    resize: (side) => (scale = side.width ? side.width / width : side.height / height),
    async renderAsync() {
      const size = { width: width * scale, height: height * scale };
      return { ...size, release, saveAsync: async ({ format }) => ({ ...size, uri: format }) };
    },
  });
}

beforeEach(() => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(launchCameraAsync).mockResolvedValue(taken);
  uprightSizeIs(4000, 3000);
});

it('shrinks a photo by its longer side once it is upright', async () => {
  uprightSizeIs(3000, 4000);

  expect((await nativePhotoPicker.pick('camera')).size).toEqual({ width: 1200, height: 1600 });
});

it('does not enlarge a small photo', async () => {
  uprightSizeIs(640, 480);

  expect((await nativePhotoPicker.pick('camera')).size).toEqual({ width: 640, height: 480 });
});

it('gives the redrawn JPEG, and never the file with the tags', async () => {
  const { jpeg } = await nativePhotoPicker.pick('camera');

  expect(String.fromCharCode(...jpeg)).toBe('jpeg');
});

it('deletes both libraries’ plain copies', async () => {
  await nativePhotoPicker.pick('camera');

  expect(jest.mocked(unlink).mock.calls).toEqual(BOTH_FOLDERS);
});

it('leaves no copy of a file that cannot be drawn', async () => {
  const renderAsync = () => Promise.reject(new Error('Could not load the image'));
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ renderAsync, release: jest.fn() });

  expect(await nativePhotoPicker.pick('camera')).toBe('unusable');
  expect(jest.mocked(unlink).mock.calls).toEqual(BOTH_FOLDERS);
});

it('does not open the camera without its permission', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await nativePhotoPicker.pick('camera')).toBe('refused');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it('reports the storage permission that Android 9 asks for as the camera opens', async () => {
  const refusal = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  jest.mocked(launchCameraAsync).mockRejectedValue(refusal);

  expect(await nativePhotoPicker.pick('camera')).toBe('refused');
});

it('opens the library without asking for a permission', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.pick('library')).toBe('cancelled');
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('recovers the photo that was taken while Android had closed the app', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(taken);

  expect((await nativePhotoPicker.recover()).size).toEqual({ width: 1600, height: 1200 });
});

it('sweeps both folders at a start with nothing to recover', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(null);

  await nativePhotoPicker.recover();

  expect(jest.mocked(unlink).mock.calls).toEqual(BOTH_FOLDERS);
});

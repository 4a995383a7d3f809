import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import { Platform, TurboModuleRegistry } from 'react-native';

jest.mock('@dr.pogodin/react-native-fs', () => ({ readFile: jest.fn(), unlink: jest.fn() }));

// The library's own JavaScript runs, over a stand-in for its native module.
const native = { pick: jest.fn(), keepLocalCopy: jest.fn() };
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce(native);
const { nativeDocuments } = jest.requireActual('./nativeDocuments');

const FOLDER = 'file:///caches/1F2E';
const COPY = `${FOLDER}/picked`;

function choose(size) {
  native.pick.mockResolvedValue([{ uri: 'content://drive/7', size, nativeType: 'text/csv' }]);
  return nativeDocuments.pick('spreadsheet');
}

function failToCopy(copyError) {
  native.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError }]);
}

beforeEach(() => {
  native.keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: COPY }]);
  jest.mocked(unlink).mockResolvedValue();
});

it('asks for videos by the phone’s own name for them', async () => {
  native.pick.mockResolvedValue([{ uri: 'content://drive/7', size: 1, nativeType: 'video/mp4' }]);

  await nativeDocuments.pick('video');

  const type = [Platform.OS === 'ios' ? 'public.movie' : 'video/*'];
  expect(native.pick).toHaveBeenCalledWith(expect.objectContaining({ mode: 'import', type }));
});

it('gives nothing if the user closes the picker', async () => {
  native.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeDocuments.pick('text')).toBeNull();
});

it('reads text from a copy, and removes the copy’s folder', async () => {
  jest.mocked(readFile).mockResolvedValue(Buffer.from('Núñez').toString('base64'));

  expect(await (await choose(7)).readText()).toBe('Núñez');
  expect(unlink).toHaveBeenCalledWith(FOLDER);
});

it('reads an empty file as empty, though Android will not copy it', async () => {
  failToCopy('No data was copied to the destination file');

  expect(await (await choose(0)).readText()).toBe('');
});

it('fails if a file cannot be fetched from its drive', async () => {
  failToCopy('No network');

  await expect((await choose(7)).readText()).rejects.toThrow('No network');
});

it('removes the copy after an upload that failed', async () => {
  const send = jest.fn().mockRejectedValue(new Error('Refused'));

  await expect((await choose(7)).withBody(send)).rejects.toThrow('Refused');

  expect(send).toHaveBeenCalledWith({ uri: COPY });
  expect(unlink).toHaveBeenCalledWith(FOLDER);
});

it('keeps an upload’s reply if the phone has already emptied its caches', async () => {
  jest.mocked(unlink).mockRejectedValue(new Error('ENOENT'));

  expect(await (await choose(7)).withBody(async () => 'saved')).toBe('saved');
});

it('discards the copy that only iOS makes on picking', async () => {
  await (await choose(7)).discard();

  expect(unlink).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

import { mkdir } from '@dr.pogodin/react-native-fs';
import { nativeFileStorage } from './nativeFileStorage';

const mockDisk = new Map();

// As documented: a write needs its folder, and `unlink` takes a folder whole but rejects a missing path.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const need = (path) => {
    if (!mockDisk.has(path)) throw new Error('ENOENT');
    return mockDisk.get(path);
  };
  return {
    DocumentDirectoryPath: '/documents',
    exists: async (path) => mockDisk.has(path),
    mkdir: jest.fn(async (path) => mockDisk.set(path, null)),
    readFile: async (path, encoding = 'utf8') => need(path).toString(encoding),
    async writeFile(path, text, encoding = 'utf8') {
      need(path.slice(0, path.lastIndexOf('/')));
      mockDisk.set(path, Buffer.from(text, encoding));
    },
    async unlink(path) {
      need(path);
      for (const other of mockDisk.keys()) if (other.startsWith(path)) mockDisk.delete(other);
    },
  };
});

beforeEach(() => mockDisk.clear());

it('reads back the bytes that it wrote', async () => {
  await nativeFileStorage.write('photo', 'AID/');

  expect(await nativeFileStorage.read('photo')).toBe('AID/');
});

it('keeps its files out of backups, in a folder that the phone never empties', async () => {
  await nativeFileStorage.write('photo', 'AID/');

  expect(mkdir).toHaveBeenCalledWith('/documents/sealed', { NSURLIsExcludedFromBackupKey: true });
});

it('takes a missing file or folder as removed', async () => {
  await expect(nativeFileStorage.remove('photo')).resolves.toBeUndefined();
  await expect(nativeFileStorage.removeAll()).resolves.toBeUndefined();
});

it('removes every file at once', async () => {
  await nativeFileStorage.write('photo', 'AID/');

  await nativeFileStorage.removeAll();

  await expect(nativeFileStorage.read('photo')).rejects.toThrow('ENOENT');
});

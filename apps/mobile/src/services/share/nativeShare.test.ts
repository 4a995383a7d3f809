import { unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { nativeShare } from './nativeShare';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'once' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const file = { name: 'a.pdf', mimeType: 'application/pdf', bytes: new Uint8Array([0, 128, 255]) };

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

it('offers the bytes as a file of their type', async () => {
  await nativeShare.offer(file);

  expect(writeFile).toHaveBeenCalledWith('/caches/shared/once/a.pdf', 'AID/', 'base64');
  expect(shareAsync).toHaveBeenCalledWith('file:///caches/shared/once/a.pdf', {
    mimeType: 'application/pdf',
  });
});

it('writes a name as it is, and encodes it in the file’s address', async () => {
  await nativeShare.offer({ ...file, name: '王.pdf' });

  expect(writeFile).toHaveBeenCalledWith('/caches/shared/once/王.pdf', 'AID/', 'base64');
  expect(shareAsync.mock.calls[0][0]).toBe('file:///caches/shared/once/%E7%8E%8B.pdf');
});

it('removes the file as the sheet closes, except on Android, where it may not be read yet', async () => {
  await nativeShare.offer(file);

  expect(unlink).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
});

it('removes the file even if the sheet could not open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));

  await expect(nativeShare.offer(file)).rejects.toThrow('No activity');
  await jest.runAllTimersAsync();

  expect(unlink).toHaveBeenCalledWith('/caches/shared/once');
});

import { downloadFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { nativeShare } from './nativeShare';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  downloadFile: jest.fn(),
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

describe('A download', () => {
  const from = { uri: 'https://clinic.test/summary', headers: { Authorization: 'Bearer token' } };

  async function replyTo(downloader) {
    jest.mocked(downloadFile).mockImplementation((options) => ({ promise: downloader(options) }));
    let reply;
    await nativeShare.withFile(file, async ({ download }) => {
      reply = await download(from);
    });
    return reply;
  }

  it('goes straight to the file that is to be shared', async () => {
    await replyTo(async () => ({ statusCode: 200 }));

    expect(downloadFile.mock.calls[0][0]).toMatchObject({
      fromUrl: from.uri,
      headers: from.headers,
      toFile: '/caches/shared/once/a.pdf',
    });
  });

  it('gives a refusal’s text, and its headers however the phone spells them', async () => {
    const headers = { 'Content-Type': 'application/json' };

    const reply = await replyTo(async () => ({ statusCode: 429, headers, body: '{}' }));

    expect(reply).toEqual({
      status: 429,
      headers: { 'content-type': 'application/json' },
      body: '{}',
    });
  });

  it('has no reply when the signal is lost', async () => {
    expect(await replyTo(() => Promise.reject(new Error('timeout')))).toBeNull();
  });

  it('leaves no part of a file that was cut off', async () => {
    await replyTo(() => Promise.reject(new Error('unexpected end of stream')));

    expect(unlink).toHaveBeenCalledWith('/caches/shared/once');
  });

  it('has no reply when iOS only says that it could be resumed', async () => {
    expect(await replyTo(({ resumable }) => new Promise(() => resumable()))).toBeNull();
  });
});

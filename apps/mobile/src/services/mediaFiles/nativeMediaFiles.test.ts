import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { nativeMediaFiles } from './nativeMediaFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}));

const neverSettles = new Promise(() => undefined);

function startDownload(promise) {
  jest.mocked(downloadFile).mockReturnValue({ jobId: 7, promise });
  return nativeMediaFiles.download({ uri: 'https://care.test/videos/a.mp4' }, 'a', jest.fn());
}

it('fails on a refusal, which the library reports as a success', async () => {
  const transfer = startDownload(Promise.resolve({ statusCode: 401, bytesWritten: 80 }));

  await expect(transfer.finished).rejects.toThrow('401');
});

it('fails when iOS holds an interrupted download open for resuming', async () => {
  const transfer = startDownload(neverSettles);

  jest.mocked(downloadFile).mock.lastCall[0].resumable();

  await expect(transfer.finished).rejects.toThrow('Interrupted');
});

it('ends a cancelled download without waiting for the library', async () => {
  const transfer = startDownload(neverSettles);

  transfer.cancel();

  await expect(transfer.finished).rejects.toThrow('Interrupted');
  expect(stopDownload).toHaveBeenCalledWith(7);
});

import { MEGABYTE } from '@mendalong/shared/contracts/uploads';
import type { IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { Refusal } from '#errors/refusal';
import { fileTooLarge, uploadInterrupted } from './uploads.reasons';

export async function* chunksOf(
  upload: IncomingMessage,
  limitMegabytes: number
): AsyncGenerator<Buffer> {
  const requireRoomFor = (bytes: number): void => {
    if (bytes > limitMegabytes * MEGABYTE) throw new Refusal(fileTooLarge(limitMegabytes));
  };
  requireRoomFor(Number(upload.headers['content-length'] ?? 0));

  // Destroying the stream would cut the connection that a refusal has to go back on.
  const chunks: AsyncIterable<Buffer> = upload.iterator({ destroyOnReturn: false });
  let received = 0;
  for await (const chunk of chunks) {
    received += chunk.length;
    requireRoomFor(received);
    yield chunk;
  }
}

export function abandonUpload(upload: IncomingMessage, error: unknown): never {
  // A phone reads the refusal only once it has sent the rest.
  upload.resume();
  throw upload.errored ? new Refusal(uploadInterrupted) : error;
}

/** For a small file that is read and not stored. */
export function bytesOf(upload: IncomingMessage, limitMegabytes: number): Promise<Buffer> {
  return buffer(chunksOf(upload, limitMegabytes)).catch((error) => abandonUpload(upload, error));
}

import type { Provider } from '@mendalong/shared/contracts/profile';
import { UPLOAD_CONTENT_TYPE } from '@mendalong/shared/contracts/uploads';
import type { Client, Reply } from './client';

export function uploadLogo(admin: Client, file: Buffer): Promise<Reply<Provider>> {
  return admin.withHeaders({ 'content-type': UPLOAD_CONTENT_TYPE }).post('/provider/logo', file);
}

/** Begins as a PNG file does, and holds no picture. */
export function pngOf(bytes: number): Buffer {
  const start = `\x89PNG\r\n\x1a\n\0\0\0\x0dIHDR${'\0'.repeat(17)}\0\0\0\0IDAT`;
  return Buffer.concat([Buffer.from(start, 'latin1')], bytes);
}

import type { Provider } from '@mendalong/shared/contracts/profile';
import { UPLOAD_CONTENT_TYPE } from '@mendalong/shared/contracts/uploads';
import type { Client, Reply } from './client';

export function uploadLogo(admin: Client, file: Buffer): Promise<Reply<Provider>> {
  return admin.withHeaders({ 'content-type': UPLOAD_CONTENT_TYPE }).post('/provider/logo', file);
}

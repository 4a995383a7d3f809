import { bodyOf } from '../people/client';
import { latestCodeIn } from '../people/codes';
import type { TestServer } from './testServer';

export async function askForSignInCode(server: TestServer, phone: string): Promise<string> {
  await bodyOf(server.visitor.post('/auth/sms-code', { phone }));
  return latestCodeIn(await server.messagesTo(phone));
}

export async function askForResetCode(server: TestServer, identifier: string): Promise<string> {
  await bodyOf(server.visitor.post('/auth/reset-code', { identifier }));
  return latestCodeIn(await server.messagesTo(identifier));
}

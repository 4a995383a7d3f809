import type { LoginReply, LoginRequest } from '@mendalong/shared/contracts/auth';
import type { ApiClient } from './client';

export function logIn(api: ApiClient, request: LoginRequest): Promise<LoginReply> {
  return api.post('/auth/login', request);
}

export function logOut(api: ApiClient): Promise<void> {
  return api.post('/auth/logout');
}

import {
  loginReplySchema,
  type LoginReply,
  type LoginRequest,
} from '@mendalong/shared/contracts/auth';
import {
  signInOptionsSchema,
  type ResetCodeRequest,
  type ResetPasswordRequest,
  type SmsCodeRequest,
  type VerifyCodeRequest,
} from '@mendalong/shared/contracts/codes';
import type { ApiClient } from './client';
import { defineQuery } from './query';

export const signInOptionsQuery = defineQuery({
  schema: signInOptionsSchema,
  url: () => '/auth/options',
});

export function logIn(api: ApiClient, request: LoginRequest): Promise<LoginReply> {
  return api.post('/auth/login', request, loginReplySchema);
}

export function requestSmsCode(api: ApiClient, request: SmsCodeRequest): Promise<void> {
  return api.post('/auth/sms-code', request);
}

export function verifySmsCode(api: ApiClient, request: VerifyCodeRequest): Promise<LoginReply> {
  return api.post('/auth/verify-code', request, loginReplySchema);
}

export function requestResetCode(api: ApiClient, request: ResetCodeRequest): Promise<void> {
  return api.post('/auth/reset-code', request);
}

export function resetPassword(api: ApiClient, request: ResetPasswordRequest): Promise<LoginReply> {
  return api.post('/auth/reset-password', request, loginReplySchema);
}

export function logOut(api: ApiClient, token: string): Promise<void> {
  return api.postAs(token, '/auth/logout');
}

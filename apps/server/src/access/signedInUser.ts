import type { Role } from '@mendalong/shared/contracts/profile';
import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

export interface SignedInUser {
  id: string;
  providerId: string;
  role: Role;
  hasConsented: boolean;
  sessionId: string;
  clockSkewMs: number;
}

export interface SignedInRequest extends FastifyRequest {
  user?: SignedInUser;
}

export const CurrentUser = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<SignedInRequest>().user
);

import type { Role } from '@mendalong/shared/contracts/profile';
import type { Language } from '@mendalong/shared/text/language';
import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

/** Whoever is acting. Someone who is just joining has no session yet. */
export interface Actor {
  id: string;
  providerId: string;
  role: Role;
}

/** Whom the record names for a change. With no id it is the operator, who has no account. */
export interface Author {
  id: string | null;
  providerId: string;
}

export interface SignedInUser extends Actor {
  language: Language;
  /** Whether they have accepted the current terms. */
  hasConsented: boolean;
  hasAcceptedEarlierTerms: boolean;
  sessionId: string;
  /** The app says that it made this request in the background, and not because the user asked. */
  isAutomatic?: boolean;
}

export interface SignedInRequest extends FastifyRequest {
  user?: SignedInUser;
}

export const CurrentUser = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<SignedInRequest>().user
);

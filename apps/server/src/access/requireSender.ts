import { AUTOMATIC_HEADER } from '@mendalong/shared/contracts/audit';
import type { Role } from '@mendalong/shared/contracts/profile';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '#errors/refusal';
import { notAllowed, signInExpired } from './access.reasons';
import type { SessionsService } from './sessions.service';
import type { SignedInUser } from './signedInUser';

/** Who sent the request. It is refused unless they are signed in, and have one of the roles. */
export async function requireSender(
  sessions: SessionsService,
  { headers }: Pick<FastifyRequest, 'headers'>,
  roles: Role[]
): Promise<SignedInUser> {
  const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
  const isAutomatic = headers[AUTOMATIC_HEADER] === 'true';
  const user = token ? await sessions.userFor(token, { isAutomatic }) : undefined;
  if (!user) throw new Refusal(signInExpired);
  if (!roles.includes(user.role)) throw new Refusal(notAllowed);
  return { ...user, isAutomatic };
}

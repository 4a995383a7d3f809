import { APP_VERSION_HEADER, isTooOld } from '@mendalong/shared/contracts/appVersion';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { Refusal } from '#errors/refusal';
import { Access, AllowOldApps } from './access';
import { consentNeeded, notAllowed, updateNeeded } from './access.reasons';
import { requireSender } from './requireSender';
import { SessionsService } from './sessions.service';
import type { SignedInRequest, SignedInUser } from './signedInUser';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const rule = this.reflector.get(Access, context.getHandler());
    // A route that forgot to declare its access is closed to everyone.
    if (!rule) throw new Refusal(notAllowed);

    const request = context.switchToHttp().getRequest<SignedInRequest>();
    const isOldApp = isTooOld(request.headers[APP_VERSION_HEADER]);
    if (isOldApp && !this.reflector.get(AllowOldApps, context.getHandler())) {
      throw new Refusal(updateNeeded);
    }
    if (rule === 'public') return true;

    const user = await requireSender(this.sessions, request, rule.roles);
    if (rule.needsConsent && !hasConsentFor(request.method, user)) throw new Refusal(consentNeeded);

    request.user = user;
    return true;
  }
}

/** Reading needs the current terms. A change needs any version, so new terms never block an entry. */
function hasConsentFor(method: string, user: SignedInUser): boolean {
  const isReading = method === 'GET' || method === 'HEAD';
  return user.hasConsented || (user.hasAcceptedEarlierTerms && !isReading);
}

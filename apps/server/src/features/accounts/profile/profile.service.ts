import type { SignedIn } from '@mendalong/shared/contracts/auth';
import type { Profile } from '@mendalong/shared/contracts/profile';
import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import { signInExpired } from '#access/access.reasons';
import { SessionsService } from '#access/sessions.service';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { Refusal } from '#errors/refusal';
import { MessagingService } from '#features/notifications/messaging/messaging.service';
import { ProvidersRepository } from '#features/people/providers/providers.repository';
import { DetailsRepository } from '#features/people/users/details.repository';
import { UsersRepository } from '#features/people/users/users.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';

@Injectable()
export class ProfileService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly details: DetailsRepository,
    private readonly messaging: MessagingService,
    private readonly providers: ProvidersRepository,
    private readonly sessions: SessionsService,
    private readonly spaces: SpacesService,
    private readonly users: UsersRepository
  ) {}

  async get(user: SignedInUser): Promise<Profile> {
    return {
      user: await this.users.get(this.database, user.id),
      provider: await this.providers.get(this.database, user.providerId, this.clock.now()),
      offersSms: this.messaging.offersSms,
      needsConsent: !user.hasConsented,
      hasAcceptedEarlierTerms: user.hasAcceptedEarlierTerms,
      ...(await this.spaces.listFor(user)),
    };
  }

  /** The reply to every way of signing in. */
  async signedInReply(token: string, chosenLanguage: Language | undefined): Promise<SignedIn> {
    const user = await this.sessions.userFor(token);
    if (!user) throw new Refusal(signInExpired);
    if (chosenLanguage) {
      await this.details.setPreferences(this.database, user.id, { language: chosenLanguage });
    }
    const profile = await this.get({ ...user, language: chosenLanguage ?? user.language });
    return { outcome: 'signed_in', token, profile };
  }
}

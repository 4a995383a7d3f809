import type { AcceptedTerms, Terms } from '@mendalong/shared/contracts/consent';
import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { Refusal } from '#errors/refusal';
import { Clock } from '#services/clock';
import { termsChanged } from './consent.reasons';
import { ConsentRepository } from './consent.repository';

@Injectable()
export class ConsentService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly consents: ConsentRepository
  ) {}

  async currentTerms(user: SignedInUser, language: Language): Promise<Terms> {
    const { version, wording } = await this.consents.currentTerms(this.database, user.providerId);
    return { version, ...wording[language] };
  }

  async acceptedTerms(user: SignedInUser, language: Language): Promise<AcceptedTerms> {
    const { wording, ...accepted } = await this.consents.lastAccepted(this.database, user);
    return { ...accepted, ...wording[language] };
  }

  async accept(user: SignedInUser, version: number): Promise<void> {
    const current = await this.consents.currentTerms(this.database, user.providerId);
    if (version !== current.version) throw new Refusal(termsChanged);
    await this.consents.record(this.database, user.id, version, this.clock.now());
  }
}

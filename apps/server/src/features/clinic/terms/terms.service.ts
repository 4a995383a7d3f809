import type { Page } from '@mendalong/shared/contracts/paging';
import {
  SAMPLE_TERMS_VERSION,
  type NewTerms,
  type TermsVersion,
} from '@mendalong/shared/contracts/providerSettings';
import { Injectable } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { Refusal } from '#errors/refusal';
import { ConsentRepository } from '#features/people/consent/consent.repository';
import { Clock } from '#services/clock';
import { termsAlreadyReplaced, termsUnchanged } from './terms.reasons';

@Injectable()
export class TermsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly consents: ConsentRepository
  ) {}

  versions(admin: SignedInUser, offset: number): Promise<Page<TermsVersion>> {
    return this.consents.pageOfTerms(this.database, admin.providerId, offset);
  }

  /** Everyone else has to accept the new version. Its author does so by publishing it. */
  publish(admin: SignedInUser, newTerms: NewTerms): Promise<void> {
    return this.database.transaction(async (tx) => {
      const current = await this.consents.currentTerms(tx, admin.providerId);
      // A provider that has reviewed the sample may adopt it as it stands.
      const isOwn = current.version !== SAMPLE_TERMS_VERSION;
      if (isOwn && isDeepStrictEqual(current.wording, newTerms.wording)) {
        throw new Refusal(termsUnchanged);
      }

      const version = await this.consents.publishTerms(
        tx,
        admin.providerId,
        newTerms,
        this.clock.now()
      );
      if (!version) throw new Refusal(termsAlreadyReplaced);
      await this.consents.record(tx, admin.id, version, this.clock.now());
    });
  }
}

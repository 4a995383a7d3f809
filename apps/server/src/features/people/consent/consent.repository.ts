import type { TermsWording } from '@mendalong/shared/contracts/consent';
import type { Translated } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import type { Actor } from '#access/signedInUser';
import type { Queryable } from '#database/database';

interface StoredTerms {
  version: number;
  wording: Translated<TermsWording>;
}

@Injectable()
export class ConsentRepository {
  currentTerms(db: Queryable, providerId: string): Promise<StoredTerms> {
    return db.one(
      `select terms.version, terms.wording
       from providers
       join terms on terms.provider_id = providers.id and terms.version = providers.terms_version
       where providers.id = $1`,
      [providerId]
    );
  }

  lastAccepted(db: Queryable, user: Actor): Promise<StoredTerms & { acceptedAt: string }> {
    return db.one(
      `select version, terms.wording, consents.accepted_at as "acceptedAt"
       from consents join terms using (version)
       where consents.user_id = $1 and terms.provider_id = $2
       order by version desc limit 1`,
      [user.id, user.providerId]
    );
  }

  async record(db: Queryable, userId: string, version: number, now: Date): Promise<void> {
    await db.run(
      `insert into consents (user_id, version, accepted_at) values ($1, $2, $3)
       on conflict do nothing`,
      [userId, version, now]
    );
  }
}

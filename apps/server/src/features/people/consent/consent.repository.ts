import type { TermsWording } from '@mendalong/shared/contracts/consent';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { NewTerms, TermsVersion } from '@mendalong/shared/contracts/providerSettings';
import type { Translated } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import type { Actor } from '#access/signedInUser';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';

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

  async pageOfTerms(
    db: Queryable,
    providerId: string,
    offset: number
  ): Promise<Page<TermsVersion>> {
    const rows = await db.rows<TermsVersion>(
      `select version, published_at as "publishedAt", wording from terms
       where provider_id = $1 order by version desc limit $2 offset $3`,
      [providerId, PAGE_LIMIT, offset]
    );
    return toPage(rows, offset);
  }

  /** Returns the new version, or nothing if the one that it replaces is no longer the current one. */
  async publishTerms(
    tx: Queryable,
    providerId: string,
    { replacesVersion, wording }: NewTerms,
    now: Date
  ): Promise<number | undefined> {
    const published = await tx.first<{ version: number }>(
      `with provider as (
         update providers set terms_version = terms_version + 1
         where id = $1 and terms_version = $2
         returning id, terms_version
       )
       insert into terms (provider_id, version, wording, published_at)
       select id, terms_version, $3, $4 from provider
       returning version`,
      [providerId, replacesVersion, wording, now]
    );
    return published?.version;
  }
}

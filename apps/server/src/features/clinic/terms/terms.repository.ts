import type { Page } from '@mendalong/shared/contracts/paging';
import type { NewTerms, TermsVersion } from '@mendalong/shared/contracts/providerSettings';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';

@Injectable()
export class TermsRepository {
  async page(db: Queryable, providerId: string, offset: number): Promise<Page<TermsVersion>> {
    const rows = await db.rows<TermsVersion>(
      `select version, published_at as "publishedAt", wording from terms
       where provider_id = $1 order by version desc limit $2 offset $3`,
      [providerId, PAGE_LIMIT, offset]
    );
    return toPage(rows, offset);
  }

  /** Returns the new version, or nothing if the one that it replaces is no longer the current one. */
  async publish(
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

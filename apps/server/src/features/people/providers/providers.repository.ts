import type { Provider } from '@mendalong/shared/contracts/profile';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { sampleTerms } from './sampleTerms';

export type NewProvider = Omit<Provider, 'id' | 'logoUrl' | 'primaryColor'>;

@Injectable()
export class ProvidersRepository {
  get(db: Queryable, providerId: string): Promise<Provider> {
    return db.one(
      `select branding.*, time_zone as "timeZone", country, care_team_phone as "careTeamPhone",
              emergency_phone as "emergencyPhone", monitoring_hours as "monitoringHours"
       from providers join provider_brandings branding using (id)
       where id = $1`,
      [providerId]
    );
  }

  async countriesInUse(db: Queryable): Promise<string[]> {
    const rows = await db.rows<{ country: string }>('select distinct country from providers');
    return rows.map((row) => row.country);
  }

  async insert(db: Queryable, provider: NewProvider, now: Date): Promise<string> {
    const { id } = await db.one<{ id: string }>(
      `with provider as (
         insert into providers (name, time_zone, country, care_team_phone, emergency_phone, monitoring_hours)
         values ($1, $2, $3, $4, $5, $6)
         returning id, terms_version
       )
       insert into terms (provider_id, version, wording, published_at)
       select id, terms_version, $7, $8 from provider
       returning provider_id as id`,
      [
        provider.name,
        provider.timeZone,
        provider.country,
        provider.careTeamPhone,
        provider.emergencyPhone,
        provider.monitoringHours,
        sampleTerms,
        now,
      ]
    );
    return id;
  }
}

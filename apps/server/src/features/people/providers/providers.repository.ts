import type { OutOfHours } from '@mendalong/shared/contracts/openingHours';
import type { Provider } from '@mendalong/shared/contracts/profile';
import type { ProviderDetails } from '@mendalong/shared/contracts/providerSettings';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { sampleTerms } from './sampleTerms';

/** How far ahead a phone is given the opening hours as instants, with any change of the clocks. */
const DAYS_OF_HOURS = 28;

export type NewProvider = Omit<Provider, 'id' | 'logoUrl' | 'primaryColor' | 'outOfHours'>;

type ProviderRow = Omit<Provider, 'outOfHours'> & { outOfHours: OutOfHours | null };

interface Namesake {
  id: string;
  /** Whether anyone has ever joined it. */
  isOpen: boolean;
}

@Injectable()
export class ProvidersRepository {
  async get(db: Queryable, providerId: string, now: Date): Promise<Provider> {
    const { outOfHours, ...provider } = await db.one<ProviderRow>(
      `select branding.*, time_zone as "timeZone", country, care_team_phone as "careTeamPhone",
              emergency_phone as "emergencyPhone", monitoring_hours as "monitoringHours",
              coalesce(spanish_hours, '') as "spanishHours",
              (select json_build_object(
                 'phone', phone,
                 'from', first_day::timestamp at time zone time_zone,
                 'until', (first_day + $3::integer)::timestamp at time zone time_zone,
                 'open', (
                   select json_agg(json_build_object('opensAt', opens_at, 'closesAt', closes_at) order by opens_at)
                   from generate_series(0, $3::integer - 1) as days, open_spans(providers, first_day + days)
                 )
               )
               from out_of_hours_phone_in_use(providers) as phone,
                    lateral (select ($2::timestamptz at time zone time_zone)::date as first_day) as today
               where phone is not null) as "outOfHours"
       from providers join provider_brandings branding using (id)
       where id = $1`,
      [providerId, now, DAYS_OF_HOURS]
    );
    return outOfHours ? { ...provider, outOfHours } : provider;
  }

  async country(db: Queryable, providerId: string): Promise<string> {
    const { country } = await db.one<{ country: string }>(
      'select country from providers where id = $1',
      [providerId]
    );
    return country;
  }

  async today(db: Queryable, providerId: string, now: Date): Promise<string> {
    const { today } = await db.one<{ today: string }>(
      'select today_at(providers, $2) as today from providers where id = $1',
      [providerId, now]
    );
    return today;
  }

  async countriesInUse(db: Queryable): Promise<string[]> {
    const rows = await db.rows<{ country: string }>('select distinct country from providers');
    return rows.map((row) => row.country);
  }

  async insert(db: Queryable, provider: NewProvider, now: Date): Promise<string> {
    const { id } = await db.one<{ id: string }>(
      `with provider as (
         insert into providers (name, time_zone, country, care_team_phone, emergency_phone, monitoring_hours,
                                spanish_hours)
         values ($1, $2, $3, $4, $5, $6, $9)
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
        provider.spanishHours,
      ]
    );
    return id;
  }

  /** Until the commit, anyone else who is creating a provider of this name waits. */
  async lockNamesake(tx: Queryable, name: string): Promise<Namesake | undefined> {
    await tx.run('select pg_advisory_xact_lock(hashtext(lower($1)))', [name]);
    return tx.first(
      `select id, exists (
                select from users where provider_id = providers.id and status <> 'invited'
              ) as "isOpen"
       from providers where lower(name) = lower($1)
       order by "isOpen" limit 1`,
      [name]
    );
  }

  /** Fails on a foreign key if the administrator has joined meanwhile. */
  async deleteUnopened(tx: Queryable, providerId: string): Promise<void> {
    await tx.run(`delete from users where provider_id = $1 and status = 'invited'`, [providerId]);
    await tx.run('delete from terms where provider_id = $1', [providerId]);
    await tx.run('delete from providers where id = $1', [providerId]);
  }

  async setDetails(db: Queryable, providerId: string, details: ProviderDetails): Promise<void> {
    const { name, careTeamPhone, emergencyPhone, monitoringHours, spanishHours } = details;
    await db.run(
      `update providers set name = $2, care_team_phone = $3, emergency_phone = $4, monitoring_hours = $5,
              spanish_hours = coalesce($6, case when monitoring_hours = $5 then spanish_hours end)
       where id = $1`,
      [providerId, name, careTeamPhone, emergencyPhone, monitoringHours, spanishHours]
    );
  }

  async setColor(db: Queryable, providerId: string, color: string): Promise<void> {
    await db.run('update providers set primary_color = $2 where id = $1', [providerId, color]);
  }

  async setCountry(db: Queryable, providerId: string, country: string): Promise<void> {
    await db.run('update providers set country = $2 where id = $1', [providerId, country]);
  }

  /** Holds today's date until it has ended in both zones. */
  async setTimeZone(db: Queryable, providerId: string, timeZone: string, now: Date): Promise<void> {
    await db.run(
      `update providers
       set time_zone = $2,
           (held_date, held_until) = (
             select today, greatest(day_end(providers, today), (today + 1)::timestamp at time zone $2)
             from today_at(providers, $3) as today
           )
       where id = $1`,
      [providerId, timeZone, now]
    );
  }

  async logoFile(db: Queryable, providerId: string): Promise<string | null> {
    const { file } = await db.one<{ file: string | null }>(
      'select logo_file as file from providers where id = $1',
      [providerId]
    );
    return file;
  }

  /** Returns the file that it replaced. */
  async setLogoFile(
    db: Queryable,
    providerId: string,
    file: string | null
  ): Promise<string | null> {
    const { replaced } = await db.one<{ replaced: string | null }>(
      `update providers set logo_file = $2
       from (select logo_file as replaced from providers where id = $1 for no key update) earlier
       where id = $1 returning replaced`,
      [providerId, file]
    );
    return replaced;
  }
}

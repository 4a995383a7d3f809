import type { ProviderDetails } from '@mendalong/shared/contracts/providerSettings';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class ProviderSettingsRepository {
  async setDetails(db: Queryable, providerId: string, details: ProviderDetails): Promise<void> {
    const { name, careTeamPhone, emergencyPhone, monitoringHours } = details;
    await db.run(
      `update providers set name = $2, care_team_phone = $3, emergency_phone = $4, monitoring_hours = $5
       where id = $1`,
      [providerId, name, careTeamPhone, emergencyPhone, monitoringHours]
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
}

import type { Provider } from '@mendalong/shared/contracts/profile';
import type { ProviderDetails } from '@mendalong/shared/contracts/providerSettings';
import { Injectable } from '@nestjs/common';
import { Database } from '#database/database';
import { LiveService } from '#features/notifications/live/live.service';
import { ProvidersRepository } from '#features/people/providers/providers.repository';
import { Clock } from '#services/clock';
import { PlacesService } from '../places/places.service';
import { readProviderPhones } from './providerPhones';

/** Each change returns the provider as it then is. */
@Injectable()
export class ProviderSettingsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly live: LiveService,
    private readonly places: PlacesService,
    private readonly providers: ProvidersRepository
  ) {}

  async setDetails(providerId: string, typed: ProviderDetails): Promise<Provider> {
    const { country } = await this.providers.get(this.database, providerId);
    const details = { ...typed, ...readProviderPhones(typed, country) };
    await this.providers.setDetails(this.database, providerId, details);
    return this.finishChange(providerId);
  }

  async setColor(providerId: string, color: string): Promise<Provider> {
    await this.providers.setColor(this.database, providerId, color);
    return this.finishChange(providerId);
  }

  async setCountry(providerId: string, country: string): Promise<Provider> {
    await this.providers.setCountry(this.database, providerId, country);
    return this.finishChange(providerId);
  }

  async setTimeZone(providerId: string, typed: string): Promise<Provider> {
    const timeZone = await this.places.readTimeZone(typed);
    await this.providers.setTimeZone(this.database, providerId, timeZone, this.clock.now());
    return this.finishChange(providerId);
  }

  private async finishChange(providerId: string): Promise<Provider> {
    await this.live.refreshAllMembers(this.database, providerId);
    return this.providers.get(this.database, providerId);
  }
}

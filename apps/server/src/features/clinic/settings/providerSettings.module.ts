import { Module } from '@nestjs/common';
import { LiveModule } from '#features/notifications/live/live.module';
import { ProvidersModule } from '#features/people/providers/providers.module';
import { PlacesModule } from '../places/places.module';
import { ProviderSettingsController } from './providerSettings.controller';
import { ProviderSettingsRepository } from './providerSettings.repository';
import { ProviderSettingsService } from './providerSettings.service';

@Module({
  imports: [LiveModule, PlacesModule, ProvidersModule],
  controllers: [ProviderSettingsController],
  providers: [ProviderSettingsRepository, ProviderSettingsService],
})
export class ProviderSettingsModule {}

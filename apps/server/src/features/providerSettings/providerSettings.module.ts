import { Module } from '@nestjs/common';
import { LiveModule } from '#features/live/live.module';
import { PlacesModule } from '#features/places/places.module';
import { ProvidersModule } from '#features/providers/providers.module';
import { ProviderSettingsController } from './providerSettings.controller';
import { ProviderSettingsRepository } from './providerSettings.repository';
import { ProviderSettingsService } from './providerSettings.service';

@Module({
  imports: [LiveModule, PlacesModule, ProvidersModule],
  controllers: [ProviderSettingsController],
  providers: [ProviderSettingsRepository, ProviderSettingsService],
})
export class ProviderSettingsModule {}

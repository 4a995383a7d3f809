import { Module, type OnModuleInit } from '@nestjs/common';
import { MonitoringModule } from '#features/monitoring/monitoring.module';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { PeopleModule } from '#features/people/people.module';
import { JobRunner } from '#jobs/jobRunner';
import { UploadsModule } from '#uploads/uploads.module';
import { LogosController } from './logos/logos.controller';
import { redrawLogoJob } from './logos/logos.jobs';
import { PlacesController } from './places/places.controller';
import { PlacesRepository } from './places/places.repository';
import { PlacesService } from './places/places.service';
import { OpeningHoursService } from './settings/openingHours.service';
import { ProviderSettingsController } from './settings/providerSettings.controller';
import { ProviderSettingsService } from './settings/providerSettings.service';
import { TermsController } from './terms/terms.controller';
import { TermsService } from './terms/terms.service';

@Module({
  imports: [MonitoringModule, NotificationsModule, PeopleModule, UploadsModule],
  controllers: [LogosController, PlacesController, ProviderSettingsController, TermsController],
  providers: [
    OpeningHoursService,
    PlacesRepository,
    PlacesService,
    ProviderSettingsService,
    TermsService,
  ],
  exports: [PlacesService],
})
export class ClinicModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly settings: ProviderSettingsService
  ) {}

  onModuleInit(): void {
    this.runner.handle(redrawLogoJob, ({ providerId }) => this.settings.redrawLogo(providerId));
  }
}

import { Module } from '@nestjs/common';
import { AlertingModule } from '#features/monitoring/alerting.module';
import { LiveModule } from '#features/notifications/live/live.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { MeasurementsController } from './measurements.controller';
import { MeasurementsRepository } from './measurements.repository';
import { MeasurementsService } from './measurements.service';
import { ReadingAlertsRepository } from './readingAlerts.repository';
import { ReadingAlertsService } from './readingAlerts.service';

@Module({
  imports: [AlertingModule, LiveModule, PathwaysModule, SpacesModule],
  controllers: [MeasurementsController],
  providers: [
    MeasurementsRepository,
    MeasurementsService,
    ReadingAlertsRepository,
    ReadingAlertsService,
  ],
  exports: [ReadingAlertsService, MeasurementsService],
})
export class MeasurementsModule {}

import { Module } from '@nestjs/common';
import { MonitoringModule } from '#features/monitoring/monitoring.module';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { PlanningModule } from '#features/planning/planning.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { DevicesController } from './devices/devices.controller';
import { DevicesRepository } from './devices/devices.repository';
import { DevicesService } from './devices/devices.service';
import { MeasurementsController } from './measurements/measurements.controller';
import { MeasurementsRepository } from './measurements/measurements.repository';
import { MeasurementsService } from './measurements/measurements.service';
import { ReadingAlertsService } from './measurements/readingAlerts.service';
import { UnrepeatedReadingsRepository } from './measurements/unrepeatedReadings.repository';
import { KeyAnswersRepository } from './progress/keyAnswers.repository';
import { ProgressController } from './progress/progress.controller';
import { ProgressRepository } from './progress/progress.repository';
import { ProgressService } from './progress/progress.service';
import { ScoresRepository } from './progress/scores.repository';
import { TargetsRepository } from './progress/targets.repository';

@Module({
  imports: [MonitoringModule, NotificationsModule, PathwaysModule, PlanningModule, SpacesModule],
  controllers: [DevicesController, MeasurementsController, ProgressController],
  providers: [
    DevicesRepository,
    DevicesService,
    MeasurementsRepository,
    MeasurementsService,
    ProgressRepository,
    ScoresRepository,
    KeyAnswersRepository,
    TargetsRepository,
    ProgressService,
    ReadingAlertsService,
    UnrepeatedReadingsRepository,
  ],
  exports: [DevicesService, MeasurementsService, ProgressRepository, ReadingAlertsService],
})
export class ReadingsModule {}

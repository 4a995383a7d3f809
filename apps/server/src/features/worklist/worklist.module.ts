import { Module } from '@nestjs/common';
import { EnrolmentsModule } from '#features/enrolments/enrolments.module';
import { MonitoringModule } from '#features/monitoring/monitoring.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { AlertsController } from './alerts/alerts.controller';
import { AlertsRepository } from './alerts/alerts.repository';
import { AlertsService } from './alerts/alerts.service';
import { DashboardController } from './dashboard/dashboard.controller';
import { DashboardRepository } from './dashboard/dashboard.repository';
import { DashboardService } from './dashboard/dashboard.service';
import { ThresholdsController } from './thresholds/thresholds.controller';
import { ThresholdsService } from './thresholds/thresholds.service';

@Module({
  imports: [EnrolmentsModule, MonitoringModule, PathwaysModule, SpacesModule],
  controllers: [AlertsController, DashboardController, ThresholdsController],
  providers: [
    AlertsRepository,
    AlertsService,
    DashboardRepository,
    DashboardService,
    ThresholdsService,
  ],
  exports: [AlertsRepository, DashboardService],
})
export class WorklistModule {}

import { Module } from '@nestjs/common';
import { EnrolmentsModule } from '#features/enrolments/enrolments.module';
import { MonitoringModule } from '#features/monitoring/monitoring.module';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { AlertsController } from './alerts/alerts.controller';
import { AlertsRepository } from './alerts/alerts.repository';
import { AlertsService } from './alerts/alerts.service';
import { ContactNotesController } from './contactNotes/contactNotes.controller';
import { ContactNotesRepository } from './contactNotes/contactNotes.repository';
import { ContactNotesService } from './contactNotes/contactNotes.service';
import { DashboardController } from './dashboard/dashboard.controller';
import { DashboardRepository } from './dashboard/dashboard.repository';
import { DashboardService } from './dashboard/dashboard.service';
import { DueFollowUpsRepository } from './dashboard/dueFollowUps.repository';
import { DueFollowUpsService } from './dashboard/dueFollowUps.service';
import { ThresholdsController } from './thresholds/thresholds.controller';
import { ThresholdsService } from './thresholds/thresholds.service';

@Module({
  imports: [EnrolmentsModule, MonitoringModule, NotificationsModule, PathwaysModule, SpacesModule],
  controllers: [
    AlertsController,
    ContactNotesController,
    DashboardController,
    ThresholdsController,
  ],
  providers: [
    AlertsRepository,
    AlertsService,
    ContactNotesRepository,
    ContactNotesService,
    DashboardRepository,
    DashboardService,
    DueFollowUpsRepository,
    DueFollowUpsService,
    ThresholdsService,
  ],
  exports: [AlertsRepository, ContactNotesRepository, DashboardService],
})
export class WorklistModule {}

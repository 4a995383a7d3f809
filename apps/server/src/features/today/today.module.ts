import { Module } from '@nestjs/common';
import { EnrolmentsModule } from '#features/enrolments/enrolments.module';
import { MonitoringModule } from '#features/monitoring/monitoring.module';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { PlanningModule } from '#features/planning/planning.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { AdviceRepository } from './advice/advice.repository';
import { AdviceService } from './advice/advice.service';
import { AllClearService } from './advice/allClear.service';
import { SeenReportsController } from './advice/seenReports.controller';
import { ChangesRepository } from './changes/changes.repository';
import { ChangesService } from './changes/changes.service';
import { ResponseAlertsService } from './responses/responseAlerts.service';
import { ResponsesController } from './responses/responses.controller';
import { ResponsesRepository } from './responses/responses.repository';
import { ResponsesService } from './responses/responses.service';
import { TaskNotesController } from './tasks/taskNotes.controller';
import { TaskNotesRepository } from './tasks/taskNotes.repository';
import { TaskNotesService } from './tasks/taskNotes.service';
import { TasksController } from './tasks/tasks.controller';
import { TasksService } from './tasks/tasks.service';
import { TaskUsesController } from './tasks/taskUses.controller';
import { TaskUsesRepository } from './tasks/taskUses.repository';
import { TaskUsesService } from './tasks/taskUses.service';
import { TodayController } from './today.controller';
import { TodayRepository } from './today.repository';
import { TodayService } from './today.service';

@Module({
  imports: [
    EnrolmentsModule,
    MonitoringModule,
    NotificationsModule,
    PathwaysModule,
    PlanningModule,
    SpacesModule,
  ],
  controllers: [
    ResponsesController,
    SeenReportsController,
    TaskNotesController,
    TasksController,
    TaskUsesController,
    TodayController,
  ],
  providers: [
    AdviceRepository,
    AdviceService,
    AllClearService,
    ChangesRepository,
    ChangesService,
    ResponseAlertsService,
    ResponsesRepository,
    ResponsesService,
    TaskNotesRepository,
    TaskNotesService,
    TasksService,
    TaskUsesRepository,
    TaskUsesService,
    TodayRepository,
    TodayService,
  ],
  exports: [
    AdviceService,
    ChangesService,
    ResponsesRepository,
    ResponsesService,
    TaskNotesRepository,
    TaskNotesService,
    TasksService,
    TaskUsesRepository,
    TaskUsesService,
  ],
})
export class TodayModule {}

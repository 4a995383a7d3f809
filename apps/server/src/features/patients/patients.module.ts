import { Module } from '@nestjs/common';
import { ColleaguesModule } from '#features/colleagues/colleagues.module';
import { HistoryModule } from '#features/history/history.module';
import { InvitesModule } from '#features/invites/invites.module';
import { LiveModule } from '#features/live/live.module';
import { MessagingModule } from '#features/messaging/messaging.module';
import { NoticesModule } from '#features/notices/notices.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { PlanningModule } from '#features/planning/planning.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { StaffModule } from '#features/staff/staff.module';
import { UsersModule } from '#features/users/users.module';
import { AssignmentsController } from './assignments.controller';
import { AssignmentsRepository } from './assignments.repository';
import { AssignmentsService } from './assignments.service';
import { CorrectionsController } from './corrections.controller';
import { CorrectionsRepository } from './corrections.repository';
import { CorrectionsService } from './corrections.service';
import { PatientsController } from './patients.controller';
import { PatientsRepository } from './patients.repository';
import { PatientsService } from './patients.service';

@Module({
  imports: [
    ColleaguesModule,
    HistoryModule,
    InvitesModule,
    LiveModule,
    MessagingModule,
    NoticesModule,
    PathwaysModule,
    PlanningModule,
    SpacesModule,
    StaffModule,
    UsersModule,
  ],
  controllers: [AssignmentsController, CorrectionsController, PatientsController],
  providers: [
    AssignmentsRepository,
    AssignmentsService,
    CorrectionsRepository,
    CorrectionsService,
    PatientsRepository,
    PatientsService,
  ],
})
export class PatientsModule {}

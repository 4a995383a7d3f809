import { Module } from '@nestjs/common';
import { HistoryModule } from '#features/enrolments/history.module';
import { LiveModule } from '#features/notifications/live/live.module';
import { MessagingModule } from '#features/notifications/messaging/messaging.module';
import { NoticesModule } from '#features/notifications/notices/notices.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { ColleaguesModule } from '#features/people/colleagues/colleagues.module';
import { InvitesModule } from '#features/people/invites/invites.module';
import { UsersModule } from '#features/people/users/users.module';
import { PlanningModule } from '#features/planning/planning.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { StaffModule } from '#features/staff/staff.module';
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

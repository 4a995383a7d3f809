import { Module } from '@nestjs/common';
import { ColleaguesModule } from '../colleagues/colleagues.module';
import { HistoryModule } from '../history/history.module';
import { InvitesModule } from '../invites/invites.module';
import { LiveModule } from '../live/live.module';
import { MessagingModule } from '../messaging/messaging.module';
import { NoticesModule } from '../notices/notices.module';
import { PathwaysModule } from '../pathways/pathways.module';
import { PlanningModule } from '../planning/planning.module';
import { SpacesModule } from '../spaces/spaces.module';
import { StaffModule } from '../staff/staff.module';
import { UsersModule } from '../users/users.module';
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

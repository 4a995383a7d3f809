import { Module } from '@nestjs/common';
import { ColleaguesModule } from '../colleagues/colleagues.module';
import { InvitesModule } from '../invites/invites.module';
import { PathwaysModule } from '../pathways/pathways.module';
import { PlanningModule } from '../planning/planning.module';
import { SpacesModule } from '../spaces/spaces.module';
import { UsersModule } from '../users/users.module';
import { EnrolmentsController } from './enrolments.controller';
import { EnrolmentsRepository } from './enrolments.repository';
import { EnrolmentsService } from './enrolments.service';
import { MatchesRepository } from './matches.repository';
import { MatchesService } from './matches.service';

@Module({
  imports: [
    ColleaguesModule,
    InvitesModule,
    PathwaysModule,
    PlanningModule,
    SpacesModule,
    UsersModule,
  ],
  controllers: [EnrolmentsController],
  providers: [EnrolmentsRepository, EnrolmentsService, MatchesRepository, MatchesService],
})
export class EnrolmentsModule {}

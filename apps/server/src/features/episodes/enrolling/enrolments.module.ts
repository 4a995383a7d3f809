import { Module } from '@nestjs/common';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { ColleaguesModule } from '#features/people/colleagues/colleagues.module';
import { InvitesModule } from '#features/people/invites/invites.module';
import { UsersModule } from '#features/people/users/users.module';
import { PlanningModule } from '#features/planning/planning.module';
import { SpacesModule } from '#features/spaces/spaces.module';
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

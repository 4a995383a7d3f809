import { Module } from '@nestjs/common';
import { ColleaguesModule } from '#features/colleagues/colleagues.module';
import { InvitesModule } from '#features/invites/invites.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { PlanningModule } from '#features/planning/planning.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { UsersModule } from '#features/users/users.module';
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

import { Module } from '@nestjs/common';
import { ColleaguesModule } from '../colleagues/colleagues.module';
import { InvitesModule } from '../invites/invites.module';
import { PathwaysModule } from '../pathways/pathways.module';
import { PlanningModule } from '../planning/planning.module';
import { SpacesModule } from '../spaces/spaces.module';
import { PatientsController } from './patients.controller';
import { PatientsRepository } from './patients.repository';
import { PatientsService } from './patients.service';

@Module({
  imports: [ColleaguesModule, InvitesModule, PathwaysModule, PlanningModule, SpacesModule],
  controllers: [PatientsController],
  providers: [PatientsRepository, PatientsService],
})
export class PatientsModule {}

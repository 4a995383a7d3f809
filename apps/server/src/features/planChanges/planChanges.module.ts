import { Module } from '@nestjs/common';
import { PathwaysModule } from '../pathways/pathways.module';
import { PlanningModule } from '../planning/planning.module';
import { SpacesModule } from '../spaces/spaces.module';
import { PlanChangesController } from './planChanges.controller';
import { PlanChangesRepository } from './planChanges.repository';
import { PlanChangesService } from './planChanges.service';

@Module({
  imports: [PathwaysModule, PlanningModule, SpacesModule],
  controllers: [PlanChangesController],
  providers: [PlanChangesRepository, PlanChangesService],
})
export class PlanChangesModule {}

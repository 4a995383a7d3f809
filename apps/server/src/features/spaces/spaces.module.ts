import { Module } from '@nestjs/common';
import { LiveModule } from '#features/notifications/live/live.module';
import { PlanningModule } from '#features/planning/planning.module';
import { AuditRepository } from './audit.repository';
import { SpacesRepository } from './spaces.repository';
import { SpacesService } from './spaces.service';

@Module({
  imports: [LiveModule, PlanningModule],
  providers: [AuditRepository, SpacesRepository, SpacesService],
  exports: [SpacesService],
})
export class SpacesModule {}

import { Module } from '@nestjs/common';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { PlanningModule } from '#features/planning/planning.module';
import { AuditRepository } from './audit.repository';
import { SpacesRepository } from './spaces.repository';
import { SpacesService } from './spaces.service';

@Module({
  imports: [NotificationsModule, PathwaysModule, PlanningModule],
  providers: [AuditRepository, SpacesRepository, SpacesService],
  exports: [SpacesService],
})
export class SpacesModule {}

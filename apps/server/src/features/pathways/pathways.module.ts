import { Module } from '@nestjs/common';
import { MonitoringModule } from '#features/monitoring/monitoring.module';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { DraftsController } from './drafts/drafts.controller';
import { DraftsRepository } from './drafts/drafts.repository';
import { DraftsService } from './drafts/drafts.service';
import { PathwaysController } from './pathways.controller';
import { PathwaysRepository } from './pathways.repository';
import { PathwaysService } from './pathways.service';
import { RehearsalController } from './rehearsal/rehearsal.controller';
import { RehearsalRepository } from './rehearsal/rehearsal.repository';
import { RehearsalService } from './rehearsal/rehearsal.service';
import { VersionsRepository } from './versions.repository';

@Module({
  imports: [MonitoringModule, NotificationsModule],
  controllers: [DraftsController, PathwaysController, RehearsalController],
  providers: [
    DraftsRepository,
    DraftsService,
    PathwaysRepository,
    PathwaysService,
    RehearsalRepository,
    RehearsalService,
    VersionsRepository,
  ],
  exports: [DraftsService, PathwaysRepository, VersionsRepository],
})
export class PathwaysModule {}

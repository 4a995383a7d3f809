import { Module, type OnModuleInit } from '@nestjs/common';
import { EVERY_HOUR, JobRunner } from '../../jobs/jobRunner';
import { CircleModule } from '../circle/circle.module';
import { HistoryModule } from '../history/history.module';
import { LiveModule } from '../live/live.module';
import { MessagingModule } from '../messaging/messaging.module';
import { NoticesModule } from '../notices/notices.module';
import { PlanChangesModule } from '../planChanges/planChanges.module';
import { PlanningModule } from '../planning/planning.module';
import { ProvidersModule } from '../providers/providers.module';
import { SpacesModule } from '../spaces/spaces.module';
import { StaffModule } from '../staff/staff.module';
import { UsersModule } from '../users/users.module';
import { CancellationController } from './cancellation.controller';
import { CancellationService } from './cancellation.service';
import { DeletionController } from './deletion.controller';
import { sendCancellationLinkJob } from './deletion.jobs';
import { DeletionRepository } from './deletion.repository';
import { DeletionService } from './deletion.service';
import { PurgeRepository } from './purge.repository';
import { PurgeService } from './purge.service';
import { SuspensionRepository } from './suspension.repository';
import { SuspensionService } from './suspension.service';

@Module({
  imports: [
    CircleModule,
    HistoryModule,
    LiveModule,
    MessagingModule,
    NoticesModule,
    PlanChangesModule,
    PlanningModule,
    ProvidersModule,
    SpacesModule,
    StaffModule,
    UsersModule,
  ],
  controllers: [CancellationController, DeletionController],
  providers: [
    CancellationService,
    DeletionRepository,
    DeletionService,
    PurgeRepository,
    PurgeService,
    SuspensionRepository,
    SuspensionService,
  ],
})
export class DeletionModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly cancellations: CancellationService,
    private readonly purges: PurgeService
  ) {}

  onModuleInit(): void {
    this.runner.handleOnEachChannel(sendCancellationLinkJob, ({ userId }, channel) =>
      this.cancellations.sendLink(userId, channel)
    );
    this.runner.repeat('purge_deleted_accounts', EVERY_HOUR, () => this.purges.purgeDue());
  }
}

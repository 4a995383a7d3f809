import { Module, type OnModuleInit } from '@nestjs/common';
import { CircleModule } from '#features/circle/circle.module';
import { HistoryModule } from '#features/enrolments/history.module';
import { PlanChangesModule } from '#features/episodes/planChanges/planChanges.module';
import { LiveModule } from '#features/notifications/live/live.module';
import { MessagingModule } from '#features/notifications/messaging/messaging.module';
import { NoticesModule } from '#features/notifications/notices/notices.module';
import { ProvidersModule } from '#features/people/providers/providers.module';
import { UsersModule } from '#features/people/users/users.module';
import { PlanningModule } from '#features/planning/planning.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { StaffModule } from '#features/staff/staff.module';
import { EVERY_HOUR, JobRunner } from '#jobs/jobRunner';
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

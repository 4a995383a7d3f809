import { Module, type OnModuleInit } from '@nestjs/common';
import { AccountsModule } from '#features/accounts/accounts.module';
import { CircleModule } from '#features/circle/circle.module';
import { EnrolmentsModule } from '#features/enrolments/enrolments.module';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { PeopleModule } from '#features/people/people.module';
import { PlanningModule } from '#features/planning/planning.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { StaffModule } from '#features/staff/staff.module';
import { UpdatesModule } from '#features/updates/updates.module';
import { EVERY_HOUR, JobRunner } from '#jobs/jobRunner';
import { AuditLogController } from './auditLog/auditLog.controller';
import { AuditLogRepository } from './auditLog/auditLog.repository';
import { AuditLogService } from './auditLog/auditLog.service';
import { CancellationController } from './deletion/cancellation.controller';
import { CancellationService } from './deletion/cancellation.service';
import { DeletionController } from './deletion/deletion.controller';
import { sendCancellationLinkJob } from './deletion/deletion.jobs';
import { DeletionRepository } from './deletion/deletion.repository';
import { DeletionService } from './deletion/deletion.service';
import { PurgeRepository } from './deletion/purge.repository';
import { PurgeService } from './deletion/purge.service';
import { RelayedRequestsService } from './deletion/relayedRequests.service';
import { SuspensionService } from './deletion/suspension.service';
import { PublicPagesController } from './publicPages/publicPages.controller';

@Module({
  imports: [
    AccountsModule,
    CircleModule,
    EnrolmentsModule,
    NotificationsModule,
    PeopleModule,
    PlanningModule,
    SpacesModule,
    StaffModule,
    UpdatesModule,
  ],
  controllers: [
    AuditLogController,
    CancellationController,
    DeletionController,
    PublicPagesController,
  ],
  providers: [
    AuditLogRepository,
    AuditLogService,
    CancellationService,
    DeletionRepository,
    DeletionService,
    PurgeRepository,
    PurgeService,
    RelayedRequestsService,
    SuspensionService,
  ],
})
export class PrivacyModule implements OnModuleInit {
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

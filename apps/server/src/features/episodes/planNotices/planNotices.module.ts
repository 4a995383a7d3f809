import { Module, type OnModuleInit } from '@nestjs/common';
import { LiveModule } from '#features/notifications/live/live.module';
import { MessagingModule } from '#features/notifications/messaging/messaging.module';
import { NoticesModule } from '#features/notifications/notices/notices.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { JobRunner } from '#jobs/jobRunner';
import { PlanNoticesController } from './planNotices.controller';
import { pushPlanNoticeJob, sendPlanNoticeJob } from './planNotices.jobs';
import { PlanNoticesRepository } from './planNotices.repository';
import { PlanNoticesService } from './planNotices.service';

@Module({
  imports: [LiveModule, MessagingModule, NoticesModule, SpacesModule],
  controllers: [PlanNoticesController],
  providers: [PlanNoticesRepository, PlanNoticesService],
  exports: [PlanNoticesService],
})
export class PlanNoticesModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly notices: PlanNoticesService
  ) {}

  onModuleInit(): void {
    this.runner.handle(pushPlanNoticeJob, (notice) => this.notices.push(notice));
    this.runner.handleOnEachChannel(sendPlanNoticeJob, (notice, channel) =>
      this.notices.send(notice, channel)
    );
  }
}

import { Module, type OnModuleInit } from '@nestjs/common';
import { JobRunner } from '#jobs/jobRunner';
import { MessagingModule } from '../messaging/messaging.module';
import { pushNoticeJob, tellNoticeJob } from './notices.jobs';
import { NoticesRepository } from './notices.repository';
import { NoticesService } from './notices.service';

@Module({
  imports: [MessagingModule],
  providers: [NoticesRepository, NoticesService],
  exports: [NoticesService],
})
export class NoticesModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly notices: NoticesService
  ) {}

  onModuleInit(): void {
    this.runner.handleOnEachChannel(tellNoticeJob, (notice, channel) =>
      this.notices.tell(notice, channel)
    );
    this.runner.handle(pushNoticeJob, (notice) => this.notices.push(notice));
  }
}

import { Module, type OnModuleInit } from '@nestjs/common';
import { LiveModule } from '#features/notifications/live/live.module';
import { MessagingModule } from '#features/notifications/messaging/messaging.module';
import { InvitesModule } from '#features/people/invites/invites.module';
import { UsersModule } from '#features/people/users/users.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { JobRunner } from '#jobs/jobRunner';
import { CircleController } from './circle.controller';
import { CircleRepository } from './circle.repository';
import { CircleService } from './circle.service';
import { sendCircleNoticeJob } from './departures.jobs';
import { DeparturesService } from './departures.service';

@Module({
  imports: [InvitesModule, LiveModule, MessagingModule, SpacesModule, UsersModule],
  controllers: [CircleController],
  providers: [CircleRepository, CircleService, DeparturesService],
  exports: [CircleService, DeparturesService],
})
export class CircleModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly departures: DeparturesService
  ) {}

  onModuleInit(): void {
    this.runner.handleOnEachChannel(sendCircleNoticeJob, (notice, channel) =>
      this.departures.sendNotice(notice, channel)
    );
  }
}

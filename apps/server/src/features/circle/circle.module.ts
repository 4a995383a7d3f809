import { Module, type OnModuleInit } from '@nestjs/common';
import { JobRunner } from '../../jobs/jobRunner';
import { InvitesModule } from '../invites/invites.module';
import { LiveModule } from '../live/live.module';
import { MessagingModule } from '../messaging/messaging.module';
import { SpacesModule } from '../spaces/spaces.module';
import { UsersModule } from '../users/users.module';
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

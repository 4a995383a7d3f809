import { Module, type OnModuleInit } from '@nestjs/common';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { PeopleModule } from '#features/people/people.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { JobRunner } from '#jobs/jobRunner';
import { CircleController } from './circle.controller';
import { CircleRepository } from './circle.repository';
import { CircleService } from './circle.service';
import { sendCircleNoticeJob } from './departures.jobs';
import { DeparturesService } from './departures.service';

@Module({
  imports: [NotificationsModule, PeopleModule, SpacesModule],
  controllers: [CircleController],
  providers: [CircleRepository, CircleService, DeparturesService],
  exports: [CircleRepository, CircleService, DeparturesService],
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

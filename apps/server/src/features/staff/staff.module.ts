import { Module, type OnModuleInit } from '@nestjs/common';
import { HistoryModule } from '#features/enrolments/history.module';
import { AlertDeliveryModule } from '#features/monitoring/delivery/alertDelivery.module';
import { LiveModule } from '#features/notifications/live/live.module';
import { NoticesModule } from '#features/notifications/notices/notices.module';
import { ColleaguesModule } from '#features/people/colleagues/colleagues.module';
import { InvitesModule } from '#features/people/invites/invites.module';
import { UsersModule } from '#features/people/users/users.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { JobRunner } from '#jobs/jobRunner';
import { finishHandOverJob } from './roster.jobs';
import { RosterRepository } from './roster.repository';
import { RosterService } from './roster.service';
import { StaffController } from './staff.controller';
import { StaffRepository } from './staff.repository';
import { StaffService } from './staff.service';

@Module({
  imports: [
    AlertDeliveryModule,
    ColleaguesModule,
    HistoryModule,
    InvitesModule,
    LiveModule,
    NoticesModule,
    SpacesModule,
    UsersModule,
  ],
  controllers: [StaffController],
  providers: [RosterRepository, RosterService, StaffRepository, StaffService],
  exports: [RosterService],
})
export class StaffModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly roster: RosterService
  ) {}

  onModuleInit(): void {
    this.runner.handle(finishHandOverJob, (handOver) => this.roster.finishHandOver(handOver));
  }
}

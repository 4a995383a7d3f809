import { Module, type OnModuleInit } from '@nestjs/common';
import { AlertDeliveryModule } from '#features/alertDelivery/alertDelivery.module';
import { ColleaguesModule } from '#features/colleagues/colleagues.module';
import { HistoryModule } from '#features/history/history.module';
import { InvitesModule } from '#features/invites/invites.module';
import { LiveModule } from '#features/live/live.module';
import { NoticesModule } from '#features/notices/notices.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { UsersModule } from '#features/users/users.module';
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

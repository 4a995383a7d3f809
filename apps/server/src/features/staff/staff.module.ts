import { Module, type OnModuleInit } from '@nestjs/common';
import { JobRunner } from '../../jobs/jobRunner';
import { AlertDeliveryModule } from '../alertDelivery/alertDelivery.module';
import { ColleaguesModule } from '../colleagues/colleagues.module';
import { HistoryModule } from '../history/history.module';
import { InvitesModule } from '../invites/invites.module';
import { LiveModule } from '../live/live.module';
import { NoticesModule } from '../notices/notices.module';
import { SpacesModule } from '../spaces/spaces.module';
import { UsersModule } from '../users/users.module';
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

import { Module, type OnModuleInit } from '@nestjs/common';
import { EnrolmentsModule } from '#features/enrolments/enrolments.module';
import { MonitoringModule } from '#features/monitoring/monitoring.module';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { PeopleModule } from '#features/people/people.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { JobRunner } from '#jobs/jobRunner';
import { AvailabilityController } from './availability/availability.controller';
import { AvailabilityService } from './availability/availability.service';
import { finishHandOverJob } from './roster.jobs';
import { RosterService } from './roster.service';
import { StaffController } from './staff.controller';
import { StaffRepository } from './staff.repository';
import { StaffService } from './staff.service';

@Module({
  imports: [EnrolmentsModule, MonitoringModule, NotificationsModule, PeopleModule, SpacesModule],
  controllers: [AvailabilityController, StaffController],
  providers: [AvailabilityService, RosterService, StaffRepository, StaffService],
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

import { Module } from '@nestjs/common';
import { AccessModule } from '#access/access.module';
import { AccountsModule } from '#features/accounts/accounts.module';
import { CircleModule } from '#features/circle/circle.module';
import { ClinicModule } from '#features/clinic/clinic.module';
import { EnrolmentsModule } from '#features/enrolments/enrolments.module';
import { EpisodesModule } from '#features/episodes/episodes.module';
import { LibraryModule } from '#features/library/library.module';
import { MonitoringModule } from '#features/monitoring/monitoring.module';
import { LiveGateway } from '#features/notifications/live/live.gateway';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { OperationsModule } from '#features/operations/operations.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { PeopleModule } from '#features/people/people.module';
import { PlanningModule } from '#features/planning/planning.module';
import { PrivacyModule } from '#features/privacy/privacy.module';
import { ReadingsModule } from '#features/readings/readings.module';
import { RecordsModule } from '#features/records/records.module';
import { ResultsModule } from '#features/results/results.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { StaffModule } from '#features/staff/staff.module';
import { SyncModule } from '#features/sync/sync.module';
import { TodayModule } from '#features/today/today.module';
import { UpdatesModule } from '#features/updates/updates.module';
import { WorklistModule } from '#features/worklist/worklist.module';
import { RateLimitsModule } from '#rateLimits/rateLimits.module';
import { UploadsModule } from '#uploads/uploads.module';

/** The gateway needs an HTTP server, so it is here and not in a module that `create-provider` loads too. */
@Module({
  imports: [
    AccessModule,
    AccountsModule,
    CircleModule,
    ClinicModule,
    EnrolmentsModule,
    EpisodesModule,
    LibraryModule,
    MonitoringModule,
    NotificationsModule,
    OperationsModule,
    PathwaysModule,
    PeopleModule,
    PlanningModule,
    PrivacyModule,
    RateLimitsModule,
    ReadingsModule,
    RecordsModule,
    ResultsModule,
    SpacesModule,
    StaffModule,
    SyncModule,
    TodayModule,
    UpdatesModule,
    UploadsModule,
    WorklistModule,
  ],
  providers: [LiveGateway],
})
export class AppModule {}

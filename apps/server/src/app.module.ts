import { Module } from '@nestjs/common';
import { AccessModule } from '#access/access.module';
import { AppLinksModule } from '#features/accounts/appLinks/appLinks.module';
import { JoinModule } from '#features/accounts/join/join.module';
import { ProfileModule } from '#features/accounts/profile/profile.module';
import { AccountModule } from '#features/accounts/settings/account.module';
import { SignInModule } from '#features/accounts/signIn/signIn.module';
import { CircleModule } from '#features/circle/circle.module';
import { LogosModule } from '#features/clinic/logos/logos.module';
import { PlacesModule } from '#features/clinic/places/places.module';
import { ProviderSettingsModule } from '#features/clinic/settings/providerSettings.module';
import { TermsModule } from '#features/clinic/terms/terms.module';
import { DischargeModule } from '#features/episodes/discharge/discharge.module';
import { EnrolmentsModule } from '#features/episodes/enrolling/enrolments.module';
import { PatientsModule } from '#features/episodes/patients/patients.module';
import { PlanChangesModule } from '#features/episodes/planChanges/planChanges.module';
import { LibraryModule } from '#features/library/library.module';
import { UpdateNoticesModule } from '#features/notifications/updateNotices/updateNotices.module';
import { DraftsModule } from '#features/pathways/drafts/drafts.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { RehearsalModule } from '#features/pathways/rehearsal/rehearsal.module';
import { ColleaguesModule } from '#features/people/colleagues/colleagues.module';
import { ConsentModule } from '#features/people/consent/consent.module';
import { AuditLogModule } from '#features/privacy/auditLog/auditLog.module';
import { DeletionModule } from '#features/privacy/deletion/deletion.module';
import { DevicesModule } from '#features/readings/devices/devices.module';
import { MeasurementsModule } from '#features/readings/measurements/measurements.module';
import { ProgressModule } from '#features/readings/progress/progress.module';
import { ExportsModule } from '#features/records/exports.module';
import { AvailabilityModule } from '#features/staff/availability/availability.module';
import { StaffModule } from '#features/staff/staff.module';
import { SyncModule } from '#features/sync/sync.module';
import { AdviceModule } from '#features/today/advice/advice.module';
import { SeenReportsModule } from '#features/today/advice/seenReports.module';
import { ResponsesModule } from '#features/today/responses/responses.module';
import { TasksModule } from '#features/today/tasks/tasks.module';
import { TodayModule } from '#features/today/today.module';
import { BroadcastsModule } from '#features/updates/broadcasts/broadcasts.module';
import { UpdatesModule } from '#features/updates/updates.module';
import { AlertsModule } from '#features/worklist/alerts/alerts.module';
import { DashboardModule } from '#features/worklist/dashboard/dashboard.module';
import { ThresholdsModule } from '#features/worklist/thresholds/thresholds.module';
import { HealthModule } from '#health/health.module';
import { UploadsModule } from '#uploads/uploads.module';

/** Every module that has routes. The others come in through these. */
@Module({
  imports: [
    AccessModule,
    AccountModule,
    AdviceModule,
    AlertsModule,
    AppLinksModule,
    AuditLogModule,
    AvailabilityModule,
    BroadcastsModule,
    CircleModule,
    ColleaguesModule,
    ConsentModule,
    DashboardModule,
    DeletionModule,
    DevicesModule,
    DischargeModule,
    DraftsModule,
    EnrolmentsModule,
    ExportsModule,
    HealthModule,
    JoinModule,
    LibraryModule,
    LogosModule,
    MeasurementsModule,
    PathwaysModule,
    PatientsModule,
    PlacesModule,
    PlanChangesModule,
    ProfileModule,
    ProgressModule,
    ProviderSettingsModule,
    RehearsalModule,
    ResponsesModule,
    SeenReportsModule,
    SignInModule,
    StaffModule,
    SyncModule,
    TasksModule,
    TermsModule,
    ThresholdsModule,
    TodayModule,
    UpdateNoticesModule,
    UpdatesModule,
    UploadsModule,
  ],
})
export class AppModule {}

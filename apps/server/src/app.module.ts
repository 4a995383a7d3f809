import { Module } from '@nestjs/common';
import { AccessModule } from '#access/access.module';
import { AccountModule } from '#features/account/account.module';
import { AdviceModule } from '#features/advice/advice.module';
import { AlertsModule } from '#features/alerts/alerts.module';
import { AppLinksModule } from '#features/appLinks/appLinks.module';
import { AuditLogModule } from '#features/auditLog/auditLog.module';
import { AvailabilityModule } from '#features/availability/availability.module';
import { BroadcastsModule } from '#features/broadcasts/broadcasts.module';
import { CircleModule } from '#features/circle/circle.module';
import { ColleaguesModule } from '#features/colleagues/colleagues.module';
import { ConsentModule } from '#features/consent/consent.module';
import { DashboardModule } from '#features/dashboard/dashboard.module';
import { DeletionModule } from '#features/deletion/deletion.module';
import { DevicesModule } from '#features/devices/devices.module';
import { DischargeModule } from '#features/discharge/discharge.module';
import { DraftsModule } from '#features/drafts/drafts.module';
import { EnrolmentsModule } from '#features/enrolments/enrolments.module';
import { ExportsModule } from '#features/exports/exports.module';
import { HealthModule } from '#features/health/health.module';
import { JoinModule } from '#features/join/join.module';
import { LibraryModule } from '#features/library/library.module';
import { LogosModule } from '#features/logos/logos.module';
import { MeasurementsModule } from '#features/measurements/measurements.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { PatientsModule } from '#features/patients/patients.module';
import { PlacesModule } from '#features/places/places.module';
import { PlanChangesModule } from '#features/planChanges/planChanges.module';
import { ProfileModule } from '#features/profile/profile.module';
import { ProgressModule } from '#features/progress/progress.module';
import { ProviderSettingsModule } from '#features/providerSettings/providerSettings.module';
import { RehearsalModule } from '#features/rehearsal/rehearsal.module';
import { ResponsesModule } from '#features/responses/responses.module';
import { SeenReportsModule } from '#features/seenReports/seenReports.module';
import { SignInModule } from '#features/signIn/signIn.module';
import { StaffModule } from '#features/staff/staff.module';
import { SyncModule } from '#features/sync/sync.module';
import { TasksModule } from '#features/tasks/tasks.module';
import { TermsModule } from '#features/terms/terms.module';
import { ThresholdsModule } from '#features/thresholds/thresholds.module';
import { TodayModule } from '#features/today/today.module';
import { UpdateNoticesModule } from '#features/updateNotices/updateNotices.module';
import { UpdatesModule } from '#features/updates/updates.module';
import { UploadsModule } from '#features/uploads/uploads.module';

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

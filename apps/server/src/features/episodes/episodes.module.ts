import { Module, type OnModuleInit } from '@nestjs/common';
import { EnrolmentsModule } from '#features/enrolments/enrolments.module';
import { MonitoringModule } from '#features/monitoring/monitoring.module';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { PeopleModule } from '#features/people/people.module';
import { PlanningModule } from '#features/planning/planning.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { StaffModule } from '#features/staff/staff.module';
import { TodayModule } from '#features/today/today.module';
import { JobRunner } from '#jobs/jobRunner';
import { RateLimitsModule } from '#rateLimits/rateLimits.module';
import { AppointmentsController } from './appointments/appointments.controller';
import { AppointmentsService } from './appointments/appointments.service';
import { DischargeController } from './discharge/discharge.controller';
import { DischargeService } from './discharge/discharge.service';
import { EnrolmentsController } from './enrolling/enrolments.controller';
import { EnrolmentsService } from './enrolling/enrolments.service';
import { MatchesRepository } from './enrolling/matches.repository';
import { DecisionPreviewsService } from './ownChanges/decisionPreviews.service';
import { OwnChangesController } from './ownChanges/ownChanges.controller';
import { OwnChangesService } from './ownChanges/ownChanges.service';
import { TailoredPatientsController } from './ownChanges/tailoredPatients.controller';
import { TailoredPatientsRepository } from './ownChanges/tailoredPatients.repository';
import { TailoredPatientsService } from './ownChanges/tailoredPatients.service';
import { TailoredPlansController } from './ownChanges/tailoredPlans.controller';
import { TailoredPlansService } from './ownChanges/tailoredPlans.service';
import { AssignmentsController } from './patients/assignments.controller';
import { AssignmentsService } from './patients/assignments.service';
import { CorrectionsController } from './patients/corrections.controller';
import { CorrectionsService } from './patients/corrections.service';
import { PatientsController } from './patients/patients.controller';
import { PatientsRepository } from './patients/patients.repository';
import { PatientsService } from './patients/patients.service';
import { PastWorkService } from './planChanges/pastWork.service';
import { PlanChangesController } from './planChanges/planChanges.controller';
import { PlanChangesService } from './planChanges/planChanges.service';
import { PlanPreviewsController } from './planChanges/planPreviews.controller';
import { PlanPreviewsService } from './planChanges/planPreviews.service';
import { PlanNoticesController } from './planNotices/planNotices.controller';
import { pushPlanNoticeJob, sendPlanNoticeJob } from './planNotices/planNotices.jobs';
import { PlanNoticesRepository } from './planNotices/planNotices.repository';
import { PlanNoticesService } from './planNotices/planNotices.service';
import { ReadmissionsController } from './readmissions/readmissions.controller';
import { ReadmissionsService } from './readmissions/readmissions.service';
import { KnownPeopleRepository } from './rosters/knownPeople.repository';
import { RosterEnrolmentsService } from './rosters/rosterEnrolments.service';
import { RosterPreviewsService } from './rosters/rosterPreviews.service';
import { RostersController } from './rosters/rosters.controller';
import { RosterSettingService } from './rosters/rosterSetting.service';

@Module({
  imports: [
    EnrolmentsModule,
    MonitoringModule,
    NotificationsModule,
    PathwaysModule,
    PeopleModule,
    PlanningModule,
    RateLimitsModule,
    SpacesModule,
    StaffModule,
    TodayModule,
  ],
  controllers: [
    AppointmentsController,
    AssignmentsController,
    CorrectionsController,
    DischargeController,
    EnrolmentsController,
    OwnChangesController,
    PatientsController,
    PlanChangesController,
    PlanNoticesController,
    PlanPreviewsController,
    ReadmissionsController,
    RostersController,
    TailoredPatientsController,
    TailoredPlansController,
  ],
  providers: [
    AppointmentsService,
    AssignmentsService,
    CorrectionsService,
    DecisionPreviewsService,
    DischargeService,
    EnrolmentsService,
    KnownPeopleRepository,
    MatchesRepository,
    OwnChangesService,
    PastWorkService,
    PatientsRepository,
    PatientsService,
    PlanChangesService,
    PlanNoticesRepository,
    PlanNoticesService,
    PlanPreviewsService,
    ReadmissionsService,
    RosterEnrolmentsService,
    RosterPreviewsService,
    RosterSettingService,
    TailoredPatientsRepository,
    TailoredPatientsService,
    TailoredPlansService,
  ],
})
export class EpisodesModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly notices: PlanNoticesService
  ) {}

  onModuleInit(): void {
    this.runner.handle(pushPlanNoticeJob, (notice) => this.notices.push(notice));
    this.runner.handleOnEachChannel(sendPlanNoticeJob, (notice, channel) =>
      this.notices.send(notice, channel)
    );
  }
}

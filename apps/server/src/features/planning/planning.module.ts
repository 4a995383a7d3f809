import { Module, type OnModuleInit } from '@nestjs/common';
import { EnrolmentsModule } from '#features/enrolments/enrolments.module';
import { MonitoringModule } from '#features/monitoring/monitoring.module';
import { replanAfterPublishJob } from '#features/pathways/pathways.jobs';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { EVERY_MINUTE, JobRunner } from '#jobs/jobRunner';
import { CohortsService } from './cohorts.service';
import { CrossedTasksRepository } from './crossedTasks.repository';
import { DueTasksService } from './dueTasks.service';
import { GivenWorkRepository } from './givenWork.repository';
import { IssuedWorkRepository } from './issuedWork.repository';
import { OwedAssessmentsRepository } from './owedAssessments.repository';
import { OwedAssessmentsService } from './owedAssessments.service';
import { PlanningRepository } from './planning.repository';
import { PlanningService } from './planning.service';
import { PlanningJobsService } from './planningJobs.service';
import { ReadingTasksRepository } from './readingTasks.repository';
import { ReadingTasksService } from './readingTasks.service';
import { TasksRepository } from './tasks.repository';
import { NotificationsModule } from '#features/notifications/notifications.module';

@Module({
  imports: [EnrolmentsModule, MonitoringModule, NotificationsModule, PathwaysModule],
  providers: [
    CohortsService,
    CrossedTasksRepository,
    DueTasksService,
    GivenWorkRepository,
    IssuedWorkRepository,
    OwedAssessmentsRepository,
    OwedAssessmentsService,
    PlanningJobsService,
    PlanningRepository,
    PlanningService,
    ReadingTasksRepository,
    ReadingTasksService,
    TasksRepository,
  ],
  exports: [
    CrossedTasksRepository,
    DueTasksService,
    GivenWorkRepository,
    IssuedWorkRepository,
    OwedAssessmentsService,
    PlanningService,
    ReadingTasksService,
    TasksRepository,
  ],
})
export class PlanningModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly jobs: PlanningJobsService
  ) {}

  onModuleInit(): void {
    // Every minute, because each provider has a midnight of its own.
    this.runner.repeat('begin_new_days', EVERY_MINUTE, () => this.jobs.beginNewDays());
    this.runner.repeat('judge_last_night', EVERY_MINUTE, () => this.jobs.judgeLastNight());
    this.runner.repeat('store_owed_assessments', EVERY_MINUTE, () =>
      this.jobs.storeOwedAssessments()
    );
    // Publishing queues this job. It also runs every minute, for patients whom that run did not reach.
    this.runner.repeat(replanAfterPublishJob.name, EVERY_MINUTE, () =>
      this.jobs.replanAfterPublish()
    );
  }
}

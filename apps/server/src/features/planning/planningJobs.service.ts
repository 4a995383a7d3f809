import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '#database/database';
import { isBehind } from '#features/enrolments/enrolment';
import { MissedTasksService } from '#features/monitoring/lapses/missedTasks.service';
import { LiveService } from '#features/notifications/live/live.service';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { Clock } from '#services/clock';
import { CohortsService } from './cohorts.service';
import { OwedAssessmentsRepository } from './owedAssessments.repository';
import { OwedAssessmentsService } from './owedAssessments.service';
import { PlanningRepository } from './planning.repository';

const COHORT_SIZE = 500;

/** Plans everyone who is behind. Each cohort commits alone, so a stopped run loses nothing. */
@Injectable()
export class PlanningJobsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly cohorts: CohortsService,
    private readonly enrolments: PlanningRepository,
    private readonly live: LiveService,
    private readonly missedTasks: MissedTasksService,
    private readonly owed: OwedAssessmentsRepository,
    private readonly owedAssessments: OwedAssessmentsService,
    private readonly versions: VersionsRepository
  ) {}

  async beginNewDays(): Promise<void> {
    const pathways = await this.enrolments.pathwaysBehind(this.database, this.clock.now());
    for (const { pathwayId, providerId, today } of pathways) {
      await this.inCohorts((tx) => this.enrolments.lockBehind(tx, pathwayId, today, COHORT_SIZE));
      await this.live.refreshStaff(this.database, providerId);
    }
  }

  /** Moves patients to a new version. Publishing leaves this to a job, so that it stays quick. */
  async replanAfterPublish(): Promise<void> {
    for (const versionId of await this.enrolments.oldVersionsInUse(this.database)) {
      await this.inCohorts((tx) => this.enrolments.lockFollowers(tx, versionId, COHORT_SIZE));
    }
  }

  /** Judges the misses that midnight had to leave, because they could still be ticked as last night's. */
  async judgeLastNight(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      hasMore = await this.database.longTransaction((tx) => this.judgeNextRechecks(tx));
    }
  }

  /** Works out what is owed by the patients whom an earlier release enrolled. */
  async storeOwedAssessments(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      hasMore = await this.database.longTransaction(async (tx) => {
        const ids = await this.owed.takeBacklog(tx, COHORT_SIZE);
        await this.owedAssessments.store(tx, await this.enrolments.list(tx, ids, this.clock.now()));
        return ids.length > 0;
      });
    }
  }

  /** False once there are none. */
  private async judgeNextRechecks(tx: Queryable): Promise<boolean> {
    const rechecks = await this.missedTasks.takeRechecks(tx, COHORT_SIZE);
    if (rechecks.length === 0) return false;

    const sinceById = new Map(rechecks.map(({ enrolmentId, since }) => [enrolmentId, since]));
    const locked = await this.enrolments.list(tx, [...sinceById.keys()], this.clock.now());
    const patients = locked.flatMap((patient) => {
      const since = sinceById.get(patient.enrolmentId);
      return since && patient.status === 'active' ? { ...patient, since } : [];
    });
    for (const versionId of new Set(patients.map((patient) => patient.versionId))) {
      const followers = patients.filter((patient) => patient.versionId === versionId);
      await this.missedTasks.judge(tx, followers, await this.versions.get(tx, versionId));
    }
    return true;
  }

  private async inCohorts(lockNext: (tx: Queryable) => Promise<string[]>): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      hasMore = await this.database.longTransaction(async (tx) => {
        const locked = await this.enrolments.list(tx, await lockNext(tx), this.clock.now());
        await this.cohorts.bringUpToDate(tx, locked);
        return locked.some(isBehind);
      });
    }
  }
}

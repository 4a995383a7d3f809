import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '#database/database';
import { isBehind } from '#features/enrolments/enrolment';
import { Clock } from '#services/clock';
import { CohortsService } from './cohorts.service';
import { PlanningRepository } from './planning.repository';

const COHORT_SIZE = 500;

/** Plans everyone who is behind. Each cohort commits alone, so a stopped run loses nothing. */
@Injectable()
export class PlanningJobsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly cohorts: CohortsService,
    private readonly enrolments: PlanningRepository
  ) {}

  async beginNewDays(): Promise<void> {
    const pathways = await this.enrolments.pathwaysBehind(this.database, this.clock.now());
    for (const { pathwayId, today } of pathways) {
      await this.inCohorts((tx) => this.enrolments.lockBehind(tx, pathwayId, today, COHORT_SIZE));
    }
  }

  /** Moves patients to a new version. Publishing leaves this to a job, so that it stays quick. */
  async replanAfterPublish(): Promise<void> {
    for (const versionId of await this.enrolments.oldVersionsInUse(this.database)) {
      await this.inCohorts((tx) => this.enrolments.lockFollowers(tx, versionId, COHORT_SIZE));
    }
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

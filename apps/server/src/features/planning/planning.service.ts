import { addDays, datesFromTo } from '@mendalong/shared/rules/calendar';
import { contentReleasedBy } from '@mendalong/shared/rules/contentRelease';
import type { PathwayVersion } from '@mendalong/shared/rules/forecast';
import { holdOn, stageOn } from '@mendalong/shared/rules/stages';
import { planTasks } from '@mendalong/shared/rules/taskPlan';
import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../../database/database';
import { notFound } from '../../errors/reasons';
import { Refusal } from '../../errors/refusal';
import { Clock } from '../../services/clock';
import { AdherenceService } from '../adherence/adherence.service';
import { MissingReadingsService } from '../missingReadings/missingReadings.service';
import { VersionsRepository } from '../pathways/versions.repository';
import { followsOldVersion, hasUnplannedDays, idsOf, isBehind, type Enrolment } from './enrolment';
import { IssuedWorkRepository, type Release } from './issuedWork.repository';
import { PlanningRepository } from './planning.repository';

const COHORT_SIZE = 500;

/** Locked enrolments on one pathway, which therefore share a date, and the version to plan with. */
interface Cohort {
  pathway: PathwayVersion;
  today: string;
  enrolments: Enrolment[];
}

/** Turns the shared rules' plan into each patient's stored tasks, content and stage. */
@Injectable()
export class PlanningService {
  private isSpreading = false;
  private mayHaveNewVersions = false;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly adherence: AdherenceService,
    private readonly enrolments: PlanningRepository,
    private readonly issuedWork: IssuedWorkRepository,
    private readonly missingReadings: MissingReadingsService,
    private readonly versions: VersionsRepository
  ) {}

  /** The midnight job. Each cohort commits alone, so a stopped run loses nothing. */
  async beginNewDays(): Promise<void> {
    const pathways = await this.enrolments.pathwaysBehind(this.database, this.clock.now());
    for (const { pathwayId, today } of pathways) {
      await this.inCohorts((tx) => this.enrolments.lockBehind(tx, pathwayId, today, COHORT_SIZE));
    }
  }

  /** Publishing touches no patient, so that it is as quick for 100,000 as for one. This follows it. */
  async spreadNewVersions(): Promise<void> {
    this.mayHaveNewVersions = true;
    // A run of publications must not take up every worker, with a high alert waiting behind them.
    if (this.isSpreading) return;
    this.isSpreading = true;
    try {
      while (this.mayHaveNewVersions) {
        this.mayHaveNewVersions = false;
        for (const versionId of await this.enrolments.oldVersionsInUse(this.database)) {
          await this.inCohorts((tx) => this.enrolments.lockFollowers(tx, versionId, COHORT_SIZE));
        }
      }
    } finally {
      this.isSpreading = false;
    }
  }

  lock(tx: Queryable, enrolmentId: string): Promise<void> {
    return this.enrolments.lock(tx, enrolmentId);
  }

  /** Locks the enrolment, and does the jobs' work for it if that is still to come. */
  async lockUpToDate(tx: Queryable, enrolmentId: string): Promise<Enrolment> {
    await this.lock(tx, enrolmentId);
    const enrolment = await this.get(tx, enrolmentId);
    if (!isBehind(enrolment)) return enrolment;

    await this.bringUpToDate(tx, [enrolment]);
    return this.get(tx, enrolmentId);
  }

  /** Plans today afresh for a locked enrolment. Settled tasks and released content stay. */
  async planToday(tx: Queryable, enrolmentId: string): Promise<void> {
    const enrolment = await this.get(tx, enrolmentId);
    await this.planAfresh(tx, await this.cohortOf(tx, enrolment, [enrolment]));
  }

  /** For a change of plan, which an offline phone will not know of for a while. */
  async replan(tx: Queryable, enrolmentId: string): Promise<void> {
    await this.enrolments.holdBackPublishing(tx, enrolmentId);
    const enrolment = await this.get(tx, enrolmentId);
    const cohort = await this.cohortOf(tx, enrolment, [enrolment]);

    // A version published since the caller looked may lack the stage that they chose.
    const { schedule, today } = enrolment;
    if (schedule.hold && !holdOn(cohort.pathway.stages, schedule, today))
      throw new Refusal(notFound);

    await this.planAfresh(tx, cohort);
    await this.enrolments.markPlanChanged(tx, [enrolmentId]);
  }

  private async inCohorts(lockNext: (tx: Queryable) => Promise<string[]>): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      hasMore = await this.database.transaction(async (tx) => {
        const locked = await this.enrolments.list(tx, await lockNext(tx), this.clock.now());
        await this.bringUpToDate(tx, locked);
        return locked.some(isBehind);
      });
    }
  }

  /**
   * Days that have gone by are planned with the version that the patient's phone held on them.
   * A newer one takes over from today, so it never makes a task missed that nobody was shown.
   */
  private async bringUpToDate(tx: Queryable, enrolments: Enrolment[]): Promise<void> {
    const [first] = enrolments;
    if (!first) return;

    const late = enrolments.filter(hasUnplannedDays);
    for (const versionId of new Set(late.map((enrolment) => enrolment.plannedVersionId))) {
      const followers = late.filter((enrolment) => enrolment.plannedVersionId === versionId);
      await this.catchUp(tx, await this.cohortOf(tx, { versionId, today: first.today }, followers));
    }

    const outdated = enrolments.filter(followsOldVersion);
    if (outdated.length === 0) return;
    await this.planAfresh(tx, await this.cohortOf(tx, first, outdated));
    await this.enrolments.markPlanChanged(tx, idsOf(outdated));
  }

  private async planAfresh(tx: Queryable, cohort: Cohort): Promise<void> {
    const plannedThrough = addDays(cohort.today, -1);
    const unplanned = cohort.enrolments.map((enrolment) => ({ ...enrolment, plannedThrough }));

    await this.issuedWork.withdrawTasks(tx, idsOf(unplanned), cohort.today);
    await this.issueTasks(tx, { ...cohort, enrolments: unplanned });
    await this.issuedWork.release(tx, releasesSoFar(cohort), cohort.today);
    await this.markPlanned(tx, cohort);
  }

  private async catchUp(tx: Queryable, cohort: Cohort): Promise<void> {
    await this.issueTasks(tx, cohort);
    await this.issuedWork.markMissed(tx, idsOf(cohort.enrolments), cohort.today);
    await this.issuedWork.release(tx, newReleases(cohort), cohort.today);
    await this.markPlanned(tx, cohort);
    // Otherwise good days would drop out of the window during a pause, and that would raise an alert.
    const running = joined(cohort).filter(({ schedule }) => !schedule.isPaused);
    await this.adherence.recalculate(tx, running, cohort.pathway.alertRules, cohort.today);
    await this.missingReadings.judge(tx, joined(cohort), cohort.pathway.alertRules, cohort.today);
  }

  private async issueTasks(tx: Queryable, cohort: Cohort): Promise<void> {
    const { pathway, today } = cohort;
    const issuedOnce = await this.issuedWork.issuedOnceBefore(tx, idsOf(cohort.enrolments), today);
    const tasks = joined(cohort).flatMap(({ enrolmentId, schedule, plannedThrough }) => {
      const dates = datesFromTo(addDays(plannedThrough, 1), today);
      const planned = planTasks(pathway, schedule, dates, issuedOnce.get(enrolmentId) ?? []);
      return planned.map((task) => ({ enrolmentId, ...task }));
    });
    await this.issuedWork.issueTasks(tx, pathway.versionId, tasks);
  }

  private async markPlanned(tx: Queryable, { pathway, today, enrolments }: Cohort): Promise<void> {
    const stageIds = enrolments.map(({ schedule }) => stageOn(pathway.stages, schedule, today).id);
    await this.enrolments.markPlanned(tx, idsOf(enrolments), stageIds, {
      today,
      versionId: pathway.versionId,
    });
  }

  private async get(tx: Queryable, enrolmentId: string): Promise<Enrolment> {
    const [enrolment] = await this.enrolments.list(tx, [enrolmentId], this.clock.now());
    if (!enrolment) throw new Error('The enrolment is gone');
    return enrolment;
  }

  private async cohortOf(
    tx: Queryable,
    { versionId, today }: Pick<Enrolment, 'versionId' | 'today'>,
    enrolments: Enrolment[]
  ): Promise<Cohort> {
    return { pathway: await this.versions.get(tx, versionId), today, enrolments };
  }
}

/** Someone who is only invited moves through the stages, but is given nothing. */
function joined({ enrolments }: Cohort): Enrolment[] {
  return enrolments.filter((enrolment) => enrolment.status === 'active');
}

function releasesSoFar(cohort: Cohort): Release[] {
  return joined(cohort).flatMap(({ enrolmentId, schedule }) =>
    contentReleasedBy(cohort.pathway, schedule, cohort.today).map((item) => ({ enrolmentId, item }))
  );
}

function newReleases(cohort: Cohort): Release[] {
  return joined(cohort).flatMap(({ enrolmentId, schedule, plannedThrough }) => {
    const earlier = contentReleasedBy(cohort.pathway, schedule, plannedThrough);
    return contentReleasedBy(cohort.pathway, schedule, cohort.today)
      .filter((item) => !earlier.includes(item))
      .map((item) => ({ enrolmentId, item }));
  });
}

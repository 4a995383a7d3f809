import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import {
  followsOldVersion,
  hasUnplannedDays,
  idsOf,
  type Enrolment,
} from '#features/enrolments/enrolment';
import { HistoryRepository } from '#features/enrolments/history.repository';
import { StandingsRepository, type Adherence } from '#features/enrolments/standings.repository';
import { AdherenceService } from '#features/monitoring/adherence/adherence.service';
import { MidnightRulesService } from '#features/monitoring/midnightRules.service';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { Clock } from '#services/clock';
import {
  askedNothing,
  contentForOthers,
  joined,
  newReleases,
  releasesSoFar,
  standingsOf,
  type Cohort,
} from './cohort';
import { DueTasksService } from './dueTasks.service';
import { IssuedWorkRepository, type TaskToIssue } from './issuedWork.repository';
import { OwedAssessmentsService } from './owedAssessments.service';
import { PlanningRepository } from './planning.repository';
import { ReadingTasksService } from './readingTasks.service';
import { stagesChanged, stagesEntered } from './stageChanges';
import { OwedNoticesService } from '#features/notifications/owedNotices/owedNotices.service';

/** Turns the shared rules' plan into stored tasks, content and stages, for many patients at once. */
@Injectable()
export class CohortsService {
  constructor(
    private readonly clock: Clock,
    private readonly adherence: AdherenceService,
    private readonly dueTasks: DueTasksService,
    private readonly enrolments: PlanningRepository,
    private readonly history: HistoryRepository,
    private readonly issuedWork: IssuedWorkRepository,
    private readonly midnightRules: MidnightRulesService,
    private readonly owedAssessments: OwedAssessmentsService,
    private readonly owedNotices: OwedNoticesService,
    private readonly readingTasks: ReadingTasksService,
    private readonly standings: StandingsRepository,
    private readonly versions: VersionsRepository
  ) {}

  async cohortOf(
    tx: Queryable,
    { versionId, today, timeZone }: Pick<Enrolment, 'versionId' | 'today' | 'timeZone'>,
    enrolments: Enrolment[]
  ): Promise<Cohort> {
    return { pathway: await this.versions.get(tx, versionId), today, timeZone, enrolments };
  }

  /**
   * Days that have gone by are planned with the version that the patient's phone held on them.
   * A newer one takes over from today, so it never makes a task missed that nobody was shown.
   */
  async bringUpToDate(tx: Queryable, enrolments: Enrolment[]): Promise<void> {
    const [first] = enrolments;
    if (!first) return;

    const late = enrolments.filter(hasUnplannedDays);
    for (const versionId of new Set(late.map((enrolment) => enrolment.plannedVersionId))) {
      const followers = late.filter((enrolment) => enrolment.plannedVersionId === versionId);
      await this.catchUp(tx, await this.cohortOf(tx, { ...first, versionId }, followers));
    }

    const outdated = enrolments.filter(followsOldVersion);
    if (outdated.length === 0) return;
    await this.planAfresh(tx, await this.cohortOf(tx, first, outdated));
    await this.standings.markPlanChanged(tx, idsOf(outdated));
  }

  async planAfresh(tx: Queryable, cohort: Cohort): Promise<void> {
    const tasks = await this.dueTasks.afterChange(tx, cohort);
    const isAddedLate = await this.enrolments.isAfterMidday(tx, cohort, this.clock.now());

    await this.issuedWork.withdrawTasks(tx, idsOf(cohort.enrolments), cohort.today);
    await this.issuedWork.issueTasks(tx, tasks, { isAddedLate });
    await this.issuedWork.release(tx, releasesSoFar(cohort), cohort.today);
    await this.issuedWork.withdrawContent(tx, contentForOthers(cohort));
    await this.owedAssessments.store(tx, cohort.enrolments);
    await this.markPlanned(tx, cohort, tasks, await this.countEarlierReadings(tx, cohort, tasks));

    const latest = await this.history.latestAboutStage(tx, idsOf(joined(cohort)));
    await this.history.recordScheduled(tx, stagesChanged(cohort, latest));
  }

  private async catchUp(tx: Queryable, cohort: Cohort): Promise<void> {
    const { pathway, today } = cohort;
    // Withdrawn first, so that a one-off task that was added late can be issued again today.
    await this.issuedWork.withdrawExcused(tx, idsOf(cohort.enrolments));
    const tasks = await this.dueTasks.ofNewDays(tx, cohort);
    await this.issuedWork.issueTasks(tx, tasks, { isAddedLate: false });
    await this.readingTasks.completeIssued(tx, tasks, today);
    await this.standings.restartSilentDays(tx, idsOf(askedNothing(cohort, tasks)), today);
    await this.owedNotices.followSilences(tx, joined(cohort), today);
    await this.issuedWork.markMissed(tx, idsOf(cohort.enrolments), today);
    await this.issuedWork.release(tx, newReleases(cohort), today);
    const adherence = await this.adherence.judge(tx, joined(cohort), pathway, today);
    await this.markPlanned(tx, cohort, tasks, adherence);
    await this.history.recordScheduled(tx, stagesEntered(cohort));
    await this.midnightRules.judge(tx, joined(cohort), pathway, today);
  }

  /** Returns the new adherence of each patient who had already made a reading that is now asked for. */
  private async countEarlierReadings(
    tx: Queryable,
    { pathway, today, enrolments }: Cohort,
    tasks: TaskToIssue[]
  ): Promise<Adherence[]> {
    const ids = await this.readingTasks.completeIssued(tx, tasks, today);
    const changed = enrolments.filter(({ enrolmentId }) => ids.includes(enrolmentId));
    return changed.length === 0 ? [] : this.adherence.judge(tx, changed, pathway, today);
  }

  private async markPlanned(
    tx: Queryable,
    cohort: Cohort,
    tasks: TaskToIssue[],
    adherence: Adherence[]
  ): Promise<void> {
    await this.standings.markPlanned(tx, standingsOf(cohort, tasks), adherence, {
      today: cohort.today,
      versionId: cohort.pathway.versionId,
    });
  }
}

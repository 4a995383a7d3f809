import { addDays, datesFromTo } from '@mendalong/shared/rules/calendar';
import { stageOn } from '@mendalong/shared/rules/stages';
import { planTasks } from '@mendalong/shared/rules/taskPlan';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';
import type { Adherence } from '../adherence/adherence.repository';
import { AdherenceService } from '../adherence/adherence.service';
import { HistoryRepository } from '../history/history.repository';
import { MissingReadingsService } from '../missingReadings/missingReadings.service';
import { VersionsRepository } from '../pathways/versions.repository';
import { joined, newReleases, releasesSoFar, unasked, type Cohort } from './cohort';
import { followsOldVersion, hasUnplannedDays, idsOf, type Enrolment } from './enrolment';
import { IssuedWorkRepository } from './issuedWork.repository';
import { PlanningRepository } from './planning.repository';
import { stagesChanged, stagesEntered } from './stageChanges';

/** Turns the shared rules' plan into stored tasks, content and stages, for many patients at once. */
@Injectable()
export class CohortsService {
  constructor(
    private readonly adherence: AdherenceService,
    private readonly enrolments: PlanningRepository,
    private readonly history: HistoryRepository,
    private readonly issuedWork: IssuedWorkRepository,
    private readonly missingReadings: MissingReadingsService,
    private readonly versions: VersionsRepository
  ) {}

  async cohortOf(
    tx: Queryable,
    { versionId, today }: Pick<Enrolment, 'versionId' | 'today'>,
    enrolments: Enrolment[]
  ): Promise<Cohort> {
    return { pathway: await this.versions.get(tx, versionId), today, enrolments };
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
      await this.catchUp(tx, await this.cohortOf(tx, { versionId, today: first.today }, followers));
    }

    const outdated = enrolments.filter(followsOldVersion);
    if (outdated.length === 0) return;
    await this.planAfresh(tx, await this.cohortOf(tx, first, outdated));
    await this.enrolments.markPlanChanged(tx, idsOf(outdated));
  }

  async planAfresh(tx: Queryable, cohort: Cohort): Promise<void> {
    const plannedThrough = addDays(cohort.today, -1);
    const unplanned = cohort.enrolments.map((enrolment) => ({ ...enrolment, plannedThrough }));

    await this.issuedWork.withdrawTasks(tx, idsOf(unplanned), cohort.today);
    await this.issueTasks(tx, { ...cohort, enrolments: unplanned });
    await this.issuedWork.release(tx, releasesSoFar(cohort), cohort.today);
    await this.markPlanned(tx, cohort, []);

    const latest = await this.history.latestAboutStage(tx, idsOf(joined(cohort)));
    await this.history.recordScheduled(tx, stagesChanged(cohort, latest));
  }

  private async catchUp(tx: Queryable, cohort: Cohort): Promise<void> {
    const { pathway, today } = cohort;
    const tasks = await this.issueTasks(tx, cohort);
    await this.enrolments.excuseSilence(tx, idsOf(unasked(cohort, tasks)), today);
    await this.issuedWork.markMissed(tx, idsOf(cohort.enrolments), today);
    await this.issuedWork.release(tx, newReleases(cohort), today);
    // Otherwise good days would drop out of the window during a pause, and that would raise an alert.
    const running = joined(cohort).filter(({ schedule }) => !schedule.isPaused);
    const adherence = await this.adherence.judge(tx, running, pathway.alertRules, today);
    await this.markPlanned(tx, cohort, adherence);
    await this.history.recordScheduled(tx, stagesEntered(cohort));
    await this.missingReadings.judge(tx, joined(cohort), pathway.alertRules, today);
  }

  private async issueTasks(tx: Queryable, cohort: Cohort): Promise<{ enrolmentId: string }[]> {
    const { pathway, today } = cohort;
    const issuedOnce = await this.issuedWork.issuedOnceBefore(tx, idsOf(cohort.enrolments), today);
    const tasks = joined(cohort).flatMap(({ enrolmentId, schedule, plannedThrough }) => {
      const dates = datesFromTo(addDays(plannedThrough, 1), today);
      const planned = planTasks(pathway, schedule, dates, issuedOnce.get(enrolmentId) ?? []);
      return planned.map((task) => ({ enrolmentId, ...task }));
    });
    await this.issuedWork.issueTasks(tx, pathway.versionId, tasks);
    return tasks;
  }

  private async markPlanned(
    tx: Queryable,
    { pathway, today, enrolments }: Cohort,
    adherence: Adherence[]
  ): Promise<void> {
    const stageIds = enrolments.map(({ schedule }) => stageOn(pathway.stages, schedule, today).id);
    await this.enrolments.markPlanned(tx, idsOf(enrolments), stageIds, adherence, {
      today,
      versionId: pathway.versionId,
    });
  }
}

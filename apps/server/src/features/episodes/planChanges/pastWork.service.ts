import { isSameTask } from '@mendalong/shared/contracts/taskKey';
import { countsAfter, idsToRepeat } from '@mendalong/shared/rules/newStartDate';
import { idsOnCalendar } from '@mendalong/shared/rules/patientTemplates';
import type { GivenItem } from '@mendalong/shared/rules/planPreview';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { AdherenceService } from '#features/monitoring/adherence/adherence.service';
import { VersionsRepository } from '#features/pathways/versions.repository';
import {
  CrossedTasksRepository,
  type CrossedMiss,
} from '#features/planning/crossedTasks.repository';
import { GivenWorkRepository } from '#features/planning/givenWork.repository';
import type { Space } from '#features/spaces/space';
import { ResponsesRepository } from '#features/today/responses/responses.repository';

interface PastWork {
  given: GivenItem[];
  misses: CrossedMiss[];
}

/** Works out what a new start date does to the patient's past tasks, answers and content. */
@Injectable()
export class PastWorkService {
  constructor(
    private readonly adherence: AdherenceService,
    private readonly crossedTasks: CrossedTasksRepository,
    private readonly givenWork: GivenWorkRepository,
    private readonly responses: ResponsesRepository,
    private readonly versions: VersionsRepository
  ) {}

  /** The past work as it would be with this start date. It writes nothing. */
  async foresee(db: Queryable, space: Space, startDate: string): Promise<PastWork> {
    const change = { from: space.schedule.startDate, to: startDate };
    const repeatedIds = await this.repeatedIds(db, space, startDate);
    const misses = await this.crossedTasks.misses(db, space, startDate);
    const stored = await this.givenWork.list(db, space.enrolmentId);

    const given = stored.map((item) => {
      const miss = misses.find((task) =>
        isSameTask(task, { templateId: item.id, dueDate: item.date, slot: item.slot })
      );
      const isDue = miss ? !miss.isReturning : item.isDue;
      return { ...item, isDue, counts: countsAfter(item, change, repeatedIds) };
    });
    return { given, misses };
  }

  /** `space` still holds the old start date. */
  async carryOver(tx: Queryable, space: Space, startDate: string): Promise<void> {
    const { given, misses } = await this.foresee(tx, space, startDate);
    const counted = given.filter((item) => item.counts);
    await this.givenWork.recount(tx, space, counted);
    await this.responses.recount(tx, space, counted);
    await this.crossedTasks.withdrawOrReturn(tx, space, startDate);
    if (misses.length === 0) return;

    const pathway = await this.versions.get(tx, space.versionId);
    await this.adherence.recalculate(tx, space, pathway, space.today);
  }

  /**
   * An item that the patient has asked about stays in their Library, where its answer will appear. A
   * task that staff gave dates of its own does not move.
   */
  private async repeatedIds(db: Queryable, space: Space, startDate: string): Promise<string[]> {
    const pathway = await this.versions.get(db, space.versionId);
    const askedAbout = await this.givenWork.contentAwaitingAnswer(db, space.enrolmentId);
    const kept = [...askedAbout, ...idsOnCalendar(space.schedule)];
    return idsToRepeat(pathway, startDate, space.today).filter((id) => !kept.includes(id));
  }
}

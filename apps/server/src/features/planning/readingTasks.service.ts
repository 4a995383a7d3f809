import { pairWithReadings, readingAskedBy } from '@mendalong/shared/rules/readingTasks';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Enrolment } from '#features/enrolments/enrolment';
import { AdherenceService } from '#features/monitoring/adherence/adherence.service';
import { MissedTasksService } from '#features/monitoring/lapses/missedTasks.service';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { TaskToIssue } from './issuedWork.repository';
import { ReadingTasksRepository, type PatientDay } from './readingTasks.repository';

/** Keeps each reading task completed by the reading that the shared rule pairs it with. */
@Injectable()
export class ReadingTasksService {
  constructor(
    private readonly adherence: AdherenceService,
    private readonly missedTasks: MissedTasksService,
    private readonly readingTasks: ReadingTasksRepository,
    private readonly versions: VersionsRepository
  ) {}

  /** After one patient's readings of these dates have changed. */
  async followReadings(tx: Queryable, enrolment: Enrolment, dates: string[]): Promise<void> {
    const { enrolmentId, versionId, plannedThrough, today } = enrolment;
    const days = dates.map((dueDate) => ({ enrolmentId, dueDate }));
    if ((await this.pairAfresh(tx, days, today)).length === 0) return;
    const pathway = await this.versions.get(tx, versionId);
    await this.adherence.recalculate(tx, enrolment, pathway, plannedThrough);
    await this.missedTasks.markOvertaken(tx, enrolmentId, pathway);
  }

  /** A reading may have been made before its task was issued. Returns the enrolments that changed. */
  completeIssued(tx: Queryable, tasks: TaskToIssue[], today: string): Promise<string[]> {
    const asking = tasks.filter(({ template }) => readingAskedBy(template));
    return this.pairAfresh(tx, asking, today);
  }

  /** Returns the enrolments whose tasks changed. The caller works out their adherence. */
  async pairAfresh(tx: Queryable, days: PatientDay[], today: string): Promise<string[]> {
    if (days.length === 0) return [];
    const changed = (await this.readingTasks.onDays(tx, days)).flatMap(({ tasks, readings }) => {
      const pairs = pairWithReadings(tasks, readings);
      return tasks.flatMap((task) => {
        const measurementId = pairs.get(task)?.id ?? null;
        return measurementId === task.measurementId ? [] : { ...task, measurementId };
      });
    });
    if (changed.length > 0) await this.readingTasks.link(tx, changed, today);
    return changed.map((task) => task.enrolmentId);
  }
}

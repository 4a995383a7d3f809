import { holdOn, stageOn } from '@mendalong/shared/rules/stages';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { isBehind, type Enrolment } from '#features/enrolments/enrolment';
import { HistoryRepository } from '#features/enrolments/history.repository';
import { StandingsRepository } from '#features/enrolments/standings.repository';
import { Clock } from '#services/clock';
import { CohortsService } from './cohorts.service';
import { PlanningRepository } from './planning.repository';

/** Plans one patient, inside the transaction of the request that needs it. */
@Injectable()
export class PlanningService {
  constructor(
    private readonly clock: Clock,
    private readonly cohorts: CohortsService,
    private readonly enrolments: PlanningRepository,
    private readonly history: HistoryRepository,
    private readonly standings: StandingsRepository
  ) {}

  lock(tx: Queryable, enrolmentId: string): Promise<void> {
    return this.enrolments.lock(tx, enrolmentId);
  }

  /** Locks the enrolment, and plans it now if the midnight or publishing job has not yet. */
  async lockUpToDate(tx: Queryable, enrolmentId: string): Promise<Enrolment> {
    await this.lock(tx, enrolmentId);
    const enrolment = await this.get(tx, enrolmentId);
    if (!isBehind(enrolment)) return enrolment;

    await this.cohorts.bringUpToDate(tx, [enrolment]);
    return this.get(tx, enrolmentId);
  }

  /** Begins a new enrolment's history, and puts the patient in a stage. */
  async planEnrolled(tx: Queryable, enrolmentId: string, staffId: string): Promise<void> {
    const enrolment = await this.get(tx, enrolmentId);
    const { startDate, startTime } = enrolment.schedule;
    await this.history.record(tx, enrolment, staffId, {
      kind: 'enrolled',
      startDate,
      startTime: startTime ?? undefined,
    });
    await this.cohorts.planAfresh(tx, await this.cohorts.cohortOf(tx, enrolment, [enrolment]));
  }

  /** Records the stage in which the patient has joined, and gives them their first day. */
  async planJoined(tx: Queryable, enrolmentId: string): Promise<void> {
    const enrolment = await this.get(tx, enrolmentId);
    const cohort = await this.cohorts.cohortOf(tx, enrolment, [enrolment]);
    const stage = stageOn(cohort.pathway.stages, enrolment.schedule, enrolment.today);
    await this.history.record(tx, enrolment, enrolment.patientId, { kind: 'joined', stage });
    await this.cohorts.planAfresh(tx, cohort);
  }

  /** Plans today again. It notes the date, so that offline ticks on the old plan are accepted. */
  async replan(tx: Queryable, enrolmentId: string): Promise<void> {
    await this.enrolments.holdBackPublishing(tx, enrolmentId);
    const enrolment = await this.get(tx, enrolmentId);
    const cohort = await this.cohorts.cohortOf(tx, enrolment, [enrolment]);

    // A version published since the caller looked may lack the stage that they chose.
    const { schedule, today } = enrolment;
    if (schedule.hold && !holdOn(cohort.pathway.stages, schedule, today)) {
      throw new Refusal(notFound);
    }

    await this.cohorts.planAfresh(tx, cohort);
    await this.standings.markPlanChanged(tx, [enrolmentId]);
  }

  /** Plans today again after a tick or an undo, which may have freed a task to follow the latest plan. */
  async refit(tx: Queryable, enrolment: Enrolment): Promise<void> {
    await this.cohorts.planAfresh(tx, await this.cohorts.cohortOf(tx, enrolment, [enrolment]));
  }

  private async get(tx: Queryable, enrolmentId: string): Promise<Enrolment> {
    const [enrolment] = await this.enrolments.list(tx, [enrolmentId], this.clock.now());
    if (!enrolment) throw new Error('The enrolment is gone');
    return enrolment;
  }
}

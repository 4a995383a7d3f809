import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Enrolment } from '#features/enrolments/enrolment';
import { DayTotalsService } from './dayTotals/dayTotals.service';
import { MissedTasksService } from './lapses/missedTasks.service';
import { UnansweredService } from './lapses/unanswered.service';
import { MissingReadingsService } from './missingReadings/missingReadings.service';

/** The rules that only the end of a day can break. None costs a query unless the pathway has it. */
@Injectable()
export class MidnightRulesService {
  constructor(
    private readonly dayTotals: DayTotalsService,
    private readonly missedTasks: MissedTasksService,
    private readonly missingReadings: MissingReadingsService,
    private readonly unanswered: UnansweredService
  ) {}

  /** For locked enrolments, as they were before their new day was planned. */
  async judge(
    tx: Queryable,
    patients: Enrolment[],
    pathway: PathwayDefinition,
    today: string
  ): Promise<void> {
    const checked = patients.map((patient) => ({ ...patient, since: patient.plannedThrough }));
    await this.missedTasks.judge(tx, checked, pathway);
    await this.missingReadings.judge(tx, patients, pathway, today);
    await this.unanswered.judge(tx, patients, pathway, today);
    await this.dayTotals.judge(tx, patients, pathway, today);
  }
}

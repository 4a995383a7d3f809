import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { isOnePerDay, typeOfField } from '@mendalong/shared/readings/catalogue';
import { readingBreaches, waitsForEndOfDay } from '@mendalong/shared/rules/readingBreaches';
import { isPartOfRunningTotal } from '@mendalong/shared/rules/readings';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Enrolment } from '#features/enrolments/enrolment';
import { AlertingService } from '../alerting.service';
import { withReadingAsCause } from '../readingCause';
import { watchedUnder } from '../watchers';
import { DayTotalsRepository } from './dayTotals.repository';

@Injectable()
export class DayTotalsService {
  constructor(
    private readonly alerting: AlertingService,
    private readonly totals: DayTotalsRepository
  ) {}

  /** Judges whether the days that have just ended had too little, for locked enrolments. */
  async judge(
    tx: Queryable,
    patients: Enrolment[],
    pathway: PathwayDefinition,
    today: string
  ): Promise<void> {
    for (const pathwayRule of pathway.alertRules.filter(waitsForEndOfDay)) {
      const { watch, inARow = 1 } = pathwayRule;
      if (!('field' in watch)) continue;
      // Imported steps are only those up to the last import. The next one brings the day's real total.
      if (isOnePerDay(typeOfField(watch.field))) continue;

      const watched = watchedUnder(pathwayRule, pathway, patients);
      const entriesByPatient = await this.totals.entries(
        tx,
        watched.map(({ enrolmentId, plannedThrough }) => ({ enrolmentId, since: plannedThrough })),
        typeOfField(watch.field),
        { earlierTotals: inARow - 1, days: watch.kind === 'rise' ? watch.days : 0 }
      );
      for (const { enrolmentId, plannedThrough, rule } of watched) {
        const entries = entriesByPatient.get(enrolmentId) ?? [];
        const ended = entries.filter(
          (entry) => entry.date >= plannedThrough && isPartOfRunningTotal(entry)
        );
        const changedIds = new Set(ended.map(({ id }) => id));
        const breaches = readingBreaches([rule], { entries, changedIds, today });
        await this.alerting.raiseOnce(
          tx,
          enrolmentId,
          breaches.map((breach) => withReadingAsCause(breach, pathway))
        );
      }
    }
  }
}

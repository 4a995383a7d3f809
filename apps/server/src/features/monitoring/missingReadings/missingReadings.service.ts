import type { RulePathway } from '@mendalong/shared/rules/patientRules';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { idsOf, type Enrolment } from '#features/enrolments/enrolment';
import { StandingsRepository } from '#features/enrolments/standings.repository';
import { Clock } from '#services/clock';
import { AlertingService } from '../alerting.service';
import { watchedUnder } from '../watchers';
import { MissingReadingsRepository } from './missingReadings.repository';
import { silenceBreach } from './silenceBreach';

@Injectable()
export class MissingReadingsService {
  constructor(
    private readonly clock: Clock,
    private readonly alerting: AlertingService,
    private readonly readings: MissingReadingsRepository,
    private readonly standings: StandingsRepository
  ) {}

  /** Judges the rules about days with no reading, for locked enrolments whose day has just begun. */
  async judge(
    tx: Queryable,
    patients: Enrolment[],
    pathway: RulePathway,
    today: string
  ): Promise<void> {
    const paused = patients.filter(({ schedule }) => schedule.isPaused);
    if (paused.length > 0) await this.standings.excuseReadings(tx, idsOf(paused), today);

    const cause = { entryId: null, occurredAt: this.clock.now().toISOString() };
    for (const rule of pathway.alertRules) {
      if (rule.watch.kind !== 'no_reading') continue;
      const ownRules = new Map(
        watchedUnder(rule, pathway, patients).map((patient) => [patient.enrolmentId, patient.rule])
      );
      const silences = await this.readings.silences(tx, idsOf(patients), rule.watch.type, rule.id);
      for (const silence of silences) {
        const ownRule = ownRules.get(silence.enrolmentId);
        const breach = ownRule && silenceBreach(ownRule, silence, today);
        if (breach) await this.alerting.raise(tx, silence.enrolmentId, [breach], cause);
      }
    }
  }
}

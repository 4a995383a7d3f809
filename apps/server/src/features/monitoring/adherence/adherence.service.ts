import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import {
  ADHERENCE_QUIET_DAYS,
  ADHERENCE_WINDOW_DAYS,
  adherencePercent,
  breachedAdherenceRules,
  hasRecovered,
} from '@mendalong/shared/rules/adherence';
import { addDays, DAY_MS } from '@mendalong/shared/rules/calendar';
import {
  rulesForPatient,
  type RuledPatient,
  type RulePathway,
} from '@mendalong/shared/rules/patientRules';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { StandingsRepository, type Adherence } from '#features/enrolments/standings.repository';
import { Clock } from '#services/clock';
import { AlertingService } from '../alerting.service';
import { AdherenceRepository, type Standing } from './adherence.repository';

interface Patient extends RuledPatient {
  enrolmentId: string;
}

@Injectable()
export class AdherenceService {
  constructor(
    private readonly clock: Clock,
    private readonly adherence: AdherenceRepository,
    private readonly alerting: AlertingService,
    private readonly standings: StandingsRepository
  ) {}

  async recalculate(
    tx: Queryable,
    patient: Patient,
    pathway: RulePathway,
    today: string
  ): Promise<void> {
    const [adherence] = await this.judge(tx, [patient], pathway, today);
    if (!adherence) return;
    await this.standings.setAdherence(tx, adherence);
    // An undo or a new start date has left no settled task, so the alerts have lost their cause.
    // This is not in `judge`, because misses that merely age out of the window must close nothing.
    if (adherence.percent === null) await this.close(tx, patient.enrolmentId, adherence.openAlerts);
  }

  /** Works out each patient's adherence, and opens or closes its alerts. The caller stores the figures. */
  async judge(
    tx: Queryable,
    patients: Patient[],
    pathway: RulePathway,
    today: string
  ): Promise<(Standing & Adherence)[]> {
    const rules = new Map(
      patients.map((patient) => [patient.enrolmentId, rulesForPatient(pathway, patient)])
    );
    const firstDate = addDays(today, 1 - ADHERENCE_WINDOW_DAYS);
    const standings = await this.adherence.standings(tx, [...rules.keys()], {
      firstDate,
      quietSince: this.clock.ago(ADHERENCE_QUIET_DAYS * DAY_MS),
    });
    for (const standing of standings) {
      const ownRules = rules.get(standing.enrolmentId) ?? [];
      await this.closeIfRecovered(tx, standing, ownRules);
      await this.alertIfLow(tx, standing, ownRules, firstDate);
    }
    return standings.map((standing) => ({ ...standing, percent: adherencePercent(standing) }));
  }

  private async closeIfRecovered(
    tx: Queryable,
    standing: Standing,
    rules: AlertRule[]
  ): Promise<void> {
    const percent = adherencePercent(standing);
    if (percent === null) return;
    const recovered = standing.openAlerts.filter(({ rule }) => hasRecovered(rule, rules, percent));
    await this.close(tx, standing.enrolmentId, recovered);
  }

  private async close(tx: Queryable, enrolmentId: string, alerts: { id: string }[]): Promise<void> {
    for (const { id } of alerts) await this.alerting.closeAsRecovered(tx, enrolmentId, id);
  }

  private async alertIfLow(
    tx: Queryable,
    standing: Standing,
    rules: AlertRule[],
    firstDate: string
  ): Promise<void> {
    const value = adherencePercent(standing);
    if (value === null) return;

    const breaches = breachedAdherenceRules(rules, value)
      .filter((rule) => !standing.quietRuleIds.includes(rule.id))
      .map((rule) => ({ rule, value, valueLabel: null, subject: null }));
    if (breaches.length === 0) return;
    // During a pause, good days age out of the window, so adherence can fall though nothing was missed.
    if (await this.adherence.isExcusedByPause(tx, standing.enrolmentId, firstDate)) return;

    await this.alerting.raise(tx, standing.enrolmentId, breaches, {
      entryId: null,
      occurredAt: this.clock.now().toISOString(),
    });
  }
}

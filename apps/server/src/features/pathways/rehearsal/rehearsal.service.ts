import { randomUUID } from 'node:crypto';
import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import {
  REHEARSAL_DAYS,
  type Rehearsal,
  type RuleCondition,
} from '@mendalong/shared/contracts/rehearsal';
import { typeOfField } from '@mendalong/shared/readings/catalogue';
import { ADHERENCE_WINDOW_DAYS } from '@mendalong/shared/rules/adherence';
import { addDays } from '@mendalong/shared/rules/calendar';
import { watchedBy } from '@mendalong/shared/rules/pathwayParts';
import { ruleProblem } from '@mendalong/shared/rules/ruleProblem';
import { targetFor } from '@mendalong/shared/rules/targets';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { InvalidInput } from '#errors/refusal';
import { MissedTasksRepository } from '#features/monitoring/lapses/missedTasks.repository';
import { UnansweredRepository } from '#features/monitoring/lapses/unanswered.repository';
import { Clock } from '#services/clock';
import { DraftsService } from '../drafts/drafts.service';
import {
  adherenceAlertDates,
  readingAlertDates,
  responseAlertDates,
  silenceAlertDates,
  taskAlertDates,
  unansweredAlertDates,
  type PastPatient,
} from './alertDates';
import { RehearsalRepository } from './rehearsal.repository';

/** Enough patients to show whether a rule is noisy, and few enough to answer within one request. */
const SAMPLE_SIZE = 1000;

/** Bounds the history that is in memory at once, and lets other requests in between. */
const PATIENTS_AT_A_TIME = 50;

@Injectable()
export class RehearsalService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly drafts: DraftsService,
    private readonly missedTasks: MissedTasksRepository,
    private readonly past: RehearsalRepository,
    private readonly unanswered: UnansweredRepository
  ) {}

  async rehearse(
    admin: SignedInUser,
    pathwayId: string,
    condition: RuleCondition
  ): Promise<Rehearsal> {
    const { definition } = (await this.drafts.find(this.database, admin, pathwayId)).document;
    const rule: AlertRule = { ...condition, id: randomUUID(), severity: 'low', advice: '' };
    const problem = ruleProblem(definition, rule);
    if (problem) throw InvalidInput.at('threshold', problem);

    const scope = { now: this.clock.now(), days: REHEARSAL_DAYS, size: SAMPLE_SIZE };
    const sample = await this.past.sample(this.database, pathwayId, scope);
    const counts: number[] = [];
    for (let start = 0; start < sample.length; start += PATIENTS_AT_A_TIME) {
      const patients = sample.slice(start, start + PATIENTS_AT_A_TIME);
      const datesByPatient = await this.alertDates(pathwayId, definition, rule, patients);
      // Further breaches on the same day attach to the alert that is open.
      counts.push(...datesByPatient.map((dates) => new Set(dates).size));
    }
    return {
      alerts: counts.reduce((sum, count) => sum + count, 0),
      alertedPatients: counts.filter((count) => count > 0).length,
      triedPatients: sample.length,
      patients: sample[0]?.total ?? 0,
    };
  }

  private async alertDates(
    pathwayId: string,
    definition: PathwayDefinition,
    rule: AlertRule,
    patients: PastPatient[]
  ): Promise<string[][]> {
    const [first] = patients;
    if (!first) return [];
    const { database } = this;
    const { watch } = rule;
    const ids = patients.map((patient) => patient.enrolmentId);
    const daysEarlier = (days: number): string => addDays(first.firstDate, -days);

    if (watch.kind === 'unanswered') {
      const { assessmentId } = watch;
      const versions = await this.unanswered.versionsAsking(database, pathwayId, assessmentId);
      const scope = { ruleId: rule.id, assessmentId, since: first.firstDate };
      const histories = await this.unanswered.histories(database, ids, scope);
      return patients.map((patient) => {
        const history = histories.get(patient.enrolmentId);
        return history
          ? unansweredAlertDates(rule, patient, versions, { ...history, ...patient })
          : [];
      });
    }
    if (watch.kind === 'task') {
      const checks = ids.map((enrolmentId) => ({ enrolmentId, since: daysEarlier(1) }));
      const histories = await this.missedTasks.histories(
        database,
        checks,
        watch.templateId,
        rule.id
      );
      return patients.map((patient) =>
        taskAlertDates(rule, patient, histories.get(patient.enrolmentId)?.turns ?? [])
      );
    }
    const { assessment } = watchedBy(definition, watch);
    if (assessment) {
      const responses = await this.past.responses(database, ids, first.firstDate, assessment.id);
      return [...responses.values()].map((own) => responseAlertDates(rule, assessment, own));
    }
    if ('field' in watch) {
      const since = daysEarlier(watch.kind === 'rise' ? watch.days : 0);
      const entries = await this.past.measurements(database, ids, since, typeOfField(watch.field));
      return patients.map((patient) => {
        const target = targetFor(definition, patient.schedule, watch.field) ?? undefined;
        const own = entries.get(patient.enrolmentId) ?? [];
        return readingAlertDates({ ...rule, target }, patient, own);
      });
    }
    if (watch.kind === 'no_reading') {
      const dates = await this.past.readingDates(
        database,
        ids,
        daysEarlier(rule.threshold),
        watch.type
      );
      return patients.map((patient) =>
        silenceAlertDates(rule, patient, dates.get(patient.enrolmentId) ?? [])
      );
    }
    const days = await this.past.taskCounts(database, ids, daysEarlier(ADHERENCE_WINDOW_DAYS));
    return patients.map((patient) =>
      adherenceAlertDates(rule, patient, days.get(patient.enrolmentId) ?? [])
    );
  }
}

import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { ResponseRecord } from '@mendalong/shared/contracts/responses';
import type { Today } from '@mendalong/shared/contracts/today';
import type { Breach } from '@mendalong/shared/rules/breaches';
import { rulesForPatient } from '@mendalong/shared/rules/patientRules';
import { rulesJudging } from '@mendalong/shared/rules/rescoring';
import { responseBreaches, responsesInARow } from '@mendalong/shared/rules/responseBreaches';
import { alertingPartOf, needsRun, runsIn } from '@mendalong/shared/rules/runs';
import { itemOf } from '@mendalong/shared/rules/versions';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { CausedBreach } from '#features/monitoring/alerting.repository';
import { AlertingService } from '#features/monitoring/alerting.service';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';
import type { SyncContext } from '#features/spaces/syncedRecords';
import { Clock } from '#services/clock';
import { ResponsesRepository, type MadeResponse } from './responses.repository';

/** What responses mean for alerts. */
@Injectable()
export class ResponseAlertsService {
  constructor(
    private readonly clock: Clock,
    private readonly alerting: AlertingService,
    private readonly responses: ResponsesRepository,
    private readonly versions: VersionsRepository
  ) {}

  /** Judges a response once it is stored. The caller holds the enrolment's lock. */
  async judge({ tx, user, space }: SyncContext, record: ResponseRecord): Promise<void> {
    const response = madeBy(user.id, record);
    const { id, submittedAt } = response;
    const breaches = await this.breachesBy(tx, space, response);
    const atOnce = breaches.filter(({ rule }) => !needsRun(rule));
    await this.alerting.raiseEach(tx, space.enrolmentId, atOnce);

    for (const { rule } of breaches.filter((breach) => needsRun(breach.rule))) {
      const around = await this.breachesAround(tx, space, rule, submittedAt);
      const ofRule = around.map((each) => each.filter((breach) => breach.rule.id === rule.id));
      const alerting = runsIn(ofRule, (each) => each.length > 0).flatMap((run) =>
        alertingPartOf(run.flat(), rule, ({ entryId }) => entryId === id)
      );
      await this.alerting.raiseOnce(tx, space.enrolmentId, alerting);
    }
  }

  /** No later response could complete the run of one that is not stored, so one breach is enough. */
  async judgeRefused({ tx, user, space }: SyncContext, records: ResponseRecord[]): Promise<void> {
    const breaches: CausedBreach[] = [];
    for (const record of records) {
      breaches.push(...(await this.breachesBy(tx, space, madeBy(user.id, record))));
    }
    await this.alerting.raiseForRefused(tx, space.enrolmentId, breaches);
  }

  /** With these, a phone with no signal can tell that its next response completes a run. */
  async openRuns(db: Queryable, space: Space): Promise<Today['responseRuns']> {
    const { alertRules } = await this.versions.get(db, space.versionId);
    const rules = alertRules.filter((rule) => needsRun(rule) && 'assessmentId' in rule.watch);
    // A count would tell a carer something of answers that are not theirs to see.
    if (rules.length === 0 || space.role === 'carer') return undefined;

    const now = this.clock.now().toISOString();
    const runs: Record<string, number> = {};
    for (const rule of rules) {
      runs[rule.id] = responsesInARow(rule, await this.breachesAround(db, space, rule, now));
    }
    return runs;
  }

  /** The breaches of each response that may share a run with one made `at`, oldest first. */
  private async breachesAround(
    db: Queryable,
    space: Space,
    { watch, inARow = 1 }: AlertRule,
    at: string
  ): Promise<CausedBreach[][]> {
    if (!('assessmentId' in watch)) return [];
    const scope = { assessmentId: watch.assessmentId, at, reach: inARow - 1 };
    const breaches: CausedBreach[][] = [];
    for (const response of await this.responses.around(db, space.enrolmentId, scope)) {
      breaches.push(await this.breachesBy(db, space, response));
    }
    return breaches;
  }

  private async breachesBy(
    db: Queryable,
    space: Space,
    response: MadeResponse
  ): Promise<CausedBreach[]> {
    const { versionId, assessmentId, answers } = response;
    const asked = await this.versions.get(db, versionId);
    const assessment = itemOf(asked.assessments, assessmentId);

    // An offline phone may have asked an earlier version's questions.
    const latest = await this.versions.get(db, space.versionId);
    const latestAssessment = latest.assessments.find(({ id }) => id === assessmentId);
    const alertRules =
      versionId === space.versionId
        ? asked.alertRules
        : rulesJudging(
            { ...assessment, rules: asked.alertRules },
            latestAssessment && { ...latestAssessment, rules: latest.alertRules }
          );

    const rules = rulesForPatient({ alertRules }, space);
    return responseBreaches(rules, { ...assessment, assessmentId }, answers).map((breach) =>
      withResponseAsCause(breach, response)
    );
  }
}

function madeBy(userId: string, record: ResponseRecord): MadeResponse {
  return { ...record, id: record.clientId, submittedAt: record.changedAt, submittedBy: userId };
}

function withResponseAsCause(breach: Breach, response: MadeResponse): CausedBreach {
  const { id, submittedAt, submittedBy } = response;
  return { ...breach, entryId: id, occurredAt: submittedAt, enteredBy: submittedBy ?? undefined };
}

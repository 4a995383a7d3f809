import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { subjectOf } from '@mendalong/shared/rules/pathwayParts';
import { alertingUnansweredDays } from '@mendalong/shared/rules/unansweredDays';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { idsOf, type Enrolment } from '#features/enrolments/enrolment';
import { Clock } from '#services/clock';
import { AlertingService } from '../alerting.service';
import { watchedUnder } from '../watchers';
import { UnansweredRepository } from './unanswered.repository';

@Injectable()
export class UnansweredService {
  constructor(
    private readonly clock: Clock,
    private readonly alerting: AlertingService,
    private readonly unanswered: UnansweredRepository
  ) {}

  /** Judges the rules about unanswered assessments, for locked enrolments whose day has just begun. */
  async judge(
    tx: Queryable,
    patients: Enrolment[],
    pathway: PathwayDefinition,
    today: string
  ): Promise<void> {
    const [first] = patients;
    if (!first) return;

    const cause = { entryId: null, occurredAt: this.clock.now().toISOString() };
    for (const pathwayRule of pathway.alertRules) {
      const { id: ruleId, watch } = pathwayRule;
      if (watch.kind !== 'unanswered') continue;

      const { assessmentId } = watch;
      const watched = watchedUnder(pathwayRule, pathway, patients);
      const versions = await this.unanswered.versionsAsking(tx, first.pathwayId, assessmentId);
      const scope = { ruleId, assessmentId, since: today };
      const histories = await this.unanswered.histories(tx, idsOf(watched), scope);
      for (const { enrolmentId, rule, schedule, plannedThrough } of watched) {
        const stored = histories.get(enrolmentId);
        if (!stored) continue;

        const { breachedOn, noticedOn } = stored;
        const history = { ...stored, schedule };
        const judged = { versions, history, since: plannedThrough, breachedOn, noticedOn };
        const value = alertingUnansweredDays(rule, judged, today);
        if (value === null) continue;
        const breach = { rule, value, valueLabel: null, subject: subjectOf(pathway, watch) };
        await this.alerting.raise(tx, enrolmentId, [breach], cause);
      }
    }
  }
}

import type { Page } from '@mendalong/shared/contracts/paging';
import type { AssessmentResponse, ResponseRecord } from '@mendalong/shared/contracts/responses';
import { answerProblem } from '@mendalong/shared/rules/answers';
import { type Breach } from '@mendalong/shared/rules/breaches';
import { rulesForPatient } from '@mendalong/shared/rules/patientRules';
import { responseBreaches } from '@mendalong/shared/rules/responseBreaches';
import { scoreOf } from '@mendalong/shared/rules/scoring';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../../access/signedInUser';
import { Database } from '../../database/database';
import type { Reason } from '../../errors/refusal';
import { AlertingService } from '../alerting/alerting.service';
import { LiveService } from '../live/live.service';
import { VersionsRepository } from '../pathways/versions.repository';
import { SpacesService } from '../spaces/spaces.service';
import { saveEach, type Delivery, type RefusedRecord } from '../sync/recordSavers';
import { answersIncomplete, assessmentNotInPlan } from './responses.reasons';
import { ResponsesRepository, type AskedAssessment } from './responses.repository';

@Injectable()
export class ResponsesService {
  constructor(
    private readonly database: Database,
    private readonly alerting: AlertingService,
    private readonly live: LiveService,
    private readonly responses: ResponsesRepository,
    private readonly spaces: SpacesService,
    private readonly versions: VersionsRepository
  ) {}

  async list(
    staff: SignedInUser,
    enrolmentId: string,
    offset: number
  ): Promise<Page<AssessmentResponse>> {
    const space = await this.spaces.read(staff, enrolmentId, 'answers');
    return this.responses.page(this.database, space.enrolmentId, offset);
  }

  async save(delivery: Delivery, records: ResponseRecord[]): Promise<RefusedRecord[]> {
    const refused = await saveEach(records, (record) => this.saveOne(delivery, record));

    const { tx, user, space } = delivery;
    await this.live.refreshOtherMembers(tx, space.enrolmentId, user.id);
    return refused;
  }

  /** A second response to one turn, from a carer's phone say, is kept beside the first. */
  private async saveOne(delivery: Delivery, record: ResponseRecord): Promise<Reason | null> {
    const { tx, user, space } = delivery;
    const assessment = await this.responses.findAssessment(tx, space.pathwayId, record);
    if (!assessment) return assessmentNotInPlan;
    if (
      assessment.questions.some((question) => answerProblem(question, record.answers[question.id]))
    ) {
      return answersIncomplete;
    }

    // A phone whose date runs ahead must not close turns that have not come.
    const dueDate = record.dueDate > space.today ? space.today : record.dueDate;
    await this.responses.insert(
      tx,
      { ...record, dueDate },
      scoreOf(assessment, record.answers),
      user.id
    );
    await this.alerting.raise(
      tx,
      space.enrolmentId,
      await this.breaches(delivery, assessment, record),
      {
        entryId: record.clientId,
        occurredAt: record.changedAt,
        enteredBy: user.id,
      }
    );
    return null;
  }

  /** An offline phone gave its advice by the rules that it held, so those count beside today's. */
  private async breaches(
    { tx, space }: Delivery,
    assessment: AskedAssessment,
    record: ResponseRecord
  ): Promise<Breach[]> {
    const byRule = new Map<string, Breach>();
    for (const versionId of new Set([record.versionId, space.versionId])) {
      const rules = rulesForPatient(await this.versions.rules(tx, versionId), space.thresholds);
      for (const breach of responseBreaches(rules, assessment, record.answers)) {
        byRule.set(breach.rule.id, breach);
      }
    }
    return [...byRule.values()];
  }
}

import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import type { AssessmentResponse, ResponseRecord } from '@mendalong/shared/contracts/responses';
import { answerProblem } from '@mendalong/shared/rules/answers';
import { rulesForPatient } from '@mendalong/shared/rules/patientRules';
import { rulesJudging } from '@mendalong/shared/rules/rescoring';
import { responseBreaches } from '@mendalong/shared/rules/responseBreaches';
import { scoreOf } from '@mendalong/shared/rules/scoring';
import { stageDayOn, type Schedule } from '@mendalong/shared/rules/stages';
import type { PathwayVersion } from '@mendalong/shared/rules/versions';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import type { Reason } from '#errors/refusal';
import { AlertingService } from '#features/monitoring/alerting.service';
import { LiveService } from '#features/notifications/live/live.service';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { saveEach, type SyncContext, type RefusedRecord } from '#features/spaces/syncedRecords';
import { answersIncomplete, assessmentNotInPlan } from './responses.reasons';
import { ResponsesRepository } from './responses.repository';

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

  async save(context: SyncContext, records: ResponseRecord[]): Promise<RefusedRecord[]> {
    const refused = await saveEach(records, (record) => this.saveOne(context, record));

    const { tx, user, space } = context;
    await this.live.refreshOtherMembers(tx, space.enrolmentId, user.id);
    return refused;
  }

  /** A second response to one turn, from a carer's phone say, is kept beside the first. */
  private async saveOne(context: SyncContext, record: ResponseRecord): Promise<Reason | null> {
    const { tx, user, space } = context;
    const version = await this.versions.findOnPathway(tx, space.pathwayId, record.versionId);
    const assessment = version?.assessments.find(({ id }) => id === record.assessmentId);
    if (!version || !assessment) return assessmentNotInPlan;
    if (
      assessment.questions.some((question) => answerProblem(question, record.answers[question.id]))
    ) {
      return answersIncomplete;
    }

    // A phone whose date is ahead must not answer an assessment that is not due yet.
    const dueDate = record.dueDate > space.today ? space.today : record.dueDate;
    const score = scoreOf(assessment, record.answers);
    const closesTurn = hasTurnCome(space.schedule, assessment, dueDate);
    await this.responses.insert(tx, { ...record, dueDate, score, closesTurn }, user.id);
    const alertRules = await this.rulesFor(context, assessment, version);
    const answered = { ...assessment, assessmentId: assessment.id };
    await this.alerting.raise(
      tx,
      space.enrolmentId,
      responseBreaches(rulesForPatient({ alertRules }, space), answered, record.answers),
      {
        entryId: record.clientId,
        occurredAt: record.changedAt,
        enteredBy: user.id,
      }
    );
    return null;
  }

  /** An offline phone may have asked an earlier version's questions. */
  private async rulesFor(
    { tx, space }: SyncContext,
    assessment: Assessment,
    { versionId, alertRules: rules }: PathwayVersion
  ): Promise<AlertRule[]> {
    if (versionId === space.versionId) return rules;

    const { assessments, alertRules } = await this.versions.get(tx, space.versionId);
    const latest = assessments.find(({ id }) => id === assessment.id);
    return rulesJudging({ ...assessment, rules }, latest && { ...latest, rules: alertRules });
  }
}

/** False if the start date was postponed after an offline answer. The assessment is then asked again. */
function hasTurnCome(schedule: Schedule, { dueDayOffset }: Assessment, dueDate: string): boolean {
  return schedule.hold !== null || stageDayOn(schedule.startDate, dueDate) >= dueDayOffset;
}

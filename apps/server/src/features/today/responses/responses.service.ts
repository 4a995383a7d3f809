import type { Page } from '@mendalong/shared/contracts/paging';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import type { AssessmentResponse, ResponseRecord } from '@mendalong/shared/contracts/responses';
import { answerProblem } from '@mendalong/shared/rules/answers';
import { scoreOf } from '@mendalong/shared/rules/scoring';
import { stageDayOn, type Schedule } from '@mendalong/shared/rules/stages';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import type { Reason } from '#errors/refusal';
import { LiveService } from '#features/notifications/live/live.service';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { saveEach, type SyncContext, type RefusedRecord } from '#features/spaces/syncedRecords';
import { ResponseAlertsService } from './responseAlerts.service';
import { answersIncomplete, assessmentNotInPlan } from './responses.reasons';
import { ResponsesRepository } from './responses.repository';

@Injectable()
export class ResponsesService {
  constructor(
    private readonly database: Database,
    private readonly alerts: ResponseAlertsService,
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
    await this.alerts.judge(context, record);
    return null;
  }
}

/** False if the start date was postponed after an offline answer. The assessment is then asked again. */
function hasTurnCome(schedule: Schedule, { dueDayOffset }: Assessment, dueDate: string): boolean {
  return schedule.hold !== null || stageDayOn(schedule.startDate, dueDate) >= dueDayOffset;
}

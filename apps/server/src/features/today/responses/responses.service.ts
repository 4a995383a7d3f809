import type { Page } from '@mendalong/shared/contracts/paging';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import type { AssessmentResponse, ResponseRecord } from '@mendalong/shared/contracts/responses';
import { askedAnswers } from '@mendalong/shared/rules/conditions';
import { writtenAnswersOf } from '@mendalong/shared/rules/responseResults';
import { isSpoiltByFaults, scaleScoresOf, scoreOf } from '@mendalong/shared/rules/scoring';
import { stageDayOn, type Schedule } from '@mendalong/shared/rules/stages';
import { timeAnswered } from '@mendalong/shared/rules/timeAnswered';
import { hasTimePoints } from '@mendalong/shared/rules/timePoints';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import type { Reason } from '#errors/refusal';
import { LiveService } from '#features/notifications/live/live.service';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { OwedAssessmentsService } from '#features/planning/owedAssessments.service';
import type { Space } from '#features/spaces/space';
import { SpacesService } from '#features/spaces/spaces.service';
import { saveEach, type SyncContext, type RefusedRecord } from '#features/spaces/syncedRecords';
import { zoneNamed } from '#services/zones';
import { ResponseAlertsService } from './responseAlerts.service';
import { assessmentNotInPlan } from './responses.reasons';
import { ResponsesRepository } from './responses.repository';

@Injectable()
export class ResponsesService {
  constructor(
    private readonly database: Database,
    private readonly alerts: ResponseAlertsService,
    private readonly live: LiveService,
    private readonly owedAssessments: OwedAssessmentsService,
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
    return this.responses.page(this.database, space, offset);
  }

  async save(context: SyncContext, records: ResponseRecord[]): Promise<RefusedRecord[]> {
    const refused = await saveEach(records, (record) =>
      this.saveOne(context, { ...record, changedAt: timeAnswered(record) })
    );

    const { tx, user, space } = context;
    await this.owedAssessments.store(tx, [space]);
    await this.live.refreshOtherMembers(tx, space.enrolmentId, user.id);
    return refused;
  }

  /** For responses that were past a cap. */
  async judgeRefused(context: SyncContext, records: ResponseRecord[]): Promise<void> {
    const judged: ResponseRecord[] = [];
    for (const record of records) {
      const assessment = await this.assessmentOf(context, record);
      if (!assessment) continue;
      const answers = askedAnswers(assessment.questions, record.answers);
      judged.push({ ...record, answers, changedAt: timeAnswered(record) });
    }
    await this.alerts.judgeRefused(context, judged);
  }

  private async assessmentOf(
    { tx, space }: SyncContext,
    record: ResponseRecord
  ): Promise<Assessment | undefined> {
    const version = await this.versions.findOnPathway(tx, space.pathwayId, record.versionId);
    return version?.assessments.find(({ id }) => id === record.assessmentId);
  }

  /** A second response to one turn, from a carer's phone say, is kept beside the first. */
  private async saveOne(context: SyncContext, record: ResponseRecord): Promise<Reason | null> {
    const { tx, user, space } = context;
    const assessment = await this.assessmentOf(context, record);
    if (!assessment) return assessmentNotInPlan;

    // A fault in an answer withholds the scores that depend on it, and nothing else.
    const answers = askedAnswers(assessment.questions, record.answers);
    const isUnfinished =
      hasTimePoints(assessment) &&
      (record.isUnfinished === true || isSpoiltByFaults(assessment, answers));
    const { dueDate, closesTurn } = turnAnswered(space, assessment, record);
    const response = {
      ...record,
      dueDate,
      closesTurn: closesTurn && !isUnfinished,
      isUnfinished,
      answers,
      score: scoreOf(assessment, answers),
      scaleScores: scaleScoresOf(assessment, answers),
      hasText: writtenAnswersOf({ ...assessment, answers }).length > 0,
    };
    await this.responses.insert(tx, response, user.id);
    if (response.hasText) await this.live.refreshStaff(tx, space.providerId);
    await this.alerts.judge(context, { ...record, answers });
    return null;
  }
}

function turnAnswered(
  { schedule, timeZone, today }: Space,
  assessment: Assessment,
  record: ResponseRecord
): { dueDate: string; closesTurn: boolean } {
  if (hasTimePoints(assessment) || assessment.isAnyTime) {
    return { dueDate: zoneNamed(timeZone).dateAt(Date.parse(record.changedAt)), closesTurn: true };
  }
  // A phone whose date is ahead must not answer an assessment that is not due yet.
  const dueDate = record.dueDate > today ? today : record.dueDate;
  return { dueDate, closesTurn: hasTurnCome(schedule, assessment, dueDate) };
}

/** False if the start date was postponed after an offline answer. The assessment is then asked again. */
function hasTurnCome(schedule: Schedule, { dueDayOffset }: Assessment, dueDate: string): boolean {
  return schedule.hold !== null || stageDayOn(schedule.startDate, dueDate) >= dueDayOffset;
}

import { hasClosed, owedSpans, wasAsked } from '@mendalong/shared/rules/owedAssessments';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { idsOf, type Enrolment } from '#features/enrolments/enrolment';
import { UnansweredRepository } from '#features/monitoring/lapses/unanswered.repository';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { OwedAssessmentsRepository, type PatientsSpan } from './owedAssessments.repository';

/** Keeps the dates on which each patient owes an assessment, for the dashboard's filter. */
@Injectable()
export class OwedAssessmentsService {
  constructor(
    private readonly owed: OwedAssessmentsRepository,
    private readonly unanswered: UnansweredRepository,
    private readonly versions: VersionsRepository
  ) {}

  /** For locked enrolments whose plan or answers have changed. */
  async store(tx: Queryable, enrolments: Enrolment[]): Promise<void> {
    const patients = enrolments.filter(({ status }) => status === 'active');
    for (const versionId of new Set(patients.map((patient) => patient.versionId))) {
      const followers = patients.filter((patient) => patient.versionId === versionId);
      await this.owed.replace(tx, idsOf(followers), await this.spansOf(tx, versionId, followers));
    }
  }

  private async spansOf(
    tx: Queryable,
    versionId: string,
    patients: Enrolment[]
  ): Promise<PatientsSpan[]> {
    const pathway = await this.versions.get(tx, versionId);
    const answered = await this.owed.answeredTurns(tx, idsOf(patients), versionId);
    const running: PatientsSpan[] = [];
    const closed: PatientsSpan[] = [];
    for (const { enrolmentId, schedule, today } of patients) {
      for (const span of owedSpans(pathway, schedule, today, answered.get(enrolmentId) ?? {})) {
        (hasClosed(span, today) ? closed : running).push({ enrolmentId, ...span });
      }
    }
    return [...running, ...(await this.thoseAsked(tx, patients, closed))];
  }

  private async thoseAsked(
    tx: Queryable,
    patients: Enrolment[],
    closed: PatientsSpan[]
  ): Promise<PatientsSpan[]> {
    const [first] = patients;
    if (!first || closed.length === 0) return [];

    const histories = await this.unanswered.scheduleHistories(
      tx,
      closed.map((span) => span.enrolmentId)
    );
    const asked: PatientsSpan[] = [];
    for (const assessmentId of new Set(closed.map((span) => span.assessmentId))) {
      const versions = await this.unanswered.versionsAsking(tx, first.pathwayId, assessmentId);
      for (const span of closed.filter((each) => each.assessmentId === assessmentId)) {
        const history = histories.get(span.enrolmentId);
        if (history && wasAsked(span, versions, history)) asked.push(span);
      }
    }
    return asked;
  }
}

import type { DashboardRow, OwedAssessment } from '@mendalong/shared/contracts/dashboard';
import type { Watch } from '@mendalong/shared/contracts/alertRules';
import type { Assessment, PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { hasHoldRunOut, stageDayOn, stageOn } from '@mendalong/shared/rules/stages';
import type { ListedPatient, OwedTurn } from './dashboard.repository';

export function toRow(
  { schedule, ...patient }: Omit<ListedPatient, 'versionId' | 'urgentAlert'>,
  { name, stages }: Pick<PathwayDefinition, 'stages'> & { name: string },
  today: string
): DashboardRow {
  const date = patient.dischargedOn ?? today;
  const isActive = patient.status === 'active';
  return {
    ...patient,
    pathwayName: name,
    stageName: stageOn(stages, schedule, date).name,
    stageDay: stageDayOn(schedule.startDate, date),
    isPaused: isActive && schedule.isPaused,
    hasHoldRunOut: isActive && hasHoldRunOut(stages, schedule, date),
  };
}

/** Null if a publish has removed the assessment, and its job has not reached this patient yet. */
export function describeOwed(turn: OwedTurn, assessments: Assessment[]): OwedAssessment | null {
  const { assessmentId, timePointId, daysSinceDue, daysLeft, isOverdue } = turn;
  const assessment = assessments.find(({ id }) => id === assessmentId);
  if (!assessment) return null;
  const point = assessment.timePoints?.find(({ id }) => id === timePointId);
  const timePoint = point && daysLeft !== null ? { name: point.name, daysLeft } : null;
  return { title: assessment.title, daysSinceDue, timePoint, isOverdue };
}

/** Such as "Pain", where the watched question is one of the pathway's key measures. */
export function shortNameOf(
  watch: Watch,
  { keyMeasures = [] }: Pick<PathwayDefinition, 'keyMeasures'>
): string | undefined {
  if (watch.kind !== 'answer') return undefined;
  return keyMeasures
    .filter((measure) => measure.kind === 'question')
    .find(({ questions }) =>
      questions.some(
        ({ assessmentId, questionId }) =>
          assessmentId === watch.assessmentId && questionId === watch.questionId
      )
    )?.name;
}

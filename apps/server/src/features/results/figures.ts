import type { Severity } from '@mendalong/shared/contracts/alertRules';
import type {
  AlertResult,
  QuestionnaireResult,
  Results,
  ScoreResult,
} from '@mendalong/shared/contracts/results';
import { roundTo } from '@mendalong/shared/rules/numbers';
import type {
  AlertCounts,
  EducationCounts,
  Headcount,
  ChangeCounts,
  CompletionCounts,
} from './figures.repository';
import { findAt, type Programme, type Score, type TimedQuestionnaire } from './programme';

const DECIMALS = 2;

interface Counts {
  headcount: Headcount;
  education: EducationCounts;
  alerts: AlertCounts[];
  completion: CompletionCounts[];
  changes: ChangeCounts[];
}

/** Sets each count beside its denominator. Whatever has no row is 0 of 0. */
export function figuresOf(programme: Programme, counts: Counts): Results {
  const { enrolled, joined, withAdherence, meanAdherence, readmitted, discharged, reasons } =
    counts.headcount;
  return {
    pathwayName: programme.pathwayName,
    today: programme.today,
    joined: { count: joined, of: enrolled },
    adherencePct: { value: rounded(meanAdherence), of: withAdherence },
    understood: { count: counts.education.understood, of: counts.education.released },
    questionnaires: programme.questionnaires.map((questionnaire) =>
      questionnaireResult(questionnaire, counts)
    ),
    alerts: {
      high: alertResult('high', counts),
      medium: alertResult('medium', counts),
      low: alertResult('low', counts),
    },
    readmitted: { count: readmitted, of: enrolled },
    discharged: { count: discharged, of: enrolled },
    dischargeReasons: {
      completed: 0,
      readmitted: 0,
      transferred: 0,
      withdrew: 0,
      died: 0,
      ...reasons,
    },
  };
}

export function rounded(value: number | null = null): number | null {
  return value === null ? null : roundTo(value, DECIMALS);
}

function alertResult(severity: Severity, { alerts, headcount }: Counts): AlertResult {
  const counted = alerts.find((each) => each.severity === severity);
  return {
    patients: { count: counted?.patients ?? 0, of: headcount.joined },
    acknowledged: { count: counted?.acknowledged ?? 0, of: counted?.alerts ?? 0 },
    medianMinutes: { value: rounded(counted?.medianMinutes), of: counted?.timed ?? 0 },
    longestMinutes: rounded(counted?.longestMinutes),
  };
}

function questionnaireResult(
  { assessmentId, title, timePoints, scores }: TimedQuestionnaire,
  counts: Counts
): QuestionnaireResult {
  const laterPointIds = timePoints.slice(1).map(({ id }) => id);
  return {
    assessmentId,
    title,
    timePoints: timePoints.map(({ id, name }) => {
      const {
        asked = 0,
        answered = 0,
        stillOpen = 0,
      } = findAt(counts.completion, assessmentId, id) ?? {};
      return { id, name, answered: { count: answered, of: asked }, stillOpen };
    }),
    scores: scores.map((score) => scoreResult(score, laterPointIds, counts)),
  };
}

function scoreResult(score: Score, laterPointIds: string[], counts: Counts): ScoreResult {
  const { assessmentId, scaleId, name, isHigherBetter, range, meaningfulChange } = score;
  const changes = laterPointIds.map((toPointId) => {
    const counted = findAt(counts.changes, assessmentId, toPointId, scaleId);
    const of = counted?.patients ?? 0;
    return {
      fromPointId: score.firstPointId,
      toPointId,
      meanBefore: rounded(counted?.meanBefore),
      meanAfter: rounded(counted?.meanAfter),
      meanChange: { value: rounded(counted?.meanChange), of },
      reached: meaningfulChange === null ? null : { count: counted?.reached ?? 0, of },
    };
  });
  return { scaleId, name, isHigherBetter, range, meaningfulChange, changes };
}

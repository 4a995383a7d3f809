import type { Point, ScoreLine, Scores } from '@mendalong/shared/contracts/progress';
import type { PendingAssessment, ResponseRecord } from '@mendalong/shared/contracts/responses';
import type { Day, Today } from '@mendalong/shared/contracts/today';
import { withValuesAdded } from '@mendalong/shared/rules/points';
import {
  isOfSameScore,
  pointAtTimePoint,
  scoreHeadingsOf,
  type ScoreHeading,
} from '@mendalong/shared/rules/scoreSeries';
import { scaleScoresOf, scoreOf } from '@mendalong/shared/rules/scoring';
import { timeAnswered } from '@mendalong/shared/rules/timeAnswered';
import { calendarDateOf } from '#localization/localDates.ts';
import { dayAt } from '#store/day/dayProgress.ts';

/** Today also has the assessment that can be answered at any time. */
export type AskingDay = Day & Partial<Pick<Today, 'anyTime'>>;
type AddScore = (points: Point[]) => Point[];

/** The server's lines, with the responses that this phone has made since laid over them. */
export function withOwnScores(
  stored: Scores,
  days: AskingDay[],
  records: ResponseRecord[]
): Scores {
  const asked = assessmentsOf(days);
  let lines: Scores = { scores: stored.scores, earlierScores: stored.earlierScores };

  for (const record of records) {
    const { assessmentId, answers } = record;
    const date = dateAnswered(record, days);
    const assessment = asked.find((each) => isAnsweredBy(each, record, date));
    if (!assessment || hasFirstAnswer(lines, assessment)) continue;

    const scaleScores = scaleScoresOf(assessment, answers);
    // A new line goes first, so the last scale is added first.
    for (const heading of scoreHeadingsOf(assessmentId, assessment).reverse()) {
      const score = heading.scaleId ? scaleScores[heading.scaleId] : scoreOf(assessment, answers);
      if (typeof score !== 'number') continue;
      lines = withScore(lines, heading, (points) =>
        assessment.timePoint
          ? [...points, pointAtTimePoint(assessment.timePoint.name, date, score)]
          : withValuesAdded(points, date, [score])
      );
    }
  }
  return lines;
}

export function assessmentsOf(days: AskingDay[]): PendingAssessment[] {
  return days.flatMap(({ assessments, anyTime }) =>
    anyTime ? [...assessments, anyTime] : assessments
  );
}

export function dateAnswered(record: ResponseRecord, days: Day[]): string {
  const madeAt = new Date(timeAnswered(record));
  return dayAt(madeAt.getTime(), days)?.date ?? calendarDateOf(madeAt);
}

/** Another version might score the same answers differently. */
function isAnsweredBy(
  assessment: PendingAssessment,
  record: ResponseRecord,
  date: string
): boolean {
  return (
    assessment.assessmentId === record.assessmentId &&
    assessment.versionId === record.versionId &&
    (!assessment.timePoint || (isInWindow(assessment, date) && !record.isUnfinished))
  );
}

/** Only the first answer in a time point's window counts. */
function hasFirstAnswer({ scores }: Scores, assessment: PendingAssessment): boolean {
  return scores
    .filter(({ assessmentId }) => assessmentId === assessment.assessmentId)
    .some(({ points }) => points.some(({ date }) => isInWindow(assessment, date)));
}

function isInWindow({ dueDate, timePoint }: PendingAssessment, date: string): boolean {
  return timePoint !== undefined && dueDate <= date && date <= timePoint.closesOn;
}

function withScore(
  { scores, earlierScores }: Scores,
  heading: ScoreHeading,
  addScore: AddScore
): Scores {
  const isItsLine = (line: ScoreLine): boolean => line.scoringId === heading.scoringId;
  const addTo = (line: ScoreLine): ScoreLine =>
    isItsLine(line) ? { ...heading, points: addScore(line.points) } : line;

  if ([...scores, ...earlierScores].some(isItsLine)) {
    return { scores: scores.map(addTo), earlierScores: earlierScores.map(addTo) };
  }
  const replaced = scores.filter((line) => isOfSameScore(line, heading));
  return {
    scores: [
      { ...heading, points: addScore([]) },
      ...scores.filter((line) => !replaced.includes(line)),
    ],
    earlierScores: [...replaced, ...earlierScores],
  };
}

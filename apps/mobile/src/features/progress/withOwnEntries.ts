import { readingFieldSchema, type ReadingField } from '@mendalong/shared/contracts/alertRules';
import type { Point, Progress } from '@mendalong/shared/contracts/progress';
import type { ResponseRecord } from '@mendalong/shared/contracts/responses';
import type { TaskRecord } from '@mendalong/shared/contracts/tasks';
import type { Day } from '@mendalong/shared/contracts/today';
import { isVitalSign, typeOfField } from '@mendalong/shared/rules/measurementLimits';
import { pointCovering, withValuesAdded, withValuesReplaced } from '@mendalong/shared/rules/points';
import { readingsOf, type Reading } from '@mendalong/shared/rules/readings';
import { scoreOf } from '@mendalong/shared/rules/scoring';
import { calendarDateOf } from '../../localization/localDates';
import { revisionsAfter, type OwnChange } from '../measurements/ownChanges';
import { dayAt } from '../today/dayAt';
import { taskStates } from '../today/dayProgress';

// The server's charts, with what this phone has entered since laid over them.

type Measured = Pick<Progress, 'readings' | 'recent' | 'deleted'>;

interface Revised {
  before: Reading[];
  after: Reading[];
}

export function withOwnMeasurements(progress: Measured, changes: OwnChange[]): Measured {
  const revisions = revisionsAfter(progress.recent, changes, progress.deleted);
  const recent = revisions.filter(({ isDeleted }) => !isDeleted);
  const readings = { ...progress.readings };
  for (const field of readingFieldSchema.options) {
    readings[field] = revisedPoints(field, readings[field] ?? [], {
      before: readingsOf(field, progress.recent),
      after: readingsOf(field, recent),
    });
  }
  return { readings, recent, deleted: revisions.filter(({ isDeleted }) => isDeleted) };
}

export function withOwnTicks(completion: Point[], days: Day[], records: TaskRecord[]): Point[] {
  let points = completion;
  for (const day of days.filter(({ date }) => records.some(({ dueDate }) => dueDate === date))) {
    const states = taskStates(day, records);
    const done = states.filter((state) => state === 'done').length;
    const isBegun = states.some((state) => state !== 'due');
    points = withValuesReplaced(points, day.date, isBegun ? [(100 * done) / states.length] : []);
  }
  return points;
}

export function withOwnScores(
  scores: Progress['scores'],
  days: Day[],
  records: ResponseRecord[]
): Progress['scores'] {
  const asked = days.flatMap((day) => day.assessments);
  const byId = new Map(scores.map((series) => [series.assessmentId, series]));
  for (const { assessmentId, answers, changedAt } of records) {
    const assessment = asked.find((candidate) => candidate.assessmentId === assessmentId);
    const score = assessment ? scoreOf(assessment, answers) : null;
    if (!assessment || score === null) continue;
    const date = dayAt(Date.parse(changedAt), days)?.date ?? calendarDateOf(new Date(changedAt));
    const points = withValuesAdded(byId.get(assessmentId)?.points ?? [], date, [score]);
    byId.set(assessmentId, { assessmentId, title: assessment.title, points });
  }
  return [...byId.values()];
}

/** A day is worked out afresh if the phone holds all of its entries. Otherwise it is added to. */
function revisedPoints(field: ReadingField, stored: Point[], { before, after }: Revised): Point[] {
  const changed = missingFrom(before, after);
  const dates = new Set([...missingFrom(after, before), ...changed].map(({ entry }) => entry.date));
  const heldIds = new Set(before.map(({ entry }) => entry.id));
  // A reading that has come again by another route is in the stored point already.
  const added = changed.filter(({ entry }) => entry.source === 'manual' || !heldIds.has(entry.id));

  let points = stored;
  for (const date of dates) {
    if (!isVitalSign(typeOfField(field))) {
      // Each of the day's readings holds its one total.
      points = withValuesReplaced(points, date, valuesOn(date, after).slice(0, 1));
    } else if (valuesOn(date, before).length === (pointCovering(stored, date)?.count ?? 0)) {
      points = withValuesReplaced(points, date, valuesOn(date, after));
    } else {
      points = withValuesAdded(points, date, valuesOn(date, added));
    }
  }
  return points;
}

function missingFrom(others: Reading[], readings: Reading[]): Reading[] {
  const keyOf = ({ value, entry }: Reading): string =>
    `${entry.id} ${Date.parse(entry.start)} ${entry.date} ${value}`;
  const otherKeys = new Set(others.map(keyOf));
  return readings.filter((reading) => !otherKeys.has(keyOf(reading)));
}

function valuesOn(date: string, readings: Reading[]): number[] {
  return readings.filter(({ entry }) => entry.date === date).map(({ value }) => value);
}

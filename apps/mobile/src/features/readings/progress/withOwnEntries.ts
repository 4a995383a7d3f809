import { readingFieldSchema, type ReadingField } from '@mendalong/shared/contracts/alertRules';
import type { Point, Progress } from '@mendalong/shared/contracts/progress';
import type { SyncRecord } from '@mendalong/shared/contracts/sync';
import type { Day } from '@mendalong/shared/contracts/today';
import { isVitalSign, typeOfField } from '@mendalong/shared/readings/catalogue';
import { completionPercent } from '@mendalong/shared/rules/completion';
import { withValuesReplaced } from '@mendalong/shared/rules/points';
import { readingsOf, type Reading } from '@mendalong/shared/rules/readings';
import { withDayRevised } from '@mendalong/shared/rules/vitalPoints';
import { recordsOn, taskStates } from '#store/day/dayProgress.ts';
import { revisionsAfter, type OwnChange } from '../measurements/ownChanges';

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
      // Of two with the same time, the one entered later is the latest.
      after: readingsOf(field, [...recent].reverse()),
    });
  }
  return { readings, recent, deleted: revisions.filter(({ isDeleted }) => isDeleted) };
}

export function withOwnTicks(completion: Point[], days: Day[], records: SyncRecord[]): Point[] {
  let points = completion;
  for (const day of days.filter((held) => hasRecordOn(held, records))) {
    const states = taskStates(day, records);
    const done = states.filter((state) => state === 'done').length;
    const due = states.filter((state) => state === 'due').length;
    const percent = completionPercent({ total: states.length, done, due });
    points = withValuesReplaced(points, day.date, percent === null ? [] : [percent]);
  }
  return points;
}

function hasRecordOn({ date, tasks }: Day, records: SyncRecord[]): boolean {
  return recordsOn(tasks, records).some(
    (record) => record.kind !== 'measurement' || record.date === date
  );
}

function revisedPoints(field: ReadingField, stored: Point[], { before, after }: Revised): Point[] {
  const changed = [...missingFrom(after, before), ...missingFrom(before, after)];
  const [beforeByDate, afterByDate] = [byDate(before), byDate(after)];
  let points = stored;
  for (const date of new Set(changed.map(({ entry }) => entry.date))) {
    const day = { date, before: beforeByDate.get(date) ?? [], after: afterByDate.get(date) ?? [] };
    // For steps or sleep, every reading of a day holds the day's total, so one is enough.
    const total = day.after.slice(0, 1).map(({ value }) => value);
    points = isVitalSign(typeOfField(field))
      ? withDayRevised(field, points, day)
      : withValuesReplaced(points, date, total);
  }
  return points;
}

function missingFrom(others: Reading[], readings: Reading[]): Reading[] {
  const keyOf = ({ value, entry }: Reading): string =>
    [
      entry.id,
      Date.parse(entry.start),
      entry.date,
      value,
      entry.value,
      entry.value2,
      entry.standsFor?.count,
    ].join();
  const otherKeys = new Set(others.map(keyOf));
  return readings.filter((reading) => !otherKeys.has(keyOf(reading)));
}

function byDate(readings: Reading[]): Map<string, Reading[]> {
  const days = new Map<string, Reading[]>();
  for (const reading of readings) {
    const ofDay = days.get(reading.entry.date) ?? [];
    ofDay.push(reading);
    days.set(reading.entry.date, ofDay);
  }
  return days;
}

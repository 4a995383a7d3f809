import type { StandingAdvice } from '../contracts/advice';
import type { AlertRule } from '../contracts/alertRules';
import {
  measurementTypeSchema,
  type MeasurementRecord,
  type SavedMeasurement,
} from '../contracts/measurements';
import type { Progress } from '../contracts/progress';
import type { PendingAssessment, ResponseRecord } from '../contracts/responses';
import type { SyncRecord } from '../contracts/sync';
import type { Today } from '../contracts/today';
import { isVitalSign, mainFieldOf } from '../readings/catalogue';
import { hasAdvice } from './advice';
import type { Breach } from './breaches';
import { outOfRangeBreach } from './builtInLimits';
import { DAY_MS } from './calendar';
import {
  isByPerson,
  isHealthStoreImport,
  isLaterSample,
  type Revision,
} from './measurementChanges';
import { timeMeasured } from './measurementLimits';
import { pointCovering } from './points';
import { readingBreaches } from './readingBreaches';
import { responseBreaches, responsesInARow } from './responseBreaches';
import { idsOf } from './sameMeasurement';
import { withArrivals } from './withArrivals';
import { timeAnswered } from './timeAnswered';

/** An assessment with the rules that applied when it was opened. A new version may arrive meanwhile. */
export interface OpenedAssessment extends PendingAssessment {
  rules: AlertRule[];
}

/** What a phone knows of a space as it makes an entry. */
interface Held {
  rules: AlertRule[];
  /** The assessment that was answered, if the entry is a response. */
  answered?: OpenedAssessment;
  /** The server's count of responses in a row that broke each rule, and this phone's responses since. */
  responses?: { runs: Today['responseRuns']; since: ResponseRecord[] };
  /** The latest few of each type. */
  measurements: Revision[];
  charts: Progress['readings'];
  today: string;
}

interface Finding extends Breach, Pick<StandingAdvice, 'entryId' | 'occurredAt'> {
  record: SyncRecord;
}

/**
 * The advice that the server will give on these records, by client id. It includes high rules with no
 * advice text, so that the phone can warn when such an entry has not been sent.
 */
export function foreseeAdvice(records: SyncRecord[], held: Held): Map<string, StandingAdvice[]> {
  const findings = [
    ...records.flatMap((record) => findingsIn(record, held)),
    ...findingsInReadings(
      records.filter((record) => record.kind === 'measurement'),
      held
    ),
  ].filter((finding) => hasAdvice(finding) || finding.rule.severity === 'high');

  const byClientId = new Map<string, StandingAdvice[]>();
  for (const { record, rule, entryId, value, occurredAt } of findings) {
    const { clientId, changedAt: enteredAt } = record;
    byClientId.set(clientId, [
      ...(byClientId.get(clientId) ?? []),
      { rule, entryId, value, occurredAt, enteredAt, isCorrected: false, isSeen: false },
    ]);
  }
  return byClientId;
}

/** Judges responses and out-of-range reports. */
function findingsIn(record: SyncRecord, { answered, responses }: Held): Finding[] {
  if (record.kind === 'out_of_range') {
    return [
      { ...outOfRangeBreach(record), record, entryId: record.id, occurredAt: record.measuredAt },
    ];
  }
  if (record.kind !== 'response' || !answered) return [];
  const cause = { record, entryId: record.clientId, occurredAt: timeAnswered(record) };
  return responseBreaches(answered.rules, answered, record.answers)
    .filter(({ rule }) => runBefore(rule, answered, responses) + 1 >= (rule.inARow ?? 1))
    .map((breach) => ({ ...breach, ...cause }));
}

/** How many responses in a row had broken the rule before the one that is being made. */
function runBefore(
  rule: AlertRule,
  answered: OpenedAssessment,
  responses: Held['responses']
): number {
  const own = (responses?.since ?? [])
    .filter(({ assessmentId }) => assessmentId === answered.assessmentId)
    .map(({ answers }) => responseBreaches([rule], answered, answers));
  const ownRun = responsesInARow(rule, own);
  return ownRun < own.length ? ownRun : ownRun + (responses?.runs?.[rule.id] ?? 0);
}

function findingsInReadings(records: MeasurementRecord[], held: Held): Finding[] {
  const heldById = byAnyId(held.measurements);
  const news = withTwinsJoined(
    records.filter((record) => isNews(record, heldById.get(record.id))),
    held
  );
  if (news.length === 0) return [];

  const newsById = new Map(news.map((record) => [record.id, record]));
  const others = held.measurements.filter(({ id, isDeleted }) => !isDeleted && !newsById.has(id));
  const extremes = measurementTypeSchema.options.flatMap((type) =>
    extremesOfEarlierDays(
      news.filter((record) => record.type === type),
      held
    )
  );
  const breaches = readingBreaches(held.rules, {
    entries: [...extremes, ...others, ...news],
    changedIds: new Set(newsById.keys()),
    today: held.today,
  });
  const standIns = new Set(extremes);
  return breaches.flatMap(({ entry, baseline, ...breach }) => {
    const record = newsById.get(entry.id) ?? (baseline && newsById.get(baseline.id));
    if (!record || standIns.has(entry)) return [];
    const occurredAt = new Date(timeMeasured(entry)).toISOString();
    return { ...breach, record, entryId: entry.id, occurredAt };
  });
}

/** Devices and health stores resend old readings, and those must not bring their advice back. */
function isNews(record: MeasurementRecord, before: Revision | undefined): boolean {
  if (isByPerson(record)) return !record.isDeleted;
  const isOld = Date.parse(record.changedAt) - timeMeasured(record) > DAY_MS;
  if (isOld && isHealthStoreImport(record)) return false;
  return !before || isLaterSample(record, before);
}

function byAnyId(entries: Revision[]): Map<string, Revision> {
  return new Map(entries.flatMap((entry) => idsOf(entry).map((id) => [id, entry])));
}

/** A reading from both a device and a health store is judged once: the device's value, the first id. */
function withTwinsJoined(
  records: MeasurementRecord[],
  { measurements }: Held
): MeasurementRecord[] {
  const joined = byAnyId(withArrivals(measurements, records).filter(({ otherIds }) => otherIds));
  return records.flatMap((record) => {
    const { id, source, isDeleted } = joined.get(record.id) ?? record;
    return source === record.source && !isDeleted ? { ...record, id } : [];
  });
}

/** The phone holds only the latest readings, so a rise or a fall from an earlier day uses its chart. */
function extremesOfEarlierDays(
  ofOneType: Revision[],
  { measurements, charts }: Held
): SavedMeasurement[] {
  const [sample] = ofOneType;
  if (!sample) return [];
  const heldDates = new Set(
    [...ofOneType, ...measurements]
      .filter(({ type }) => type === sample.type)
      .map(({ date }) => date)
  );
  return (charts[mainFieldOf(sample.type)] ?? [])
    .filter(({ date, days }) => days === 1 && !heldDates.has(date))
    .flatMap(({ date, low, high }) => {
      const diastolic =
        sample.value2 === null ? undefined : pointCovering(charts.diastolic ?? [], date);
      const onDay = { ...sample, start: `${date}T12:00:00Z`, end: null, date };
      const lowest = { ...onDay, id: `${date} low`, value: low, value2: diastolic?.low ?? null };
      const highest = {
        ...onDay,
        id: `${date} high`,
        value: high,
        value2: diastolic?.high ?? null,
      };
      return isVitalSign(sample.type) ? [lowest, highest] : [lowest];
    });
}

import type { Measurement, SavedMeasurement } from '../contracts/measurements';
import type { SyncRecord } from '../contracts/sync';
import { timeMeasured } from './measurementLimits';

/** A measurement as one change left it. A deleted one is kept, so that nothing older revives it. */
export interface Revision extends SavedMeasurement {
  isDeleted: boolean;
}

export function asRevisions<Entry extends SavedMeasurement>(
  entries: Entry[],
  deleted: Entry[] = []
): (Entry & Revision)[] {
  return [
    ...entries.map((entry) => ({ ...entry, isDeleted: false })),
    ...deleted.map((entry) => ({ ...entry, isDeleted: true })),
  ];
}

/** Whether a person made the change. An import only adds, so every edit and deletion is a person's. */
export function isByPerson({ source, isDeleted }: Revision): boolean {
  return source === 'manual' || isDeleted;
}

/** The app makes these by itself, whenever it opens. */
export function isHealthStoreImport(record: SyncRecord): boolean {
  return record.kind === 'measurement' && record.source === 'health_store' && !isByPerson(record);
}

/** Whether this is the day's one entry that averages the sensor's samples with no entry of their own. */
export function sumsUpSamples({ standsFor }: Measurement): boolean {
  return standsFor?.mean !== undefined;
}

/** Whether a day's averaging entry now has a later sample. It keeps its id when that happens. */
export function isLaterSample(entry: Measurement, before: Measurement): boolean {
  return sumsUpSamples(entry) && timeMeasured(entry) > timeMeasured(before);
}

/** A reading from this device that has no user number is taken to be this user's. */
export function isOfDeviceUser(entry: Measurement, deviceId: string, user: number): boolean {
  return entry.deviceId === deviceId && (entry.deviceUser ?? user) === user;
}

/** The winning revision of each measurement, whatever order they come in. */
export function standingRevisions<Entry extends Revision>(revisions: Entry[]): Entry[] {
  const byId = new Map<string, Entry>();
  for (const revision of revisions) {
    const standing = byId.get(revision.id);
    if (!standing || overrides(revision, standing)) byId.set(revision.id, revision);
  }
  return [...byId.values()];
}

/** Whether the two have the same type, values and time, which is all that a rule looks at. */
export function isSameReading(first: Measurement, second: Measurement): boolean {
  return (
    first.type === second.type &&
    first.value === second.value &&
    first.value2 === second.value2 &&
    timeMeasured(first) === timeMeasured(second)
  );
}

/** Whether `change` replaces `standing`. A resent import must not undo a person's edit or deletion. */
export function overrides(change: Revision, standing: Revision): boolean {
  // Deleting one of a sensor's samples deletes no later one, whichever arrives first.
  if (standing.isDeleted && isLaterSample(change, standing)) return true;
  if (change.isDeleted && isLaterSample(standing, change)) return false;
  if (isByPerson(change) !== isByPerson(standing)) return isByPerson(change);
  // A device's own record is more exact than the copy in a health store.
  if (change.source !== standing.source && !isByPerson(change)) return change.source === 'device';
  const laterByMs = Date.parse(change.changedAt) - Date.parse(standing.changedAt);
  // A record with no believable time is dated on arrival, and a resend must not date it again.
  if (change.source === 'device' && !isByPerson(change)) return laterByMs < 0;
  return laterByMs === 0 ? !standing.isDeleted : laterByMs > 0;
}

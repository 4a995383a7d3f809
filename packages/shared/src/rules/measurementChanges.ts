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

/** An import only ever adds. Editing or deleting an imported entry is a person's doing. */
export function isByPerson({ source, isDeleted }: Revision): boolean {
  return source === 'manual' || isDeleted;
}

/** The app makes these by itself, whenever it opens. */
export function isHealthStoreImport(record: SyncRecord): boolean {
  return record.kind === 'measurement' && record.source === 'health_store' && !isByPerson(record);
}

/** A day's one entry for those of a sensor's samples that have none of their own. */
export function sumsUpSamples({ standsFor }: Measurement): boolean {
  return standsFor?.mean !== undefined;
}

/** Such an entry keeps its id as it moves on to the day's latest sample. */
export function isLaterSample(entry: Measurement, before: Measurement): boolean {
  return sumsUpSamples(entry) && timeMeasured(entry) > timeMeasured(before);
}

/** A reading that names no user was saved for whichever user its device had. */
export function isOfDeviceUser(entry: Measurement, deviceId: string, user: number): boolean {
  return entry.deviceId === deviceId && (entry.deviceUser ?? user) === user;
}

/** The revision that stands for each measurement, whatever order they come in. */
export function standingRevisions<Entry extends Revision>(revisions: Entry[]): Entry[] {
  const byId = new Map<string, Entry>();
  for (const revision of revisions) {
    const standing = byId.get(revision.id);
    if (!standing || overrides(revision, standing)) byId.set(revision.id, revision);
  }
  return [...byId.values()];
}

/** Whether the two say the same of the patient, as far as any rule can tell. */
export function isSameReading(first: Measurement, second: Measurement): boolean {
  return (
    first.type === second.type &&
    first.value === second.value &&
    first.value2 === second.value2 &&
    timeMeasured(first) === timeMeasured(second)
  );
}

/** A cuff that resends its memory makes a later change, which must not undo what a person did. */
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

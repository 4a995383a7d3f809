import { isVitalSign } from '../readings/catalogue';
import { DAY_MS } from './calendar';
import { isByPerson, overrides, standingRevisions, type Revision } from './measurementChanges';
import { timeMeasured } from './measurementLimits';
import { CLOCK_GAP_MS, idsOf, importOf, isSameMeasurement } from './sameMeasurement';

/**
 * The entries that stand once these changes have arrived, deleted ones too. A measurement that comes
 * under a second id keeps its first, and a change to either id is a change to that one entry.
 * A stored entry that nothing has changed is returned as the same object.
 */
export function withArrivals<Entry extends Revision>(stored: Entry[], arrivals: Entry[]): Entry[] {
  const entries = new Entries<Entry>();
  for (const entry of standingRevisions(stored)) entries.put(entry);
  for (const arrival of inPairingOrder(arrivals)) {
    const known = entries.withId(arrival.id) ?? entries.sameAs(arrival);
    entries.put(known ? merged(known, arrival) : arrival);
  }
  return entries.all();
}

/** Imported vital signs go oldest first, so that two similar readings each pair with their own copy. */
function inPairingOrder<Entry extends Revision>(arrivals: Entry[]): Entry[] {
  const isImportedReading = (entry: Entry): boolean =>
    isVitalSign(entry.type) && !isByPerson(entry);
  return [
    ...arrivals.filter(isImportedReading).sort(oldestFirst),
    ...arrivals.filter((entry) => !isImportedReading(entry)),
  ];
}

function merged<Entry extends Revision>(known: Entry, arrival: Entry): Entry {
  const standing = overrides(arrival, known) ? arrival : known;
  const hasNewId = !idsOf(known).includes(arrival.id);
  const imported = importOf(known) ?? importOf(arrival);
  const isFirstImport = imported !== null && importOf(known) === null;
  if (standing === known && !hasNewId && !isFirstImport) return known;
  return {
    ...standing,
    id: known.id,
    otherIds: hasNewId ? [...(known.otherIds ?? []), arrival.id] : known.otherIds,
    asImported: standing.source === 'manual' ? imported : null,
  };
}

function timeImported(entry: Revision): number {
  return timeMeasured(importOf(entry) ?? entry);
}

function oldestFirst(first: Revision, second: Revision): number {
  return timeImported(first) - timeImported(second);
}

/** Finds an entry without going through them all: an import can bring thousands. */
class Entries<Entry extends Revision> {
  private readonly byAnyId = new Map<string, Entry>();
  private readonly idsByPeriod = new Map<string, Set<string>>();

  put(entry: Entry): void {
    for (const id of idsOf(entry)) this.byAnyId.set(id, entry);
    const period = periodOf(entry, importOf(entry)?.source, 0);
    this.idsByPeriod.set(period, (this.idsByPeriod.get(period) ?? new Set<string>()).add(entry.id));
  }

  withId(id: string): Entry | undefined {
    return this.byAnyId.get(id);
  }

  sameAs(arrival: Entry): Entry | undefined {
    const { type, source } = arrival;
    if (source === 'manual' || !(isVitalSign(type) || type === 'sleep')) return undefined;
    const otherSource = source === 'device' ? 'health_store' : 'device';
    return [-1, 0, 1]
      .flatMap((offset) => [
        ...(this.idsByPeriod.get(periodOf(arrival, otherSource, offset)) ?? []),
      ])
      .flatMap((id) => this.withId(id) ?? [])
      .filter((known) => isSameMeasurement(arrival, known))
      .sort(oldestFirst)[0];
  }

  all(): Entry[] {
    return [...new Set(this.byAnyId.values())];
  }
}

/**
 * Two arrivals of one measurement fall in the same period, or in neighbouring ones. Each source of
 * vital signs has its own periods, since a meter with no clock dates its whole memory alike.
 */
function periodOf(entry: Revision, source: Revision['source'] | undefined, offset: number): string {
  const numberOf = (lengthMs: number): number =>
    Math.floor(timeImported(entry) / lengthMs) + offset;
  if (!isVitalSign(entry.type)) return `${entry.type} ${numberOf(DAY_MS)}`;
  return `${entry.type} ${source} ${numberOf(CLOCK_GAP_MS)}`;
}

import type { RecordKind, SyncRecord } from '@mendalong/shared/contracts/sync';
import { isVitalSign } from '@mendalong/shared/readings/catalogue';
import { isHealthStoreImport } from '@mendalong/shared/rules/measurementChanges';

interface Cap {
  onOneDate: number;
  /** An episode has room for this many for each of its days, so a backlog always fits. */
  perEpisodeDay: number;
}

const CAPS: Record<RecordKind, Cap> = {
  // A meter with no clock dates its whole memory on the day that it is read.
  measurement: { onOneDate: 2500, perEpisodeDay: 300 },
  out_of_range: { onOneDate: 100, perEpisodeDay: 20 },
  response: { onOneDate: 200, perEpisodeDay: 30 },
  task: { onOneDate: 1000, perEpisodeDay: 300 },
  task_note: { onOneDate: 200, perEpisodeDay: 30 },
  task_use: { onOneDate: 200, perEpisodeDay: 60 },
  message: { onOneDate: 200, perEpisodeDay: 30 },
  reply: { onOneDate: 500, perEpisodeDay: 60 },
  device: { onOneDate: 200, perEpisodeDay: 30 },
  advice_dismissal: { onOneDate: 500, perEpisodeDay: 60 },
  change_confirmation: { onOneDate: 200, perEpisodeDay: 30 },
  content_mark: { onOneDate: 1000, perEpisodeDay: 100 },
  update_read: { onOneDate: 1000, perEpisodeDay: 100 },
};

/** Phones keep whole days of steps, sleep and fluids, to add them up. */
const MOST_AMOUNTS_ON_ONE_DATE = 500;

/** An episode begins with room for this many days. */
const DAYS_IN_HAND = 30;

/** What an episode held before a batch. */
export interface Held {
  /** By the name of the tally. */
  counts: Record<string, number>;
  episodeDays: number;
}

/** The two tallies that a record adds to. Imports have their own, so they crowd out nobody's entries. */
export function talliesOf(record: SyncRecord): [ofEpisode: string, ofDate: string] {
  const kind = isHealthStoreImport(record) ? 'import' : record.kind;
  if (record.kind === 'measurement') return [kind, `${kind} ${record.type} ${record.date}`];
  return [kind, `${kind} ${record.changedAt.slice(0, 10)}`];
}

/** The records for which there is no room, once those before them have taken theirs. */
export function recordsPastCap(records: SyncRecord[], held: Held): Set<SyncRecord> {
  const counts = { ...held.counts };
  const countOf = (tally: string): number => counts[tally] ?? 0;
  const pastCap = new Set<SyncRecord>();
  for (const record of records) {
    const [ofEpisode, ofDate] = talliesOf(record);
    const mostInEpisode = CAPS[record.kind].perEpisodeDay * (DAYS_IN_HAND + held.episodeDays);
    if (countOf(ofEpisode) >= mostInEpisode || countOf(ofDate) >= mostOnOneDate(record)) {
      pastCap.add(record);
    } else {
      counts[ofEpisode] = countOf(ofEpisode) + 1;
      counts[ofDate] = countOf(ofDate) + 1;
    }
  }
  return pastCap;
}

function mostOnOneDate(record: SyncRecord): number {
  const isAmount = record.kind === 'measurement' && !isVitalSign(record.type);
  return isAmount ? MOST_AMOUNTS_ON_ONE_DATE : CAPS[record.kind].onOneDate;
}

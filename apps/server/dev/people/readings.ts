import type { Enrolled } from '@mendalong/shared/contracts/enrolments';
import type { HistoryEntry, MeasurementRecord } from '@mendalong/shared/contracts/measurements';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { Progress } from '@mendalong/shared/contracts/progress';
import { randomUUID } from 'node:crypto';
import { bodyOf, type Person } from './client';
import type { Member } from './member';

export type MeasurementFields = Pick<MeasurementRecord, 'type' | 'value'> &
  Partial<MeasurementRecord>;

/** Manual entries measured now, unless their fields say otherwise. They are not sent yet. */
export async function measurementRecords(
  member: Member,
  entries: MeasurementFields[]
): Promise<MeasurementRecord[]> {
  const change = await member.newChange();
  const { timeZone } = member.signedIn.profile.provider;
  const calendar = new Intl.DateTimeFormat('sv', { timeZone });
  return entries.map((fields) => ({
    ...change,
    clientId: randomUUID(),
    kind: 'measurement',
    id: randomUUID(),
    value2: null,
    start: change.changedAt,
    end: null,
    date: calendar.format(new Date(fields.end ?? fields.start ?? change.changedAt)),
    quality: null,
    source: 'manual',
    deviceId: null,
    isDeleted: false,
    ...fields,
  }));
}

/** Sends them in one batch, all of which has to be saved. */
export async function log(
  member: Member,
  ...entries: MeasurementFields[]
): Promise<MeasurementRecord[]> {
  const records = await measurementRecords(member, entries);
  const refusal = (await member.sync(...records)).find((result) => result.status === 'refused');
  if (refusal) throw new Error(`The server refused a measurement: ${refusal.reason}`);
  return records;
}

/** Sends the same measurement again, as a change made now. */
export async function revise(
  member: Member,
  record: MeasurementRecord,
  fields: Partial<MeasurementRecord> = {}
): Promise<void> {
  await log(member, { ...record, ...(await member.newChange()), ...fields });
}

export async function historyOf(
  reader: Person,
  { enrolmentId }: Enrolled
): Promise<HistoryEntry[]> {
  const path = `/enrolments/${enrolmentId}/measurements`;
  const { items } = await bodyOf(reader.get<Page<HistoryEntry>>(path));
  return items;
}

export function progressOf(member: Member): Promise<Progress> {
  return bodyOf(member.get('/progress', { enrolmentId: member.enrolmentId }));
}

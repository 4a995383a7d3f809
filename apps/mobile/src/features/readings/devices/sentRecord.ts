import type { Device } from '@mendalong/shared/contracts/devices';
import type { Measurement, OutOfRangeReport } from '@mendalong/shared/contracts/measurements';
import { HOUR_MS, MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { calendarDateOf } from '#localization/localDates.ts';
import { momentOf } from '#services/bluetooth/deviceTime.ts';
import { bleIdsOf } from '#services/bluetooth/nearbyDevices.ts';
import { measuredIn, type Decoded, type Stamp } from '#services/bluetooth/reading.ts';
import { contentId } from '#services/crypto/contentId.ts';
import type { HeldRecord } from '#store/deviceRecords.ts';

/** How far ahead a device's clock may be: some drift, and an hour of leftover summer time. */
const FASTEST_CLOCK_MS = 1.5 * HOUR_MS;
/** A cuff may give only the minute in which it began to inflate. */
const JUST_NOW_MS = 3 * MINUTE_MS;

type Content = Stamp & Pick<OutOfRangeReport, 'type' | 'value' | 'value2' | 'meterSays'>;

/** What a device said about somebody: a number, or a meter's own "high" or "low". */
export interface SentRecord extends Content {
  id: string;
  receivedAt: number;
}

/** Null for a failed measurement. */
export function sentRecordOf(decoded: Decoded, receivedAt: number): SentRecord | null {
  const content = contentOf(decoded);
  if (!content) return null;
  const { type, value, value2, meterSays, time, user, sequence } = content;
  // With no time or sequence, only the hour of arrival tells today's 70 kg from yesterday's.
  const arrival = time === null && sequence === null ? Math.floor(receivedAt / HOUR_MS) : null;
  // The id leaves out the device, so a record has the same id through a carer's pairing.
  const id = contentId('device', type, value, value2, meterSays, time, user, sequence, arrival);
  return { ...content, id, receivedAt };
}

/** Null where the clock cannot be believed, or the record is from before the episode. */
export function trustedMoment({ time, receivedAt }: SentRecord, firstDate: string): Date | null {
  if (time === null) return null;
  const moment = momentOf(time);
  const isPlausible =
    moment.getTime() <= receivedAt + FASTEST_CLOCK_MS && calendarDateOf(moment) >= firstDate;
  return isPlausible ? new Date(Math.min(moment.getTime(), receivedAt)) : null;
}

export function isTimedJustNow({ hasClock, time, receivedAt }: SentRecord): boolean {
  if (time === null) return !hasClock;
  return Math.abs(momentOf(time).getTime() - receivedAt) <= JUST_NOW_MS;
}

/** With no moment to trust, the record gets the time of its arrival. */
export function heldRecordOf(record: SentRecord, moment: Date | null, device: Device): HeldRecord {
  const { id, type, value, value2, meterSays, user, receivedAt } = record;
  return {
    id,
    type,
    value,
    value2,
    meterSays,
    user,
    receivedAt,
    bleIds: bleIdsOf(device),
    measuredAt: new Date(moment ?? receivedAt).toISOString(),
    isDated: moment !== null || !record.hasClock,
  };
}

/** Null for a meter's "high" or "low", which has no number. */
export function measurementOf(record: HeldRecord, device: Device): Measurement | null {
  const { id, type, value, value2, measuredAt, user } = record;
  if (value === null) return null;
  return {
    id,
    type,
    value,
    value2,
    start: measuredAt,
    end: null,
    date: calendarDateOf(new Date(measuredAt)),
    quality: null,
    source: 'device',
    deviceId: device.id,
    deviceUser: user,
  };
}

function contentOf(decoded: Decoded): Content | null {
  if ('stamp' in decoded) {
    const meterSays = decoded.problem === 'above-range' ? 'high' : 'low';
    return { ...decoded.stamp, type: 'glucose', value: null, value2: null, meterSays };
  }
  const measured = measuredIn(decoded);
  return measured && { ...measured, meterSays: null };
}

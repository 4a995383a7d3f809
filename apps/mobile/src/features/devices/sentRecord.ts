import type { OutOfRangeReport } from '@mendalong/shared/contracts/measurements';
import { HOUR_MS } from '@mendalong/shared/rules/calendar';
import { calendarDateOf } from '../../localization/localDates';
import { momentOf } from '../../services/bluetooth/deviceTime';
import { measuredIn, type Decoded, type Stamp } from '../../services/bluetooth/reading';
import { contentId } from '../../services/crypto/contentId';

/** Allows for a clock that has drifted, and was not put back at the end of summer time. */
const FASTEST_CLOCK_MS = 1.5 * HOUR_MS;

type Content = Stamp & Pick<OutOfRangeReport, 'type' | 'value' | 'value2' | 'meterSays'>;

/** What a device said about somebody: a number, or a meter's own "high" or "low". */
export interface SentRecord extends Content {
  id: string;
}

/** Null for a failed measurement. */
export function sentRecordOf(decoded: Decoded, nowMs: number): SentRecord | null {
  const content = contentOf(decoded);
  if (!content) return null;
  const { type, value, value2, meterSays, time, user, sequence } = content;
  // With no time or sequence, only the hour of arrival tells today's 70 kg from yesterday's.
  const arrival = time === null && sequence === null ? Math.floor(nowMs / HOUR_MS) : null;
  // The device is no part of the id, so a record is the same through a carer's pairing of it.
  const id = contentId('device', type, value, value2, meterSays, time, user, sequence, arrival);
  return { ...content, id };
}

/** Null where the clock cannot be believed, or the record is from before the episode. */
export function trustedMoment({ time }: Stamp, firstDate: string, nowMs: number): Date | null {
  if (time === null) return null;
  const moment = momentOf(time);
  const isPlausible =
    moment.getTime() <= nowMs + FASTEST_CLOCK_MS && calendarDateOf(moment) >= firstDate;
  return isPlausible ? new Date(Math.min(moment.getTime(), nowMs)) : null;
}

function contentOf(decoded: Decoded): Content | null {
  if ('stamp' in decoded) {
    const meterSays = decoded.problem === 'above-range' ? 'high' : 'low';
    return { ...decoded.stamp, type: 'glucose', value: null, value2: null, meterSays };
  }
  const measured = measuredIn(decoded);
  return measured && { ...measured, meterSays: null };
}

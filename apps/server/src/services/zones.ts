import type { Zone } from '@mendalong/shared/rules/zone';
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

/** Working an instant out is slow, and a provider's patients nearly all have the same few times. */
const instants = new LRUCache<string, number>({ max: 10_000 });

export function zoneNamed(timeZone: string): Zone {
  return {
    instantAt(date, time) {
      const key = `${date} ${time} ${timeZone}`;
      const known = instants.get(key);
      if (known !== undefined) return known;

      const local = Temporal.PlainDateTime.from(`${date}T${time}`);
      const instant = local.toZonedDateTime(timeZone).epochMilliseconds;
      instants.set(key, instant);
      return instant;
    },
    dateAt(instantMs) {
      const instant = Temporal.Instant.fromEpochMilliseconds(instantMs);
      return instant.toZonedDateTimeISO(timeZone).toPlainDate().toString();
    },
  };
}

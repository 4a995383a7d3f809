import type { Zone } from '@mendalong/shared/rules/zone';
import { Temporal } from 'temporal-polyfill';

/** It remembers each instant, because a cohort's patients nearly all have the same few times. */
export function zoneNamed(timeZone: string): Zone {
  const instants = new Map<string, number>();
  return {
    instantAt(date, time) {
      const local = `${date}T${time}`;
      const instant =
        instants.get(local) ??
        Temporal.PlainDateTime.from(local).toZonedDateTime(timeZone).epochMilliseconds;
      instants.set(local, instant);
      return instant;
    },
    dateAt(instantMs) {
      const instant = Temporal.Instant.fromEpochMilliseconds(instantMs);
      return instant.toZonedDateTimeISO(timeZone).toPlainDate().toString();
    },
  };
}

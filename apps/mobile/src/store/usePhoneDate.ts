import { calendarDateOf } from '#localization/localDates.ts';
import { useConnection } from './hooks';

/** Today on the phone's own calendar, which may not be the provider's. */
export function usePhoneDate(): string {
  return useConnection(({ lastTick }) => calendarDateOf(new Date(lastTick)));
}

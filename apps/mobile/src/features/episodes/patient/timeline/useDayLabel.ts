import { useFormat } from '#localization/useFormat.ts';
import { useConnection } from '#store/hooks.ts';

/** "Monday, March 1" within this year. Any other day needs its year. */
export function useDayLabel(): (date: string) => string {
  const format = useFormat();
  const thisYear = useConnection(({ lastTick }) => new Date(lastTick).getFullYear());
  return (date) => (date.startsWith(String(thisYear)) ? format.weekday(date) : format.date(date));
}

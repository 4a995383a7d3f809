const USUAL_BEDTIME_HOUR = 22;
const USUAL_WAKE_HOUR = 7;
const EVENING_HOUR = 18;

/** The time at which the picker opens. It is saved only if it is chosen. */
export function usualWakeTime(now: Date): Date {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate(), USUAL_WAKE_HOUR);
}

export function usualBedtime(wakeTime: Date): Date {
  const [year, month, day] = [wakeTime.getFullYear(), wakeTime.getMonth(), wakeTime.getDate()];
  return new Date(year, month, day - 1, USUAL_BEDTIME_HOUR);
}

interface Shown {
  bedtime: Date;
  wakeTime: Date;
  now: Date;
}

/**
 * Dates a newly picked time of going to bed: 23:00 on the evening before the wake time, and 00:30
 * on the waking day. A date that the person has set otherwise is left alone.
 */
export function datedBedtime(picked: Date, shown: Shown): Date {
  const hasOwnDate = onLikeliestDate(shown.bedtime, shown).getTime() !== shown.bedtime.getTime();
  return hasOwnDate ? picked : onLikeliestDate(picked, shown);
}

function onLikeliestDate(bedtime: Date, { wakeTime, now }: Shown): Date {
  const [year, month, day] = [wakeTime.getFullYear(), wakeTime.getMonth(), wakeTime.getDate()];
  const onDay = (dayOfMonth: number): Date =>
    new Date(new Date(bedtime).setFullYear(year, month, dayOfMonth));
  const onWakingDay = onDay(day);
  if (onWakingDay <= wakeTime) return onWakingDay;
  // At 14:00, it is likely a nap whose wake time has yet to be picked.
  const mayBeANap = onWakingDay.getHours() < EVENING_HOUR && onWakingDay <= now;
  return mayBeANap ? onWakingDay : onDay(day - 1);
}

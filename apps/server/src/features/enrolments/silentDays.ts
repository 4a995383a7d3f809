import { SILENT_AFTER_DAYS } from '@mendalong/shared/contracts/dashboard';

/** SQL for how many days `enrolment` has been silent on the date in `today`. Null if it is not silent. */
export function silentDaysOn(today: string): string {
  return `case when enrolment.status = 'active' and not enrolment.is_paused
                and ${today}::date - enrolment.quiet_since >= ${SILENT_AFTER_DAYS}
          then ${today}::date - enrolment.quiet_since end`;
}

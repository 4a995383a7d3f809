import { MOST_OPEN_SPANS } from '@mendalong/shared/contracts/openingHours';
import { addDays } from '@mendalong/shared/rules/calendar';
import { spanFault } from '@mendalong/shared/rules/openSpans';
import { useTranslation } from 'react-i18next';
import { dateAtNoon } from '#localization/localDates.ts';
import { useFormat } from '#localization/useFormat.ts';
import { spansOf, type Period } from './periods';

const A_SUNDAY = '2023-01-01';

export interface PeriodFault {
  /** The period's place in the list. */
  index: number;
  field: 'weekdays' | 'closesAt';
  message: string;
}

interface HoursWording {
  /** Monday is 1. */
  dayName: (weekday: number) => string;
  /** "Mon to Fri, 8:00 AM to 5:00 PM; Sat, 9:00 AM to 12:00 PM" */
  summary: (periods: Period[]) => string;
  faultOf: (periods: Period[]) => PeriodFault | undefined;
}

export function useHoursWording(): HoursWording {
  const { t } = useTranslation();
  const format = useFormat();
  const names = new Intl.DateTimeFormat(format.locale, { weekday: 'short' });
  const dayName = (weekday: number): string => names.format(dateAtNoon(addDays(A_SUNDAY, weekday)));

  function daysOf(weekdays: number[]): string {
    const [first, last] = [Math.min(...weekdays), Math.max(...weekdays)];
    const isRun = weekdays.length > 2 && last - first + 1 === weekdays.length;
    return isRun
      ? t('openingHours.dayRange', { first: dayName(first), last: dayName(last) })
      : weekdays.map(dayName).join(', ');
  }

  function summary(periods: Period[]): string {
    const lines = periods
      .filter(({ weekdays }) => weekdays.length > 0)
      .map(({ weekdays, opensAt, closesAt }) =>
        t('openingHours.summary', {
          days: daysOf(weekdays),
          opens: format.clockTime(opensAt),
          closes: format.clockTime(closesAt),
        })
      );
    return lines.join('; ') || t('openingHours.alwaysOpen');
  }

  function faultOf(periods: Period[]): PeriodFault | undefined {
    const dayless = periods.findIndex(({ weekdays }) => weekdays.length === 0);
    if (dayless >= 0) {
      return { index: dayless, field: 'weekdays', message: t('openingHours.daysRequired') };
    }
    const spans = periods.flatMap((period, index) =>
      spansOf([period]).map((span) => ({ ...span, index }))
    );
    const extra = spans[MOST_OPEN_SPANS];
    if (extra) {
      return { index: extra.index, field: 'weekdays', message: format.problem('hoursTooMany') };
    }

    const fault = spanFault(spans);
    if (!fault) return undefined;
    const message = `${dayName(fault.span.weekday)}: ${format.problem(fault.problem)}`;
    return { index: fault.span.index, field: 'closesAt', message };
  }

  return { dayName, summary, faultOf };
}

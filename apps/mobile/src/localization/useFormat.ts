import { languageOf } from '@mendalong/shared/text/language';
import { describeProblem } from '@mendalong/shared/text/problems';
import type { Reader } from '@mendalong/shared/text/reader';
import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';
import { calendarDateOf, clockMoment, dateAtNoon } from './localDates';

/** `date` gives "Apr 17, 1952", and `dateTime` gives "Mar 1, 9:30 AM". */
export interface Format extends Omit<Reader, 'withUnit'> {
  locale: string;
  /** The phone's zone when this was made. A formatter keeps that zone, so a new one needs a new format. */
  timeZone: string;
  /** Like `date`, for the day on which an instant falls. */
  dateOf: (instant: string) => string;
  /** Mar 1. This, `weekday` and `dateTime` add the year if it is not the present one. */
  dayAndMonth: (calendarDate: string) => string;
  /** Mar 1, in any year. For a chart's axis. */
  withoutYear: (calendarDate: string) => string;
  /** Monday, March 1 */
  weekday: (calendarDate: string) => string;
  time: (instant: string | Date) => string;
  /** A time of day such as `20:00`, as "8:00 PM". */
  clockTime: (time: string) => string;
  /** 42 kB, or 3.5 MB */
  fileSize: (bytes: number) => string;
  /** "Day 3", or "3 days to go" before the start. */
  stageDay: (day: number) => string;
  /** Words a problem that a shared rule or schema has named. `detail` is the input at fault. */
  problem: (name: string, detail?: string) => string;
}

export const FormatContext = createContext<Format | null>(null);

export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (!format) throw new Error('useFormat needs a LanguageProvider');
  return format;
}

export function createFormat(
  locale: string,
  t: TFunction,
  thisYear: number,
  timeZone: string
): Format {
  const clock = { hour: 'numeric', minute: '2-digit' } as const;
  const dates = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const withOtherYears = (parts: Intl.DateTimeFormatOptions): ((moment: Date) => string) => {
    const short = new Intl.DateTimeFormat(locale, parts);
    const full = new Intl.DateTimeFormat(locale, { ...parts, year: 'numeric' });
    return (moment) => (moment.getFullYear() === thisYear ? short : full).format(moment);
  };
  const dayAndMonth = withOtherYears({ day: 'numeric', month: 'short' });
  const weekday = withOtherYears({ weekday: 'long', day: 'numeric', month: 'long' });
  const dateTime = withOtherYears({ day: 'numeric', month: 'short', ...clock });
  const withoutYear = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
  const times = new Intl.DateTimeFormat(locale, clock);
  const numbers = new Intl.NumberFormat(locale);
  const language = languageOf(locale);
  return {
    locale,
    timeZone,
    language,
    date: (calendarDate) => dates.format(dateAtNoon(calendarDate)),
    dateOf: (instant) => dates.format(new Date(instant)),
    dayAndMonth: (calendarDate) => dayAndMonth(dateAtNoon(calendarDate)),
    withoutYear: (calendarDate) => withoutYear.format(dateAtNoon(calendarDate)),
    weekday: (calendarDate) => weekday(dateAtNoon(calendarDate)),
    dateTime: (instant) => dateTime(new Date(instant)),
    readingTime(calendarDate, instant) {
      const moment = new Date(instant);
      if (calendarDateOf(moment) === calendarDate) return dateTime(moment);
      const date = dayAndMonth(dateAtNoon(calendarDate));
      return t('common.measuredElsewhere', { date, time: times.format(moment) });
    },
    time: (instant) => times.format(new Date(instant)),
    clockTime: (time) => times.format(clockMoment(time)),
    number: (value) => numbers.format(value),
    fileSize: (bytes) =>
      bytes < 1_000_000
        ? t('video.kilobytes', { amount: numbers.format(Math.ceil(bytes / 1000)) })
        : t('video.megabytes', { amount: numbers.format(Math.round(bytes / 100_000) / 10) }),
    percent: (percent) => (percent === null ? '—' : t('common.percent', { percent })),
    stageDay: (day) =>
      day >= 1 ? t('common.day', { day }) : t('common.daysToGo', { count: 1 - day }),
    problem: (name, detail = '') => `${describeProblem(name, language)} ${detail}`.trim(),
  };
}

import type { ReadingField } from '@mendalong/shared/contracts/alertRules';
import type { Units } from '@mendalong/shared/contracts/profile';
import { toShown, unitOf } from '@mendalong/shared/rules/units';
import type { Language } from '@mendalong/shared/text/language';
import { readingWords } from '@mendalong/shared/text/readingWords';
import type { Episode } from '../episodes.repository';
import { summaryWords, type SummaryWords } from './summary.words';

export const NO_VALUE = '—';

/** The reader's language and units, with the dates and numbers of the provider's country. */
export interface Wording {
  words: SummaryWords;
  readings: (typeof readingWords)[Language];
  date: (calendarDate: string) => string;
  dates: (first: string, last: string) => string;
  dateTime: (instant: string) => string;
  number: (value: number) => string;
  percent: (percent: number | null) => string;
  /** A stored value, in the reader's unit. */
  shown: (field: ReadingField, stored: number) => number;
  unit: (field: ReadingField) => string;
}

export function wordingFor(episode: Episode, language: Language, units: Units): Wording {
  const locale = `${language}-${episode.provider.country}`;
  const day = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const dates = new Intl.DateTimeFormat(locale, { ...day, timeZone: 'UTC' });
  const dateTimes = new Intl.DateTimeFormat(locale, {
    ...day,
    hour: 'numeric',
    minute: '2-digit',
    timeZone: episode.timeZone,
  });
  const numbers = new Intl.NumberFormat(locale);
  const percents = new Intl.NumberFormat(locale, { style: 'percent' });

  return {
    words: summaryWords[language],
    readings: readingWords[language],
    date: (calendarDate) => dates.format(new Date(calendarDate)),
    dates: (first, last) => dates.formatRange(new Date(first), new Date(last)),
    dateTime: (instant) => dateTimes.format(new Date(instant)),
    number: (value) => numbers.format(value),
    percent: (percent) => (percent === null ? NO_VALUE : percents.format(percent / 100)),
    shown: (field, stored) => toShown(stored, unitOf(field, units)),
    unit: (field) => readingWords[language].unit[unitOf(field, units)],
  };
}

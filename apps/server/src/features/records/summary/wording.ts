import type { ReadingField } from '@mendalong/shared/contracts/alertRules';
import type { Units } from '@mendalong/shared/contracts/profile';
import { readingWords } from '@mendalong/shared/readings/readingWords';
import { showThreshold, toShown, unitOf } from '@mendalong/shared/readings/units';
import type { Language } from '@mendalong/shared/text/language';
import type { Reader } from '@mendalong/shared/text/reader';
import type { TimeReader } from '@mendalong/shared/text/timingWords';
import type { Episode } from '../episodes.repository';
import { summaryWords, type SummaryWords } from './summary.words';

export const NO_VALUE = '—';

/** The reader's language and units, with the dates and numbers of the provider's country. */
export interface Wording extends Reader, TimeReader {
  words: SummaryWords;
  readings: (typeof readingWords)[Language];
  dates: (first: string, last: string) => string;
  time: (instant: string) => string;
  /** Eastern Time */
  timeZone: string;
  /** A stored value, in the reader's unit. */
  shown: (field: ReadingField, stored: number) => number;
  unit: (field: ReadingField) => string;
  units: Units;
}

export function wordingFor(episode: Episode, language: Language, units: Units): Wording {
  const locale = `${language}-${episode.provider.country}`;
  const day = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const dates = new Intl.DateTimeFormat(locale, { ...day, timeZone: 'UTC' });
  const clock = { hour: 'numeric', minute: '2-digit', timeZone: episode.timeZone } as const;
  const clinicDates = new Intl.DateTimeFormat(locale, { ...day, timeZone: episode.timeZone });
  const dateTimes = new Intl.DateTimeFormat(locale, { ...day, ...clock });
  const times = new Intl.DateTimeFormat(locale, clock);
  const clockTimes = new Intl.DateTimeFormat(locale, { ...clock, timeZone: 'UTC' });
  const zoneName = new Intl.DateTimeFormat(locale, {
    timeZone: episode.timeZone,
    timeZoneName: 'longGeneric',
  })
    .formatToParts()
    .find(({ type }) => type === 'timeZoneName');
  const numbers = new Intl.NumberFormat(locale);
  const percents = new Intl.NumberFormat(locale, { style: 'percent' });
  const date: Wording['date'] = (calendarDate) => dates.format(new Date(calendarDate));
  const unit: Wording['unit'] = (field) => readingWords[language].unit[unitOf(field, units)];

  return {
    language,
    words: summaryWords[language],
    readings: readingWords[language],
    date,
    dates: (first, last) => (first === last ? date(first) : `${date(first)} – ${date(last)}`),
    dateTime: (instant) => dateTimes.format(new Date(instant)),
    time: (instant) => times.format(new Date(instant)),
    clockTime: (time) => clockTimes.format(new Date(`1970-01-01T${time}Z`)),
    readingTime(calendarDate, instant) {
      const moment = new Date(instant);
      if (clinicDates.format(moment) === date(calendarDate)) return dateTimes.format(moment);
      return summaryWords[language].measuredElsewhere(date(calendarDate), times.format(moment));
    },
    timeZone: zoneName?.value ?? episode.timeZone,
    number: (value) => numbers.format(value),
    percent: (percent) => (percent === null ? NO_VALUE : percents.format(percent / 100)),
    shown: (field, stored) => toShown(stored, unitOf(field, units)),
    unit,
    units,
    withUnit: (field, stored, kind = 'reading') =>
      `${numbers.format(showThreshold(stored, kind, unitOf(field, units)))} ${unit(field)}`,
  };
}

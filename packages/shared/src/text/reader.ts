import type { ReadingField, Watch } from '../contracts/alertRules';
import type { Language } from './language';

/** Formats numbers and dates for the shared wording. The app and the PDF each have their own. */
export interface Reader {
  language: Language;
  number: (value: number) => string;
  /** A dash for null. */
  percent: (percent: number | null) => string;
  /** A stored value in the reader's unit: 71.4 kg. A rise is converted as a difference. */
  withUnit: (field: ReadingField, stored: number, kind?: Watch['kind']) => string;
  date: (calendarDate: string) => string;
  dateTime: (instant: string) => string;
  /** Like `dateTime`, but keeps a reading's own date if it was made in another time zone. */
  readingTime: (calendarDate: string, instant: string) => string;
}

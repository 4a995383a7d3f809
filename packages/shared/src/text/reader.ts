import type { ReadingField, Watch } from '../contracts/alertRules';
import type { Language } from './language';

/** A record has the same words on screen and on paper. Each writes numbers and dates its own way. */
export interface Reader {
  language: Language;
  number: (value: number) => string;
  percent: (percent: number | null) => string;
  /** A stored value in the reader's unit: 71.4 kg. A rise is converted as a difference. */
  withUnit: (field: ReadingField, stored: number, kind?: Watch['kind']) => string;
  date: (calendarDate: string) => string;
  dateTime: (instant: string) => string;
  /** The same for a reading, which has the date of the place where it was made. */
  readingTime: (calendarDate: string, instant: string) => string;
}

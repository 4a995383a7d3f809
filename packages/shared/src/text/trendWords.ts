import { addDays, daysBetween } from '../rules/calendar';
import type { DatedValue, Trend } from '../rules/trend';
import type { Language } from './language';

// The sentences name nobody and judge nothing, so a patient, a carer and a nurse read the same one.
// The Spanish ones open with a colon, since a pathway's own name for a measure has no known gender.

const en = {
  is: (subject: string) => `${subject} is `,
  was: (subject: string) => `${subject} was `,
  outOf: (amount: string, most: string) => `${amount} out of ${most}`,
  soFarToday: 'so far today',
  todaySoFar: (amount: string) => `Today so far: ${amount}.`,
  yesterday: 'yesterday',
  weekAgo: 'a week ago',
  on: (date: string) => `on ${date}`,
  between: (first: string, last: string) => `on a day between ${first} and ${last}`,
  up: (amount: string, when: string) => `up from ${amount} ${when}`,
  down: (amount: string, when: string) => `down from ${amount} ${when}`,
  mixed: (amount: string, when: string) => `compared with ${amount} ${when}`,
  same: (when: string) => `the same as ${when}`,
};

const es: typeof en = {
  is: (subject) => `${subject}: `,
  was: (subject) => `${subject}: `,
  outOf: (amount, most) => `${amount} de ${most}`,
  soFarToday: 'en lo que va de hoy',
  todaySoFar: (amount) => `Hoy, hasta ahora: ${amount}.`,
  yesterday: 'ayer',
  weekAgo: 'hace una semana',
  on: (date) => `el ${date}`,
  between: (first, last) => `en un día entre el ${first} y el ${last}`,
  up: (amount, when) => `más que ${when} (${amount})`,
  down: (amount, when) => `menos que ${when} (${amount})`,
  mixed: (amount, when) => `frente a ${amount} ${when}`,
  same: (when) => `igual que ${when}`,
};

const WORDS = { en, es };

interface Wording {
  /** Begins the sentence: "Pain", or "The total". */
  subject: string;
  /** The top of a scale that starts at zero. */
  outOf?: string;
  /** Stored values in the reader's unit. */
  describe: (values: number[]) => string;
  dayAndMonth: (date: string) => string;
  language: Language;
  today: string;
}

/** In three parts, so that the amount can be shown larger. */
export interface TrendSentence {
  opening: string;
  amount: string;
  ending: string;
}

/** "Pain is 3 out of 10, down from 6 a week ago." Null where there is no value. */
export function describeTrend(
  { latest, earlier, soFar }: Trend,
  wording: Wording
): TrendSentence | null {
  const { subject, outOf, describe, language, today } = wording;
  const words = WORDS[language];
  if (!latest) {
    if (!soFar) return null;
    const ending = ` ${words.soFarToday}.`;
    return { opening: words.is(subject), amount: describe(soFar.values), ending };
  }

  const isCurrent = latest.date >= today;
  const when = isCurrent ? '' : ` ${describeWhen(latest, wording)}`;
  const change = earlier ? `, ${describeChange(earlier, latest, wording)}` : '';
  const unfinished = soFar ? ` ${words.todaySoFar(describe(soFar.values))}` : '';
  return {
    opening: isCurrent ? words.is(subject) : words.was(subject),
    amount: describeOutOf(describe(latest.values), outOf, language),
    ending: `${when}${change}.${unfinished}`,
  };
}

/** "3 out of 10", or the amount alone where its scale has no top. */
export function describeOutOf(
  amount: string,
  most: string | undefined,
  language: Language
): string {
  return most === undefined ? amount : WORDS[language].outOf(amount, most);
}

function describeChange(earlier: DatedValue, latest: DatedValue, wording: Wording): string {
  const words = WORDS[wording.language];
  const amount = wording.describe(earlier.values);
  const when = describeWhen(earlier, wording);
  // A difference too small for the reader's unit to show is no change.
  if (amount === wording.describe(latest.values)) return words.same(when);

  const changes = latest.values.map((value, index) => value - (earlier.values[index] ?? value));
  if (changes.every((change) => change >= 0)) return words.up(amount, when);
  if (changes.every((change) => change <= 0)) return words.down(amount, when);
  return words.mixed(amount, when);
}

function describeWhen({ date, days }: DatedValue, wording: Wording): string {
  const { dayAndMonth, language, today } = wording;
  const words = WORDS[language];
  if (days > 1) return words.between(dayAndMonth(date), dayAndMonth(addDays(date, days - 1)));
  const daysAgo = daysBetween(date, today);
  if (daysAgo === 1) return words.yesterday;
  return daysAgo === 7 ? words.weekAgo : words.on(dayAndMonth(date));
}

import type { TaskTemplate } from '../contracts/pathways';
import type { TaskTiming, Times, UseLimits } from '../contracts/taskTiming';
import { countsFromProcedure } from '../rules/procedureTasks';
import { clockTimesOf } from '../rules/taskTimes';
import type { Language, Translated } from './language';

const en = {
  once: 'Once',
  daily: 'Every day',
  weekdays: 'Monday to Friday',
  everyOtherDay: 'Every other day',
  asNeeded: 'As needed',
  dayNames: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
  onDays: (days: string): string => `Every ${days}`,
  cycle: (on: string, off: string): string => `${on} on and ${off} off`,
  at: (times: string): string => `at ${times}`,
  and: 'and',
  days: (count: number): string => (count === 1 ? '1 day' : `${count} days`),
  apart: (gap: string): string => `at least ${gap} apart`,
  atMost: (count: number): string => `at most ${count} in 24 hours`,
  before: (spans: string): string => `${spans} before the procedure`,
  after: (spans: string): string => `${spans} after the procedure`,
  atProcedure: 'at the time of the procedure',
};

const es: typeof en = {
  once: 'Una vez',
  daily: 'Cada día',
  weekdays: 'De lunes a viernes',
  everyOtherDay: 'En días alternos',
  asNeeded: 'Según se necesite',
  dayNames: ['lunes', 'martes', 'miércoles', 'jueves', 'viernes', 'sábado', 'domingo'],
  onDays: (days) => `Cada ${days}`,
  cycle: (on, off) => `${on} sí y ${off} no`,
  at: (times) => `${times.startsWith('1:') ? 'a la' : 'a las'} ${times}`,
  and: 'y',
  days: (count) => (count === 1 ? '1 día' : `${count} días`),
  apart: (gap) => `con al menos ${gap} de separación`,
  atMost: (count) => `como máximo ${count} en 24 horas`,
  before: (spans) => `${spans} antes del procedimiento`,
  after: (spans) => `${spans} después del procedimiento`,
  atProcedure: 'a la hora del procedimiento',
};

const timingWords: Translated<typeof en> = { en, es };

type Timed = TaskTiming & Pick<TaskTemplate, 'offsets'>;

export interface TimeReader {
  language: Language;
  /** Words a time of day such as `20:00` as the reader's clock shows it. */
  clockTime: (time: string) => string;
}

/** For example: "Every day at 8:00 and 20:00". The caller adds the first and last day. */
export function describeTiming(task: Timed, reader: TimeReader): string {
  const words = timingWords[reader.language];
  const { frequency, times = [], offsets = [], limits = {} } = task;
  if (frequency === 'as_needed') {
    return [words.asNeeded, ...describeLimits(limits, reader.language)].join(', ');
  }
  if (countsFromProcedure(task)) {
    return describeOffsets(
      offsets.map(({ minutes }) => minutes),
      reader.language
    );
  }
  const days = describeDays(task, reader.language);
  return times.length === 0 ? days : `${days} ${describeTimes(times, reader)}`;
}

/** For example: "at 8:00 and 20:00". */
export function describeTimes(times: Times, { language, clockTime }: TimeReader): string {
  return timingWords[language].at(listOf(clockTimesOf(times).map(clockTime), language));
}

function describeDays({ frequency, daysOfWeek = [], cycle }: Timed, language: Language): string {
  const words = timingWords[language];
  if (frequency === 'chosen_days') {
    const names = words.dayNames.filter((_name, index) => daysOfWeek.includes(index + 1));
    return words.onDays(listOf(names, language));
  }
  if (frequency === 'cycle') {
    const { daysOn = 0, daysOff = 0 } = cycle ?? {};
    if (daysOn === 1 && daysOff === 1) return words.everyOtherDay;
    return words.cycle(words.days(daysOn), words.days(daysOff));
  }
  return frequency === 'as_needed' ? words.asNeeded : words[frequency];
}

function describeLimits(
  { leastGapMinutes, mostIn24Hours }: UseLimits,
  language: Language
): string[] {
  const words = timingWords[language];
  return [
    ...(leastGapMinutes ? [words.apart(describeMinutes(leastGapMinutes))] : []),
    ...(mostIn24Hours ? [words.atMost(mostIn24Hours)] : []),
  ];
}

function describeOffsets(offsets: number[], language: Language): string {
  const words = timingWords[language];
  const inOrder = [...offsets].sort((first, second) => first - second);
  const before = inOrder.filter((minutes) => minutes < 0).map(describeMinutes);
  const after = inOrder.filter((minutes) => minutes > 0).map(describeMinutes);
  const sentence = [
    ...(before.length > 0 ? [words.before(listOf(before, language))] : []),
    ...(offsets.includes(0) ? [words.atProcedure] : []),
    ...(after.length > 0 ? [words.after(listOf(after, language))] : []),
  ].join(', ');
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
}

/** "5 h" or "1 h 30 min". English and Spanish have the same symbols. */
export function describeMinutes(signed: number): string {
  const hours = Math.floor(Math.abs(signed) / 60);
  const minutes = Math.abs(signed) % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

function listOf(items: string[], language: Language): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${timingWords[language].and} ${items.at(-1)}`;
}

import { expect, it } from 'vitest';
import { describeTiming } from './timingWords';

const readerOf = (language) => ({ language, clockTime: (time) => time.replace(/^0/, '') });
const times = [
  { slot: 0, at: '20:00' },
  { slot: 1, at: '08:00' },
];
const offsets = [-120, -300, 90].map((minutes, slot) => ({ slot, minutes }));

it.each([
  [{ frequency: 'daily', times }, 'Every day at 8:00 and 20:00'],
  [{ frequency: 'chosen_days', daysOfWeek: [5, 1, 3] }, 'Every Monday, Wednesday and Friday'],
  [{ frequency: 'cycle', cycle: { daysOn: 1, daysOff: 1 } }, 'Every other day'],
  [{ frequency: 'cycle', cycle: { daysOn: 21, daysOff: 7 } }, '21 days on and 7 days off'],
  [
    { frequency: 'as_needed', limits: { leastGapMinutes: 240, mostIn24Hours: 4 } },
    'As needed, at least 4 h apart, at most 4 in 24 hours',
  ],
  [
    { frequency: 'once', offsets },
    '5 h and 2 h before the procedure, 1 h 30 min after the procedure',
  ],
])('reads %j back as "%s"', (timing, sentence) => {
  expect(describeTiming(timing, readerOf('en'))).toBe(sentence);
});

it('reads a timing back in Spanish', () => {
  expect(describeTiming({ frequency: 'daily', times }, readerOf('es'))).toBe(
    'Cada día a las 8:00 y 20:00'
  );
});

import { describe, expect, it } from 'vitest';
import { toShown } from '../readings/units';
import { addDays } from '../rules/calendar';
import { summaryOfValue } from '../rules/points';
import { trendOf } from '../rules/trend';
import { describeTrend } from './trendWords';

const today = '2027-03-20';
const pain = { subject: 'Pain', outOf: '10' };
const steps = { subject: 'The total', isUnfinished: true };
const pressure = { subject: 'Blood pressure' };

/** Takes the values by how many days ago they were. */
function line(values) {
  return Object.entries(values)
    .map(([ago, value]) => ({ date: addDays(today, -ago), days: 1, ...summaryOfValue(value) }))
    .reverse();
}

function sentence({ isUnfinished = false, days = 7, ...wording }, ...lines) {
  const since = days === 'all' ? undefined : addDays(today, -days);
  const parts = describeTrend(trendOf({ lines, isUnfinished }, since), {
    describe: (values) => values.join('/'),
    dayAndMonth: (date) => date.slice(5),
    language: 'en',
    today,
    ...wording,
  });
  return parts && parts.opening + parts.amount + parts.ending;
}

describe('the sentence about a measure', () => {
  it('compares today with a week ago', () => {
    expect(sentence(pain, line({ 9: 8, 7: 6, 3: 4, 0: 3 }))).toBe(
      'Pain is 3 out of 10, down from 6 a week ago.'
    );
  });

  it('gives the date of a value from five days ago', () => {
    expect(sentence(pain, line({ 5: 2, 0: 3 }))).toBe('Pain is 3 out of 10, up from 2 on 03-15.');
  });

  it('says "was" of yesterday’s value', () => {
    expect(sentence(pain, line({ 7: 6, 1: 3 }))).toBe(
      'Pain was 3 out of 10 yesterday, down from 6 a week ago.'
    );
  });

  it('compares a value from before the period with the one before it', () => {
    expect(sentence(pain, line({ 19: 9, 15: 6, 12: 3 }))).toBe(
      'Pain was 3 out of 10 on 03-08, down from 6 on 03-05.'
    );
  });

  it('compares with the first value over all days', () => {
    expect(sentence({ ...pain, days: 'all' }, line({ 19: 9, 7: 6, 0: 3 }))).toBe(
      'Pain is 3 out of 10, down from 9 on 03-01.'
    );
  });

  it('says when nothing has changed', () => {
    expect(sentence(pain, line({ 1: 0, 0: 0 }))).toBe(
      'Pain is 0 out of 10, the same as yesterday.'
    );
  });

  it('compares a single value with nothing', () => {
    expect(sentence(pain, line({ 0: 5 }))).toBe('Pain is 5 out of 10.');
  });

  it('says nothing where there is no value', () => {
    expect(sentence(pain, [])).toBeNull();
  });

  it('says "is" for a patient whose day is ahead of the clinic’s', () => {
    expect(sentence(pain, line({ '-1': 5 }))).toBe('Pain is 5 out of 10.');
  });

  it('gives the span of a group of old days, whose exact date is not known', () => {
    const group = { date: '2026-10-01', days: 10, ...summaryOfValue(8) };

    expect(sentence(pain, [group, ...line({ 0: 3 })])).toBe(
      'Pain is 3 out of 10, down from 8 on a day between 10-01 and 10-10.'
    );
  });

  it('keeps today’s unfinished total out of the comparison', () => {
    expect(sentence(steps, line({ 7: 900, 1: 1800, 0: 200 }))).toBe(
      'The total was 1800 yesterday, up from 900 a week ago. Today so far: 200.'
    );
  });

  it('says that a first day’s total is unfinished', () => {
    expect(sentence(steps, line({ 0: 200 }))).toBe('The total is 200 so far today.');
  });

  it('keeps the two numbers of a pressure together', () => {
    expect(sentence(pressure, line({ 7: 150, 0: 128 }), line({ 7: 90, 0: 82 }))).toBe(
      'Blood pressure is 128/82, down from 150/90 a week ago.'
    );
  });

  it('gives no direction where one number of a pressure rose and the other fell', () => {
    expect(sentence(pressure, line({ 7: 150, 0: 128 }), line({ 7: 70, 0: 95 }))).toBe(
      'Blood pressure is 128/95, compared with 150/70 a week ago.'
    );
  });

  it('sees no change in a difference that the reader’s unit does not show', () => {
    const weight = { subject: 'Weight', describe: ([kg]) => `${toShown(kg, 'lb')} lb` };

    expect(sentence(weight, line({ 7: 70, 0: 70.01 }))).toBe(
      'Weight is 154.3 lb, the same as a week ago.'
    );
  });

  it.each([
    [{ 7: 6, 0: 3 }, 'Dolor: 3 de 10, menos que hace una semana (6).'],
    [{ 5: 2, 1: 3 }, 'Dolor: 3 de 10 ayer, más que el 03-15 (2).'],
    [{ 1: 3, 0: 3 }, 'Dolor: 3 de 10, igual que ayer.'],
  ])('words %o in Spanish', (values, expected) => {
    expect(sentence({ ...pain, subject: 'Dolor', language: 'es' }, line(values))).toBe(expected);
  });
});

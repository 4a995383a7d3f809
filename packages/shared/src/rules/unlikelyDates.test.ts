import { describe, expect, it } from 'vitest';
import { ageOn, isUnlikelyBirthDate, isUnlikelyStartDate } from './unlikelyDates';

const TODAY = '2027-03-01';

it.each([
  ['1952-03-01', 75],
  ['1952-03-02', 74],
  ['1952-02-29', 75],
  ['2026-04-17', 0],
])('gives someone born on %s an age of %i', (dateOfBirth, age) => {
  expect(ageOn(dateOfBirth, TODAY)).toBe(age);
});

describe('a date of birth', () => {
  it.each([
    ['patient', '2026-04-17'],
    ['patient', '2011-03-02'],
    ['patient', '1926-03-01'],
    ['staff', '2015-01-01'],
    ['staff', '1946-03-01'],
  ])('is unlikely for %s born on %s', (group, dateOfBirth) => {
    expect(isUnlikelyBirthDate(dateOfBirth, group, TODAY)).toBe(true);
  });

  it.each([
    ['patient', '2011-03-01'],
    ['patient', '1926-03-02'],
    ['staff', '1946-03-02'],
  ])('is likely for %s born on %s', (group, dateOfBirth) => {
    expect(isUnlikelyBirthDate(dateOfBirth, group, TODAY)).toBe(false);
  });

  it('is not asked about when it lies ahead, as it will be refused', () => {
    expect(isUnlikelyBirthDate('2052-04-17', 'patient', TODAY)).toBe(false);
  });
});

describe('a start date', () => {
  it.each(['2026-03-08', '2026-11-30', '2027-08-29', '2028-03-08'])('is unlikely on %s', (date) => {
    expect(isUnlikelyStartDate(date, TODAY)).toBe(true);
  });

  it.each(['2026-12-01', TODAY, '2027-08-28'])('is likely on %s', (date) => {
    expect(isUnlikelyStartDate(date, TODAY)).toBe(false);
  });

  it('is likely when it corrects one from long ago by a day', () => {
    expect(isUnlikelyStartDate('2025-06-02', TODAY, '2025-06-01')).toBe(false);
  });
});

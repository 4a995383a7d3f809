import { describe, expect, it } from 'vitest';
import { countsAfter } from './newStartDate';

describe('preparation for 1 March, which a move to 15 April asked for again', () => {
  const packed = { id: 'pack', counts: false, formerStartDates: ['2027-03-01'] };
  const changeTo = (to) => ({ from: '2027-04-15', to });

  it('counts when 1 March is put back, even with time left to repeat it', () => {
    expect(countsAfter(packed, changeTo('2027-03-01'), ['pack'])).toBe(true);
  });

  it('counts for 2 March when no day is left to repeat it', () => {
    expect(countsAfter(packed, changeTo('2027-03-02'), [])).toBe(true);
  });

  it('is repeated for 2 March while there is time', () => {
    expect(countsAfter(packed, changeTo('2027-03-02'), ['pack'])).toBe(false);
  });

  it('does not count for 16 April', () => {
    expect(countsAfter(packed, changeTo('2027-04-16'), [])).toBe(false);
  });
});

import { suggestedLastDay, typedDaySchema } from './typedValues';

describe('a typed day', () => {
  it.each([
    [' 3 ', false, 3],
    ['1', true, 0],
    ['14', true, -13],
    ['1,000', false, 1000],
    ['0', false, undefined],
    ['2.5', false, undefined],
    ['366', true, undefined],
    ['', false, undefined],
  ])('"%s", before the start: %s, is day %s', (count, isBeforeStart, day) => {
    expect(typedDaySchema.safeParse({ count, isBeforeStart }).data).toBe(day);
  });
});

it('suggests no last day in a stage that has no end yet', () => {
  expect(suggestedLastDay(1, 1).count).toBe('');
});

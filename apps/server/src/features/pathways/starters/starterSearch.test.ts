import { searchLibrary } from '@mendalong/shared/rules/library';
import { expect, it } from 'vitest';
import { starters } from './starters';

const titlesFound = (search) =>
  searchLibrary(starters.kneeReplacement.contentItems, search).map(({ title }) => title);

it.each(['exercise', 'Exercises', 'ejercicios'])('finds every exercise by "%s"', (search) => {
  expect(titlesFound(search)).toEqual(
    expect.arrayContaining(['Thigh squeezes', 'Ankle pumps', 'Heel slides', 'Straight leg raises'])
  );
});

it('finds the article that speaks of a dressing by "dressings"', () => {
  expect(titlesFound('dressings')).toEqual(['Caring for your wound']);
});

it('finds wound care by "wound?"', () => {
  expect(titlesFound('wound?')).toContain('Caring for your wound');
});

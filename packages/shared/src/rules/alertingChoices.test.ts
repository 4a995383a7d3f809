import { describe, expect, it } from 'vitest';
import { NONE_OF_THESE_ID } from '../contracts/questions';
import { breakingChoices, nearestComparison, silencedChoices } from './alertingChoices';

function question(type, pointsByLabel) {
  const options = Object.entries(pointsByLabel).map(([label, points]) => ({
    id: label,
    label,
    points,
  }));
  return { type, options };
}

const above = (threshold) => ({ operator: 'gt', threshold });

describe('the choices that break a rule', () => {
  it('are those worth more than its threshold', () => {
    const wound = question('single', { Dry: 0, Red: 1, Leaking: 2 });

    expect(breakingChoices(above(1), wound)).toEqual(['Leaking']);
  });

  it('are each of several, where any one is enough', () => {
    const symptoms = question('multi', { Tired: 0, Fever: 1, Breathless: 1 });

    expect(breakingChoices(above(0), symptoms)).toEqual(['Fever', 'Breathless']);
  });

  it('are not named where lesser ones can add up to break it', () => {
    const symptoms = question('multi', { Tired: 1, Fever: 1, Breathless: 2 });

    expect(breakingChoices(above(1), symptoms)).toEqual([]);
  });

  it('are not named where one can cancel another', () => {
    const symptoms = question('multi', { Fever: 1, Better: -1 });

    expect(breakingChoices(above(0), symptoms)).toEqual([]);
  });
});

describe('the choices that a change silences', () => {
  const symptoms = question('multi', { Fever: 1, Chest: 1 });

  it('are those that were unticked', () => {
    expect(silencedChoices(above(0), { optionIds: ['Fever'] }, symptoms)).toEqual(['Chest']);
  });

  it('are those that no longer reach a higher threshold alone', () => {
    expect(silencedChoices(above(0), above(1), symptoms)).toEqual(['Fever', 'Chest']);
  });
});

describe('the nearest comparison', () => {
  const wound = question('single', { Dry: 0, Pink: 0.5, Red: 1, Leaking: 2 });
  const symptoms = question('multi', { Fever: 1, Calf: 1, Chest: 3 });

  it.each([
    [['Leaking'], 'gt', 1],
    [['Red', 'Leaking'], 'gt', 0.5],
    [['Dry', 'Pink'], 'lt', 1],
    [['Red'], 'eq', 1],
    [['Dry', 'Leaking'], 'gt', -1],
  ])('to one choice among %j is %s %d', (optionIds, operator, threshold) => {
    expect(nearestComparison(wound, optionIds)).toEqual({ operator, threshold });
  });

  it.each([
    [['Chest'], 'gt', 2],
    [['Fever'], 'gt', 0],
    [[NONE_OF_THESE_ID], 'eq', 0],
  ])('to several choices that include %j is %s %d', (optionIds, operator, threshold) => {
    expect(nearestComparison(symptoms, optionIds)).toEqual({ operator, threshold });
  });
});

import { describe, expect, it } from 'vitest';
import { firstSeen, needsThresholdOnEachBreach, timeBetween } from './alertRecord';

describe('where a threshold is stated', () => {
  const pain = { watch: { kind: 'answer' }, operator: 'gt', threshold: 7 };
  const silence = { watch: { kind: 'no_reading' }, operator: 'eq', threshold: 3 };
  const adherence = { watch: { kind: 'adherence' }, operator: 'lt', threshold: 60 };
  const alertOf = (rule, breach, fields) => ({
    rule,
    state: 'open',
    breaches: [breach],
    ...fields,
  });

  it.each([
    ['broke the alert’s own', pain, { value: 9, threshold: 7 }],
    ['has none recorded, and fits the alert’s', pain, { value: 9, threshold: null }],
    ['is a longer silence than the alert’s', silence, { value: 6, threshold: null }],
    ['is a choice', pain, { value: 1, valueLabel: 'Fever', threshold: 0 }],
  ])('is in the heading for a breach that %s', (_idea, rule, breach) => {
    expect(needsThresholdOnEachBreach(alertOf(rule, breach))).toBe(false);
  });

  it.each([
    ['broke a lowered one', { value: 5, threshold: 4 }],
    ['broke a raised one', { value: 9, threshold: 8 }],
    ['has none recorded, and does not fit the alert’s', { value: 5, threshold: null }],
  ])('is on each breach once one %s', (_idea, breach) => {
    expect(needsThresholdOnEachBreach(alertOf(pain, breach))).toBe(true);
  });

  it.each([
    [50, false],
    [100, true],
    [null, true],
  ])('leaves the heading only if adherence, now %s, no longer breaks it', (percent, expected) => {
    const alert = alertOf(adherence, { value: 0, threshold: 60 }, { currentAdherencePct: percent });

    expect(needsThresholdOnEachBreach(alert)).toBe(expected);
  });
});

describe('when an alert was first seen', () => {
  const history = [{ kind: 'called' }, { kind: 'acknowledged' }, { kind: 'resolved' }];

  it('is the first step that staff took', () => {
    expect(firstSeen({ history, hasWholeHistory: true })).toBe(history[1]);
  });

  it('is unknown where earlier steps may be missing', () => {
    expect(firstSeen({ history, hasWholeHistory: false })).toBeUndefined();
  });
});

it.each([
  ['2027-03-01T12:00:20Z', '<1 min'],
  ['2027-03-01T12:23:10Z', '23 min'],
  ['2027-03-01T12:59:50Z', '1 h 0 min'],
  ['2027-03-02T06:05:00Z', '18 h 5 min'],
  ['2027-03-04T16:30:00Z', '3 d 4 h'],
])('words the wait from noon on 1 March until %s as %s', (until, words) => {
  expect(timeBetween('2027-03-01T12:00:00Z', until)).toBe(words);
});

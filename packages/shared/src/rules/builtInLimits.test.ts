import { describe, expect, it } from 'vitest';
import { withBuiltInLimits } from './builtInLimits';
import { readingBreaches } from './readingBreaches';

const NOON = '2027-03-10T12:00:00Z';

function pulseRule(operator, threshold, severity) {
  return {
    id: 'own',
    watch: { kind: 'reading', field: 'heart_rate' },
    operator,
    threshold,
    severity,
  };
}

function isHighAlert(reading, pathwayRules = []) {
  const entry = {
    id: 'new',
    value2: null,
    start: NOON,
    end: null,
    date: '2027-03-10',
    source: 'manual',
    changedAt: NOON,
    ...reading,
  };
  const judged = { entries: [entry], changedIds: new Set(['new']), today: '2027-03-10' };
  return readingBreaches(withBuiltInLimits(pathwayRules), judged).some(
    ({ rule }) => rule.severity === 'high'
  );
}

describe('a pathway with no rules', () => {
  it.each([
    { type: 'heart_rate', value: 40 },
    { type: 'heart_rate', value: 131 },
    { type: 'blood_pressure', value: 79, value2: 50 },
    { type: 'blood_pressure', value: 181, value2: 90 },
    { type: 'blood_pressure', value: 178, value2: 121 },
    { type: 'glucose', value: 53 },
    { type: 'glucose', value: 401 },
  ])('raises a high alert for $type of $value', (reading) => {
    expect(isHighAlert(reading)).toBe(true);
  });

  it.each([
    { type: 'heart_rate', value: 41 },
    { type: 'heart_rate', value: 130 },
    { type: 'blood_pressure', value: 80, value2: 50 },
    { type: 'blood_pressure', value: 180, value2: 120 },
    { type: 'glucose', value: 54 },
    { type: 'glucose', value: 400 },
  ])('lets $type of $value pass', (reading) => {
    expect(isHighAlert(reading)).toBe(false);
  });
});

describe('a built-in limit', () => {
  it('gives way to a high rule on the same side', () => {
    expect(isHighAlert({ type: 'heart_rate', value: 140 }, [pulseRule('gt', 150, 'high')])).toBe(
      false
    );
  });

  it('stays beside a high rule on the other side', () => {
    expect(isHighAlert({ type: 'heart_rate', value: 28 }, [pulseRule('gt', 120, 'high')])).toBe(
      true
    );
  });

  it('stays beside a medium rule', () => {
    expect(isHighAlert({ type: 'heart_rate', value: 220 }, [pulseRule('gt', 120, 'medium')])).toBe(
      true
    );
  });

  it('ignores a pulse from a health store', () => {
    expect(isHighAlert({ type: 'heart_rate', value: 150, source: 'health_store' })).toBe(false);
  });

  it('ignores an import that was over a day old when it was read', () => {
    const start = '2027-03-09T11:59:00Z';

    expect(isHighAlert({ type: 'glucose', value: 40, source: 'device', start })).toBe(false);
  });

  it('judges an old reading that a person typed', () => {
    expect(isHighAlert({ type: 'glucose', value: 40, start: '2027-03-08T12:00:00Z' })).toBe(true);
  });
});

it('lets a high rule of "at least" stand in for the built-in upper limit', () => {
  expect(isHighAlert({ type: 'heart_rate', value: 135 }, [pulseRule('gte', 140, 'high')])).toBe(
    false
  );
});

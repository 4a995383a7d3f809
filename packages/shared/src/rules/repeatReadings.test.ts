import { describe, expect, it } from 'vitest';
import { readingsToRepeat } from './repeatReadings';

const twice = {
  watch: { kind: 'reading', field: 'heart_rate' },
  operator: 'gte',
  threshold: 120,
  inARow: 2,
};

function entries(type, ...values) {
  return values.map((value, hour) => {
    const start = `2027-03-01T0${hour}:00:00Z`;
    const times = { start, end: null, date: '2027-03-01', changedAt: start };
    return { id: start, type, value, value2: null, source: 'manual', ...times };
  });
}

function asked(pulses, now = '2027-03-01T09:00:00Z') {
  const readings = readingsToRepeat([twice], entries('heart_rate', ...pulses), Date.parse(now));
  return readings.map(({ value }) => value);
}

describe('measuring again', () => {
  it('is asked for after the first breach', () => {
    expect(asked([80, 120])).toEqual([120]);
  });

  it('is no longer asked for after a good reading', () => {
    expect(asked([120, 80])).toEqual([]);
  });

  it('is no longer asked for once the run has opened its alert', () => {
    expect(asked([120, 125])).toEqual([]);
  });

  it('is no longer asked for after 12 hours', () => {
    expect(asked([120], '2027-03-01T12:00:00Z')).toEqual([]);
  });

  it('is never asked of a day’s total', () => {
    const rule = { ...twice, watch: { kind: 'reading', field: 'fluid_out' } };

    expect(readingsToRepeat([rule], entries('fluid_out', 500), Date.parse('2027-03-01'))).toEqual(
      []
    );
  });
});

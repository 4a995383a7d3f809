import { describe, expect, it } from 'vitest';
import { toStored } from '../readings/units';
import { withArrivals } from './withArrivals';

function reading(source, time, fields = {}) {
  return {
    id: `${source} ${time}`,
    type: 'weight',
    value: 71.4,
    value2: null,
    start: `2027-03-01T${time}:00Z`,
    end: null,
    source,
    isDeleted: false,
    changedAt: '2027-03-01T12:00:00Z',
    ...fields,
  };
}

const fromDevice = (time, fields) => reading('device', time, fields);
const fromStore = (time, fields) => reading('health_store', time, fields);
const amounts = (type, [value, value2 = null]) => ({ type, value, value2 });

describe('by Bluetooth and from a health store', () => {
  it.each([
    ['a weight rounded to 0.1 kg', 'weight', [71.35], [71.4]],
    ['a weight rounded to 0.2 lb', 'weight', [71.35], [toStored(157.4, 'lb')]],
    ['a pressure sent in kPa', 'blood_pressure', [120.76, 80.26], [121, 80]],
    ['a glucose rounded to 0.1 mmol/L', 'glucose', [100], [toStored(5.6, 'mmol/L')]],
    ['a pulse', 'heart_rate', [72], [72]],
  ])('%s is one reading', (_idea, type, sent, stored) => {
    const arrivals = [
      fromDevice('08:00', amounts(type, sent)),
      fromStore('08:05', amounts(type, stored)),
    ];

    expect(withArrivals([], arrivals)).toMatchObject([{ source: 'device', value: sent[0] }]);
  });

  it.each([
    ['weights 0.1 kg apart', 'weight', [71.4], [71.5]],
    ['pressures with different bottom numbers', 'blood_pressure', [120, 80], [120, 81]],
    ['glucoses 0.1 mmol/L apart', 'glucose', [toStored(5.5, 'mmol/L')], [toStored(5.6, 'mmol/L')]],
    ['pulses a beat apart', 'heart_rate', [72], [73]],
  ])('%s are two readings', (_idea, type, sent, stored) => {
    const arrivals = [
      fromDevice('08:00', amounts(type, sent)),
      fromStore('08:00', amounts(type, stored)),
    ];

    expect(withArrivals([], arrivals)).toHaveLength(2);
  });
});

it.each([
  ['by one route', [fromDevice('08:00'), fromDevice('08:02')]],
  ['by two routes, six minutes apart', [fromDevice('08:00'), fromStore('08:06')]],
  ['of which one was typed', [reading('manual', '08:00'), fromStore('08:00')]],
  [
    'of which one came by both routes',
    [fromDevice('08:00'), fromStore('08:01'), fromStore('08:03')],
  ],
  [
    'that each came by both routes, newest first',
    [fromStore('08:07'), fromStore('08:04'), fromDevice('08:03'), fromDevice('08:00')],
  ],
])('keeps two equal weights %s', (_idea, arrivals) => {
  expect(withArrivals([], arrivals)).toHaveLength(2);
});

it('knows a twin whose edit arrived before the reading itself', () => {
  const edit = fromDevice('08:00', { source: 'manual', value: 70 });
  const stored = withArrivals([edit], [fromDevice('08:00')]);

  expect(withArrivals(stored, [fromStore('08:01')])).toMatchObject([{ value: 70 }]);
});

import { valuesOf } from './entryValues';
import { readEntry } from './readEntry';

const imported = { id: 'one', source: 'health_store', value2: null, end: null, quality: null };
/** Nine hours in bed, with 100 minutes awake. */
const brokenNight = {
  ...imported,
  type: 'sleep',
  value: 440 / 60,
  start: '2027-03-01T03:00:00Z',
  end: '2027-03-01T12:00:00Z',
  date: '2027-03-01',
};

function edit(original, changes) {
  const values = { ...valuesOf(original, (_field, value) => String(value)), ...changes };
  const nowMs = Date.parse('2027-03-05T12:00:00Z');
  return readEntry(original.type, values, {
    id: 'one',
    units: { weightUnit: 'kg' },
    nowMs,
    original,
  });
}

it('takes 5 minutes off a broken night that is shortened by 5 minutes', () => {
  const { measurement } = edit(brokenNight, { wakeTime: new Date('2027-03-01T11:55:00Z') });

  expect(measurement.value * 60).toBeCloseTo(435);
});

it('keeps the exact hours of a broken night that is only rated', () => {
  expect(edit(brokenNight, { quality: 4 }).measurement.value).toBe(brokenNight.value);
});

it('refuses times that leave no room for a broken night’s time awake', () => {
  expect(edit(brokenNight, { wakeTime: new Date('2027-03-01T04:00:00Z') })).toEqual({
    field: 'wakeTime',
    problem: 'shorterThanTimeAwake',
  });
});

it('keeps the date of a reading from Tokyo when its value is corrected in New York', () => {
  const weighing = {
    ...imported,
    type: 'weight',
    value: 70,
    start: '2027-03-01T22:00:00Z',
    date: '2027-03-02',
  };

  expect(edit(weighing, { weight: '71' }).measurement.date).toBe('2027-03-02');
});

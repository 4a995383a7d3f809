import { withValuesAdded } from '@mendalong/shared/rules/points';
import { withOwnMeasurements } from './withOwnEntries';

const imported = {
  id: 'stored',
  source: 'health_store',
  value2: null,
  start: '2027-03-01T12:00:00Z',
  end: null,
  date: '2027-03-01',
  changedAt: '2027-03-01T13:00:00Z',
};

function unsent(entry, fields) {
  return { ...entry, isDeleted: false, changedAt: '2027-03-02T13:00:00Z', ...fields };
}

function progressWith(entry) {
  return {
    recent: [entry],
    readings: { [entry.type]: withValuesAdded([], entry.date, [entry.value]) },
  };
}

it('charts no new import of steps that the server has deleted', () => {
  const steps = { ...imported, type: 'steps', value: 4200 };
  const progress = { recent: [], readings: {}, deleted: [steps] };

  const shown = withOwnMeasurements(progress, [unsent(steps, { value: 6000 })]);

  expect(shown).toMatchObject({ recent: [], readings: { steps: [] } });
});

it('shows a stored weighing once while its twin from the scale is unsent', () => {
  const weighing = { ...imported, type: 'weight', value: 71.4 };
  const twin = unsent(weighing, { id: 'twin', source: 'device', value: 71.35 });

  const shown = withOwnMeasurements(progressWith(weighing), [twin]);

  expect(shown).toMatchObject({ recent: [{ value: 71.35 }], readings: { weight: [{ count: 1 }] } });
});

it('takes an imported stretch off the day before when an unsent night replaces it', () => {
  const times = { start: '2027-03-02T03:00:00Z', end: '2027-03-02T04:30:00Z' };
  const stretch = { ...imported, ...times, type: 'sleep', value: 1.5 };
  const night = unsent(stretch, {
    id: 'night',
    source: 'manual',
    value: 9,
    end: '2027-03-02T12:00:00Z',
    date: '2027-03-02',
  });

  const { readings } = withOwnMeasurements(progressWith(stretch), [night]);

  expect(readings.sleep).toMatchObject([{ date: '2027-03-02', last: 9 }]);
});

it('revises a watch’s mean and latest on a day that the phone holds only part of', () => {
  const rest = { ...imported, type: 'heart_rate', value: 62, standsFor: { count: 8, mean: 60 } };
  const day = { date: '2027-03-01', days: 1, count: 3, samples: 10, low: 50, high: 120, mean: 65 };
  const progress = { recent: [rest], readings: { heart_rate: [day] } };
  const later = { value: 74, start: '2027-03-01T18:00:00Z', standsFor: { count: 18, mean: 70 } };

  const { readings } = withOwnMeasurements(progress, [unsent(rest, later)]);

  expect(readings.heart_rate).toMatchObject([{ low: 50, high: 120, mean: 71.5, last: 74 }]);
});

it('follows an unsent edit of only the bottom number in the highest pressure', () => {
  const pressure = { ...imported, type: 'blood_pressure', value: 150, value2: 70 };
  const stored = withOwnMeasurements({ recent: [], readings: {} }, [
    { ...pressure, isDeleted: false },
  ]);

  const shown = withOwnMeasurements(stored, [unsent(pressure, { source: 'manual', value2: 80 })]);

  expect(shown.readings.systolic).toMatchObject([{ high: 150, highWith: 80 }]);
});

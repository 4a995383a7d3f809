import { keyOfWatch, leadingOf } from './measureKeys';

const pain = {
  id: 'pain',
  kind: 'question',
  questions: [{ assessmentId: 'daily', questionId: 'sore' }],
};
const progress = {
  keyMeasures: [pain, { id: 'walking', kind: 'reading', type: 'steps' }],
  typesInUse: ['weight', 'steps'],
  scores: [
    { assessmentId: 'daily', scoringId: 'total' },
    { assessmentId: 'daily', scaleId: 'mood', scoringId: 'mood' },
  ],
};

function leadingKeys(keysWithValues, fields = {}) {
  const measures = keysWithValues.map((key) => ({ key, lines: [[{ date: '2027-03-01' }]] }));
  return leadingOf(measures, { ...progress, ...fields }).map(({ key }) => key);
}

describe('what leads', () => {
  it('is the key measures, in the pathway’s order', () => {
    expect(leadingKeys(['weight', 'steps', 'pain'])).toEqual(['pain', 'steps']);
  });

  it('is the readings in use and then the scores, where nothing is marked', () => {
    const keys = ['completion', 'total', 'sleep', 'weight'];

    expect(leadingKeys(keys, { keyMeasures: [] })).toEqual(['weight', 'total']);
  });

  it('is completion, for a patient who has only ticked tasks', () => {
    expect(leadingKeys(['completion'])).toEqual(['completion']);
  });
});

it.each([
  [{ kind: 'rise', field: 'weight', days: 3 }, 'weight'],
  [{ kind: 'reading', field: 'diastolic' }, 'blood_pressure'],
  [{ kind: 'score', assessmentId: 'daily', scaleId: 'mood' }, 'mood'],
  [{ kind: 'answer', assessmentId: 'daily', questionId: 'sore' }, 'pain'],
  [{ kind: 'answer', assessmentId: 'daily', questionId: 'fever' }, null],
  [{ kind: 'adherence' }, 'completion'],
  [{ kind: 'task', templateId: 'pills' }, null],
])('finds the chart of a rule that watches %o', (watch, key) => {
  expect(keyOfWatch(watch, progress)).toBe(key);
});

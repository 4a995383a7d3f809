import { expect, it } from 'vitest';
import { describeCause } from './alertCause';

const UNITS = { weight: 'kg', diastolic: 'mmHg', heart_rate: 'bpm' };
const formats = {
  number: String,
  percent: (percent) => `${percent}%`,
  withUnit: (field, stored) => `${stored} ${UNITS[field]}`,
};

function causeOf(watch, breach, { language = 'en', ...fields } = {}) {
  const alert = {
    rule: { watch, operator: 'lt', threshold: 60 },
    subject: null,
    state: 'open',
    currentAdherencePct: 50,
    breaches: [{ valueLabel: null, pressure: null, entryChange: null, threshold: 60, ...breach }],
    ...fields,
  };
  return describeCause(alert, { language, ...formats });
}

const pressure = { systolic: 203, diastolic: 101 };

it.each([
  ['203/101 mmHg', { kind: 'reading', field: 'systolic' }, { value: 203, pressure }],
  ['Heart rate: 135 bpm', { kind: 'reading', field: 'heart_rate' }, { value: 135 }],
  ['Up 2.4 kg', { kind: 'rise', field: 'weight', days: 3 }, { value: 2.4 }],
  [
    '82 kg, 2 kg above the target of 80 kg',
    { kind: 'target', field: 'weight', direction: 'up' },
    { value: 2, target: 80 },
  ],
  ['Heart rate: 300 bpm', { kind: 'out_of_range', type: 'heart_rate' }, { value: 300 }],
  ['Weight: nothing logged for 4 days', { kind: 'no_reading', type: 'weight' }, { value: 4 }],
  ['Adherence is below 60%', { kind: 'adherence' }, { value: 55 }],
])('says "%s" of a rule that needs no subject', (headline, watch, breach) => {
  expect(causeOf(watch, breach)).toEqual({ headline, details: [] });
});

it.each([
  ['Mood: 14', 'score', 14],
  ['“Mood” skipped or missed 3 times in a row', 'task', 3],
  ['“Mood” unanswered for 3 days', 'unanswered', 3],
])('says "%s" with the rule’s subject', (headline, kind, value) => {
  expect(causeOf({ kind }, { value }, { subject: 'Mood' }).headline).toBe(headline);
});

it('calls a question by its short name', () => {
  const cause = causeOf(
    { kind: 'answer' },
    { value: 9 },
    { subject: 'How bad?', shortName: 'Pain' }
  );

  expect(cause).toEqual({ headline: 'Pain 9', details: [] });
});

it('gives the question with an answer that has no short name', () => {
  const cause = causeOf({ kind: 'answer' }, { value: 1, valueLabel: 'Yes' }, { subject: 'Dizzy?' });

  expect(cause).toEqual({ headline: 'Yes', details: ['Dizzy?'] });
});

it('says that the reading has been deleted since', () => {
  const cause = causeOf(
    { kind: 'reading', field: 'heart_rate' },
    { value: 135, entryChange: 'deleted' }
  );

  expect(cause.details).toEqual(['Reading deleted since']);
});

it('speaks the reader’s language', () => {
  const cause = causeOf(
    { kind: 'rise', field: 'weight', days: 3 },
    { value: 2 },
    { language: 'es' }
  );

  expect(cause.headline).toBe('Subió 2 kg');
});

import { describe, expect, it } from 'vitest';
import { isScoredAlike, rulesJudging, scoringIdOf } from './rescoring';

const [no, yes] = [
  { id: 'no', label: 'No', points: 0 },
  { id: 'yes', label: 'Yes', points: 1 },
];
const swelling = {
  id: 'swelling',
  type: 'single',
  text: 'Swollen?',
  weight: 1,
  options: [no, yes],
};
const fever = { id: 'fever', type: 'number', weight: 0, unit: '°F', min: null, max: null };
const asked = { questions: [swelling, fever], conversion: [], rules: [{ id: 'own' }] };
const rules = [
  { id: 'score', watch: { kind: 'score' } },
  { id: 'swelling', watch: { kind: 'answer', questionId: 'swelling' } },
  { id: 'fever', watch: { kind: 'answer', questionId: 'fever' } },
];

it.each([
  [
    'wording and order',
    { questions: [fever, { ...swelling, text: 'Puffy?', options: [yes, no] }] },
    ['score', 'swelling', 'fever'],
  ],
  ['a weight', { questions: [{ ...swelling, weight: 10 }, fever] }, ['swelling', 'fever']],
  ['the conversion table', { conversion: [{ raw: 0, score: 100 }] }, ['swelling', 'fever']],
  [
    'a choice’s points',
    { questions: [{ ...swelling, options: [no, { ...yes, points: 3 }] }, fever] },
    ['fever'],
  ],
  ['a unit', { questions: [swelling, { ...fever, unit: '°C' }] }, ['score', 'swelling']],
])('after a change of %s, adds only the rules that it leaves fitting', (_what, change, fitting) => {
  const judging = rulesJudging(asked, { ...asked, ...change, rules });

  expect(judging.map(({ id }) => id)).toEqual(['own', ...fitting]);
});

it('keeps the id that phones have stored for a total with no conditions', () => {
  expect(scoringIdOf('check', asked)).toBe('fa8abf80-4977-5706-bd6d-d2f72b547c1e');
});

it('scores a total differently once a question that counts has a condition', () => {
  const showIf = { questionId: 'fever', operator: 'gt', threshold: 100 };
  const changed = { ...asked, questions: [fever, { ...swelling, showIf }] };

  expect(scoringIdOf('check', changed)).not.toBe(scoringIdOf('check', asked));
});

describe('a scale that is made of another', () => {
  const signs = { id: 'signs', name: 'Signs', memberIds: ['swelling'], method: 'sum' };
  const heat = { id: 'heat', name: 'Heat', memberIds: ['fever'], method: 'sum' };
  const summary = { id: 'summary', name: 'Summary', memberIds: ['signs'], method: 'mean' };
  const before = { ...asked, scales: [signs, heat, summary] };
  const worthNothing = { ...swelling, options: [no, { ...yes, points: null }] };

  it.each([
    ['a name', { scales: [{ ...signs, name: 'Swelling' }, heat, summary] }, true],
    ['another scale', { scales: [signs, { ...heat, method: 'mean' }, summary] }, true],
    ['a weight', { questions: [{ ...swelling, weight: 0 }, fever] }, true],
    [
      'its member’s transform',
      { scales: [{ ...signs, transform: { times: 2, plus: 0 } }, heat, summary] },
      false,
    ],
    ['the fewest answers', { scales: [signs, heat, { ...summary, fewestAnswered: 1 }] }, false],
    ['a choice to one worth nothing', { questions: [worthNothing, fever] }, false],
  ])('is compared after a change of %s', (_what, change, isAlike) => {
    const watch = { kind: 'score', scaleId: 'summary' };

    expect(isScoredAlike(watch, before, { ...before, ...change })).toBe(isAlike);
  });
});

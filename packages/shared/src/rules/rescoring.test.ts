import { expect, it } from 'vitest';
import { rulesJudging } from './rescoring';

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

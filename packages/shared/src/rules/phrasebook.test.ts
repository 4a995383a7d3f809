import { expect, it } from 'vitest';
import { phrasebookOf } from './phrasebook';
import { translateAlert } from './storedWords';

const phrasebook = phrasebookOf([
  { key: 'check/side/right/label', original: 'Right', text: 'Derecha' },
  { key: 'check/dose/right/label', original: 'Right', text: 'Correcta' },
  { key: 'check/title', original: 'Knee check', text: 'Control de rodilla' },
  { key: 'check/pain/name', original: 'Pain', text: 'Dolor' },
]);

it('gives one word the translation that its own question has', () => {
  expect([phrasebook('Right', 'side'), phrasebook('Right', 'dose')]).toEqual([
    'Derecha',
    'Correcta',
  ]);
});

it('borrows no translation from another item', () => {
  expect(phrasebook('Right', 'mood')).toBe('Right');
});

it('translates both parts of an alert about a scale', () => {
  const rule = {
    id: 'rule',
    advice: '',
    watch: { kind: 'score', assessmentId: 'check', scaleId: 'pain' },
  };

  const { subject } = translateAlert(
    { rule, subject: 'Knee check: Pain', breaches: [] },
    phrasebook
  );

  expect(subject).toBe('Control de rodilla: Dolor');
});

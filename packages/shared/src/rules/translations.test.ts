import { expect, it } from 'vitest';
import { offeredOptions } from './choices';
import { inLanguage, textsOf } from './translations';

const symptoms = {
  id: 'symptoms',
  type: 'multi',
  text: 'Any of these?',
  options: [{ id: 'none', label: 'None', points: 0 }],
};

function pathwayWith(...translations) {
  return {
    stages: [{ id: 'first', name: 'First week' }],
    taskTemplates: [{ id: 'tablets', title: 'Take two tablets', instructions: '' }],
    contentItems: [],
    assessments: [{ id: 'check', title: 'Check-in', questions: [symptoms] }],
    alertRules: [{ id: 'rule', advice: 'Call us.' }],
    translations,
  };
}

const tablets = { key: 'tablets/title', text: 'Tome dos', original: 'Take two tablets' };

it('gives a reader their own language', () => {
  expect(inLanguage(pathwayWith(tablets), 'es').taskTemplates[0].title).toBe('Tome dos');
});

it('gives the original where a text has no translation', () => {
  expect(inLanguage(pathwayWith(tablets), 'es').stages[0].name).toBe('First week');
});

it('never shows a translation of an earlier dose', () => {
  const outdated = { ...tablets, text: 'Tome una', original: 'Take one tablet' };

  expect(inLanguage(pathwayWith(outdated), 'es').taskTemplates[0].title).toBe('Take two tablets');
});

it('offers the same choices in both languages', () => {
  const none = { key: 'check/symptoms/none/label', text: 'Nada', original: 'None' };
  const [question] = inLanguage(pathwayWith(none), 'es').assessments[0].questions;

  expect(offeredOptions(question, 'es').map(({ label }) => label)).toEqual(['Nada']);
});

it('lists every text that is not empty, with advice first', () => {
  expect(
    textsOf({ name: 'Knee', treatment: 'Surgery', definition: pathwayWith() }).map(
      ({ original }) => original
    )
  ).toEqual([
    'Call us.',
    'First week',
    'Take two tablets',
    'Check-in',
    'Any of these?',
    'None',
    'Knee',
    'Surgery',
  ]);
});

import { expect, it } from 'vitest';
import { withDecision } from '../rules/ownChanges';
import { inUseFirst, readingsInUse } from './readingsInUse';

const schedule = { startDate: '2027-03-01', hold: null, isPaused: false };
const empty = { stages: [], taskTemplates: [], alertRules: [] };
const forStoma = { match: 'any', optionIds: ['stoma'] };

it('lists what tasks ask for, then targets, then what rules watch, each once', () => {
  const pathway = {
    ...empty,
    taskTemplates: [{ id: 'fever', kind: 'reading', reading: 'temperature' }, { id: 'walk' }],
    targets: [{ field: 'weight' }],
    alertRules: [
      { watch: { kind: 'reading', field: 'diastolic' } },
      { watch: { kind: 'no_reading', type: 'weight' } },
      { watch: { kind: 'adherence' } },
    ],
  };

  expect(readingsInUse(pathway, schedule)).toEqual(['temperature', 'weight', 'blood_pressure']);
});

it('leaves out what is only for other patients', () => {
  const pathway = {
    ...empty,
    taskTemplates: [{ id: 'bag', kind: 'reading', reading: 'fluid_out', onlyFor: forStoma }],
    alertRules: [{ watch: { kind: 'reading', field: 'fluid_out' }, onlyFor: forStoma }],
  };
  const answer = { action: 'answer_options', answers: { stoma: false } };

  expect(readingsInUse(pathway, withDecision(schedule, 'answer', answer))).toEqual([]);
});

it('includes a reading that staff asked of this patient alone', () => {
  const task = {
    action: 'add_task',
    kind: 'reading',
    reading: 'oxygen',
    from: '2027-03-02',
    until: null,
  };

  expect(readingsInUse(empty, withDecision(schedule, 'own', task))).toEqual(['oxygen']);
});

it('puts the kinds in use before the others', () => {
  expect(inUseFirst(['oxygen', 'sleep']).slice(0, 4)).toEqual([
    'oxygen',
    'sleep',
    'steps',
    'heart_rate',
  ]);
});

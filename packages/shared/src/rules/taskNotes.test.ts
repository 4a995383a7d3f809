import { expect, it } from 'vitest';
import { taskKindOf, waitsForStaff, withRecord } from './taskNotes';

it.each([
  [{ kind: 'exercise', keepsDates: true }, 'exercise'],
  [{ keepsDates: true }, 'medicine'],
  [{ keepsDates: false }, 'other'],
])('takes the template %j to be of the kind %s', (template, kind) => {
  expect(taskKindOf(template)).toBe(kind);
});

it.each([
  ['Too much pain', 'exercise'],
  ['I was told not to', 'exercise'],
  ['Too tired. And short of breath', 'exercise'],
  ['Too tired', 'medicine'],
  ['Demasiado cansancio', 'medicine'],
])('has "%s" wait for staff as the reason for skipping %s', (words, kind) => {
  expect(waitsForStaff({ state: 'skipped', words }, kind)).toBe(true);
});

it.each(['Too tired', 'Demasiado cansancio'])('spares staff "%s" on an exercise', (words) => {
  expect(waitsForStaff({ state: 'skipped', words }, 'exercise')).toBe(false);
});

it('has "Too tired" wait for staff when it was typed as a note', () => {
  expect(waitsForStaff({ state: 'done', words: 'Too tired' }, 'exercise')).toBe(true);
});

it('lays a note over a task once, when the server has it and only its reply was lost', () => {
  const record = { kind: 'task', clientId: 'first', state: 'done', note: 'Stiff' };
  const task = { state: 'done', notes: [{ id: 'first', state: 'done', words: 'Stiff' }] };

  expect(withRecord(task, record, null).notes).toHaveLength(1);
});

import { expect, it } from 'vitest';
import { isSameTask, keyOfTask } from './taskKey';

const walk = { templateId: 'walk', dueDate: '2027-03-01', versionId: 'first', title: 'Walk' };

it('keeps a task the same through a publication', () => {
  expect(isSameTask(walk, { ...walk, versionId: 'second', title: 'Short walk' })).toBe(true);
});

it('tells apart one template on two days', () => {
  expect(isSameTask(walk, { ...walk, dueDate: '2027-03-02' })).toBe(false);
});

it('tells apart two templates on one day', () => {
  expect(isSameTask(walk, { ...walk, templateId: 'ice' })).toBe(false);
});

it('leaves all else out of the key', () => {
  expect(keyOfTask(walk)).toEqual({ templateId: 'walk', dueDate: '2027-03-01' });
});

import { describe, expect, it } from 'vitest';
import { withReadings } from './readingTasks';

const DATE = '2027-03-01';
const author = { id: 'margaret', name: 'Margaret' };

function task(time, fields = {}) {
  const dueAt = time && `${DATE}T${time}:00Z`;
  const words = { kind: 'reading', reading: 'weight' };
  return {
    templateId: `at ${time}`,
    dueDate: DATE,
    slot: 0,
    dueAt,
    state: 'due',
    ...words,
    ...fields,
  };
}

function reading(id, time, fields = {}) {
  const start = `${DATE}T${time}:00Z`;
  const values = { type: 'weight', value: 70, value2: null, source: 'manual' };
  return {
    id,
    start,
    end: null,
    date: DATE,
    changedAt: start,
    isDeleted: false,
    ...values,
    ...fields,
  };
}

const twiceADay = [task('08:00'), task('20:00')];
const completers = (tasks, changes) =>
  withReadings(tasks, changes, author).map(({ measurement }) => measurement?.id);

describe('a reading', () => {
  it('completes the nearest task', () => {
    expect(completers(twiceADay, [reading('late', '15:00')])).toEqual([undefined, 'late']);
  });

  it('completes the other task when a nearer reading has the nearest', () => {
    const changes = [reading('second', '08:30'), reading('first', '08:00')];

    expect(completers(twiceADay, changes)).toEqual(['first', 'second']);
  });

  it('goes to a task for any time of day rather than one that is hours away', () => {
    expect(completers([task('20:00'), task(null)], [reading('early', '08:00')])).toEqual([
      undefined,
      'early',
    ]);
  });

  it('completes no task of another date', () => {
    const yesterdays = reading('old', '08:00', { date: '2027-02-28' });

    expect(completers(twiceADay, [yesterdays])).toEqual([undefined, undefined]);
  });

  it('completes no second task as its copy from the health store', () => {
    const done = withReadings(twiceADay, [reading('scale', '08:00', { source: 'device' })], author);
    const copy = reading('copy', '08:01', { source: 'health_store' });

    expect(completers(done, [copy])).toEqual(['scale', undefined]);
  });

  it('frees its task when it is deleted', () => {
    const done = withReadings(twiceADay, [reading('wrong', '08:00')], author);
    const deletion = reading('wrong', '08:00', { isDeleted: true });

    expect(withReadings(done, [deletion], author)[0]).toMatchObject({ state: 'due' });
  });
});

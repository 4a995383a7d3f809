import { afterMidnight } from '#store/day/dayProgress.ts';

const task = (templateId, fields) => ({
  templateId,
  dueDate: '2027-03-01',
  state: 'due',
  notes: [],
  ...fields,
});
const change = (templateId, state) => ({
  kind: 'task',
  templateId,
  dueDate: '2027-03-01',
  state,
  note: '',
});

describe('a day that is over', () => {
  it.each([
    ['keeps a task that was due all day', task('pumps'), [], 1],
    ['loses an unfinished task that came late', task('pumps', { isAddedLate: true }), [], 0],
    [
      'keeps a late task that is ticked on this phone',
      task('pumps', { isAddedLate: true }),
      [change('pumps', 'done')],
      1,
    ],
    [
      'loses a late task that is undone on this phone',
      task('pumps', { isAddedLate: true, state: 'done' }),
      [change('pumps', 'due')],
      0,
    ],
  ])('%s', (_name, onlyTask, records, count) => {
    expect(afterMidnight({ tasks: [onlyTask] }, records).tasks).toHaveLength(count);
  });
});

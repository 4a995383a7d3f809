import { amendmentOf } from './amendmentOf';

const times = [{ slot: 0, at: '08:00' }];
const task = { instructions: 'One tablet.', times, changes: [] };

it('holds only what was edited', () => {
  expect(amendmentOf(task, { instructions: 'Two tablets.', times })).toEqual({
    instructions: 'Two tablets.',
  });
});

it('takes a time that was removed and added again for no edit', () => {
  const typed = { instructions: 'One tablet.', times: [{ slot: 1, at: '08:00' }] };

  expect(amendmentOf(task, typed)).toEqual({});
});

it('repeats an earlier change when nothing was edited', () => {
  const changes = [{ decision: { action: 'amend_task', instructions: 'One tablet.' } }];

  expect(amendmentOf({ ...task, changes }, task)).toEqual({ instructions: 'One tablet.' });
});

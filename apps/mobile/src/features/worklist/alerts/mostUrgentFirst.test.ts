import { mostUrgentFirst } from './mostUrgentFirst';

const alert = (severity, state, hour) => ({
  rule: { severity },
  state,
  history: [],
  createdAt: `2027-03-01T${hour}:00:00Z`,
});

it.each([
  ['the more severe', alert('high', 'acknowledged', 12), alert('medium', 'open', 10)],
  ['the unacknowledged', alert('high', 'open', 12), alert('high', 'acknowledged', 10)],
  ['the older', alert('high', 'open', 10), alert('high', 'open', 12)],
])('puts %s of two alerts first', (_which, first, second) => {
  expect(mostUrgentFirst([second, first])).toEqual([first, second]);
});

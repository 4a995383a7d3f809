import { expect, it } from 'vitest';
import { groupByTemplate, knownTimeOf, nearestTime } from './taskTimes';

const at = (time) => `2027-03-01T${time}:00Z`;
const task = (templateId, dueAt = null, fields = {}) => ({ templateId, dueAt, ...fields });

it('lists what needs a call, then what has times, and then the rest in their order', () => {
  const tasks = [
    task('walk'),
    task('iron', at('12:00')),
    task('pumps'),
    task('aspirin', at('08:00')),
    task('aspirin', at('20:00')),
    task('drink', null, { needsCall: true }),
  ];

  const order = groupByTemplate(tasks).map(([first]) => first.templateId);

  expect(order).toEqual(['drink', 'aspirin', 'iron', 'walk', 'pumps']);
});

it('lists a medicine before an exercise that begins earlier', () => {
  const tasks = [task('pumps', at('07:00')), task('aspirin', at('21:00'), { kind: 'medicine' })];

  expect(groupByTemplate(tasks).map(([first]) => first.templateId)).toEqual(['aspirin', 'pumps']);
});

it('puts a template’s times together, earliest first', () => {
  const [evening, morning] = [task('aspirin', at('20:00')), task('aspirin', at('08:00'))];

  expect(groupByTemplate([evening, morning])).toEqual([[morning, evening]]);
});

it.each([
  ['13:59', '08:00'],
  ['14:00', '08:00'],
  ['14:01', '20:00'],
])('at %s, takes %s as the nearest of 08:00 and 20:00', (now, nearest) => {
  const times = [task('pumps', at('08:00')), task('pumps', at('20:00'))];

  expect(nearestTime(times, Date.parse(at(now))).dueAt).toBe(at(nearest));
});

it('gives no time for a task that needs a call', () => {
  expect(knownTimeOf(task('drink', at('08:00'), { needsCall: true }))).toBeNull();
});

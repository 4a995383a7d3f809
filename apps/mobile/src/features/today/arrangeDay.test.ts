import { offerOf } from '@mendalong/shared/rules/taskOffer';
import { arrangeDay } from './arrangeDay';

/** By the phone's own clock, which decides the part of the day. */
const at = (time) => new Date(`2027-03-01T${time}`);

function task(templateId, time, fields = {}) {
  const dueAt = time ? at(time).toISOString() : null;
  return { templateId, dueAt, dueDate: '2027-03-01', slot: 0, state: 'due', ...fields };
}
const dose = (time, fields = {}) => task('aspirin', time, { kind: 'medicine', ...fields });
const checkIn = { assessmentId: 'checkIn' };

function arrangedAt(time, tasks, assessments = []) {
  const nowMs = at(time).getTime();
  return arrangeDay({ tasks, assessments, nowMs, offerOf: (each) => offerOf(each, tasks, nowMs) });
}

it('leads with what needs a call', () => {
  const tasks = [dose('08:00'), task('drink', null, { needsCall: true })];

  expect(arrangedAt('08:00', tasks).lead.id).toBe('drink');
});

it('leads with a dose on offer, before an exercise that is overdue', () => {
  const tasks = [task('slides', '10:00'), dose('08:00'), dose('20:00', { slot: 1 })];

  expect(arrangedAt('19:30', tasks).lead).toEqual({ id: 'aspirin', slot: 1 });
});

it.each(['06:00', '21:00'])('never leads with an 08:00 dose at %s', (time) => {
  expect(arrangedAt(time, [dose('08:00')]).lead).toBeUndefined();
});

it('leads with the check-in while no task’s time has come', () => {
  expect(arrangedAt('08:00', [task('slides', '10:00')], [checkIn]).lead.id).toBe('checkIn');
});

it('leads with nothing while advice stands above', () => {
  const day = { tasks: [task('walk')], assessments: [], offerOf: () => 'open', nowMs: 0 };

  expect(arrangeDay({ ...day, needsAttention: true }).lead).toBeUndefined();
});

it('places a task by its next open time', () => {
  const tasks = [dose('08:00', { state: 'done' }), dose('20:00', { slot: 1 })];

  expect(arrangedAt('09:00', tasks).groups).toEqual([{ name: 'evening', ids: ['aspirin'] }]);
});

it('puts what can be done at any time above the parts of the day that have not begun', () => {
  const tasks = [dose('08:00'), task('slides', '10:00'), task('bend', '15:00'), task('walk')];

  const names = arrangedAt('08:00', tasks).groups.map(({ name }) => name);

  expect(names).toEqual(['morning', 'anyTime', 'afternoon']);
});

it('does not fold a medicine away while a dose whose time has passed is unrecorded', () => {
  const tasks = [dose('08:00'), dose('20:00', { slot: 1, state: 'done' })];

  expect(arrangedAt('21:00', tasks).settledIds).toEqual([]);
});

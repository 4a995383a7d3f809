import { taskTemplate, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { blankOffset, repeatsOfLast } from './typedOffsets';
import { toTypedTask, typedTaskSchema } from './typedTask';

const typedFrom = (task) => toTypedTask(task, { ...testPathway, taskTemplates: [task] });
const offset = (fields) => ({ ...blankOffset(0), ...fields });
const withOffsets = (...offsets) => ({
  ...typedFrom(taskTemplate('Drink', { frequency: 'once' })),
  fromProcedure: true,
  offsets,
});

it.each([
  ['a plain task', {}],
  [
    'a cycle',
    { frequency: 'cycle', cycle: { daysOn: 21, daysOff: 7 }, times: [{ slot: 3, at: '08:00' }] },
  ],
  ['a reading', { kind: 'reading', reading: 'weight' }],
  [
    'a task from the procedure',
    { frequency: 'once', offsets: [{ slot: 2, minutes: -90 }], dayFrom: 0, dayTo: 1 },
  ],
])('saves %s as it was opened', (_what, fields) => {
  const task = taskTemplate('Walk', fields);

  expect(typedTaskSchema.parse(typedFrom(task))).toEqual(task);
});

it('derives the days of a task from the procedure, whatever days were typed', () => {
  const typed = {
    ...withOffsets(offset({ hours: '48' })),
    dayTo: { count: '', isBeforeStart: false },
  };

  expect(typedTaskSchema.parse(typed)).toMatchObject({
    offsets: [{ slot: 0, minutes: -2880 }],
    dayFrom: -1,
    dayTo: -1,
  });
});

it('drops the offsets of a task that is no longer a one-off', () => {
  const typed = withOffsets(offset({ hours: '5' }));

  const task = typedTaskSchema.parse({ ...typed, when: { ...typed.when, frequency: 'daily' } });

  expect(task).not.toHaveProperty('offsets');
});

it.each([
  ['offsetRequired', [offset()]],
  ['offsetOutOfRange', [offset({ hours: '337' })]],
  ['offsetRepeated', [offset({ hours: '1,5' }), offset({ slot: 1, minutes: '90' })]],
])('names %s', (message, offsets) => {
  expect(typedTaskSchema.safeParse(withOffsets(...offsets)).error.issues).toMatchObject([
    { message, path: ['offsets', offsets.length - 1, 'hours'] },
  ]);
});

it('repeats an offset towards the procedure', () => {
  expect(repeatsOfLast([offset({ hours: '5' })], [], { gapMinutes: 15, count: 3 }).added).toEqual([
    { slot: 1, hours: '4', minutes: '45', isBefore: true },
    { slot: 2, hours: '4', minutes: '30', isBefore: true },
  ]);
});

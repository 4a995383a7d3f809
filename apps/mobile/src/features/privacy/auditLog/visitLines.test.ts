import { linesOf } from './visitLines';

const at = (time) => `2027-03-01T${time}:00Z`;
const activity = (fields) => ({
  id: 1,
  action: 'read',
  subject: 'tasks',
  deed: null,
  isAutomatic: false,
  times: [at('09:00')],
  ...fields,
});

it.each([
  ['copied', { isAutomatic: true }],
  ['viewedOrCopied', { isAutomatic: null }],
  ['listed', { subject: 'worklist' }],
  ['exported', { subject: 'export', isAutomatic: null }],
  ['changed', { action: 'change', subject: 'updates', isAutomatic: null }],
  ['sentUpdate', { action: 'change', subject: 'updates', deed: 'sentUpdate' }],
])('says %s of %j', (verb, fields) => {
  expect(linesOf([activity(fields)])).toMatchObject([{ verb }]);
});

it('puts the parts that were viewed on one line', () => {
  const lines = linesOf([activity({ id: 2, subject: 'alerts' }), activity()]);

  expect(lines).toMatchObject([{ verb: 'viewed', subjects: ['tasks', 'alerts'] }]);
});

it('joins times that are close, and keeps a later one apart', () => {
  const [{ spans }] = linesOf([activity({ times: [at('09:00'), at('09:10'), at('14:30')] })]);

  expect(spans).toEqual([
    { from: at('09:00'), to: at('09:10') },
    { from: at('14:30'), to: at('14:30') },
  ]);
});

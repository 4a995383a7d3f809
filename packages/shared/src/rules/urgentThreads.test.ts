import { expect, it } from 'vitest';
import { hasUnreadUrgent } from './threads';

const ordinary = { answersId: 'reply' };
const urgent = { answersId: 'reply', isUrgent: true };

it.each([
  ['an urgent update that is unopened', { isUrgent: true, seenAnswers: null, replies: [] }, true],
  ['an urgent answer that is new', { seenAnswers: 1, replies: [ordinary, urgent] }, true],
  [
    'an ordinary answer after an urgent one that was read',
    { seenAnswers: 1, replies: [urgent, ordinary] },
    false,
  ],
  [
    'an ordinary answer to an urgent update that was read',
    { isUrgent: true, seenAnswers: 0, replies: [ordinary] },
    false,
  ],
])('knows whether %s leads on Today', (_case, update, leads) => {
  expect(hasUnreadUrgent(update, [])).toBe(leads);
});

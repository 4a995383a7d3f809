import { describe, expect, it } from 'vitest';
import { isUnread, latestReplies } from './threads';

const replyFrom = (authorId, id) => ({
  id,
  author: { id: authorId },
  answersId: null,
  needsAnswer: true,
});
const answer = { id: 'answer', author: { id: 'nurse' }, answersId: 'first', needsAnswer: false };
const update = (fields) => ({ id: 'update', seenAnswers: null, replies: [], ...fields });

describe('an update', () => {
  it('is unread until it is opened', () => {
    expect(isUnread(update({}), [])).toBe(true);
  });

  it('is read once opened on this phone, before the server knows', () => {
    expect(isUnread(update({}), [{ updateId: 'update', seenAnswers: 0 }])).toBe(false);
  });

  it('stays unread when another is opened', () => {
    expect(isUnread(update({}), [{ updateId: 'another', seenAnswers: 0 }])).toBe(true);
  });

  it('stays read after a reply', () => {
    const replied = update({ seenAnswers: 0, replies: [replyFrom('patient', 'first')] });

    expect(isUnread(replied, [])).toBe(false);
  });

  it('is unread again after an answer', () => {
    expect(isUnread(update({ seenAnswers: 0, replies: [answer] }), [])).toBe(true);
  });
});

it('asks staff to answer each person once', () => {
  const replies = [
    replyFrom('patient', 'first'),
    answer,
    replyFrom('carer', 'second'),
    replyFrom('patient', 'third'),
  ];

  expect(latestReplies(update({ replies })).map(({ id }) => id)).toEqual(['third', 'second']);
});

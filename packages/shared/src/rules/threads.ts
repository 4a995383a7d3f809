import type { Update, UpdateReadRecord, UpdateReply } from '../contracts/updates';

export function answerCount({ replies }: Update): number {
  return replies.filter((reply) => reply.answersId !== null).length;
}

/** The message with which a patient or carer began the thread, if one of them did. */
export function openingMessage(update: Update): UpdateReply | undefined {
  return update.replies.find(({ id }) => id === update.id);
}

/** False for a patient's or carer's message that staff have not answered. */
export function hasStaffWords(update: Update): boolean {
  return !update.isFromMember || answerCount(update) > 0;
}

/** An update is unread until opened, and again after each answer. `reads` may not have been synced yet. */
export function isUnread(update: Update, reads: UpdateReadRecord[]): boolean {
  if (!hasStaffWords(update)) return false;
  const marks = [update, ...reads.filter((read) => read.updateId === update.id)];
  return !marks.some(
    ({ seenAnswers }) => seenAnswers !== null && seenAnswers >= answerCount(update)
  );
}

/** The patient's and each carer's latest reply. Answering it answers their earlier ones too. */
export function latestReplies({ replies }: Update): UpdateReply[] {
  const fromMembers = replies.filter((reply) => reply.answersId === null);
  return [...new Map(fromMembers.map((reply) => [reply.author?.id, reply])).values()];
}

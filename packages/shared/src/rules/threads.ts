import type { Update, UpdateReadRecord, UpdateReply } from '../contracts/updates';

export function answerCount({ replies }: Update): number {
  return replies.filter((reply) => reply.answersId !== null).length;
}

/** An update is unread until opened, and again after each answer. `reads` may not have been synced yet. */
export function isUnread(update: Update, reads: UpdateReadRecord[]): boolean {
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

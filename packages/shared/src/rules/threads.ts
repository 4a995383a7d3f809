import type { Update, UpdateReadRecord, UpdateReply } from '../contracts/updates';

export function answerCount({ replies }: Update): number {
  return replies.filter((reply) => reply.answersId !== null).length;
}

/** Until it is opened, and again after each answer. `reads` are those that the server may lack. */
export function isUnread(update: Update, reads: UpdateReadRecord[]): boolean {
  const marks = [update, ...reads.filter((read) => read.updateId === update.id)];
  return !marks.some(
    ({ seenAnswers }) => seenAnswers !== null && seenAnswers >= answerCount(update)
  );
}

/** Each person's latest unanswered reply. Answering it answers their earlier ones too. */
export function repliesToAnswer({ replies }: Update): UpdateReply[] {
  const unanswered = replies.filter((reply) => reply.needsAnswer);
  return [...new Map(unanswered.map((reply) => [reply.author?.id, reply])).values()];
}

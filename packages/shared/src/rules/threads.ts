import type { Update, UpdateReadRecord, UpdateReply } from '../contracts/updates';

export function answerCount(update: Update): number {
  return answersIn(update).length;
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
  const seen = mostAnswersSeen(update, reads);
  return seen === null || seen < answerCount(update);
}

/** Whether the update is urgent and unopened, or an urgent answer has come since it was last opened. */
export function hasUnreadUrgent(update: Update, reads: UpdateReadRecord[]): boolean {
  const seen = mostAnswersSeen(update, reads);
  if (seen === null && update.isUrgent) return true;
  return answersIn(update)
    .slice(seen ?? 0)
    .some((answer) => answer.isUrgent);
}

/** The patient's and each carer's latest reply. Answering it answers their earlier ones too. */
export function latestReplies({ replies }: Update): UpdateReply[] {
  const fromMembers = replies.filter((reply) => reply.answersId === null);
  return [...new Map(fromMembers.map((reply) => [reply.author?.id, reply])).values()];
}

function answersIn({ replies }: Update): UpdateReply[] {
  return replies.filter((reply) => reply.answersId !== null);
}

/** Null until the update has been opened. */
function mostAnswersSeen(update: Update, reads: UpdateReadRecord[]): number | null {
  const marks = [update, ...reads.filter((read) => read.updateId === update.id)];
  const counts = marks.flatMap(({ seenAnswers }) => seenAnswers ?? []);
  return counts.length > 0 ? Math.max(...counts) : null;
}

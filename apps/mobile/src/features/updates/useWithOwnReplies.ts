import type { Update, UpdateReply } from '@mendalong/shared/contracts/updates';
import { useProfile } from '#store/hooks.ts';
import { useOwnRecords } from '#store/useOwnRecords.ts';

/** The update, with the replies written on this phone that the server's copy still lacks. */
export function useWithOwnReplies(update: Update): Update {
  const { user } = useProfile();
  const knownIds = new Set(update.replies.map((reply) => reply.id));
  const ownReplies = useOwnRecords('reply', 0)
    .filter((record) => record.updateId === update.id && !knownIds.has(record.clientId))
    .map((record): UpdateReply => ({
      id: record.clientId,
      author: user,
      answersId: null,
      body: record.body,
      writtenAt: record.changedAt,
      needsAnswer: true,
    }));
  return { ...update, replies: [...update.replies, ...ownReplies] };
}

import type { Profile } from '@mendalong/shared/contracts/profile';
import type {
  MessageRecord,
  ReplyRecord,
  Update,
  UpdateReply,
} from '@mendalong/shared/contracts/updates';
import { useShallow } from 'zustand/react/shallow';
import { useOutbox, useProfile, useSpace } from '#store/hooks.ts';

type Writing = MessageRecord | ReplyRecord;

/** Refused ones too, so that words never vanish from the thread where they were written. */
function useOwnWriting(): Writing[] {
  const { enrolmentId } = useSpace();
  return useOutbox(
    useShallow(({ entries }) =>
      entries
        .map(({ record }) => record)
        .filter((record) => record.kind === 'message' || record.kind === 'reply')
        .filter((record) => record.enrolmentId === enrolmentId)
    )
  );
}

/** The update, with the replies written on this phone that the server's copy still lacks. */
export function useWithOwnReplies(update: Update): Update {
  const { user } = useProfile();
  const knownIds = new Set(update.replies.map((reply) => reply.id));
  const ownReplies = useOwnWriting()
    .filter((record) => record.kind === 'reply' && record.updateId === update.id)
    .filter((record) => !knownIds.has(record.clientId))
    .map((record) => replyFrom(record, user));
  return { ...update, replies: [...update.replies, ...ownReplies] };
}

/** The feed, under the threads begun on this phone that it still lacks. They need no feed to show. */
export function useWithOwnThreads(feed: Update[] | undefined): Update[] | undefined {
  const { user } = useProfile();
  const isCarer = useSpace().role === 'carer';
  const knownIds = new Set(feed?.map((update) => update.id));
  const ownThreads = useOwnWriting()
    .filter((record) => record.kind === 'message' && !knownIds.has(record.clientId))
    .reverse()
    .map((record): Update => ({
      id: record.clientId,
      authorName: null,
      audience: 'patient',
      carerName: isCarer ? user.name : null,
      isFromMember: true,
      isUrgent: false,
      followUps: [],
      body: '',
      createdAt: record.changedAt,
      readBy: [],
      seenAnswers: null,
      replies: [replyFrom(record, user)],
    }));
  return ownThreads.length === 0 ? feed : [...ownThreads, ...(feed ?? [])];
}

function replyFrom(record: Writing, author: Profile['user']): UpdateReply {
  return {
    id: record.clientId,
    author,
    answersId: null,
    body: record.body,
    photos: record.photoIds?.map((id) => ({ id, size: null })),
    writtenAt: record.changedAt,
    needsAnswer: true,
  };
}

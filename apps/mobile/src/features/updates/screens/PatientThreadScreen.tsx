import type { UpdateReply } from '@mendalong/shared/contracts/updates';
import { latestReplies } from '@mendalong/shared/rules/threads';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Wrap } from '#components/ui/layout.ts';
import { OutOfDateNotice } from '#components/ui/OutOfDateNotice.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { answerReply, staffUpdatesQuery } from '#services/api/updates.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { AnswerSheet } from '../components/AnswerSheet';
import { PendingThread } from '../components/PendingThread';
import { ReplyActions } from '../components/ReplyActions';
import { ReplyBubble } from '../components/ReplyBubble';
import { NeedsAnswerBadge, ReadershipBadges } from '../components/staffBadges';
import { ThreadLayout } from '../components/ThreadLayout';
import { useAuthorName } from '../useAuthorName';
import { useGist } from '../useGist';
import { FollowUps } from '../components/FollowUps';

type Props = StaticScreenProps<{ enrolmentId: string; updateId: string }>;

export function PatientThreadScreen({ route }: Props): ReactElement {
  const { enrolmentId, updateId } = route.params;
  const authorName = useAuthorName();
  const gistOf = useGist();
  const openSheet = useOpenSheet();
  const feed = usePagedData(staffUpdatesQuery(enrolmentId));
  const update = feed.data?.find(({ id }) => id === updateId);

  function answer(reply: UpdateReply): void {
    openSheet((close) => (
      <AnswerSheet
        enrolmentId={enrolmentId}
        message={{ id: reply.id, authorName: authorName(reply), words: gistOf(reply) }}
        send={(api, request) => answerReply(api, enrolmentId, reply.id, request)}
        onClose={close}
      />
    ));
  }

  if (!update) return <PendingThread feed={feed} />;
  const answerable = latestReplies(update);
  return (
    <ThreadLayout
      update={update}
      badge={<ReadershipBadges update={update} />}
      onRefresh={feed.refresh}
    >
      {update.replies.map((reply) => (
        <ReplyBubble
          key={reply.id}
          enrolmentId={enrolmentId}
          update={update}
          reply={reply}
          badge={reply.needsAnswer && <NeedsAnswerBadge />}
        >
          {answerable.includes(reply) && (
            <ReplyActions enrolmentId={enrolmentId} reply={reply} onAnswer={() => answer(reply)} />
          )}
        </ReplyBubble>
      ))}
      {update.isFromMember && (
        <Wrap $gap="xs">
          <ReadershipBadges update={update} />
        </Wrap>
      )}
      <FollowUps update={update} />
      <OutOfDateNotice failure={feed.failure} />
    </ThreadLayout>
  );
}

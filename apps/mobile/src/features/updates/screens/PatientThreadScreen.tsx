import type { UpdateReply } from '@mendalong/shared/contracts/updates';
import { latestReplies } from '@mendalong/shared/rules/threads';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { OutOfDateNotice } from '../../../components/ui/OutOfDateNotice';
import { answerReply, staffUpdatesQuery } from '../../../services/api/updates';
import { usePagedData } from '../../../store/usePagedData';
import { AnswerSheet } from '../components/AnswerSheet';
import { PendingThread } from '../components/PendingThread';
import { ReplyActions } from '../components/ReplyActions';
import { ReplyBubble } from '../components/ReplyBubble';
import { NeedsAnswerBadge, ReadershipBadges } from '../components/staffBadges';
import { ThreadLayout } from '../components/ThreadLayout';
import { useAuthorName } from '../useAuthorName';

type Props = StaticScreenProps<{ enrolmentId: string; updateId: string }>;

export function PatientThreadScreen({ route }: Props): ReactElement {
  const { enrolmentId, updateId } = route.params;
  const authorName = useAuthorName();
  // Held here, so that a reply arriving while the nurse types does not close the sheet.
  const [answering, setAnswering] = useState<UpdateReply | null>(null);
  const feed = usePagedData(staffUpdatesQuery(enrolmentId));
  const update = feed.data?.find(({ id }) => id === updateId);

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
          update={update}
          reply={reply}
          badge={reply.needsAnswer && <NeedsAnswerBadge />}
        >
          {answerable.includes(reply) && (
            <ReplyActions
              enrolmentId={enrolmentId}
              reply={reply}
              onAnswer={() => setAnswering(reply)}
            />
          )}
        </ReplyBubble>
      ))}
      <OutOfDateNotice failure={feed.failure} />
      {answering && (
        <AnswerSheet
          message={{ id: answering.id, authorName: authorName(answering), words: answering.body }}
          send={(api, request) => answerReply(api, enrolmentId, answering.id, request)}
          onClose={() => setAnswering(null)}
        />
      )}
    </ThreadLayout>
  );
}

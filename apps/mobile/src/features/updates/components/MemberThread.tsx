import type { Update } from '@mendalong/shared/contracts/updates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Centered } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { CallButton } from '#features/help/components/CallButton.tsx';
import { useMonitoringHours } from '#hooks/useMonitoringHours.ts';
import { useProfile, useSpace, useUnsentEntry } from '#store/hooks.ts';
import { useMarkRead } from '../readState';
import { useWithOwnReplies } from '../useWithOwnReplies';
import { ReplyBubble } from './ReplyBubble';
import { ReplyForm } from './ReplyForm';
import { ThreadLayout } from './ThreadLayout';

interface Props {
  update: Update;
  onRefresh: () => Promise<void>;
}

export function MemberThread({ update, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const canReply = useSpace().status === 'active';
  const isPrivate = update.audience === 'patient' && update.carerName === null;
  const thread = useWithOwnReplies(update);
  useMarkRead(update);

  return (
    <ThreadLayout
      update={thread}
      badge={isPrivate && <Badge icon="lock-closed-outline" label={t('updates.onlyYou')} />}
      footer={canReply && <ReplyForm updateId={update.id} />}
      onRefresh={onRefresh}
    >
      {thread.replies.map((reply) => (
        <ReplyBubble
          key={reply.id}
          update={thread}
          reply={reply}
          badge={reply.author?.id === user.id && <SentBadge replyId={reply.id} />}
        />
      ))}
      {canReply ? <WhoReadsReplies /> : <Notice tone="neutral" message={t('updates.closed')} />}
    </ThreadLayout>
  );
}

function SentBadge({ replyId }: { replyId: string }): ReactElement {
  const { t } = useTranslation();
  return useUnsentEntry(replyId) ? (
    <Badge tone="warning" icon="time-outline" label={t('updates.notSentYet')} />
  ) : (
    <Badge tone="accent" icon="checkmark" label={t('updates.sent')} />
  );
}

function WhoReadsReplies(): ReactElement {
  const { t } = useTranslation();
  const { provider } = useProfile();
  const hours = useMonitoringHours();
  const { role, patientName } = useSpace();
  return (
    <Centered $gap="xxs">
      {role === 'carer' && (
        <Text variant="small" ink="secondary" centered>
          {t('updates.patientSeesReplies', { name: patientName })}
        </Text>
      )}
      <Text variant="small" ink="secondary" centered>
        {t('updates.replyHours', { hours })}
      </Text>
      <CallButton
        small
        variant="plain"
        label={t('help.callCareTeam')}
        phone={provider.careTeamPhone}
      />
    </Centered>
  );
}

import type { Update, UpdateReply } from '@mendalong/shared/contracts/updates';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Centered } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { CareTeamButton } from '#features/help/components/CareTeamButton.tsx';
import { useIsMonitored } from '#features/help/useIsMonitored.ts';
import { Refusal } from '#features/sync/components/Refusal.tsx';
import { useMonitoringHours } from '#hooks/useMonitoringHours.ts';
import { useProfile, useSpace, useUnsentEntry } from '#store/hooks.ts';
import { isRefused } from '#store/outboxEntry.ts';
import { useWithOwnReplies } from '../ownWriting';
import { useMarkRead } from '../readState';
import { ReplyBubble } from './ReplyBubble';
import { ReplyForm } from './ReplyForm';
import { ThreadLayout } from './ThreadLayout';
import { UnsentBadge } from './UnsentBadge';

interface Props {
  update: Update;
  onRefresh: () => Promise<void>;
}

export function MemberThread({ update, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const canReply = useIsMonitored();
  const isPrivate = update.audience === 'patient' && update.carerName === null;
  const thread = useWithOwnReplies(update);
  useMarkRead(update);

  const navigation = useNavigation();
  const title = t(update.isFromMember ? 'writing.thread' : 'updates.thread');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <ThreadLayout
      update={thread}
      badge={isPrivate && <Badge icon="lock-closed-outline" label={t('updates.onlyYou')} />}
      footer={canReply && <ReplyForm updateId={update.id} />}
      onRefresh={onRefresh}
    >
      {thread.replies.map((reply) => (
        <MemberBubble key={reply.id} update={thread} reply={reply} />
      ))}
      {canReply ? <WhoReadsReplies /> : <Notice tone="neutral" message={t('updates.closed')} />}
    </ThreadLayout>
  );
}

function MemberBubble({ update, reply }: { update: Update; reply: UpdateReply }): ReactElement {
  const { t } = useTranslation();
  const { enrolmentId } = useSpace();
  const isOwn = reply.author?.id === useProfile().user.id;
  const unsent = useUnsentEntry(reply.id);
  const sentBadge = isOwn && <Badge tone="accent" icon="checkmark" label={t('updates.sent')} />;
  return (
    <ReplyBubble
      enrolmentId={enrolmentId}
      update={update}
      reply={reply}
      badge={unsent ? <UnsentBadge entry={unsent} /> : sentBadge}
    >
      {unsent && isRefused(unsent) && <Refusal entry={unsent} />}
    </ReplyBubble>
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
      <CareTeamButton small variant="plain" label={t('help.callCareTeam')} phones={provider} />
    </Centered>
  );
}

import type { Update, UpdateReply } from '@mendalong/shared/contracts/updates';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Card } from '#components/ui/Card.tsx';
import { Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useProfile } from '#store/hooks.ts';
import { useAuthorName } from '../useAuthorName';
import { ReplyPhotos } from './ReplyPhotos';
import { UrgentBadge } from './UrgentBadge';

interface Props {
  enrolmentId: string;
  update: Update;
  reply: UpdateReply;
  badge: ReactNode;
  /** What can be done with the reply. */
  children?: ReactNode;
}

export function ReplyBubble({ enrolmentId, update, reply, badge, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useProfile();
  const authorName = useAuthorName();
  const author = authorName(reply);
  const addressee = update.replies.find(({ id }) => id === reply.answersId)?.author;

  return (
    <Bubble $gap="xs" $isOwn={reply.author?.id === user.id}>
      <Text variant="label" ink="secondary">
        {addressee && addressee.id !== user.id
          ? t('updates.answerTo', { author, name: addressee.name })
          : author}
      </Text>
      {reply.body !== '' && <Text selectable>{reply.body}</Text>}
      <ReplyPhotos enrolmentId={enrolmentId} reply={reply} />
      <Wrap $gap="xs">
        <Text variant="small" ink="secondary">
          {format.dateTime(reply.writtenAt)}
        </Text>
        {reply.isUrgent && <UrgentBadge />}
        {badge}
      </Wrap>
      {children}
    </Bubble>
  );
}

const Bubble = styled(Card)<{ $isOwn: boolean }>`
  padding: ${({ theme }) => theme.space.sm}px ${({ theme }) => theme.space.md}px;
  margin-left: ${({ theme, $isOwn }) => ($isOwn ? theme.space.xxl : 0)}px;
  margin-right: ${({ theme, $isOwn }) => ($isOwn ? 0 : theme.space.xxl)}px;
  background-color: ${({ theme, $isOwn }) => ($isOwn ? theme.tones.accent.tint : theme.colors.card)};
`;

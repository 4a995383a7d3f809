import type { Update, UpdateReply } from '@mendalong/shared/contracts/updates';
import { openingMessage } from '@mendalong/shared/rules/threads';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Badge } from '#components/ui/Badge.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Chevron } from '#components/ui/Icon.tsx';
import { Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useAuthorName } from '../useAuthorName';
import { useGist } from '../useGist';
import { UpdateHeading } from './UpdateHeading';
import { UrgentBadge } from './UrgentBadge';

interface Props {
  update: Update;
  /** The reply to show the beginning of. */
  quoted: UpdateReply | undefined;
  badge: ReactNode;
  onPress: () => void;
}

/** An update in a list. It opens the thread. */
export function UpdateCard({ update, quoted, badge, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const authorName = useAuthorName();
  const gistOf = useGist();
  const opening = openingMessage(update);
  const replies = update.replies.filter((reply) => reply !== opening);
  const quote = replies.find(({ id }) => id === quoted?.id);
  const count = replies.length;
  const photoCount = update.replies.flatMap(({ photos = [] }) => photos).length;
  return (
    <Touchable onPress={onPress}>
      <Card>
        <UpdateHeading update={update} trailing={<Chevron />} />
        <Text numberOfLines={quote ? 2 : 3}>{opening ? gistOf(opening) : update.body}</Text>
        {quote && (
          <Quote>
            <Text variant="label">{authorName(quote)}</Text>
            <Text variant="small" ink="secondary" numberOfLines={2}>
              {gistOf(quote)}
            </Text>
          </Quote>
        )}
        {(Boolean(badge) || count > 0 || photoCount > 0) && (
          <Wrap $gap="xs">
            {quote?.isUrgent && !update.isUrgent && <UrgentBadge />}
            {badge}
            {count > 0 && (
              <Badge icon="chatbubbles-outline" label={t('updates.replies', { count })} />
            )}
            {photoCount > 0 && (
              <Badge icon="image-outline" label={t('writing.photos', { count: photoCount })} />
            )}
          </Wrap>
        )}
      </Card>
    </Touchable>
  );
}

const Quote = styled.View`
  padding-left: ${({ theme }) => theme.space.sm}px;
  border-left-width: 3px;
  border-left-color: ${({ theme }) => theme.colors.divider};
`;

import type { Update } from '@mendalong/shared/contracts/updates';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '#components/ui/Avatar.tsx';
import { Fill, Inline, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useAuthorName } from '../useAuthorName';
import { openingMessage } from '@mendalong/shared/rules/threads';
import { UrgentBadge } from './UrgentBadge';

interface Props {
  update: Update;
  trailing?: ReactNode;
}

export function UpdateHeading({ update, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const authorName = useAuthorName();
  const opening = openingMessage(update);
  const author = opening ? authorName(opening) : (update.authorName ?? t('updates.careTeam'));
  return (
    <Inline>
      <Avatar name={opening?.author?.name ?? author} />
      <Fill>
        <Text variant="strong">{opening ? t('writing.toCareTeam', { author }) : author}</Text>
        <Text variant="small" ink="secondary">
          {format.dateTime(update.createdAt)}
        </Text>
        {update.isUrgent && (
          <Wrap>
            <UrgentBadge />
          </Wrap>
        )}
      </Fill>
      {trailing}
    </Inline>
  );
}

import type { Update } from '@mendalong/shared/contracts/updates';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '#components/ui/Avatar.tsx';
import { Fill, Inline } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';

interface Props {
  update: Update;
  trailing?: ReactNode;
}

export function UpdateHeading({ update, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const author = update.authorName ?? t('updates.careTeam');
  return (
    <Inline>
      <Avatar name={author} />
      <Fill>
        <Text variant="strong">{author}</Text>
        <Text variant="small" ink="secondary">
          {format.dateTime(update.createdAt)}
        </Text>
      </Fill>
      {trailing}
    </Inline>
  );
}

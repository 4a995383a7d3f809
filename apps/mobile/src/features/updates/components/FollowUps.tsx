import type { Update } from '@mendalong/shared/contracts/updates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';

/** Shows staff the texts and e-mails that have followed a thread. */
export function FollowUps({ update }: { update: Update }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (update.followUps.length === 0) return null;

  return (
    <Card>
      <Text variant="strong">{t('followUps.title')}</Text>
      {update.followUps.map(({ readerName, outcome, at }) => (
        <Stack key={`${readerName} ${outcome} ${at}`} $gap="xxs">
          <Text variant="label">{t(`followUps.outcome.${outcome}`, { name: readerName })}</Text>
          <Text variant="small" ink="secondary">
            {format.dateTime(at)}
          </Text>
        </Stack>
      ))}
      <Text variant="small" ink="secondary">
        {t('followUps.noReceipt')}
      </Text>
    </Card>
  );
}

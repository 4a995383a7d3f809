import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { failingChannelsQuery } from '#services/api/sending.ts';
import { useServerData } from '#store/useServerData.ts';

/** For administrators only. If both channels are failing, it gives the time since both have been. */
export function FailingMessagesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const failing = useServerData(failingChannelsQuery()).data ?? [];
  const [latest] = [...failing].sort((one, other) => other.since.localeCompare(one.since));
  if (!latest) return null;

  const which = failing.length > 1 ? 'both' : latest.channel;
  const message = t(`sending.failing.${which}`, { since: format.dateTime(latest.since) });
  return (
    <Notice tone="error" message={message}>
      <Text variant="small">{t('sending.advice')}</Text>
    </Notice>
  );
}

import type { Measurement } from '@mendalong/shared/contracts/measurements';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Card } from '#components/ui/Card.tsx';
import { IconTile } from '#components/ui/Icon.tsx';
import { Centered } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useAnnouncement } from '#components/ui/useAnnouncement.ts';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';
import { useUnsentEntry } from '#store/hooks.ts';

interface Props {
  measurement: Measurement;
  clientId: string;
  /** How many more came from the device's memory. */
  earlierCount: number;
}

export function SavedReading({ measurement, clientId, earlierCount }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const amount = useAmounts().ofMeasurement(measurement);
  const isUnsent = useUnsentEntry(clientId) !== undefined;
  useAnnouncement(t('entry.saved', { amount }));
  return (
    <Card>
      <Centered $gap="xs">
        <IconTile name="checkmark" tone="success" size={56} />
        <Text variant="strong" centered>
          {t('transfer.saved')}
        </Text>
        <Text variant="title" centered>
          {amount}
        </Text>
        <Text ink="secondary">{format.dateTime(measurement.start)}</Text>
        {earlierCount > 0 && (
          <Text variant="small" ink="secondary" centered>
            {t('transfer.earlier', { count: earlierCount })}
          </Text>
        )}
        {isUnsent && (
          <Badge tone="warning" icon="cloud-offline-outline" label={t('entry.notSent')} />
        )}
      </Centered>
    </Card>
  );
}

import { isOnePerDay, kindOf } from '@mendalong/shared/readings/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Wrap } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';
import { useUnsentEntry } from '#store/hooks.ts';
import type { ShownEntry } from '../ownChanges';

interface Props {
  entry: ShownEntry;
  isReplaced: boolean;
  onPress?: () => void;
}

export function EntryRow({ entry, isReplaced, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = useAmounts();
  const isUnsent = useUnsentEntry(entry.clientId ?? '') !== undefined;
  const { type, date, start, end, quality, source, carerName, deviceName } = entry;

  const showsDateOnly = type === 'sleep' || isOnePerDay(type);
  const when = showsDateOnly ? format.date(date) : format.readingTime(date, start);
  const caption = `${t(`readings.type.${type}`)} · ${when}`;

  function night(wakeTime: string): string {
    const times = `${format.time(start)} – ${format.time(wakeTime)}`;
    return quality === null ? times : `${times} · ${t('entry.qualityOf', { quality })}`;
  }

  function origin(): string {
    if (source === 'manual' && carerName !== null) return t('entry.byCarer', { name: carerName });
    if (source === 'device' && deviceName !== null) return t('devices.from', { name: deviceName });
    return t(`entry.source.${source}`);
  }

  return (
    <Card>
      <Row
        icon={kindOf(type).icon}
        title={amounts.ofMeasurement(entry)}
        caption={caption}
        onPress={onPress}
      >
        {end !== null && <Detail>{night(end)}</Detail>}
        <Detail>{origin()}</Detail>
      </Row>
      {(isReplaced || isUnsent) && (
        <Wrap $gap="xs">
          {isReplaced && <Badge tone="info" label={t('entry.replaced')} />}
          {isUnsent && (
            <Badge tone="warning" icon="cloud-offline-outline" label={t('entry.notSent')} />
          )}
        </Wrap>
      )}
    </Card>
  );
}

function Detail({ children }: { children: string }): ReactElement {
  return (
    <Text variant="small" ink="secondary">
      {children}
    </Text>
  );
}

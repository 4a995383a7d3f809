import type { AlertEvent } from '@mendalong/shared/contracts/alertHistory';
import type { Alert } from '@mendalong/shared/contracts/alerts';
import { firstSeen, timeBetween } from '@mendalong/shared/rules/alertRecord';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LeadingIcon, type IconName } from '#components/ui/Icon.tsx';
import { Fill, Inline } from '#components/ui/layout.ts';
import { Text, type Ink } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';

const LOOKS: Record<AlertEvent['kind'], { name: IconName; ink: Ink }> = {
  acknowledged: { name: 'eye-outline', ink: 'secondary' },
  reopened: { name: 'refresh-outline', ink: 'warning' },
  resolved: { name: 'checkmark-circle-outline', ink: 'success' },
  recovered: { name: 'checkmark-circle-outline', ink: 'success' },
  noted: { name: 'create-outline', ink: 'secondary' },
  called: { name: 'call-outline', ink: 'secondary' },
};

export function AlertStep({ alert, event }: { alert: Alert; event: AlertEvent }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, at, note } = event;
  const name = event.name ?? t(kind === 'called' ? 'alerts.formerCarer' : 'alerts.formerStaff');
  const time = format.dateTime(at);

  return (
    <Inline accessible $gap="xs" style={{ alignItems: 'flex-start' }}>
      <LeadingIcon {...LOOKS[kind]} size={20} />
      <Fill>
        <Text variant="label">{t(`alerts.event.${kind}`, { name })}</Text>
        <Text variant="small" ink="secondary">
          {event === firstSeen(alert)
            ? t('alerts.firstSeen', { time, wait: timeBetween(alert.createdAt, at) })
            : time}
        </Text>
        {note !== null && <Text>{note}</Text>}
      </Fill>
    </Inline>
  );
}

import type { Alert, AlertBreach } from '@mendalong/shared/contracts/alerts';
import {
  needsThresholdOnEachBreach,
  showsCurrentAdherence,
} from '@mendalong/shared/rules/alertRecord';
import {
  describeAlert,
  describeBreach,
  describeBreachTime,
  describeEntryChange,
  describeThreshold,
} from '@mendalong/shared/text/alertWords';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '#components/ui/Badge.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Spread, Stack, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useReader } from '#hooks/useReader.ts';
import { SEVERITY_LOOKS } from '../severityLooks';

/** More would push the alert's buttons out of sight. */
const EARLIER_SHOWN_AT_FIRST = 2;
/** A watch can break one rule a thousand times in an afternoon. */
const SHOWN_AT_A_TIME = 20;

/** The latest cause, the rule that it broke, and each earlier time that it was broken. */
export function AlertBreaches({ alert }: { alert: Alert }): ReactElement {
  const [latest, ...earlier] = alert.breaches;
  const { t } = useTranslation();
  const reader = useReader();
  const [shown, setShown] = useState(EARLIER_SHOWN_AT_FIRST);

  return (
    <Stack $gap="xxs">
      <Text variant="label">{describeAlert(alert, reader)}</Text>
      {showsCurrentAdherence(alert) && (
        <Spread accessible $gap="xxs">
          <Text variant="subheading" role="none">
            {reader.percent(alert.currentAdherencePct)}
          </Text>
          <Text variant="small" ink="secondary">
            {t('alerts.latestAdherence')}
          </Text>
        </Spread>
      )}
      {latest && <Breach alert={alert} breach={latest} variant="heading" />}
      {earlier.slice(0, shown).map((breach) => (
        <Breach key={breach.id} alert={alert} breach={breach} variant="label" />
      ))}
      {earlier.length > shown && (
        <Button
          small
          variant="plain"
          label={t('alerts.showEarlier', { total: earlier.length - shown })}
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
      {alert.breachCount > alert.breaches.length && (
        <Text variant="small" ink="secondary">
          {t('alerts.someListed', { total: alert.breachCount })}
        </Text>
      )}
    </Stack>
  );
}

interface BreachProps {
  alert: Alert;
  breach: AlertBreach;
  variant: 'heading' | 'label';
}

function Breach({ alert, breach, variant }: BreachProps): ReactElement {
  const { rule } = alert;
  const reader = useReader();
  return (
    <Stack $gap="xxs">
      <View accessible>
        <Spread $gap="xxs">
          <Text variant={variant} role="none" ink={SEVERITY_LOOKS[rule.severity].tone}>
            {describeBreach(rule, breach, reader)}
          </Text>
          <Text variant="small" ink="secondary">
            {describeBreachTime(rule, breach, reader)}
          </Text>
        </Spread>
        {needsThresholdOnEachBreach(alert) && (
          <Text variant="small" ink="secondary">
            {describeThreshold(rule, breach, reader)}
          </Text>
        )}
      </View>
      <EntryChange label={describeEntryChange(rule, breach, reader)} />
    </Stack>
  );
}

function EntryChange({ label }: { label: string | null }): ReactElement | null {
  if (label === null) return null;
  return (
    <Wrap>
      <Badge tone="warning" icon="create-outline" label={label} />
    </Wrap>
  );
}

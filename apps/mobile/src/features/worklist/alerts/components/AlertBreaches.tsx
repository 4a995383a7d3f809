import type { Alert } from '@mendalong/shared/contracts/alerts';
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

/** A watch can break one rule a thousand times in an afternoon. */
const SHOWN_AT_A_TIME = 20;

interface Props {
  alert: Alert;
}

/** The rule that was broken, and each time that it was. */
export function AlertBreaches({ alert }: Props): ReactElement {
  const { rule, breaches } = alert;
  const { t } = useTranslation();
  const reader = useReader();
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  const showsThresholds = needsThresholdOnEachBreach(alert);

  return (
    <Stack $gap="xs">
      <Text variant="strong">{describeAlert(alert, reader)}</Text>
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
      {breaches.slice(0, shown).map((breach) => (
        <Stack key={breach.id} $gap="xxs">
          <View accessible>
            <Spread $gap="xxs">
              <Text variant="subheading" role="none" ink={SEVERITY_LOOKS[rule.severity].tone}>
                {describeBreach(rule, breach, reader)}
              </Text>
              <Text variant="small" ink="secondary">
                {describeBreachTime(rule, breach, reader)}
              </Text>
            </Spread>
            {showsThresholds && (
              <Text variant="small" ink="secondary">
                {describeThreshold(rule, breach, reader)}
              </Text>
            )}
          </View>
          <EntryChange label={describeEntryChange(rule, breach, reader)} />
        </Stack>
      ))}
      {breaches.length > shown && (
        <Button
          small
          variant="plain"
          label={t('alerts.showEarlier', { total: breaches.length - shown })}
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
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

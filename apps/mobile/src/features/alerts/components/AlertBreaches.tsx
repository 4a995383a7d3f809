import type { Alert } from '@mendalong/shared/contracts/alerts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Spread, Stack, Wrap } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../localization/useFormat';
import { SEVERITY_LOOKS } from '../severityLooks';
import { useRuleWording } from '../useRuleWording';

/** A watch can break one rule a thousand times in an afternoon. */
const SHOWN_AT_A_TIME = 20;

interface Props {
  alert: Alert;
}

/** The rule that was broken, and each time that it was. */
export function AlertBreaches({ alert: { rule, subject, breaches } }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useRuleWording();
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  // The points of a choice mean nothing to a nurse, who is given the choice in words.
  const isAboutChoice =
    rule.watch.kind === 'answer' && Boolean(rule.optionIds ?? breaches[0]?.valueLabel);
  return (
    <Stack $gap="xs">
      <Text variant="strong">{isAboutChoice ? subject : wording.sentence(rule, subject)}</Text>
      {breaches.slice(0, shown).map((breach) => (
        <Stack key={breach.id} $gap="xxs">
          <Spread accessible $gap="xxs">
            <Text variant="subheading" role="none" ink={SEVERITY_LOOKS[rule.severity].tone}>
              {wording.breach(rule, breach)}
            </Text>
            <Text variant="small" ink="secondary">
              {format.dateTime(breach.occurredAt)}
            </Text>
          </Spread>
          {breach.entryChange !== null && (
            <Wrap>
              <Badge
                tone="warning"
                icon="create-outline"
                label={t(`rules.entryChange.${breach.entryChange}`)}
              />
            </Wrap>
          )}
        </Stack>
      ))}
      {breaches.length > shown && (
        <Button
          small
          variant="plain"
          label={t('rules.showEarlier', { total: breaches.length - shown })}
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
    </Stack>
  );
}

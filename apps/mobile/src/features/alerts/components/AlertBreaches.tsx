import type { Alert } from '@mendalong/shared/contracts/alerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/ui/Badge';
import { Fact } from '../../../components/ui/Fact';
import { Stack, Wrap } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../localization/useFormat';
import { useRuleWording } from '../useRuleWording';

/** The rule that was broken, and each time that it was. */
export function AlertBreaches({
  alert: { rule, subject, breaches },
}: {
  alert: Alert;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useRuleWording();
  return (
    <Stack $gap="xs">
      <Text variant="strong">{wording.sentence(rule, subject)}</Text>
      {breaches.map((breach) => (
        <Stack key={breach.id} $gap="xxs">
          <Fact label={format.dateTime(breach.occurredAt)} value={wording.breach(rule, breach)} />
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
    </Stack>
  );
}

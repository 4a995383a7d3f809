import type { Alert } from '@mendalong/shared/contracts/alerts';
import type { ReactElement } from 'react';
import { Fact } from '../../../components/ui/Fact';
import { Stack } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../localization/useFormat';
import { useRuleWording } from '../useRuleWording';

/** The rule that was broken, and each time that it was. */
export function AlertBreaches({
  alert: { rule, subject, breaches },
}: {
  alert: Alert;
}): ReactElement {
  const format = useFormat();
  const wording = useRuleWording();
  return (
    <Stack $gap="xs">
      <Text variant="strong">{wording.sentence(rule, subject)}</Text>
      {breaches.map(({ id, occurredAt, value, valueLabel }) => (
        <Fact
          key={id}
          label={format.dateTime(occurredAt)}
          value={valueLabel ?? wording.amount(rule, value)}
        />
      ))}
    </Stack>
  );
}

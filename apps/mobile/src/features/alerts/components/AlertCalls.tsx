import type { AlertCall } from '@mendalong/shared/contracts/alertCalls';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '../../../components/ui/GroupLabel';
import { Stack } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';
import { CallSteps } from './CallSteps';

export function AlertCalls({ calls }: { calls: AlertCall[] }): ReactElement | null {
  const { t } = useTranslation();
  const attempted = calls.filter((call) => call.steps.length > 0);

  if (attempted.length === 0) return null;
  return (
    <Stack $gap="xs">
      <GroupLabel>{t('calls.title')}</GroupLabel>
      {attempted.map(({ id, name, reason, steps }) => (
        <Stack key={id} $gap="xxs" accessible>
          <Text variant="label">
            {t(`calls.reason.${reason}`, { name: name ?? t('calls.formerStaff') })}
          </Text>
          <CallSteps steps={steps} />
        </Stack>
      ))}
    </Stack>
  );
}

import type { AlertCall } from '@mendalong/shared/contracts/alertCalls';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { CallSteps } from '#features/notifications/components/DispatchSteps.tsx';

/** An escalation tells every administrator, and that list would push the next alert out of sight. */
export function AlertCalls({ calls }: { calls: AlertCall[] }): ReactElement | null {
  const { t } = useTranslation();
  const attempted = calls.filter((call) => call.steps.length > 0);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? attempted : attempted.slice(0, 1);

  if (attempted.length === 0) return null;
  return (
    <Stack $gap="xs">
      <GroupLabel>{t('calls.title')}</GroupLabel>
      {shown.map(({ id, name, reason, attempt, steps }) => (
        <Stack key={id} $gap="xxs" accessible>
          <Text variant="label">
            {t(`calls.reason.${reason}`, { name: name ?? t('calls.formerStaff') })}
          </Text>
          {attempt > 1 && (
            <Text variant="small" ink="secondary">
              {t('calls.latestOf', { total: attempt })}
            </Text>
          )}
          <CallSteps steps={steps} />
        </Stack>
      ))}
      {shown.length < attempted.length && (
        <Button
          small
          variant="plain"
          label={t('calls.showOthers', { total: attempted.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Stack>
  );
}

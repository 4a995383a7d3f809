import type { Dispatch } from '@mendalong/shared/contracts/dispatches';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { DispatchSteps } from '#features/notifications/components/DispatchSteps.tsx';

/** Shows one person at first, since a list of every administrator would hide the next alert. */
export function AlertDispatches({ dispatches }: { dispatches: Dispatch[] }): ReactElement | null {
  const { t } = useTranslation();
  const attempted = dispatches.filter((dispatch) => dispatch.steps.length > 0);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? attempted : attempted.slice(0, 1);

  if (attempted.length === 0) return null;
  return (
    <Stack $gap="xs">
      <GroupLabel>{t('dispatches.title')}</GroupLabel>
      {shown.map(({ id, name, reason, attempt, steps }) => (
        <Stack key={id} $gap="xxs" accessible>
          <Text variant="label">
            {t(`dispatches.reason.${reason}`, { name: name ?? t('dispatches.formerStaff') })}
          </Text>
          {attempt > 1 && (
            <Text variant="small" ink="secondary">
              {t('dispatches.latestOf', { total: attempt })}
            </Text>
          )}
          <DispatchSteps steps={steps} />
        </Stack>
      ))}
      {shown.length < attempted.length && (
        <Button
          small
          variant="plain"
          label={t('dispatches.showOthers', { total: attempted.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Stack>
  );
}
